import * as v from '@badrap/valita';

import { removeDuplicates, sortDescending } from '@/api/collections';
import { type Client, HOSTS } from '@/api/http/client';
import { createMalformedBodyError } from '@/api/http/fetchJson';
import { type Batch, fetchRowsConcurrently } from '@/api/http/paging';
import {
  addDefault,
  optionalDate,
  optionalFlag,
  optionalNumber,
  optionalText,
  requiredDate,
  requiredText,
} from '@/api/http/schemas';
import {
  findDate,
  getLatestRegisteredDate,
  type Interest,
  type InterestCategory,
} from '@/model/member/interest';
import { NOT_RECORDED } from '@/model/text/messages';
import { fieldsSchema } from './interestFields';

/** The Interests API caps `Take` at 20. */
const BATCH_SIZE = 20;

const rowSchema = v.object({
  id: v.number(),
  parentInterestId: optionalNumber,
  summary: optionalText,
  registrationDate: optionalDate,
  publishedDate: optionalDate,
  updatedDates: addDefault(v.array(requiredDate), []),
  rectified: optionalFlag,
  rectifiedDetails: optionalText,
  category: v.object({ number: requiredText, name: requiredText }),
  member: v.object({ id: v.number() }),
  fields: fieldsSchema,
});

// One malformed row fails the response: without it, the rest would read as the whole register.
const batchSchema = v.object({ items: v.array(rowSchema), totalResults: v.number() });

type Row = v.Infer<typeof rowSchema>;

export async function getInterests(client: Client, memberId: number): Promise<InterestCategory[]> {
  return groupByCategory(await fetchRegister(client, memberId));
}

/** Returns every row of the member's register, or rejects. */
async function fetchRegister(client: Client, memberId: number): Promise<Row[]> {
  const host = HOSTS.interests;
  const totalCounts: number[] = [];

  async function fetchBatch(skip: number): Promise<Batch<Row>> {
    const { items, totalResults } = await client.fetchJson({
      host,
      path: '/api/v1/Interests',
      query: {
        MemberId: memberId,
        SortOrder: 'PublishingDateDescending',
        Skip: skip,
        Take: BATCH_SIZE,
      },
      schema: batchSchema,
    });
    if (items.some(({ member }) => member.id !== memberId)) {
      throw createMalformedBodyError(host, `rows do not belong to member ${memberId}`);
    }
    totalCounts.push(totalResults);
    return { rows: items, rowCount: items.length, totalCount: totalResults };
  }

  const fetchedRows = await fetchRowsConcurrently({ host, fetchBatch }, await fetchBatch(0));
  const rows = removeDuplicates(fetchedRows, ({ id }) => id);
  // A register that is republished between two requests shifts its rows across the pages.
  if (totalCounts.some((totalCount) => totalCount !== rows.length)) {
    throw createMalformedBodyError(host, `${rows.length} distinct rows differ from totalResults`);
  }
  return rows;
}

function groupByCategory(rows: Row[]): InterestCategory[] {
  const paymentsByPayerId = new Map<number | null, Row[]>(
    rows.filter((row) => row.parentInterestId === null).map(({ id }) => [id, []]),
  );
  const entries: Row[] = [];
  // A payment whose payer is absent stays as an entry of its own.
  for (const row of rows) (paymentsByPayerId.get(row.parentInterestId) ?? entries).push(row);

  return removeDuplicates(
    entries.map(({ category }) => category),
    ({ number }) => number,
  )
    .sort((first, second) => parseFloat(first.number) - parseFloat(second.number))
    .map(({ number, name }) => {
      const interests = entries
        .filter(({ category }) => category.number === number)
        .map((row) => toInterest(row, paymentsByPayerId.get(row.id)));
      return {
        number,
        name,
        interests: sortDescending(interests, (interest) => [getEntryDate(interest)]),
      };
    });
}

function toInterest(row: Row, paymentRows: Row[] = []): Interest {
  const payments = paymentRows.map((paymentRow) => toInterest(paymentRow));
  return {
    id: `interest-${row.id}`,
    summary: row.summary ?? NOT_RECORDED,
    registeredDate: row.registrationDate,
    publishedDate: row.publishedDate,
    updatedDates: row.updatedDates,
    rectification: row.rectified ? { details: row.rectifiedDetails } : null,
    fields: row.fields,
    payments: sortDescending(payments, (payment) => [getPaymentDate(payment)]),
  };
}

function getEntryDate(interest: Interest): string {
  return getLatestRegisteredDate(interest) ?? interest.publishedDate ?? '';
}

function getPaymentDate(payment: Interest): string {
  const { fields } = payment;
  return findDate(fields, 'ReceivedDate') ?? findDate(fields, 'StartDate') ?? getEntryDate(payment);
}
