import type { MemberRecord, PartyRecord, RoleRecord } from '../records/member';
import { MINISTER_IDS, WHIP_IDS } from '../sampleMemberIds';
import type { MemberFactory } from './createMember';
import { DEPARTMENTS } from './departments';
import { createService } from './featuredMembers';
import { PARTIES } from './parties';

type MemberRow = [
  id: number,
  firstName: string,
  surname: string,
  seatName: string,
  party: PartyRecord,
  role?: RoleRecord,
];

function createPost(kind: RoleRecord['kind'], name: string, detail?: string): RoleRecord {
  return { kind, name, detail, startDate: '2024-07-09' };
}

function createMinisterRow(
  key: keyof typeof MINISTER_IDS,
  firstName: string,
  surname: string,
  seatName: string,
): MemberRow {
  const post = createPost('government', 'Minister of State', DEPARTMENTS[key].name);
  return [MINISTER_IDS[key], firstName, surname, seatName, PARTIES.civic, post];
}

const { civic, union, coastal } = PARTIES;

const MEMBER_ROWS: MemberRow[] = [
  [900021, 'Tobias', 'Smith', 'Tarngate and Lindow', civic],
  [900022, 'Lorna', 'Arrowsmith', 'Tarnbrook', union],
  [900023, 'Femi', 'Smith-Adeyemi', 'Quayside and Old Harbour', coastal],
  createMinisterRow('health', 'Tom', 'Ellery', 'Cotterdale'),
  createMinisterRow('transport', 'Nadia', 'Farouk', 'Irwell Meadows'),
  createMinisterRow('environment', 'Callum', 'Reith', 'Strathallan Water'),
  createMinisterRow('education', 'Beatrice', 'Oyelaran', 'Lea Riverside'),
  createMinisterRow('communities', 'Howard', 'Lisle', 'Soar Bridge'),
  [
    WHIP_IDS.civicChief,
    'Neville',
    'Okafor',
    'Rother Hills',
    civic,
    createPost('government', 'Government Whip'),
  ],
  [
    WHIP_IDS.civicJunior,
    'Tessa',
    'Marlowe',
    'Colne Reach',
    civic,
    createPost('government', 'Assistant Whip'),
  ],
  [
    WHIP_IDS.unionChief,
    'Conrad',
    'Ashby-Hale',
    'Kennet Downs',
    union,
    createPost('opposition', 'Opposition Whip'),
  ],
  [
    WHIP_IDS.unionJunior,
    'Anjali',
    'Thorne',
    'Arun Weald',
    union,
    createPost('opposition', 'Opposition Whip'),
  ],
];

/** Ministers, tellers and further search matches. All have sat since before the first division. */
export function createSupportingMembers(createMember: MemberFactory): MemberRecord[] {
  return MEMBER_ROWS.map(([id, firstName, surname, seatName, party, role]) =>
    createMember({
      ...createService(id, seatName, ['2010-05-06']),
      firstName,
      surname,
      party,
      ...(role && { roles: [{ ...role }] }),
    }),
  );
}
