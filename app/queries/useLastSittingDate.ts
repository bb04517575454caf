import type { CalendarDate } from '@/model/dates/calendarDate';
import { defineDetailResource } from './resource';
import { type ResourceOptions, type ResourceState, useResource } from './useResource';

export function useLastSittingDate(options?: ResourceOptions): ResourceState<CalendarDate> {
  return useResource(
    defineDetailResource('lastSittingDate', (api, signal) => api.getLastSittingDate(signal)),
    options,
  );
}
