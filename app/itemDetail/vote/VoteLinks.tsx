import type { ReactNode } from 'react';

import { ListCard } from '@/components/primitives/Card';
import { ListRow } from '@/components/primitives/ListRow';
import { splitDivisionTitle } from '@/model/activity/billTitle';
import type { VoteItem } from '@/model/activity/vote';
import type { Member } from '@/model/member/member';
import { useHansardDivision } from '@/queries/useHansardDivision';
import { useSittingBill } from '@/queries/useSittingBill';
import { useAppNavigation } from '@/services/useAppNavigation';
import { useSpeechCount } from './useSpeechCount';

function formatFrequency(count: number): string {
  return ['once', 'twice'][count - 1] ?? `${count} times`;
}

/** Each link appears once the record has confirmed where it leads. */
export function VoteLinks({ item, member }: { item: VoteItem; member: Member }): ReactNode {
  const navigation = useAppNavigation();
  const division = useHansardDivision(item);
  const bill = useSittingBill(splitDivisionTitle(item.title)?.billName ?? null, item.date).data;
  const debateId = division?.debateId;
  const speechCount = useSpeechCount(member, item.date, debateId ?? null);
  if (!debateId && !bill) return null;

  return (
    <ListCard>
      {debateId && (
        <ListRow
          icon="chatbubbles-outline"
          title="Read the debate"
          subtitle={
            speechCount
              ? `${member.displayName} spoke ${formatFrequency(speechCount)}`
              : 'Opens at this vote'
          }
          destination="screen"
          onPress={() => navigation.push('Debate', { member, debateId, itemId: division.itemId })}
        />
      )}
      {bill && (
        <ListRow
          icon="document-text-outline"
          title="About this bill"
          subtitle="Its stages, and their other votes on it"
          destination="screen"
          onPress={() =>
            navigation.push('Bill', { member, billId: bill.billId, title: bill.title })
          }
        />
      )}
    </ListCard>
  );
}
