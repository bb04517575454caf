import type { CalendarDate } from '@/model/dates/calendarDate';
import type { ServicePeriod } from '@/model/member/member';
import type { ActivityType } from './activity';

/** The first month of the voting data. */
export const VOTES_START_DATE = '2016-03-01';

const SOURCE_LIMITS: Partial<Record<ActivityType, { startDate: CalendarDate; note: string }>> = {
  vote: {
    startDate: VOTES_START_DATE,
    note: 'Parliament’s voting data starts in about March 2016, so earlier votes are not listed.',
  },
  question: {
    startDate: '2014-09-12',
    note: 'Parliament’s written question data starts in 2014, so earlier questions are not listed.',
  },
};

/** Returns a note for each source that starts later than the member's service. */
export function getSourceLimitNotes(
  types: readonly ActivityType[],
  periods: ServicePeriod[],
): string[] {
  return types.flatMap((type) => {
    const limit = SOURCE_LIMITS[type];
    return limit && periods.some(({ startDate }) => startDate < limit.startDate)
      ? [limit.note]
      : [];
  });
}

export function hasSourceLimit(types: readonly ActivityType[]): boolean {
  return types.some((type) => type in SOURCE_LIMITS);
}
