import { getLatestMembership } from '../membership';
import type { MemberRecord } from '../records/member';
import { SAMPLE_MEMBER_IDS } from '../sampleMemberIds';
import { PARTIES } from './parties';

const PEER_POST_NAME = 'Attorney General';
const START_DATE = '2024-07-09';

export const CABINET_POST_NAMES = {
  government: [
    'Deputy Prime Minister',
    'Prime Minister and First Lord of the Treasury',
    'Chancellor of the Exchequer',
    'Home Secretary',
    'Secretary of State for Health and Social Care',
    PEER_POST_NAME,
  ],
  opposition: ['Leader of HM Official Opposition', 'Shadow Home Secretary'],
};

/** Gives one post to a peer among `namedMembers`, and each other post to a sitting filler member. */
export function assignCabinetPosts(
  fillerMembers: MemberRecord[],
  namedMembers: MemberRecord[],
): void {
  const peer = namedMembers.find(({ id }) => id === SAMPLE_MEMBER_IDS.peerNeverMp);
  for (const kind of ['government', 'opposition'] as const) {
    const party = kind === 'government' ? PARTIES.civic : PARTIES.union;
    const sittingMembers = fillerMembers.filter(
      (member) => member.party === party && getLatestMembership(member).endDate === null,
    );
    CABINET_POST_NAMES[kind].forEach((name, index) => {
      const holder = name === PEER_POST_NAME ? peer : sittingMembers[index];
      holder?.roles.push({ kind, name, startDate: START_DATE });
    });
  }
}
