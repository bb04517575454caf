import type { CalendarDate } from '@/model/dates/calendarDate';
import type { Dataset } from '../dataset';

export interface FakeResponse {
  status: number;
  body: string;
  contentType?: string;
}

export interface RouteRequest {
  dataset: Dataset;
  query: URLSearchParams;
  /** The first capture group of the route's `path`, or an empty string. */
  pathParameter: string;
  /** `pathParameter` as a number. */
  id: number;
}

export interface Route {
  path: RegExp;
  handle(request: RouteRequest): FakeResponse;
}

export type JsonObject = Record<string, unknown>;

export function createJsonResponse(value: unknown, status = 200): FakeResponse {
  return { status, body: JSON.stringify(value), contentType: 'application/json; charset=utf-8' };
}

export function createNotFoundResponse(id: number): FakeResponse {
  return createJsonResponse(`The resource ${id} was not found`, 404);
}

/** The envelope that the Members and Written Questions APIs put around a resource. */
export function wrapValue(value: unknown): JsonObject {
  return { value, links: [] };
}

export function toTimestamp(date: CalendarDate | null | undefined, time = '00:00'): string | null {
  return date ? `${date}T${time}:00` : null;
}

/** Parameter names are case-insensitive on every Parliament host. An empty value is absent. */
export function getParameter(query: URLSearchParams, name: string): string | null {
  for (const [key, value] of query) {
    if (key.toLowerCase() === name.toLowerCase() && value !== '') return value;
  }
  return null;
}

export function getNumberParameter(query: URLSearchParams, name: string): number | null {
  const value = getParameter(query, name);
  return value === null ? null : Number(value);
}

export function isParameterTrue(query: URLSearchParams, name: string): boolean {
  return getParameter(query, name)?.toLowerCase() === 'true';
}

/** An absent parameter matches every `value`. */
export function matchesParameter(parameter: string | null, value: string | number): boolean {
  return parameter === null || parameter.toLowerCase() === String(value).toLowerCase();
}

/** Both bounds are inclusive, optional, and may carry a time. */
export function isInDateRange(
  date: CalendarDate,
  startDate: string | null,
  endDate: string | null,
): boolean {
  return (
    (startDate === null || date >= startDate.slice(0, 10)) &&
    (endDate === null || date <= endDate.slice(0, 10))
  );
}

export interface PageOptions {
  /** Precedes the parameter names `skip` and `take`. */
  prefix?: string;
  defaultTake: number;
  maxTake?: number;
}

export function getPageRange(
  query: URLSearchParams,
  { prefix = '', defaultTake, maxTake = Infinity }: PageOptions,
): { skip: number; take: number } {
  return {
    skip: getNumberParameter(query, `${prefix}skip`) ?? 0,
    take: Math.min(getNumberParameter(query, `${prefix}take`) ?? defaultTake, maxTake),
  };
}

export function getPage<Row>(rows: Row[], query: URLSearchParams, options: PageOptions): Row[] {
  const { skip, take } = getPageRange(query, options);
  return rows.slice(skip, skip + take);
}

export function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

export function compareNewestFirst(
  first: { date: CalendarDate; id: number },
  second: { date: CalendarDate; id: number },
): number {
  return compareText(second.date, first.date) || second.id - first.id;
}
