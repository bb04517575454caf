import type { BillDetail } from '@/model/activity/bill';
import { splitDivisionTitle } from '@/model/activity/billTitle';
import { normalizeDivisionTitle } from '@/model/activity/divisionTitle';
import type { VoteItem } from '@/model/activity/vote';
import { getVoteKind } from '@/model/activity/voteKind';
import type { CalendarDate } from '@/model/dates/calendarDate';
import type { Debate } from '@/model/debate/debate';
import {
  type Amendment,
  type AmendmentLocator,
  type AmendmentReference,
  createAmendmentSubject,
  parseAmendmentReference,
} from './amendment';
import { type DivisionKey, findHansardDivision, type HansardDivision } from './hansardDivision';
import { createMotionSubject, findQuestionSubject } from './hansardQuestion';
import { type BillSources, findBillOnDate, type SittingBill } from './sittingBill';
import { getSoleElement } from './soleElement';
import type { VoteSubject } from './voteSubject';

/** A part of `ParliamentApi`. The app passes methods that read through the cache. */
export interface SubjectSources extends BillSources {
  getBillDetail(billId: number): Promise<BillDetail>;
  findAmendments(billId: number, stageId: number, number: string): Promise<AmendmentLocator[]>;
  getAmendment(locator: AmendmentLocator): Promise<Amendment>;
  getHansardDivisions(date: CalendarDate): Promise<HansardDivision[]>;
  getDebate(debateId: string): Promise<Debate>;
}

type Vote = DivisionKey & Pick<VoteItem, 'title' | 'date'>;

/** Returns null when no source joins exactly. Rejects when a request fails. */
export async function findVoteSubject(
  sources: SubjectSources,
  vote: Vote,
): Promise<VoteSubject | null> {
  return (await findInBills(sources, vote)) ?? findInHansard(sources, vote);
}

/** False for a vote whose subject never has a heading, so that a row need not request it. */
export function canHaveHeading(title: string): boolean {
  const titleParts = splitDivisionTitle(title);
  if (!titleParts || getVoteKind(title) === 'reasonedAmendment') return false;
  if (parseAmendmentReference(titleParts.remainder)?.proposalType === 'amendment') return false;
  return /amendment|clause|schedule/.test(normalizeDivisionTitle(titleParts.remainder));
}

export function isBillReading(title: string): boolean {
  const kind = getVoteKind(title);
  return kind === 'secondReading' || kind === 'thirdReading';
}

async function findInBills(sources: SubjectSources, vote: Vote): Promise<VoteSubject | null> {
  const titleParts = splitDivisionTitle(vote.title);
  if (!titleParts) return null;
  const reference = parseAmendmentReference(titleParts.remainder);
  if (!reference && !isBillReading(vote.title)) return null;
  const bill = await findBillOnDate(sources, titleParts.billName, vote.date);
  if (!bill) return null;
  if (reference) return findAmendmentSubject(sources, bill, reference);
  const { longTitle } = await sources.getBillDetail(bill.billId);
  return longTitle === null ? null : { kind: 'longTitle', heading: null, longTitle };
}

async function findAmendmentSubject(
  sources: SubjectSources,
  { billId, stages }: SittingBill,
  reference: AmendmentReference,
): Promise<VoteSubject | null> {
  const locatorLists = await Promise.all(
    stages
      .filter(({ name }) => reference.stagePattern.test(name))
      .map(({ id }) => sources.findAmendments(billId, id, reference.marshalledNumber)),
  );
  const locator = getSoleElement(locatorLists.flat());
  return locator && createAmendmentSubject(reference, locator, await sources.getAmendment(locator));
}

async function findInHansard(sources: SubjectSources, vote: Vote): Promise<VoteSubject | null> {
  const division = findHansardDivision(await sources.getHansardDivisions(vote.date), vote);
  if (division?.motionText) return createMotionSubject(division.motionText);
  if (!division?.debateId) return null;
  return findQuestionSubject(await sources.getDebate(division.debateId), vote);
}
