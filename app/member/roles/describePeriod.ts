import { formatShortDate } from '@/model/dates/formatDate';
import type { Period } from '@/model/member/profile';

/** Says "Since" only where `isCurrent` confirms that a period without an end date continues. */
export function describePeriod({ start, end }: Period, isCurrent: boolean): string {
  if (!start) return end ? `Until ${formatShortDate(end)}` : 'Dates not recorded';
  if (end === start) return formatShortDate(start);
  if (end) return `${formatShortDate(start)} to ${formatShortDate(end)}`;
  return `${isCurrent ? 'Since' : 'From'} ${formatShortDate(start)}`;
}
