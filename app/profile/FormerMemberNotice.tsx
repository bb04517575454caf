import type { ReactNode } from 'react';

import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { Banner, Note } from '@/components/primitives/Note';
import type { Member } from '@/model/member/member';
import { joinSentences } from '@/model/text/formatText';
import { useBiography } from '@/queries/useBiography';
import { useAppNavigation } from '@/services/useAppNavigation';
import { useToday } from '@/services/useToday';

interface Props {
  member: Member;
  /** Set when a lookup found the seat vacant and opened its last member. */
  vacantSeatName: string | undefined;
}

/** Offers the way from a former MP to whoever represents the place now. */
export function FormerMemberNotice({ member, vacantSeatName }: Props): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const seatEndDate = useBiography(member.id, { isFetchEnabled: false }).data?.career?.seatEndDate;
  const { displayName, constituencyName } = member;
  if (vacantSeatName) {
    return <Banner text={`The seat of ${vacantSeatName} is vacant. This is its last member.`} />;
  }

  const seatEndYear = seatEndDate && seatEndDate <= today ? seatEndDate.slice(0, 4) : null;
  const text = joinSentences([
    `${displayName} is not a sitting MP`,
    seatEndYear && `Their seat was abolished or redrawn in ${seatEndYear}`,
  ]);
  return (
    <Card>
      <Note text={text} />
      {constituencyName && !seatEndYear ? (
        <Button
          variant="tinted"
          label={`Find the MP for ${constituencyName}`}
          onPress={() =>
            navigation.popTo('Home', { lookup: { kind: 'constituency', query: constituencyName } })
          }
        />
      ) : (
        <Button
          variant="tinted"
          label="Find your MP by postcode"
          onPress={() => navigation.popTo('Home', { searchKind: 'postcode' })}
        />
      )}
    </Card>
  );
}
