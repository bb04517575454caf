import { getLatestMembership } from '../membership';
import type { MemberRecord, MembershipRecord, PartyRecord } from '../records/member';
import { type JsonObject, toTimestamp } from './route';

const LIFE_PEER = { id: 4, name: 'Life peer' };

export function getHouseId(membership: MembershipRecord): 1 | 2 {
  return membership.seat ? 1 : 2;
}

export function getThumbnailUrl(member: MemberRecord): string | null {
  return member.hasPhoto
    ? `https://members-api.parliament.uk/api/Members/${member.id}/Thumbnail`
    : null;
}

function toPartyJson(party: PartyRecord): JsonObject {
  return {
    id: party.id,
    name: party.name,
    abbreviation: party.abbreviation,
    backgroundColour: party.color,
    foregroundColour: party.color && 'ffffff',
    isLordsMainParty: false,
    isLordsSpiritualParty: false,
    governmentType: null,
    isIndependentParty: party.name === 'Independent',
  };
}

export function toMembershipJson(membership: MembershipRecord): JsonObject {
  const source = membership.seat ?? LIFE_PEER;
  return {
    membershipFrom: source.name,
    membershipFromId: source.id,
    house: getHouseId(membership),
    membershipStartDate: toTimestamp(membership.startDate),
    membershipEndDate: toTimestamp(membership.endDate),
    membershipEndReason: null,
    membershipEndReasonNotes: null,
    membershipEndReasonId: null,
    membershipStatus: null,
  };
}

function toNameJson(member: MemberRecord): JsonObject {
  const { seat, endDate } = getLatestMembership(member);
  return {
    nameListAs: member.listName,
    nameDisplayAs: member.displayName,
    nameFullTitle: seat && !endDate ? `${member.displayName} MP` : member.displayName,
    nameAddressAs: null,
  };
}

export function toMemberJson(member: MemberRecord): JsonObject {
  const membership = getLatestMembership(member);
  return {
    id: member.id,
    ...toNameJson(member),
    latestParty: member.party && toPartyJson(member.party),
    latestHouseMembership: {
      ...toMembershipJson(membership),
      // The real API also reports an active status for many former MPs.
      membershipStatus: {
        statusIsActive: true,
        statusDescription: 'Current Member',
        statusNotes: null,
        statusId: 0,
        status: 0,
        statusStartDate: toTimestamp(membership.startDate),
      },
    },
    thumbnailUrl: getThumbnailUrl(member),
  };
}

export function toHistoryJson(member: MemberRecord): JsonObject {
  const period = { startDate: toTimestamp(member.memberships[0]?.startDate), endDate: null };
  return {
    id: member.id,
    thumbnailUrl: getThumbnailUrl(member),
    partyHistory: member.party ? [{ ...period, party: toPartyJson(member.party) }] : [],
    houseMembershipHistory: member.memberships.map(toMembershipJson),
    nameHistory: [{ ...period, ...toNameJson(member) }],
  };
}
