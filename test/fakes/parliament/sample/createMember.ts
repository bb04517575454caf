import type { CalendarDate } from '@/model/dates/calendarDate';
import { getCyclicItem, getHash } from '../hash';
import type { MemberRecord, OfficeRecord, RoleRecord } from '../records/member';
import { createOrdinaryInterests } from './interests';

export type MemberFields = Pick<MemberRecord, 'id' | 'party' | 'memberships'> &
  Partial<MemberRecord> & { title?: string; firstName?: string; surname: string };

export type MemberFactory = (fields: MemberFields) => MemberRecord;

const SELECT_COMMITTEES = [
  'Transport Committee',
  'Education Committee',
  'Environmental Audit Committee',
  'Public Accounts Committee',
  'Science, Innovation and Technology Committee',
  'Work and Pensions Committee',
  'Justice Committee',
  'Petitions Committee',
  'Procedure Committee',
  'Culture, Media and Sport Committee',
  'Backbench Business Committee',
];

const STREETS = ['High Street', 'Market Place', 'Station Road', 'Bridge Street', 'Chapel Lane'];

export function createParliamentaryOffice(phone: string, email: string): OfficeRecord {
  return {
    type: 'Parliamentary office',
    addressLines: ['House of Commons', 'London'],
    postcode: 'SW1A 0AA',
    phone,
    email,
  };
}

/** Both numbers lie in the ranges that Ofcom reserves for drama. */
function createOffices(memberId: number, slug: string, seatName: string): OfficeRecord[] {
  const extension = String(memberId).slice(-3);
  const street = getCyclicItem(STREETS, memberId);
  return [
    createParliamentaryOffice(`020 7946 0${extension}`, `${slug}@example.org`),
    {
      type: 'Constituency office',
      addressLines: [`${(memberId % 40) + 1} ${street}`, seatName.replace(/( and |,).*/, '')],
      phone: `01632 960 ${extension}`,
      email: `${slug}.casework@example.org`,
    },
  ];
}

function createCommitteeRoles({ id, memberships }: MemberFields): RoleRecord[] {
  return memberships
    .filter(({ seat }) => seat !== null)
    .map(({ startDate, endDate }) => ({
      kind: 'committee',
      name: getCyclicItem(SELECT_COMMITTEES, getHash(id, 30)),
      startDate,
      endDate: endDate ?? undefined,
    }));
}

/** Returns a factory that fills in an ordinary profile, with interests registered on `dates`. */
export function createMemberFactory(dates: CalendarDate[]): MemberFactory {
  return (fields) => {
    const { title, firstName, surname, ...recordFields } = fields;
    const { id, memberships } = fields;
    const givenName = [title, firstName].filter(Boolean).join(' ');
    const slug = `${firstName}.${surname}`
      .normalize('NFD')
      .toLowerCase()
      .replace(/[^a-z.-]/g, '');
    const seatName = memberships.find(({ endDate }) => endDate === null)?.seat?.name;
    return {
      displayName: `${givenName} ${surname}`,
      listName: `${surname}, ${givenName}`,
      hasPhoto: true,
      isVoting: true,
      roles: createCommitteeRoles(fields),
      interests: seatName ? createOrdinaryInterests(id, dates) : [],
      offices: seatName ? createOffices(id, slug, seatName) : [],
      websites: seatName ? [{ type: 'Website', address: `https://example.org/${slug}` }] : [],
      ...recordFields,
    };
  };
}
