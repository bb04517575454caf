import type { Dataset } from '../dataset';
import { BILLS_ROUTES } from './bills';
import { HANSARD_ROUTES } from './hansard';
import { HANSARD_DEBATE_ROUTES } from './hansardDebates';
import { HANSARD_DIVISION_ROUTES } from './hansardDivisions';
import { INTERESTS_ROUTES } from './interests';
import { LOOKUP_ROUTES } from './lookup';
import { PROFILE_ROUTES } from './profile';
import { QUESTIONS_ROUTES } from './questions';
import type { FakeResponse, Route } from './route';
import { VOTES_ROUTES } from './votes';

const ROUTES_BY_HOST: Record<string, Route[]> = {
  'members-api.parliament.uk': [...LOOKUP_ROUTES, ...PROFILE_ROUTES],
  'commonsvotes-api.parliament.uk': VOTES_ROUTES,
  'hansard-api.parliament.uk': [
    ...HANSARD_ROUTES,
    ...HANSARD_DIVISION_ROUTES,
    ...HANSARD_DEBATE_ROUTES,
  ],
  'questions-statements-api.parliament.uk': QUESTIONS_ROUTES,
  'bills-api.parliament.uk': BILLS_ROUTES,
  'interests-api.parliament.uk': INTERESTS_ROUTES,
};

export function handleRequest(dataset: Dataset, url: URL): FakeResponse {
  for (const route of ROUTES_BY_HOST[url.hostname] ?? []) {
    const match = url.pathname.match(route.path);
    if (!match) continue;
    const [, pathParameter = ''] = match;
    return route.handle({ dataset, query: url.searchParams, pathParameter, id: Number(match[1]) });
  }
  return { status: 404, body: '' };
}
