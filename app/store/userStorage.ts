import * as v from '@badrap/valita';
import type { StorageValue } from 'zustand/middleware';

import type { KeyValueStorage } from '@/services/keyValueStorage';

const READ_ATTEMPT_COUNT = 3;

const rowSchema = v.object({
  state: v.unknown(),
  version: v.number().assert((value) => value >= 1),
});

/** Converts stored state from one format version to the next. */
type Migration = (state: unknown) => unknown;

export interface RowFormat {
  /** The shape of the stored state, after its migrations. */
  schema: v.Type;
  /** `migrations[0]` converts version 1 to version 2. Append to this list; never edit an entry. */
  migrations?: Migration[];
}

export function getRowVersion({ migrations = [] }: RowFormat): number {
  return migrations.length + 1;
}

export type WriteErrorCause = 'locked' | 'storage';

function getBackupKey(key: string): string {
  return `invalid/${key}`;
}

/** The rows of user data. It never overwrites a row that it could not open. */
export class UserStorage {
  /** Rows that could not be read, or that a later release wrote. They are left as they are. */
  private readonly lockedKeys = new Set<string>();
  /** Rows of the wrong shape. Each is copied to its backup key before it is replaced. */
  private readonly invalidRows = new Map<string, string>();
  /** The last write of each key, which resolves to whether it succeeded. */
  private readonly lastWrites = new Map<string, Promise<boolean>>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onWriteError: (key: string, cause: WriteErrorCause) => void,
  ) {}

  hasUnopenedRow(): boolean {
    return this.lockedKeys.size + this.invalidRows.size > 0;
  }

  /** Returns the row in the current version, or null when it is absent or cannot be opened. */
  async readRow(key: string, format: RowFormat): Promise<StorageValue<unknown> | null> {
    const text = await this.readText(key);
    if (text === null) return null;
    const version = getRowVersion(format);
    try {
      const row = rowSchema.parse(JSON.parse(text), { mode: 'strip' });
      if (row.version > version) {
        this.lockedKeys.add(key);
        return null;
      }
      const migrations = format.migrations?.slice(row.version - 1) ?? [];
      const state = migrations.reduce((stored, migrate) => migrate(stored), row.state);
      return { state: format.schema.parse(state, { mode: 'strip' }), version };
    } catch {
      this.invalidRows.set(key, text);
      return null;
    }
  }

  writeRow(key: string, row: StorageValue<unknown>): void {
    const write = this.writeText(key, JSON.stringify(row)).then(
      () => true,
      () => {
        this.onWriteError(key, this.lockedKeys.has(key) ? 'locked' : 'storage');
        return false;
      },
    );
    this.lastWrites.set(key, write);
  }

  /** Deletes the backups of `keys`. Rejects unless the last write of each key succeeded. */
  async purgeOldValues(keys: string[]): Promise<void> {
    const results = await Promise.all(keys.map((key) => this.lastWrites.get(key)));
    await this.storage.multiRemove(keys.map(getBackupKey));
    if (results.includes(false)) throw new Error(`A write to ${keys.join(' or ')} failed`);
  }

  private async readText(key: string, attemptCount = READ_ATTEMPT_COUNT): Promise<string | null> {
    try {
      return await this.storage.getItem(key);
    } catch {
      if (attemptCount > 1) return this.readText(key, attemptCount - 1);
      this.lockedKeys.add(key);
      return null;
    }
  }

  private async writeText(key: string, text: string): Promise<void> {
    if (this.lockedKeys.has(key)) throw new Error(`The row ${key} was not opened`);
    const invalidRow = this.invalidRows.get(key);
    if (invalidRow !== undefined) {
      await this.storage.setItem(getBackupKey(key), invalidRow);
      this.invalidRows.delete(key);
    }
    await this.storage.setItem(key, text);
  }
}
