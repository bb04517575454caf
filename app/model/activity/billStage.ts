import { type CalendarDate, getToday } from '@/model/dates/calendarDate';
import { formatLongDate } from '@/model/dates/formatDate';
import { NOT_RECORDED } from '@/model/text/messages';
import type { BillSummary } from './bill';

/** The source's current stage can be one that is only scheduled, or that the bill never reached. */
export function describeBillStage(bill: BillSummary, today: CalendarDate = getToday()): string {
  const { stageName, stageHouse, stageDates, status } = bill;
  if (!stageName) return `Last recorded stage: ${NOT_RECORDED}`;
  const stage = stageHouse ? `${stageName} in the ${stageHouse}` : stageName;
  if (status === 'act' || status === 'defeated') return `Last recorded stage: ${stage}`;
  if (stageDates === null) return `Latest stage listed: ${stage}`;

  const [firstDate] = stageDates;
  // A record that was last updated before the sitting cannot say that the sitting went ahead.
  if (firstDate && firstDate < today && firstDate <= bill.date) {
    return `Last recorded stage: ${stage}`;
  }
  if (status === 'withdrawn') return `No sitting recorded for ${stage}`;
  if (!firstDate) return `Next stage: ${stage}, no date recorded`;
  return firstDate < today
    ? `${stage} was scheduled for ${formatLongDate(firstDate)}`
    : `Next stage: ${stage}, scheduled for ${formatLongDate(firstDate)}`;
}
