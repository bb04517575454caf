import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from '@badrap/valita';

import { HOSTS } from '@/api/http/client';
import { MEMBER } from '../unit/api/stubApi';
import { readJson } from './recordings';
import { createReplayApi, replayedUrls } from './replay';

const operationSchema = v.object({
  parameters: v.array(v.object({ name: v.string(), in: v.string() })).optional(() => []),
});
const documentSchema = v.object({
  paths: v.record(v.object({ get: operationSchema.optional() })),
});

const documentsByHost = new Map(
  Object.entries({
    [HOSTS.members]: 'members',
    [HOSTS.votes]: 'commons-votes',
    [HOSTS.hansard]: 'hansard',
    [HOSTS.questions]: 'questions-statements',
    [HOSTS.bills]: 'bills',
    [HOSTS.interests]: 'interests-v1',
  }).map(([host, name]) => [host, readJson(`openapi/${name}.json`, documentSchema)]),
);

function matchesTemplate(path: string, template: string): boolean {
  const pattern = template
    .replaceAll('.', '\\.')
    .replace(/\{\w*extId\}/gi, '[\\w-]+')
    .replace(/\{\w*id\}/gi, '\\d+')
    .replace(/\{\w+\}/g, '\\w+');
  return new RegExp(`^${pattern}$`).test(path);
}

/** Makes the requests whose responses have no recording. */
async function makeUnrecordedRequests(): Promise<void> {
  const api = createReplayApi(() => null);
  await Promise.allSettled([
    api.searchSeats('ZZ1 1ZZ'),
    api.getLastSittingDate(),
    ...(['vote', 'speech', 'question'] as const).map((type) =>
      api.getActivityPage({ member: MEMBER, type, searchText: 'ferries' }),
    ),
  ]);
}

test('sends only paths and parameter names that the OpenAPI documents declare', async () => {
  await makeUnrecordedRequests();
  const urls = replayedUrls.flat();

  assert.ok(urls.length > 0);
  for (const url of urls) {
    const paths = Object.entries(documentsByHost.get(url.host)?.paths ?? {});
    const operation = paths.find(([template]) => matchesTemplate(url.pathname, template))?.[1].get;
    assert.ok(operation, `Undeclared path ${url.pathname}`);
    for (const name of url.searchParams.keys()) {
      assert.ok(
        operation.parameters.some(
          (parameter) => parameter.in === 'query' && parameter.name === name,
        ),
        `Undeclared parameter ${name} of ${url.pathname}`,
      );
    }
  }
});
