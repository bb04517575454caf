import type { Route } from './route';

export const HANSARD_DEBATE_ROUTES: Route[] = [];
