import * as v from '@badrap/valita';

import { removeDuplicates, sortDescending } from '@/api/collections';
import { type Client, HOSTS } from '@/api/http/client';
import {
  createEnvelopeSchema,
  createOptionalRowsSchema,
  createRowsSchema,
  optionalDate,
  optionalNumber,
  optionalText,
} from '@/api/http/schemas';
import type { MemberBiography, Role } from '@/model/member/profile';
import { getCommitteeUrl, getMemberPageUrl } from '@/model/recordUrls';
import { NOT_RECORDED } from '@/model/text/messages';
import { toCareer } from './career';
import { LORDS_HOUSE_ID } from './membersApi';

const entrySchema = v.object({
  id: v.number(),
  house: optionalNumber,
  name: optionalText,
  startDate: optionalDate,
  endDate: optionalDate,
  additionalInfo: optionalText,
  /** Only on a representation. */
  constituencyEnd: optionalDate,
});

const optionalEntries = createOptionalRowsSchema(entrySchema);

const biographySchema = createEnvelopeSchema(
  v.object({
    houseMemberships: createRowsSchema(entrySchema),
    representations: optionalEntries,
    partyAffiliations: optionalEntries,
    committeeMemberships: optionalEntries,
    governmentPosts: optionalEntries,
    oppositionPosts: optionalEntries,
    otherPosts: optionalEntries,
  }),
);

export type Biography = v.Infer<typeof biographySchema>;
export type BiographyEntry = v.Infer<typeof entrySchema>;

export function fetchBiography(client: Client, memberId: number): Promise<Biography> {
  const path = `/api/Members/${memberId}/Biography`;
  return client.fetchJson({ host: HOSTS.members, path, schema: biographySchema });
}

export async function getBiography(client: Client, memberId: number): Promise<MemberBiography> {
  const biography = await fetchBiography(client, memberId);
  return { roles: listRoles(memberId, biography), career: toCareer(biography) };
}

function listRoles(memberId: number, biography: Biography): Role[] {
  const toRoles = (entries: BiographyEntry[], kind: Role['kind']): Role[] =>
    entries
      .filter((entry) => !isLordsRole(entry, biography))
      .map((entry) => toRole(memberId, entry, kind));

  const { committeeMemberships } = biography;
  const billCommittees = committeeMemberships
    .filter(isBillCommittee)
    .map((entry) => removePlaceholderDates(entry, biography));
  const roles = [
    ...toRoles(biography.governmentPosts, 'government'),
    ...toRoles(biography.oppositionPosts, 'opposition'),
    ...toRoles(biography.otherPosts, 'other'),
    ...toRoles(billCommittees, 'billCommittee'),
    ...toRoles(
      committeeMemberships.filter((entry) => !isBillCommittee(entry)),
      'committee',
    ),
  ];
  return sortDescending(
    removeDuplicates(roles, (role) => role.id),
    (role) => [role.start ?? ''],
  );
}

// The plural, as in "Consolidation Bills", names a permanent committee.
function isBillCommittee(entry: BiographyEntry): boolean {
  return /\bBill\b/.test(entry.name ?? '');
}

// The source has bill committees dated 1929, long before the member entered Parliament.
function removePlaceholderDates(entry: BiographyEntry, biography: Biography): BiographyEntry {
  const { endDate } = entry;
  const [firstDate] = biography.houseMemberships.flatMap(({ startDate }) => startDate ?? []).sort();
  const isPlaceholder = endDate !== null && firstDate !== undefined && endDate < firstDate;
  return isPlaceholder ? { ...entry, startDate: null, endDate: null } : entry;
}

function isLordsRole({ house, startDate }: BiographyEntry, biography: Biography): boolean {
  if (house === LORDS_HOUSE_ID) return true;
  if (startDate === null) return false;
  return biography.houseMemberships.some(
    (membership) =>
      membership.house === LORDS_HOUSE_ID &&
      membership.startDate !== null &&
      membership.startDate <= startDate &&
      startDate <= (membership.endDate ?? startDate),
  );
}

function toRole(memberId: number, entry: BiographyEntry, kind: Role['kind']): Role {
  const { id, startDate, endDate, additionalInfo } = entry;
  return {
    // The source's id names the post or committee, and repeats across periods.
    id: [kind, id, startDate, endDate, additionalInfo].join('-'),
    kind,
    name: entry.name ?? NOT_RECORDED,
    detail: additionalInfo,
    // A few entries start after they end.
    start: startDate && endDate && startDate > endDate ? null : startDate,
    end: endDate,
    sourceUrl: kind === 'committee' ? getCommitteeUrl(id) : getMemberPageUrl(memberId, 'career'),
  };
}
