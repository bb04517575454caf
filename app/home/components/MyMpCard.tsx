import type { ReactNode } from 'react';

import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { Card, Divider } from '@/components/primitives/Card';
import { Touchable } from '@/components/primitives/Touchable';
import { describeMemberRow, getStatusBadges, MemberRow } from '@/components/profile/MemberRow';
import type { LookupControls } from '@/home/hooks/useLookup';
import type { Lookup } from '@/model/member/lookup';
import { useMember } from '@/queries/useMember';
import { useOpenMember } from '@/queries/useOpenMember';
import type { MyMp } from '@/store/myMpStore';
import { useTheme } from '@/theme/theme';
import { LookupFailure } from './LookupFailure';

/** A postcode finds the right seat even after a boundary change. */
function getSeatLookup({ postcode, member }: MyMp): Lookup | null {
  if (postcode) return { kind: 'postcode', query: postcode };
  return member.constituencyName ? { kind: 'constituency', query: member.constituencyName } : null;
}

interface Props {
  myMp: MyMp;
  controls: LookupControls;
}

export function MyMpCard({ myMp, controls }: Props): ReactNode {
  const { colors } = useTheme();
  const openMember = useOpenMember();
  const member = useMember(myMp.member.id).data ?? myMp.member;
  const row = { person: member, badges: getStatusBadges(member) };
  const seatLookup = getSeatLookup(myMp);
  const state = controls.state?.origin === 'myMp' ? controls.state : null;

  return (
    <Card edgeColor={member.partyColor ?? colors.divider} gap="md">
      <Touchable aria-label={`My MP: ${describeMemberRow(row)}`} onPress={() => openMember(member)}>
        <MemberRow {...row} />
      </Touchable>
      {member.status === 'former' && (
        <>
          <Divider />
          <AppText>{member.displayName} is no longer an MP.</AppText>
          {seatLookup && (
            <Button
              variant="tinted"
              label="Find the current MP"
              isBusy={state?.status === 'loading'}
              onPress={() => controls.runLookup(seatLookup, 'myMp')}
            />
          )}
          {state && <LookupFailure state={state} onRetry={controls.runLookup} />}
        </>
      )}
    </Card>
  );
}
