import type { Voter } from '@/model/activity/voter';
import type { CalendarDate } from '@/model/dates/calendarDate';
import type { Amendment, AmendmentLocator } from '@/model/subject/amendment';
import type { HansardDivision } from '@/model/subject/hansardDivision';
import type { NamedBill } from '@/model/subject/sittingBill';
import { findAmendments, getAmendment } from './bills/amendments';
import { findBillsByName } from './bills/billSearch';
import { getHansardDivisions } from './hansard/divisions';
import type { CreateClient } from './http/client';
import { getVoters } from './votes/voters';

/** The details of one division, and the records that say what it was about. */
export interface DivisionApi {
  /** Returns each MP once, in surname order. */
  getVoters(divisionId: number, signal?: AbortSignal): Promise<Voter[]>;
  /** Returns the divisions that Hansard files under `date` and the next day. */
  getHansardDivisions(date: CalendarDate, signal?: AbortSignal): Promise<HansardDivision[]>;
  /** Returns the bills and Acts of every parliamentary session that have this name. */
  findBillsByName(billName: string, signal?: AbortSignal): Promise<NamedBill[]>;
  /** `marshalledNumber` is `NC142`, `NS3` or `12`. */
  findAmendments(
    billId: number,
    stageId: number,
    marshalledNumber: string,
    signal?: AbortSignal,
  ): Promise<AmendmentLocator[]>;
  getAmendment(locator: AmendmentLocator, signal?: AbortSignal): Promise<Amendment>;
}

export function createDivisionApi(createClient: CreateClient): DivisionApi {
  return {
    getVoters: (divisionId, signal) => getVoters(createClient(signal), divisionId),
    getHansardDivisions: (date, signal) => getHansardDivisions(createClient(signal), date),
    findBillsByName: (billName, signal) => findBillsByName(createClient(signal), billName),
    findAmendments: (billId, stageId, marshalledNumber, signal) =>
      findAmendments(createClient(signal), billId, stageId, marshalledNumber),
    getAmendment: (locator, signal) => getAmendment(createClient(signal), locator),
  };
}
