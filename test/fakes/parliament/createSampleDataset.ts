import {
  addCalendarDays,
  type CalendarDate,
  compareNewestFirst,
  getToday,
} from '@/model/dates/calendarDate';
import type { Dataset } from './dataset';
import { createCalendar } from './sample/calendar';
import { createBills } from './sample/createBills';
import { createDivisions } from './sample/createDivisions';
import { createHouse } from './sample/createHouse';
import { createPostcodeIndex } from './sample/createPostcodeIndex';
import { createQuestions } from './sample/createQuestions';
import { createSpeeches } from './sample/createSpeeches';
import { createVotedBills } from './sample/createVotedBills';
import { createDroughtBill } from './sample/droughtBill';

/** Returns new records on each call. Their content depends only on `today`. */
export function createSampleDataset(today: CalendarDate = getToday()): Dataset {
  const calendar = createCalendar(today);
  const { members, seats } = createHouse(calendar);
  const divisions = createDivisions(calendar);
  const droughtBill = createDroughtBill(calendar);
  return {
    members,
    seats,
    ...createPostcodeIndex(),
    divisions: [...divisions, ...droughtBill.divisions].sort(compareNewestFirst),
    speeches: [...createSpeeches(members, calendar), ...droughtBill.speeches],
    questions: [...createQuestions(members, calendar), ...droughtBill.questions],
    bills: [...createBills(calendar), ...createVotedBills(divisions), ...droughtBill.bills],
    lastSittingDate: addCalendarDays(today, -3),
  };
}
