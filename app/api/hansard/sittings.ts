import { type Client, HOSTS } from '@/api/http/client';
import { requiredDate } from '@/api/http/schemas';
import type { CalendarDate } from '@/model/dates/calendarDate';

export function getLastSittingDate(client: Client): Promise<CalendarDate> {
  return client.fetchJson({
    host: HOSTS.hansard,
    path: '/overview/lastsittingdate.json',
    query: { house: 'Commons' },
    schema: requiredDate,
  });
}
