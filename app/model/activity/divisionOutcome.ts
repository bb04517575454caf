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
/** Two thirds of all seats. */
const MIN_EARLY_ELECTION_AYE_COUNT = 434;

/** The source has no result field, so the outcome is known only where the counts decide it. */
export function getDivisionOutcome(division: DivisionCounts): DivisionOutcome {
  const { title, ayeCount, noCount } = division;
  if (ayeCount === noCount || ayeCount + noCount < MIN_VOTE_COUNT) return 'none';
  if (hasSplitDoubleMajority(division)) return 'none';
  if (ayeCount < noCount) return 'failed';
  return ayeCount < getMinAyeCount(title) ? 'none' : 'passed';
}

function getMinAyeCount(title: string): number {
  if (isEarlyElectionMotion(title)) return MIN_EARLY_ELECTION_AYE_COUNT;
  return isClosureMotion(title) ? MIN_CLOSURE_AYE_COUNT : 0;
}

function isClosureMotion(title: string): boolean {
  return /\bclosure\b|\bquestion be now (put|proposed)\b/i.test(title);
}

// The bill of the same name needed only a simple majority.
function isEarlyElectionMotion(title: string): boolean {
  return /\bearly\s+(parliamentary\s+)?(general\s+)?election\b(?!\s+bill\b)/i.test(title);
}

function hasSplitDoubleMajority(division: DivisionCounts): boolean {
  const ayeCount = division.doubleMajorityAyeCount ?? 0;
  const noCount = division.doubleMajorityNoCount ?? 0;
  if (ayeCount + noCount === 0) return false;
  return Math.sign(ayeCount - noCount) !== Math.sign(division.ayeCount - division.noCount);
}
