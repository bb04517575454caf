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

// The member's own votes have no recording, so only the Speaker's, an empty list, can be served.
export const SPEAKER_ID = 467;

/** Serves each member's own recorded responses. Anything without a recording gets HTTP 404. */
export function createRecordingServer(directory: string): AnswerRequest {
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

  const routes: [pattern: RegExp, getBody: (id: string, skip: number) => unknown][] = [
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
      /divisions\.json\/search/,
      (_, skip) =>
        readBody('commons-votes', `divisions-search-skip-${String(skip).padStart(4, '0')}`),
    ],
    [/division\/(\d+)/, (id) => readBody('commons-votes', `division-${id}-`)],
    [
      /Spoken.*memberId=(\d+)/,
      (id) => {
        const speeches = readBodies(
          'hansard',
          'spoken-[mt]',
          v.object({ Results: v.array(speechSchema) }),
        )
          .flatMap(({ Results }) => Results.filter(({ MemberId }) => MemberId === Number(id)))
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
    const body = getBody?.(pattern?.exec(url)?.[1] ?? '', Number(/skip=(\d+)/.exec(url)?.[1] ?? 0));
    return body === undefined ? new Response('', { status: 404 }) : Response.json(body);
  };
}
