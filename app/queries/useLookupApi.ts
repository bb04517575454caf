import type { LookupApi } from '@/api/lookupApi';
import type { Post } from '@/model/member/lookup';
import type { Seat } from '@/model/member/member';
import { PROFILE_TTL_HOURS } from './lifetimes';
import { useQueryRuntime } from './queryRuntime';
import { fetchResource, type Resource } from './resource';

/** Costs 33 requests. */
const ALL_SEATS: Resource<Seat[]> = {
  key: 'seats',
  ttlHours: PROFILE_TTL_HOURS,
  fetchData: (api, signal) => api.getAllSeats(signal),
};

const CABINET_POSTS: Resource<Post[]> = {
  key: 'posts',
  ttlHours: PROFILE_TTL_HOURS,
  fetchData: (api, signal) => api.getCabinetPosts(signal),
};

/** Caches the two lists. A search is never cached, because its text can be a postcode. */
export function useLookupApi(): LookupApi {
  const runtime = useQueryRuntime();
  const { callApi } = runtime;
  return {
    searchSeats: (text, signal) => callApi((api) => api.searchSeats(text, signal)),
    searchMembers: (text, signal) => callApi((api) => api.searchMembers(text, signal)),
    getLastMemberOfSeat: (id, signal) => callApi((api) => api.getLastMemberOfSeat(id, signal)),
    getAllSeats: () => fetchResource(runtime, ALL_SEATS),
    getCabinetPosts: () => fetchResource(runtime, CABINET_POSTS),
  };
}
