import type { JsonRequest, Query } from './fetchJson';

/** The dependencies of one API call. */
export interface Client {
  /** Bound to the call's abort signal. */
  fetchJson<Body>(request: JsonRequest<Body>): Promise<Body>;
  getPortraitUrl(memberId: number): string;
}

export type CreateClient = (signal?: AbortSignal) => Client;

export const HOSTS = {
  members: 'members-api.parliament.uk',
  votes: 'commonsvotes-api.parliament.uk',
  hansard: 'hansard-api.parliament.uk',
  questions: 'questions-statements-api.parliament.uk',
  bills: 'bills-api.parliament.uk',
  interests: 'interests-api.parliament.uk',
};

/** The Commons Votes and Hansard searches ignore a parameter that lacks this prefix. */
export function prefixQuery(query: Query): Query {
  return Object.fromEntries(
    Object.entries(query).map(([name, value]) => [`queryParameters.${name}`, value]),
  );
}
