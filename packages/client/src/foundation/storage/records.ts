import type * as z from 'zod';
import { FarmerError } from '../../api/farmer-error';
import type { KeyValueStore } from '../../api/ports';
import { toJson } from '../runtime/json';
import type { Lifetime } from '../runtime/lifetime';

/** A key, and the shape of the JSON stored under it. */
export interface RecordDefinition<Value> {
  key: string;
  schema: z.ZodType<Value>;
}

/** A new field needs a default. Any other change of shape needs a migration in `device/formats`. */
export function defineRecord<Value>(key: string, schema: z.ZodType<Value>): RecordDefinition<Value> {
  return { key, schema };
}

/** Typed access to the device's or one farmer's part of the store. Saving `undefined` removes a record. */
export class Records {
  private readonly unsaved = new Map<string, unknown>();

  constructor(
    private readonly lifetime: Lifetime,
    private readonly store: KeyValueStore,
  ) {}

  /** The record as it is stored, damaged or not. */
  text({ key }: RecordDefinition<unknown>): string | undefined {
    return this.store.get(key);
  }

  /** Undefined if the record is missing or damaged. Damage is reported. */
  read<Value>(record: RecordDefinition<Value>): Value | undefined {
    const text = this.text(record);
    try {
      return text === undefined ? undefined : record.schema.parse(JSON.parse(text));
    } catch (error) {
      this.lifetime.report('storage', error);
      return undefined;
    }
  }

  /** The readable records whose keys start this way. */
  readAll<Value>(prefix: string, schema: z.ZodType<Value>): Value[] {
    const keys = this.store.keys().filter((key) => key.startsWith(prefix));
    return keys.flatMap((key) => this.read({ key, schema }) ?? []);
  }

  /** Throws `storage_full` if the record cannot be written. */
  saveOrThrow<Value>({ key }: RecordDefinition<Value>, value: Value | undefined): void {
    try {
      this.write(key, value);
    } catch (cause) {
      throw new FarmerError('storage_full', { cause });
    }
  }

  /** For work that must go on when storage is full. A failed write waits for `retryUnsaved`. */
  saveOrRetryLater<Value>({ key }: RecordDefinition<Value>, value: Value | undefined): void {
    this.writeOrKeep(key, value);
  }

  removeWhere(isUnwanted: (key: string) => boolean): void {
    for (const key of [...this.store.keys(), ...this.unsaved.keys()].filter(isUnwanted))
      this.writeOrKeep(key, undefined);
  }

  retryUnsaved(): void {
    for (const [key, value] of this.unsaved) this.writeOrKeep(key, value);
  }

  private writeOrKeep(key: string, value: unknown): void {
    try {
      this.write(key, value);
    } catch {
      this.unsaved.set(key, value);
    }
  }

  private write(key: string, value: unknown): void {
    // A late answer must not bring back a removed farmer's data, or write over a later launch's.
    if (this.lifetime.ended) throw new Error('The store is closed');
    if (value === undefined) this.store.remove(key);
    else this.store.set(key, toJson(value));
    this.unsaved.delete(key);
  }
}
