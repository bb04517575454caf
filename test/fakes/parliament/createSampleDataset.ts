import { addCalendarDays, type CalendarDate, getToday } from '@/model/dates/calendarDate';
import type { Dataset } from './dataset';
import { createCalendar } from './sample/calendar';
import { createBills } from './sample/createBills';
import { createDivisions } from './sample/createDivisions';
import { createHouse } from './sample/createHouse';
import { createPostcodeIndex } from './sample/createPostcodeIndex';
import { createQuestions } from './sample/createQuestions';
import { createSpeeches } from './sample/createSpeeches';
import { createVotedBills } from './sample/createVotedBills';

/** Returns new records on each call. Their content depends only on `today`. */
export function createSampleDataset(today: CalendarDate = getToday()): Dataset {
  const calendar = createCalendar(today);
  const { members, seats } = createHouse(calendar);
  const divisions = createDivisions(calendar);
  return {
    members,
    seats,
    ...createPostcodeIndex(),
    divisions,
    speeches: createSpeeches(members, calendar),
    questions: createQuestions(members, calendar),
    bills: [...createBills(calendar), ...createVotedBills(divisions)],
    lastSittingDate: addCalendarDays(today, -3),
  };
}
