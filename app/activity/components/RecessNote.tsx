import type { ReactNode } from 'react';

import { Note } from '@/components/primitives/Note';
import { countDaysBetween, getUkDate } from '@/model/dates/calendarDate';
import { formatLongDate } from '@/model/dates/formatDate';
import { useLastSittingDate } from '@/queries/useLastSittingDate';
import { useToday } from '@/services/useToday';

const MAX_USUAL_BREAK_DAYS = 7;

export function RecessNote({ isFetchEnabled }: { isFetchEnabled: boolean }): ReactNode {
  const today = useToday();
  const { data: lastSittingDate, fetchedAt } = useLastSittingDate({ isFetchEnabled });
  if (!lastSittingDate || fetchedAt === null) return null;

  // The Commons may have sat since an old copy of the date was saved.
  const checkedDate = getUkDate(fetchedAt);
  if (countDaysBetween(checkedDate, today) > 1) return null;
  if (countDaysBetween(lastSittingDate, checkedDate) <= MAX_USUAL_BREAK_DAYS) return null;

  const text = `The Commons last sat on ${formatLongDate(lastSittingDate)}. There are no votes or speeches while it is not sitting.`;
  return <Note icon="moon-outline" text={text} />;
}
