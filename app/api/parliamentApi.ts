import type { ActivityApi } from './activityApi';
import type { DebateApi } from './debateApi';
import type { DetailApi } from './detailApi';
import type { DivisionApi } from './divisionApi';
import type { LookupApi } from './lookupApi';
import type { ProfileApi } from './profileApi';

/** Each method rejects with a `RequestError`, or with the abort reason of `signal`. */
export type ParliamentApi = LookupApi &
  ProfileApi &
  ActivityApi &
  DivisionApi &
  DetailApi &
  DebateApi;
