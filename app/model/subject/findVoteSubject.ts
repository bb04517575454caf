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

/** What a vote names in the Bills API. */
interface BillTarget {
  bill: SittingBill;
  /** Null for a reading of the whole bill. */
  reference: AmendmentReference | null;
}

/** Returns null when no source joins exactly. Rejects when a request fails. */
export async function findVoteSubject(
  sources: SubjectSources,
  vote: Vote,
): Promise<VoteSubject | null> {
  const target = await findBillTarget(sources, vote);
  // Hansard's list is requested beside the bill's text, so that a miss costs no extra round trip.
  const divisionsRequest = sources.getHansardDivisions(vote.date);
  // Its failure matters only if it is awaited below.
  divisionsRequest.catch(() => undefined);
  const billSubject = target && (await findInBill(sources, target));
  return billSubject ?? findInHansard(sources, await divisionsRequest, vote);
}

/** A heading names one part, so it says nothing of several parts, or of a change to a change. */
const COMPOUND_PROPOSAL = /\b(amendments \d|clauses|schedules|insists?|in lieu)|\([a-z]\)/;

/** False for a vote whose subject never has a heading, so that a row need not request it. */
export function canHaveHeading(title: string): boolean {
  const titleParts = splitDivisionTitle(title);
  if (!titleParts || getVoteKind(title) === 'reasonedAmendment') return false;
  if (parseAmendmentReference(titleParts.remainder)?.proposalType === 'amendment') return false;
  const procedure = normalizeDivisionTitle(titleParts.remainder);
  return /amendment|clause|schedule/.test(procedure) && !COMPOUND_PROPOSAL.test(procedure);
}

export function isBillReading(title: string): boolean {
  const kind = getVoteKind(title);
  return kind === 'secondReading' || kind === 'thirdReading';
}

async function findBillTarget(sources: BillSources, vote: Vote): Promise<BillTarget | null> {
  const titleParts = splitDivisionTitle(vote.title);
  if (!titleParts) return null;
  const reference = parseAmendmentReference(titleParts.remainder);
  if (!reference && !isBillReading(vote.title)) return null;
  const bill = await findBillOnDate(sources, titleParts.billName, vote.date);
  return bill && { bill, reference };
}

async function findInBill(
  sources: SubjectSources,
  { bill, reference }: BillTarget,
): Promise<VoteSubject | null> {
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

async function findInHansard(
  sources: SubjectSources,
  divisions: HansardDivision[],
  vote: Vote,
): Promise<VoteSubject | null> {
  const division = findHansardDivision(divisions, vote);
  if (division?.motionText) return createMotionSubject(division.motionText);
  if (!division?.debateId) return null;
  return findQuestionSubject(await sources.getDebate(division.debateId), vote);
}
