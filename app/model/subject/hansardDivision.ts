import type { VoteItem } from '@/model/activity/vote';
import { getSoleElement } from './soleElement';

/** A division of the whole House as Hansard lists it. */
export interface HansardDivision {
  /** The id of its item in the debate. */
  itemId: string;
  /** Null for a deferred division. */
  debateId: string | null;
  number: number;
  ayeCount: number;
  noCount: number;
  /** The motion of a deferred division. */
  motionText: string | null;
  resultText: string | null;
}

export type DivisionKey = Pick<VoteItem, 'divisionNumber' | 'ayeCount' | 'noCount'>;

/** Hansard and Commons Votes share no id, so the number and both counts must match. */
export function isSameDivision(
  division: Record<'number' | 'ayeCount' | 'noCount', number | null>,
  { divisionNumber, ayeCount, noCount }: DivisionKey,
): boolean {
  return (
    divisionNumber !== null &&
    division.number === divisionNumber &&
    division.ayeCount === ayeCount &&
    division.noCount === noCount
  );
}

export function findHansardDivision(
  divisions: HansardDivision[],
  vote: DivisionKey,
): HansardDivision | null {
  return getSoleElement(divisions.filter((division) => isSameDivision(division, vote)));
}
