import type { DivisionOutcome } from './vote';

interface DivisionCounts {
  title: string;
  ayeCount: number;
  noCount: number;
  /** The second count of a double-majority division (2015–2021). */
  doubleMajorityAyeCount?: number | null;
  doubleMajorityNoCount?: number | null;
}

/** The quorum of 40 less the four tellers and the Chair, who are in neither count. */
const MIN_VOTE_COUNT = 35;
const MIN_CLOSURE_AYE_COUNT = 100;

/** The source has no result field, so the outcome is known only where a simple majority decides. */
export function getDivisionOutcome(division: DivisionCounts): DivisionOutcome {
  const { title, ayeCount, noCount } = division;
  if (ayeCount === noCount || ayeCount + noCount < MIN_VOTE_COUNT) return 'none';
  if (isEarlyElectionMotion(title) || hasSplitDoubleMajority(division)) return 'none';
  if (ayeCount < noCount) return 'failed';
  return isClosureMotion(title) && ayeCount < MIN_CLOSURE_AYE_COUNT ? 'none' : 'passed';
}

function isClosureMotion(title: string): boolean {
  return /\bclosure\b|\bquestion be now (put|proposed)\b/i.test(title);
}

// The motion needed two thirds of all seats. The bill of the same name needed a simple majority.
function isEarlyElectionMotion(title: string): boolean {
  return /\bearly\s+(parliamentary\s+)?(general\s+)?election\b(?!\s+bill\b)/i.test(title);
}

function hasSplitDoubleMajority(division: DivisionCounts): boolean {
  const ayeCount = division.doubleMajorityAyeCount ?? 0;
  const noCount = division.doubleMajorityNoCount ?? 0;
  if (ayeCount + noCount === 0) return false;
  return Math.sign(ayeCount - noCount) !== Math.sign(division.ayeCount - division.noCount);
}
