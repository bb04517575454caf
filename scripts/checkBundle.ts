// Usage: npm run check:bundle
import assert from 'node:assert/strict';
import { readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import * as v from '@badrap/valita';

import { exportBundle } from './exportBundle';

const MAX_IOS_BYTECODE_BYTES = 3_100_000;
const MAX_ASSET_BYTES = 2_800_000;
const PLATFORMS = ['ios', 'android'] as const;
const PLATFORM_ARGUMENTS = PLATFORMS.flatMap((platform) => ['--platform', platform]);

const platformFilesSchema = v.object({
  bundle: v.string(),
  assets: v.array(v.object({ path: v.string() })),
});
const metadataSchema = v.object({
  fileMetadata: v.object({ ios: platformFilesSchema, android: platformFilesSchema }),
});

function readJson<Body>(filePath: string, schema: v.Type<Body>): Body {
  return schema.parse(JSON.parse(readFileSync(filePath, 'utf8')), { mode: 'passthrough' });
}

/** Exports the production entry, and calls `check` with each platform's bundle and asset paths. */
function checkExport(
  extraArguments: string[],
  check: (platform: string, bundlePath: string, assetPaths: string[]) => void,
): void {
  const outputDirectory = exportBundle('.', [...PLATFORM_ARGUMENTS, ...extraArguments]);
  const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'), metadataSchema);
  for (const platform of PLATFORMS) {
    const { bundle, assets } = fileMetadata[platform];
    const assetPaths = new Set(assets.map((asset) => path.join(outputDirectory, asset.path)));
    check(platform, path.join(outputDirectory, bundle), [...assetPaths]);
  }
  rmSync(outputDirectory, { recursive: true });
}

function checkSize(name: string, filePaths: string[], maxBytes: number): void {
  const byteCount = filePaths.reduce((total, filePath) => total + statSync(filePath).size, 0);
  console.log(`${name}: ${byteCount} bytes (limit ${maxBytes})`);
  assert.ok(byteCount <= maxBytes, `${name} exceeds ${maxBytes} bytes`);
}

// A release build moves debug information out of the bytecode, as --source-maps does.
checkExport(['--source-maps'], (platform, bundlePath, assetPaths) => {
  if (platform === 'ios') checkSize('ios bytecode', [bundlePath], MAX_IOS_BYTECODE_BYTES);
  checkSize(`${platform} assets`, assetPaths, MAX_ASSET_BYTES);

  const { sources } = readJson(`${bundlePath}.map`, v.object({ sources: v.array(v.string()) }));
  assert.ok(
    sources.includes('/app/App.tsx'),
    `The ${platform} source map does not list /app/App.tsx`,
  );
  const developmentSources = sources.filter((source) => /^\/(dev|test|scripts)\//.test(source));
  assert.deepEqual(developmentSources, [], `The ${platform} bundle holds development files`);
  console.log(`${platform} bundle: ${sources.length} modules, none from dev/, test/ or scripts/`);
});
