import type { ReactNode } from 'react';

import { Note } from '@/components/primitives/Note';
import type { ActivityItem } from '@/model/activity/activity';
import { type CalendarDate, countDaysBetween } from '@/model/dates/calendarDate';
import { formatLongDate } from '@/model/dates/formatDate';
import type { ResourceState } from '@/queries/useResource';
import { useToday } from '@/services/useToday';

const MAX_USUAL_BREAK_DAYS = 7;

interface Props {
  lastSitting: ResourceState<CalendarDate>;
  /** A vote or speech among these can show that the Commons has sat since. */
  recentItems: ActivityItem[];
}

export function RecessNote({
  lastSitting: { data: date, status, isStale },
  recentItems,
}: Props): ReactNode {
  const today = useToday();
  if (
    !date ||
    isStale ||
    status !== 'ready' ||
    countDaysBetween(date, today) <= MAX_USUAL_BREAK_DAYS
  )
    return null;
  if (
    recentItems.some((item) => item.date > date && (item.type === 'vote' || item.type === 'speech'))
  )
    return null;

  const text = `The Commons last sat on ${formatLongDate(date)}. There are no votes or speeches while it is not sitting.`;
  return <Note icon="moon-outline" text={text} />;
}
