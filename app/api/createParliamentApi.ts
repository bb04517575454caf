import { createActivityApi } from './activityApi';
import { createDebateApi } from './debateApi';
import { createDetailApi } from './detailApi';
import { createDivisionApi } from './divisionApi';
import { type CreateClient, HOSTS } from './http/client';
import { createFetchJson, type Fetch } from './http/fetchJson';
import { createLookupApi } from './lookupApi';
import type { ParliamentApi } from './parliamentApi';
import { createProfileApi } from './profileApi';

interface ParliamentApiOptions {
  fetch: Fetch;
  /** Defaults to Parliament's official thumbnail. */
  getPortraitUrl?: (memberId: number) => string;
}

export function createParliamentApi({
  fetch,
  getPortraitUrl = getThumbnailUrl,
}: ParliamentApiOptions): ParliamentApi {
  const fetchJson = createFetchJson(fetch);
  const createClient: CreateClient = (signal) => ({
    fetchJson: (request) => fetchJson(request, signal),
    getPortraitUrl,
  });

  return {
    ...createLookupApi(createClient),
    ...createProfileApi(createClient),
    ...createActivityApi(createClient),
    ...createDivisionApi(createClient),
    ...createDetailApi(createClient),
    ...createDebateApi(createClient),
  };
}

function getThumbnailUrl(memberId: number): string {
  return `https://${HOSTS.members}/api/Members/${memberId}/Thumbnail`;
}
