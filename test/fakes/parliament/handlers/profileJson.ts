import { getTextHash } from '../hash';
import type { MemberRecord, MembershipRecord, OfficeRecord, RoleRecord } from '../records/member';
import { getHouseId } from './memberJson';
import { type JsonObject, toTimestamp } from './route';

const OFFICE_TYPE_IDS: Record<OfficeRecord['type'], number> = {
  'Parliamentary office': 1,
  'Constituency office': 4,
  'Departmental office': 5,
};

const WEBSITE_TYPE_ID = 6;

function toRoleJson(role: RoleRecord): JsonObject {
  return {
    house: 1,
    name: role.name,
    // The id belongs to the post, so it repeats across periods.
    id: 900_000 + (getTextHash(role.name) % 100_000),
    startDate: toTimestamp(role.startDate),
    endDate: toTimestamp(role.endDate),
    additionalInfo: role.detail ?? null,
    additionalInfoLink: null,
  };
}

function toPeriodJson(membership: MembershipRecord, id: number, name: string): JsonObject {
  return {
    house: getHouseId(membership),
    name,
    id,
    startDate: toTimestamp(membership.startDate),
    endDate: toTimestamp(membership.endDate),
    additionalInfo: null,
    additionalInfoLink: null,
  };
}

/** As in the real API, an affiliation runs on through a break in service. */
function toPartyAffiliationsJson({ party, earlierParty, memberships }: MemberRecord): JsonObject[] {
  const [first] = memberships;
  if (!party || !first) return [];
  const startDate = earlierParty?.endDate ?? first.startDate;
  const endDate = memberships.at(-1)?.endDate ?? null;
  const latestJson = toPeriodJson({ ...first, startDate, endDate }, party.id, party.name);
  if (!earlierParty) return [latestJson];
  const { id, name } = earlierParty.party;
  return [latestJson, toPeriodJson({ ...first, endDate: startDate }, id, name)];
}

export function toBiographyJson(member: MemberRecord): JsonObject {
  const memberships = [...member.memberships].reverse();
  const getRoles = (kind: RoleRecord['kind']): JsonObject[] =>
    member.roles.filter((role) => role.kind === kind).map(toRoleJson);
  return {
    representations: memberships.flatMap((membership) =>
      membership.seat
        ? [
            {
              ...toPeriodJson(membership, membership.seat.id, membership.seat.name),
              constituencyEnd: toTimestamp(membership.seatEndDate),
            },
          ]
        : [],
    ),
    electionsContested: [],
    houseMemberships: memberships.map((membership) =>
      toPeriodJson(membership, getHouseId(membership), membership.seat ? 'Commons' : 'Lords'),
    ),
    governmentPosts: getRoles('government'),
    oppositionPosts: getRoles('opposition'),
    otherPosts: getRoles('other'),
    partyAffiliations: toPartyAffiliationsJson(member),
    committeeMemberships: getRoles('committee'),
  };
}

function toContactEntryJson(
  type: string,
  typeId: number,
  fields: Omit<OfficeRecord, 'type'>,
): JsonObject {
  const [line1 = null, line2 = null, line3 = null, line4 = null, line5 = null] =
    fields.addressLines;
  return {
    type,
    typeDescription: null,
    typeId,
    isPreferred: false,
    isWebAddress: typeId === WEBSITE_TYPE_ID,
    notes: fields.notes ?? null,
    line1,
    line2,
    line3,
    line4,
    line5,
    postcode: fields.postcode ?? null,
    phone: fields.phone ?? null,
    fax: null,
    email: fields.email ?? null,
    website: null,
  };
}

export function toContactJson(member: MemberRecord): JsonObject[] {
  return [
    ...member.offices.map((office) =>
      toContactEntryJson(office.type, OFFICE_TYPE_IDS[office.type], office),
    ),
    ...member.websites.map(({ type, address }) =>
      toContactEntryJson(type, WEBSITE_TYPE_ID, { addressLines: [address] }),
    ),
  ];
}
