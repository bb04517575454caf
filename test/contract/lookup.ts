import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from '@badrap/valita';

import type { LookupApi } from '@/api/lookupApi';
import { findMatches } from '@/home/lookup/findMatches';
import {
  getCertainMatch,
  type LookupKind,
  type LookupResult,
  parseLookup,
} from '@/model/member/lookup';
import { sliceRows } from '../unit/api/stubApi';
import { readRecordings } from './recordings';
import { createReplayApi } from './replay';

const memberSchema = v.object({
  value: v.object({
    id: v.number(),
    nameDisplayAs: v.string(),
    nameFullTitle: v.string(),
    nameListAs: v.string(),
    latestHouseMembership: v.object({
      house: v.number(),
      membershipFrom: v.string(),
      membershipFromId: v.number(),
      membershipEndDate: v.string().nullable(),
    }),
  }),
});
const postsSchema = v.array(v.object({ name: v.string(), endDate: v.string().nullable() }));
const biographySchema = v.object({
  value: v.object({
    governmentPosts: postsSchema,
    oppositionPosts: postsSchema,
  }),
});

type MemberRow = v.Infer<typeof memberSchema>['value'];

const sittingRows = readRecordings(
  /^members\/search-current-commons-/,
  v.object({ items: v.array(memberSchema) }),
).flatMap(({ items }) => items);
const formerRows = readRecordings(/^members\/member-\d+-former/, memberSchema);
const seatRows = sittingRows.map((member) => {
  const { membershipFromId: id, membershipFrom: name } = member.value.latestHouseMembership;
  return { value: { id, name, currentRepresentation: { member } } };
});

/** No list of posts is recorded, so this builds one in the documented shape from the biographies. */
function listPosts(field: 'governmentPosts' | 'oppositionPosts'): unknown[] {
  const biographies = readRecordings(/^members\/bulk-biography-/, v.record(biographySchema)).reduce(
    (all, part) => ({ ...all, ...part }),
  );
  return sittingRows.flatMap((member) =>
    (biographies[member.value.id]?.value[field] ?? []).map(({ name, endDate }) => ({
      value: { name, postHolders: [{ member, endDate }] },
    })),
  );
}

/** Searches the recorded rows as Parliament does: by literal substring, ignoring case. */
function answerRequest(url: URL): unknown {
  if (url.pathname.endsWith('GovernmentPosts')) return listPosts('governmentPosts');
  if (url.pathname.endsWith('OppositionPosts')) return listPosts('oppositionPosts');
  const text = url.searchParams.get('Name') ?? url.searchParams.get('searchText') ?? '';
  const includesText = (name: string): boolean => name.toLowerCase().includes(text.toLowerCase());
  const rows: unknown[] = url.pathname.endsWith('Members/Search')
    ? [...formerRows, ...sittingRows].filter(({ value }) => includesText(value.nameDisplayAs))
    : seatRows.filter(({ value }) => includesText(value.name));
  return { items: sliceRows(rows, url), totalResults: rows.length };
}

const replayApi = createReplayApi(answerRequest);
const allSeats = replayApi.getAllSeats();
const api: LookupApi = { ...replayApi, getAllSeats: () => allSeats };

async function lookUp(kind: LookupKind, input: string): Promise<LookupResult> {
  const parsed = parseLookup(kind, input);
  assert.ok(parsed.status === 'valid', input);
  const result = await findMatches(parsed.lookup, { api });
  assert.ok(result !== 'tooMany', input);
  return result;
}

function removePunctuation(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\p{M}',]/gu, '')
    .replaceAll('-', ' ')
    .toLowerCase();
}

/** Exchanges the second and third letters of the last word. */
function transposeLetters(name: string): string {
  return name.replace(/(\S)(\S)(\S)(\S+)$/, '$1$3$2$4');
}

const getSeatName = (row: MemberRow): string => row.latestHouseMembership.membershipFrom;

const EXACT_FORMS: [string, LookupKind, (row: MemberRow) => string][] = [
  ['display name', 'name', (row) => row.nameDisplayAs],
  ['full title', 'name', (row) => row.nameFullTitle],
  ['surname-first name', 'name', (row) => row.nameListAs],
  ['name without accents or punctuation', 'name', (row) => removePunctuation(row.nameDisplayAs)],
  ['seat', 'constituency', getSeatName],
  [
    'seat without accents or punctuation',
    'constituency',
    (row) => removePunctuation(getSeatName(row)),
  ],
];

for (const [formName, kind, getInput] of EXACT_FORMS) {
  test(`puts each of the 650 recorded MPs first for their ${formName}`, async (context) => {
    let certainCount = 0;
    for (const { value: row } of sittingRows) {
      const result = await lookUp(kind, getInput(row));

      assert.equal(result.exactMatches[0]?.member?.id, row.id, getInput(row));
      if (getCertainMatch(result)) certainCount += 1;
    }
    assert.equal(sittingRows.length, 650);
    context.diagnostic(`${certainCount} open directly`);
  });
}

