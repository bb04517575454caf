import { type CalendarDate, isCalendarDate } from '@/model/dates/calendarDate';
import { getLatestMembership } from '../membership';
import type { InterestFields, InterestRecord } from '../records/interest';
import type { MemberRecord } from '../records/member';
import {
  compareNewestFirst,
  createJsonResponse,
  type FakeResponse,
  getPage,
  getParameter,
  type JsonObject,
  matchesParameter,
  type Route,
  type RouteRequest,
} from './route';

const CATEGORY_NAMES: Record<string, string> = {
  1: 'Employment and earnings',
  1.1: 'Employment and earnings - Ad hoc payments',
  1.2: 'Employment and earnings - Ongoing paid employment',
  2: 'Donations and other support (including loans) for activities as an MP',
  3: 'Gifts, benefits and hospitality from UK sources',
  4: 'Visits outside the UK',
  5: 'Gifts and benefits from sources outside the UK',
  6: 'Land and property (within or outside the UK)',
  7: 'Shareholdings',
  8: 'Miscellaneous',
  9: 'Family members employed',
  10: 'Family members engaged in third-party lobbying',
};

interface InterestRow {
  id: number;
  parentId: number | null;
  memberId: number;
  date: CalendarDate;
  record: InterestRecord;
}

function toFieldsJson(fields: InterestFields): JsonObject[] {
  return Object.entries(fields).map(([name, value]) => {
    const field = { name, description: null, type: 'String', typeInfo: null, value };
    if (Array.isArray(value)) {
      return {
        ...field,
        type: `${name.slice(0, -1)}[]`,
        value: null,
        values: value.map(toFieldsJson),
      };
    }
    if (typeof value === 'number') {
      return {
        ...field,
        type: 'Decimal',
        typeInfo: { currencyCode: 'GBP' },
        value: value.toFixed(2),
      };
    }
    if (typeof value === 'boolean') return { ...field, type: 'Boolean' };
    return value !== null && isCalendarDate(value) ? { ...field, type: 'DateOnly' } : field;
  });
}

function toInterestJson({ id, parentId, memberId, record }: InterestRow): JsonObject {
  return {
    id,
    summary: record.summary,
    parentInterestId: parentId,
    registrationDate: record.date,
    publishedDate: record.date,
    updatedDates: record.updatedDate ? [record.updatedDate] : [],
    category: { number: record.categoryNumber, name: CATEGORY_NAMES[record.categoryNumber] },
    member: { id: memberId },
    fields: toFieldsJson(record.fields),
    rectified: record.rectifiedDetails !== undefined,
    rectifiedDetails: record.rectifiedDetails ?? null,
  };
}

/** A payment is a row of its own, which names its payer's row. */
function listRows(member: MemberRecord): InterestRow[] {
  const rows: InterestRow[] = [];
  function addRow(record: InterestRecord, parentId: number | null): void {
    const id = member.id * 10_000 + rows.length;
    rows.push({ id, parentId, memberId: member.id, date: record.date, record });
    record.payments?.forEach((payment) => addRow(payment, id));
  }
  member.interests.forEach((record) => addRow(record, null));
  return rows;
}

function listInterests({ dataset, query }: RouteRequest): FakeResponse {
  const memberId = getParameter(query, 'MemberId');
  const rows = dataset.members
    .filter((member) => matchesParameter(memberId, member.id))
    // The register holds sitting MPs only.
    .filter((member) => {
      const { seat, endDate } = getLatestMembership(member);
      return seat !== null && endDate === null;
    })
    .flatMap(listRows)
    .sort(compareNewestFirst);
  return createJsonResponse({
    totalResults: rows.length,
    items: getPage(rows, query, { defaultTake: 20, maxTake: 20 }).map(toInterestJson),
  });
}

export const INTERESTS_ROUTES: Route[] = [
  { path: /^\/api\/v1\/Interests$/, handle: listInterests },
];
