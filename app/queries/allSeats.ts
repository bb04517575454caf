import type { Seat } from '@/model/member/member';
import { PROFILE_TTL_HOURS } from './lifetimes';
import type { Resource } from './resource';

/** Costs 33 requests. */
export const ALL_SEATS: Resource<Seat[]> = {
  key: 'seats',
  ttlHours: PROFILE_TTL_HOURS,
  fetchData: (api, signal) => api.getAllSeats(signal),
};
