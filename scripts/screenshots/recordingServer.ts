import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as v from '@badrap/valita';

import type { AnswerRequest } from '../preview/startPreview';

const envelopeSchema = v.object({
  value: v.object({ id: v.number(), askingMemberId: v.number().optional() }),
});
const billSchema = v.object({
  sponsors: v.array(v.object({ member: v.object({ memberId: v.number() }).nullable() })),
});
const registerSchema = v.object({
  items: v.array(v.object({ member: v.object({ id: v.number() }) })),
});
const speechSchema = v.object({ MemberId: v.number(), SittingDate: v.string() });
const datedSchema = v.object({ Date: v.string() });
const debateSchema = v.object({
  Overview: v.object({
    ExtId: v.string(),
    Title: v.string(),
    Date: v.string(),
    Location: v.string(),
  }),
  Items: v.array(
    v.object({
      MemberId: v.number().nullable(),
      ExternalId: v.string().nullable(),
      OrderInSection: v.number(),
      Value: v.string().nullable(),
    }),
  ),
});

type Debate = v.Infer<typeof debateSchema>;

/** The Speaker does not vote, so an empty list is his true record for every date. */
export const SPEAKER_ID = 467;
/** The one member whose votes are recorded. The recording is complete from `FIRST_VOTER_DATE`. */
export const VOTER_ID = 4456;
export const FIRST_VOTER_DATE = '2026-09-07';

/** Returns a debate's contributions as Hansard's search lists them. */
function listSpeeches({
  Overview,
  Items,
}: Debate): { MemberId: number | null; SittingDate: string }[] {
  return Items.map((item) => ({
    MemberId: item.MemberId,
    ContributionExtId: item.ExternalId,
    ContributionTextFull: item.Value,
    OrderInDebateSection: item.OrderInSection,
    House: 'Commons',
    SittingDate: Overview.Date,
    Section: Overview.Location,
    DebateSection: Overview.Title,
    DebateSectionExtId: Overview.ExtId,
  }));
}

/**
 * Serves each member's own recorded responses, and no division before `firstVoteDate`. Anything
 * without a recording gets HTTP 404.
 */
