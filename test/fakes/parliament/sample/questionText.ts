import { addCalendarDays, type CalendarDate, getEarlierDate } from '@/model/dates/calendarDate';
import type { AnswerRecord, AttachmentRecord, QuestionRecord } from '../records/question';
import { MINISTER_IDS } from '../sampleMemberIds';
import { type DepartmentKey, DEPARTMENTS } from './departments';

export interface QuestionText {
  departmentKey: DepartmentKey;
  heading: string | null;
  /** Follows "To ask the Secretary of State for …, ". */
  request: string;
  answerHtml?: string;
  /** Makes `answerHtml` a correction of this text. */
  originalAnswerHtml?: string;
  attachments?: AttachmentRecord[];
  isHolding?: boolean;
  isWithdrawn?: boolean;
  hasDeclaredInterest?: boolean;
}

/** `answerDate` and `correctionDate` apply only to a question that has them. */
export interface QuestionDates {
  date: CalendarDate;
  answerDate: CalendarDate;
  correctionDate: CalendarDate;
}

export function getQuestionDates(date: CalendarDate, today: CalendarDate): QuestionDates {
  return {
    date,
    answerDate: getEarlierDate(addCalendarDays(date, 7), addCalendarDays(today, -2)),
    correctionDate: getEarlierDate(addCalendarDays(date, 14), addCalendarDays(today, -1)),
  };
}

function createAnswer(question: QuestionText, dates: QuestionDates): AnswerRecord | null {
  const { answerHtml, originalAnswerHtml, attachments, isHolding } = question;
  if (answerHtml === undefined) return null;
  const ministerId = MINISTER_IDS[question.departmentKey];
  const correction = originalAnswerHtml
    ? { ministerId, date: dates.correctionDate, originalHtml: originalAnswerHtml }
    : undefined;
  return {
    ministerId,
    date: dates.answerDate,
    html: answerHtml,
    isHolding,
    attachments,
    correction,
  };
}

export function toQuestionFields(
  memberId: number,
  question: QuestionText,
  dates: QuestionDates,
): Partial<QuestionRecord> {
  const department = DEPARTMENTS[question.departmentKey];
  return {
    memberId,
    date: dates.date,
    heading: question.heading,
    department: department.name,
    text: `To ask the Secretary of State for ${department.portfolio}, ${question.request}`,
    hasDeclaredInterest: question.hasDeclaredInterest ?? false,
    isWithdrawn: question.isWithdrawn ?? false,
    answer: createAnswer(question, dates),
  };
}
