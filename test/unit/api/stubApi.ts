import { createParliamentApi } from '@/api/createParliamentApi';
import type { ParliamentApi } from '@/api/parliamentApi';
import type { Member } from '@/model/member/member';

export const MEMBER: Member = {
  id: 7,
  displayName: 'Ada Example',
  party: null,
  partyColor: null,
  constituencyId: null,
  constituencyName: null,
  thumbnailUrl: null,
  status: 'current',
  latestService: { startDate: '2010-05-06', endDate: null },
  peerSince: null,
  lastFetched: 0,
};

/** Runs the real module over exact response bodies, for shapes that the fake never serves. */
export function createStubApi(getBody: (url: URL) => unknown): { api: ParliamentApi; urls: URL[] } {
  const urls: URL[] = [];
  const api = createParliamentApi({
    fetch: async (address) => {
      const url = new URL(address);
      urls.push(url);
      const body = getBody(url);
      return body instanceof Response ? body : new Response(JSON.stringify(body));
    },
  });
  return { api, urls };
}

export function getParameter(url: URL, name: string): string | null {
  return url.searchParams.get(name) ?? url.searchParams.get(`queryParameters.${name}`);
}

/** Applies the request's `skip` and `take` to `rows`. */
export function sliceRows<Row>(rows: Row[], url: URL): Row[] {
  const skip = Number(getParameter(url, 'skip'));
  return rows.slice(skip, skip + Number(getParameter(url, 'take')));
}
