import type { Route } from './route';

export const INTERESTS_ROUTES: Route[] = [];
