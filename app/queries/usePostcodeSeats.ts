import { getUkDate } from '@/model/dates/calendarDate';
import type { Seat } from '@/model/member/member';
import { useToday } from '@/services/useToday';
import type { MyMp } from '@/store/myMpStore';
import { useRecentLookups } from '@/store/recentLookupStore';
import { PROFILE_TTL_HOURS } from './lifetimes';
import type { Resource } from './resource';
import { type ResourceOptions, useResource } from './useResource';

/** `setAt` identifies the postcode in the key, and a seat does not hold it. */
function definePostcodeSeats({ postcode, setAt }: MyMp): Resource<Seat[]> {
  return {
    key: `myMpSeats/${setAt}`,
    ttlHours: PROFILE_TTL_HOURS,
    fetchData: async (api, signal) => {
      const seats = postcode ? await api.searchSeats(postcode, signal) : [];
      return seats === 'tooMany' ? [] : seats;
    },
  };
}

/** The seats that My MP's postcode lies in. Empty while the answer is missing, stale or not needed. */
export function usePostcodeSeats(myMp: MyMp, { isFetchEnabled = true }: ResourceOptions): Seat[] {
  const { postcode, member } = myMp;
  const { lookups } = useRecentLookups();
  const today = useToday();
  const isConfirmedToday = lookups.some(
    ({ query, memberId, createdAt }) =>
      query === postcode && memberId === member.id && getUkDate(createdAt) === today,
  );
  const isCheckNeeded = postcode !== null && !isConfirmedToday;
  const { data, isStale } = useResource(definePostcodeSeats(myMp), {
    isFetchEnabled: isFetchEnabled && isCheckNeeded,
  });
  return isCheckNeeded && data && !isStale ? data : [];
}
