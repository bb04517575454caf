import type { ReactNode } from 'react';

import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { Banner } from '@/components/primitives/Note';
import { Touchable } from '@/components/primitives/Touchable';
import { describeMemberRow, MemberRow } from '@/components/profile/MemberRow';
import type { LookupControls } from '@/home/hooks/useLookup';
import type { Lookup } from '@/model/member/lookup';
import type { Member, Seat } from '@/model/member/member';
import { joinSentences } from '@/model/text/formatText';
import { useOpenMember } from '@/queries/useOpenMember';
import { usePostcodeSeats } from '@/queries/usePostcodeSeats';
import { type MyMp, useMyMp } from '@/store/myMpStore';
import { LookupFailure } from './LookupFailure';

interface Props {
  myMp: MyMp;
  controls: LookupControls;
}

/** A postcode finds the right seat even after a boundary change. */
function getSeatLookup({ postcode, member }: MyMp): Lookup | null {
  if (postcode) return { kind: 'postcode', query: postcode };
  return member.constituencyName ? { kind: 'constituency', query: member.constituencyName } : null;
}

function describeOtherSeats([seat, ...furtherSeats]: Seat[]): string | null {
  if (!seat) return null;
  if (furtherSeats.length > 0) return 'Your postcode now covers other constituencies.';
  return seat.member
    ? `${seat.member.displayName} is now the MP for your postcode.`
    : `The seat for your postcode, ${seat.name}, is vacant.`;
}

function NewMpOffer({ member, postcode }: { member: Member; postcode: string | null }): ReactNode {
  const openMember = useOpenMember();
  const { setMyMp } = useMyMp();
  const row = { person: member, badges: [] };
  return (
    <>
      <Touchable aria-label={describeMemberRow(row)} onPress={() => openMember(member)}>
        <MemberRow {...row} />
      </Touchable>
      <Button
        variant="tinted"
        label={`Make ${member.displayName} my MP`}
        onPress={() => setMyMp(member, postcode)}
      />
    </>
  );
}

function FindCurrentMpButton({ myMp, controls }: Props): ReactNode {
  const lookup = getSeatLookup(myMp);
  const state = controls.state?.origin === 'myMp' ? controls.state : null;
  if (!lookup) return null;
  return (
    <>
      <Button
        variant="tinted"
        label="Find the current MP"
        isBusy={state?.status === 'loading'}
        onPress={() => controls.runLookup(lookup, 'myMp')}
      />
      {state && <LookupFailure state={state} onRetry={controls.runLookup} />}
    </>
  );
}

/**
 * Says that My MP has left or no longer represents the saved postcode, and offers who does.
 * It is a card of its own, so that My MP's items never stand below another member's name.
 */
export function SeatChangeNotice({
  myMp,
  controls,
  isFetchEnabled,
}: Props & { isFetchEnabled: boolean }): ReactNode {
  const { member, postcode } = myMp;
  const seats = usePostcodeSeats(myMp, { isFetchEnabled });
  const otherSeats = seats.some((seat) => seat.member?.id === member.id) ? [] : seats;
  const newSeat = otherSeats.length === 1 ? otherSeats[0] : undefined;
  const text = joinSentences([
    member.status === 'former' && `${member.displayName} is no longer an MP.`,
    describeOtherSeats(otherSeats),
  ]);
  if (text === '') return null;

  return (
    <Card gap="md">
      <Banner text={text} />
      {newSeat?.member && <NewMpOffer member={newSeat.member} postcode={postcode} />}
      {!newSeat && <FindCurrentMpButton myMp={myMp} controls={controls} />}
    </Card>
  );
}
