import { addCalendarDays, type CalendarDate } from '@/model/dates/calendarDate';
import { buildQuestion } from '../builders';
import { getCyclicItem } from '../hash';
import type { MemberRecord } from '../records/member';
import type { QuestionRecord } from '../records/question';
import { SAMPLE_MEMBER_IDS as IDS } from '../sampleMemberIds';
import { scheduleSharedItems } from './activityDates';
import { distributeOverDates, type SampleCalendar } from './calendar';
import {
  EARLIER_MAIN_QUESTIONS,
  NEWEST_MAIN_QUESTION,
  RECENT_MAIN_QUESTIONS,
} from './mainQuestions';
import { getQuestionDates, type QuestionDates, toQuestionFields } from './questionText';
import { SHARED_QUESTIONS } from './sharedQuestions';

const NEWEST_QUESTION_ID = 9_940_412;

/** Neither the Chair nor members of the Government table questions. */
function canTableQuestions(member: MemberRecord): boolean {
  const isInGovernment = member.roles.some(
    ({ kind, endDate }) => kind === 'government' && !endDate,
  );
  return member.isVoting && !isInGovernment;
}

export function createQuestions(
  members: MemberRecord[],
  calendar: SampleCalendar,
): QuestionRecord[] {
  const { today, recentDates, earlierDates } = calendar;
  // Over a thousand questions share a few dozen dates, and date arithmetic dominates their cost.
  const datesByTabledDate: Record<CalendarDate, QuestionDates> = {};
  const getDates = (date: CalendarDate): QuestionDates =>
    (datesByTabledDate[date] ??= getQuestionDates(date, today));

  const mainQuestions = [
    { ...NEWEST_MAIN_QUESTION, date: addCalendarDays(today, -5) },
    ...distributeOverDates(RECENT_MAIN_QUESTIONS, recentDates),
    ...distributeOverDates(EARLIER_MAIN_QUESTIONS, earlierDates),
  ].map((question) => toQuestionFields(IDS.main, question, getDates(question.date)));
  const sharedQuestions = members
    .filter((member) => member.id !== IDS.quiet && canTableQuestions(member))
    .flatMap((member) =>
      scheduleSharedItems(member, calendar, SHARED_QUESTIONS).map(({ item, date }) =>
        toQuestionFields(member.id, item, getDates(date)),
      ),
    );
  const lordsQuestion: Partial<QuestionRecord> = {
    memberId: IDS.peerFormerMp,
    house: 'Lords',
    date: getCyclicItem(recentDates, 0),
    heading: 'Canals: Maintenance',
    text: "To ask His Majesty's Government what assessment they have made of the condition of canal embankments.",
  };
  return [...mainQuestions, ...sharedQuestions, lordsQuestion].map((fields, index) =>
    buildQuestion({ id: NEWEST_QUESTION_ID - index, ...fields }),
  );
}
