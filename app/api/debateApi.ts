import type { CreateClient } from './http/client';

export type DebateApi = object;

export function createDebateApi(_createClient: CreateClient): DebateApi {
  return {};
}
