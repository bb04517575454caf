import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { type CalendarDate, getToday } from '@/model/dates/calendarDate';

/** The UK date, read again on each render and on returning to the foreground. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(focusManager.subscribe, getToday);
}
