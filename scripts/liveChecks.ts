import assert from 'node:assert/strict';

import type { ActivityPageRequest, ParliamentApi } from '@/api/parliamentApi';
import type { ActivityItem, ActivityType } from '@/model/activity/activity';
import { getToday } from '@/model/dates/calendarDate';
import type { Member } from '@/model/member/member';

interface CheckResult {
  name: string;
  /** Null when the check passed. */
  problem: string | null;
}

type Check = (api: ParliamentApi, member: Member) => Promise<void>;

const UNKNOWN_MEMBER_ID = 999_999_999;
const LOOKUP_NAME = 'A postcode finds one sitting MP';

/** The behaviours of Parliament's APIs that the app relies on and no recording shows. */
const CHECKS: Record<string, Check> = {
  'An unknown member id is not found': async (api) => {
    assert.equal(await api.getMember(UNKNOWN_MEMBER_ID), null);
  },

  'A name search returns sitting and former MPs': async (api) => {
    const matches = await api.searchMembers('Smith');
    assert.ok(matches !== 'tooMany', 'The Name filter was ignored');
    assert.deepEqual([...new Set(matches.map(({ status }) => status))], ['current', 'former']);
  },

  "The member's votes agree with the lobby lists": async (api, member) => {
    const votes = await getItems(api, member, 'vote');
    assert.ok(
      votes.some((vote) => vote.memberVote !== 'notRecorded'),
      'No vote is recorded',
    );
    // One division for each kind of vote on the page.
    for (const vote of new Map(votes.map((item) => [item.memberVote, item])).values()) {
      const voter = (await api.getVoters(vote.divisionId)).find(
        ({ memberId }) => memberId === member.id,
      );
      assert.equal(
        vote.memberVote,
        voter?.vote ?? 'notRecorded',
        `Division ${vote.divisionId} differs`,
      );
    }
  },

  "A title search keeps the member's vote": async (api, member) => {
    const vote = (await getItems(api, member, 'vote')).find(
      (item) => item.memberVote !== 'notRecorded',
    );
    assert.ok(vote, 'No vote is recorded');
    await assertSearchFinds(api, member, vote, getLongestWord(vote.title));
  },

  "Hansard has a division's result": async (api, member) => {
    for (const vote of await getItems(api, member, 'vote')) {
      if (await api.getDivisionResultText({ ...vote, number: vote.divisionNumber ?? 0 })) return;
    }
    assert.fail('No division matched on date, number and counts');
  },

  "A speech search combines with the member's id": async (api, member) => {
    const [speech] = await getItems(api, member, 'speech');
    assert.ok(speech, 'The newest page has no speech');
    await assertSearchFinds(api, member, speech, getLongestWord(speech.excerpt));
  },

  'A question search matches a phrase': async (api, member) => {
    const [question] = await getItems(api, member, 'question');
    assert.ok(question, 'The newest page has no question');
    await assertSearchFinds(
      api,
      member,
      question,
      question.excerpt.split(' ').slice(1, 5).join(' '),
    );
  },

  'An answer names its minister': async (api, member) => {
    const question = (await getItems(api, member, 'question')).find(
      ({ state }) => state === 'answered',
    );
    assert.ok(question, 'The newest page has no answered question');
    const { answer } = await api.getQuestionDetail(question.questionId);
    assert.ok(answer?.ministerName, `Question ${question.questionId} has no minister`);
  },

  // A bill's row names no sponsor, so only an id without bills can show that the filter applies.
  'Bills are filtered by member': async (api, member) => {
    await getItems(api, member, 'bill');
    assert.deepEqual(await getItems(api, { ...member, id: UNKNOWN_MEMBER_ID }, 'bill'), []);
  },

  'The register has dated interests': async (api, member) => {
    const interests = (await api.getInterests(member.id)).flatMap((category) => category.interests);
    const entries = interests.flatMap((interest) => [interest, ...interest.payments]);
    assert.ok(
      entries.some((entry) => entry.registeredDate),
      'No interest has a registration date',
    );
  },

  'The last sitting date is not in the future': async (api) => {
    assert.ok((await api.getLastSittingDate()) <= getToday());
  },
};

/** Runs the checks one at a time, to keep the load on the sources low. */
export async function runLiveChecks(api: ParliamentApi, postcode: string): Promise<CheckResult[]> {
  let member: Member;
  try {
    member = await findMember(api, postcode);
  } catch (error) {
    return [{ name: LOOKUP_NAME, problem: String(error) }];
  }

  const results: CheckResult[] = [{ name: LOOKUP_NAME, problem: null }];
  for (const [name, check] of Object.entries(CHECKS)) {
    results.push({ name, problem: await check(api, member).then(() => null, String) });
  }
  return results;
}

async function findMember(api: ParliamentApi, postcode: string): Promise<Member> {
  const seats = await api.searchSeats(postcode);
  assert.ok(seats !== 'tooMany' && seats.length === 1, 'Expected exactly one seat');
  const member = seats[0]?.member;
  assert.ok(member?.status === 'current', 'The seat has no sitting MP');
  return member;
}

async function getItems<Type extends ActivityType>(
  api: ParliamentApi,
  member: Member,
  type: Type,
): Promise<Extract<ActivityItem, { type: Type }>[]> {
  const { items } = await api.getActivityPage({ member, type, month: null });
  return items.filter((item): item is Extract<ActivityItem, { type: Type }> => item.type === type);
}

async function assertSearchFinds(
  api: ParliamentApi,
  member: Member,
  expected: ActivityItem,
  searchText: string,
): Promise<void> {
  const request: ActivityPageRequest = { member, type: expected.type, month: null };
  const matches = await api.getActivityPage({ ...request, searchText });
  assert.deepEqual(
    matches.items.find(({ id }) => id === expected.id),
    expected,
  );

  const nonMatches = await api.getActivityPage({ ...request, searchText: `${searchText} zzqxzz` });
  assert.equal(nonMatches.items.length, 0, 'A search with an unknown word returned items');
}

function getLongestWord(text: string): string {
  const words = text.split(/[^\p{L}'’]+/u);
  return words.reduce((longest, word) => (word.length > longest.length ? word : longest));
}