test('lists each recorded MP, and opens nobody else, for a mistyped surname', async (context) => {
  let firstCount = 0;
  for (const { value: row } of sittingRows) {
    const input = transposeLetters(row.nameDisplayAs);
    const result = await lookUp('name', input);

    const ids = [...result.exactMatches, ...result.similarMatches].map(({ member }) => member?.id);
    assert.ok(ids.includes(row.id), input);
    assert.equal(getCertainMatch(result)?.member?.id ?? row.id, row.id, input);
    if (ids[0] === row.id) firstCount += 1;
  }
  context.diagnostic(`${firstCount} come first`);
});

test('opens each recorded former MP from a title, "MP" or either order', async () => {
  for (const { value: row } of formerRows) {
    const reversedName = row.nameDisplayAs.split(' ').reverse().join(' ');
    for (const input of [`The Rt Hon ${row.nameDisplayAs} MP`, row.nameListAs, reversedName]) {
      assert.equal(getCertainMatch(await lookUp('name', input))?.member?.id, row.id, input);
    }
  }
});

const FIRST_EXACT_MATCHES: [LookupKind, string, string][] = [
  ['name', 'O’Brien', "Neil O'Brien"],
  ['name', 'sian', 'Siân Berry'],
  ['name', 'hobhouse wera', 'Wera Hobhouse'],
  ['name', 'The Rt Hon Rishi Sunak MP', 'Rishi Sunak'],
  ['name', 'Sir Keir Starmer KC', 'Sir Keir Starmer'],
  ['constituency', 'ynys mon', 'Llinos Medi'],
  ['constituency', 'St. Albans', 'Daisy Cooper'],
];

for (const [kind, input, expected] of FIRST_EXACT_MATCHES) {
  test(`opens ${expected} for "${input}"`, async () => {
    assert.equal(getCertainMatch(await lookUp(kind, input))?.member?.displayName, expected);
  });
}

const FIRST_SIMILAR_MATCHES: [LookupKind, string, string][] = [
  ['name', 'Kier Starmer', 'Sir Keir Starmer'],
  ['name', 'Edward Davey', 'Ed Davey'],
  ['name', 'Elizabeth Kendall', 'Liz Kendall'],
  ['name', 'Emma Lewell-Buck', 'Emma Lewell'],
  ['name', 'Ian Smith', 'Sir Iain Duncan Smith'],
  ['constituency', 'Bristol West', 'Bristol North West'],
  ['constituency', 'Halton', 'Liverpool Walton'],
  ['constituency', 'Amble', 'Hamble Valley'],
  ['constituency', 'Aberavon', 'Aberafan Maesteg'],
];

for (const [kind, input, expected] of FIRST_SIMILAR_MATCHES) {
  test(`has only similar names for "${input}", led by ${expected}`, async () => {
    const { exactMatches, similarMatches } = await lookUp(kind, input);

    const member = similarMatches[0]?.member;
    assert.deepEqual(exactMatches, []);
    assert.equal(kind === 'name' ? member?.displayName : member?.constituencyName, expected);
  });
}

test('lists Bath, then Bathgate', async () => {
  const { exactMatches, similarMatches } = await lookUp('constituency', 'Bath');

  assert.deepEqual(
    [...exactMatches, ...similarMatches].map(({ member }) => member?.constituencyName),
    ['Bath', 'Bathgate and Linlithgow'],
  );
});

const FIRST_POSTS = {
  'Prime Minister': 'Prime Minister and First Lord of the Treasury',
  'Home Secretary': 'Home Secretary',
  'Leader of the Opposition': 'Leader of HM Official Opposition',
  'the chancellor': 'Chancellor of the Exchequer',
  'health secretary': 'Secretary of State for Health and Social Care',
  'Justice Secretary': 'Lord Chancellor and Secretary of State for Justice',
  'shadow home secretary': 'Shadow Home Secretary',
};

for (const [input, expected] of Object.entries(FIRST_POSTS)) {
  test(`finds the recorded post name "${expected}" for "${input}"`, async () => {
    assert.equal((await lookUp('name', input)).posts[0]?.name, expected);
  });
}

test('states the recorded vacant seat with its last member', async () => {
  const [seat] = readRecordings(/constituency-4105-vacant/, v.unknown());
  const [representations] = readRecordings(/constituency-4105-representations/, v.unknown());
  const vacantSeatApi = createReplayApi((url) =>
    url.pathname.endsWith('Representations') ? representations : { items: [seat], totalResults: 1 },
  );

  const result = await findMatches({ kind: 'postcode', query: 'ZZ1 1ZZ' }, { api: vacantSeatApi });

  assert.ok(result !== 'tooMany');
  const match = getCertainMatch(result);
  assert.deepEqual(
    [match?.vacantSeatName, match?.member?.id, match?.member?.status],
    ['Holborn and St Pancras', 4514, 'former'],
  );
});
