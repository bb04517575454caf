import assert from 'node:assert/strict';

import type { ParliamentApi } from '@/api/parliamentApi';
import type { Member } from '@/model/member/member';
import { ACTIVITY_CHECKS } from './activity';
import type { Check } from './check';
import { DEBATE_CHECKS } from './debate';
import { DETAIL_CHECKS } from './detail';
import { DIVISION_CHECKS } from './division';
import { LOOKUP_CHECKS } from './lookup';
import { PROFILE_CHECKS } from './profile';
import { SEARCH_CHECKS } from './search';

interface CheckResult {
  name: string;
  /** Null when the check passed. */
  problem: string | null;
}
const LOOKUP_NAME = 'A postcode finds one sitting MP';

/** The behaviours of Parliament's APIs that the app relies on and no recording shows. */
const CHECKS: Record<string, Check> = {
  ...PROFILE_CHECKS,
  ...LOOKUP_CHECKS,
  ...DIVISION_CHECKS,
  ...SEARCH_CHECKS,
  ...DETAIL_CHECKS,
  ...ACTIVITY_CHECKS,
  ...DEBATE_CHECKS,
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