export function createRecordingServer(directory: string, firstVoteDate = ''): AnswerRequest {
  function readBodies<Body>(
    subdirectory: string,
    filePattern: string,
    schema: v.Type<Body>,
  ): Body[] {
    const sourceDirectory = path.join(directory, 'recordings', subdirectory);
    return readdirSync(sourceDirectory)
      .filter((fileName) => new RegExp(`^${filePattern}`).test(fileName))
      .map((fileName) =>
        schema.parse(JSON.parse(readFileSync(path.join(sourceDirectory, fileName), 'utf8')), {
          mode: 'passthrough',
        }),
      );
  }
  const readBody = (subdirectory: string, filePattern: string): unknown =>
    readBodies(subdirectory, filePattern, v.unknown())[0];

  const readDebates = (): Debate[] => readBodies('hansard', 'debate-', debateSchema);

  /** Applies the date filter and paging that the two divisions APIs share. */
  function selectRows<Row>(rows: Row[], getDate: (row: Row) => string, url: URL): Row[] {
    const getParameter = (name: string): string | null =>
      url.searchParams.get(`queryParameters.${name}`);
    const startDate = getParameter('startDate') ?? firstVoteDate;
    const endDate = getParameter('endDate') ?? '9999';
    const skip = Number(getParameter('skip'));
    return rows
      .filter((row) => getDate(row) >= startDate && getDate(row).slice(0, 10) <= endDate)
      .slice(skip, skip + Number(getParameter('take')));
  }

  const routes: [pattern: RegExp, getBody: (id: string, url: URL) => unknown][] = [
    [/Members\/(\d+)\/Biography/, (id) => readBody('members', `biography-${id}-`)],
    [/Members\/(\d+)\/Contact/, (id) => readBody('members', `contact-${id}-`)],
    [
      /Interests\?MemberId=(\d+)/,
      (id) => {
        const items = readBodies('interests', 'v1-(all|member)', registerSchema)
          .flatMap((body) => body.items)
          .filter(({ member }) => member.id === Number(id));
        return items.length > 0 ? { items, totalResults: items.length } : undefined;
      },
    ],
    // The one recorded result is Bath's, under the id that the seat had before 2024.
    [/Constituency\/3895\/ElectionResult/, () => readBody('members', 'election-result-latest-')],
    [
      /Members\/(\d+)$/,
      (id) =>
        readBodies('members', 'search-current', v.object({ items: v.array(envelopeSchema) }))
          .flatMap(({ items }) => items)
          .find(({ value }) => value.id === Number(id)),
    ],
    [new RegExp(`membervoting.*memberId=${SPEAKER_ID}\\b`), () => []],
    [
      new RegExp(`membervoting.*memberId=${VOTER_ID}\\b`),
      (_, url) => {
        const schema = v.array(v.object({ PublishedDivision: datedSchema }));
        const rows = readBodies('commons-votes', 'member-voting-', schema).flat();
        return selectRows(rows, (row) => row.PublishedDivision.Date, url);
      },
    ],
    [
      /divisions\.json\/search/,
      (_, url) => {
        const rows = readBodies('commons-votes', 'divisions-search-', v.array(datedSchema)).flat();
        return selectRows(rows, (row) => row.Date, url);
      },
    ],
    [
      /search\/divisions\.json/,
      (_, url) => {
        const schema = v.object({ Results: v.array(datedSchema) });
        const rows = readBodies('hansard', 'divisions-', schema).flatMap((body) => body.Results);
        return { Results: selectRows(rows, (row) => row.Date, url) };
      },
    ],
    [/debate\/([\w-]+)/, (id) => readDebates().find(({ Overview }) => Overview.ExtId === id)],
    [/division\/(\d+)/, (id) => readBody('commons-votes', `division-${id}-`)],
    [
      /Spoken.*memberId=(\d+)/,
      (id) => {
        const schema = v.object({ Results: v.array(speechSchema) });
        const speeches = [
          ...readBodies('hansard', 'spoken-[mt]', schema).flatMap(({ Results }) => Results),
          ...readDebates().flatMap(listSpeeches),
        ]
          .filter(({ MemberId }) => MemberId === Number(id))
          .sort((first, second) => second.SittingDate.localeCompare(first.SittingDate));
        return { Results: speeches, TotalResultCount: speeches.length };
      },
    ],
    [/questions\/(\d+)/, (id) => readBody('questions-statements', `question-${id}-`)],
    [
      /askingMemberId=(\d+)/,
      (id) => {
        const results = readBodies('questions-statements', 'question-\\d', envelopeSchema).filter(
          ({ value }) => value.askingMemberId === Number(id),
        );
        return { results, totalResults: results.length };
      },
    ],
    [/Amendments\/(\d+)/, (id) => readBody('bills', `amendment-${id}`)],
    [/Stages\/(\d+)\/Amendments/, (id) => readBody('bills', `amendments-\\d+-${id}`)],
    [
      /Bills\?.*SearchTerm=(\w+)/,
      (word) => readBody('bills', `search-term-${word.toLowerCase()}-`),
    ],
    [/Bills\/(\d+)\/Stages/, (id) => readBody('bills', `bill-${id}-stages`)],
    [/Bills\/(\d+)/, (id) => readBody('bills', `bill-${id}-(?!stages)`)],
    [/BillTypes/, () => readBody('bills', 'bill-types')],
    [
      /Bills\?MemberId=(\d+)/,
      (id) => {
        const items = readBodies('bills', 'bill-\\d+-(?!stages)', billSchema).filter(
          ({ sponsors }) => sponsors.some(({ member }) => member?.memberId === Number(id)),
        );
        return { items, totalResults: items.length };
      },
    ],
  ];

  return async (url) => {
    const [pattern, getBody] = routes.find(([routePattern]) => routePattern.test(url)) ?? [];
    const body = getBody?.(pattern?.exec(url)?.[1] ?? '', new URL(url));
    return body === undefined ? new Response('', { status: 404 }) : Response.json(body);
  };
}
