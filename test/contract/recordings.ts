import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as v from '@badrap/valita';

const [, , inputDirectory = ''] = process.argv;
assert.ok(inputDirectory, 'Pass the directory that holds recordings/ and openapi/');

export function readJson<Body>(path: string, schema: v.Type<Body>): Body {
  return schema.parse(JSON.parse(readFileSync(join(inputDirectory, path), 'utf8')), {
    mode: 'passthrough',
  });
}

const manifest = readJson(
  'recordings/manifest.json',
  v.object({ recordings: v.array(v.object({ file: v.string() })) }),
);

/** `schema` must use `looseObject`, so that the body reaches the module with all of its fields. */
export function readRecordings<Body>(filePattern: RegExp, schema: v.Type<Body>): Body[] {
  const files = manifest.recordings
    .map(({ file }) => file)
    .filter((file) => filePattern.test(file));
  assert.ok(files.length > 0, `No recording matches ${filePattern}`);
  return files.sort().map((file) => readJson(join('recordings', file), schema));
}

/** Reads the files that hold one body together with the bulk files that hold bodies by id. */
export function readSingleAndBulk<Body>(
  patterns: { single: RegExp; bulk: RegExp },
  schema: v.Type<Body>,
): Body[] {
  const bulkFiles = readRecordings(patterns.bulk, v.record(schema));
  return [
    ...readRecordings(patterns.single, schema),
    ...bulkFiles.flatMap((bodies) => Object.values(bodies)),
  ];
}
