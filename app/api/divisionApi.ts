import type { Voter } from '@/model/activity/voter';
import type { CalendarDate } from '@/model/dates/calendarDate';
import { getDivisionResultText } from './hansard/divisions';
import type { CreateClient } from './http/client';
import { getVoters } from './votes/voters';

/** The details of one division. */
export interface DivisionApi {
  /** Returns each MP once, in surname order. */
  getVoters(divisionId: number, signal?: AbortSignal): Promise<Voter[]>;
  /** Returns Hansard's wording of a division's result as plain text. */
  getDivisionResultText(
    division: { date: CalendarDate; number: number; ayeCount: number; noCount: number },
    signal?: AbortSignal,
  ): Promise<string | null>;
}

export function createDivisionApi(createClient: CreateClient): DivisionApi {
  return {
    getVoters: (divisionId, signal) => getVoters(createClient(signal), divisionId),
    getDivisionResultText: (division, signal) =>
      getDivisionResultText(createClient(signal), division),
  };
}
