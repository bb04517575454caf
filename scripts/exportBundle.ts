import { execFileSync } from 'node:child_process';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '..');

/** Runs `expo export` in `projectDirectory`, and returns the temporary directory of its output. */
export function exportBundle(projectDirectory: string, exportArguments: string[]): string {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'backbench-export-'));
  const expoCli = require.resolve('expo/bin/cli');
  execFileSync(
    process.execPath,
    [expoCli, 'export', '--output-dir', outputDirectory, ...exportArguments],
    {
      cwd: path.join(REPOSITORY_ROOT, projectDirectory),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  return outputDirectory;
}
