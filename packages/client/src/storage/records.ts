import type * as z from 'zod';
import { FarmerError } from '../farmer-error';
import type { KeyValueStore } from '../ports';
import { fromJson, toJson } from '../runtime/json';
import { FORMAT, FORMAT_KEY } from './format';

/** A key, and the shape of the JSON stored under it. */
export interface Slot<Value> {
  key: string;
  schema: z.ZodType<Value>;
}

/** Typed access to the phone's store. Writing `undefined` removes a record. */
export class Records {
  private closed = false;
  private readonly unsaved = new Map<string, unknown>();

  constructor(private readonly store: KeyValueStore) {}

  keys(): string[] {
    return this.store.keys();
  }

  /** For what can be had again: a damaged record counts as missing. */
  read<Value>({ key, schema }: Slot<Value>): Value | undefined {
    const text = this.store.get(key);
    return text === undefined ? undefined : fromJson(schema, text);
  }

  /** For what cannot: a damaged record throws, so that it is never written over. */
  readIntact<Value>(slot: Slot<Value>): Value | undefined {
    const text = this.store.get(slot.key);
    return text === undefined ? undefined : slot.schema.parse(JSON.parse(text));
  }

  /** Fails with `storage_full`. */
  save<Value>({ key }: Slot<Value>, value: Value | undefined): void {
    try {
      this.write(key, value);
    } catch (cause) {
      throw new FarmerError('storage_full', { cause });
    }
  }

  /** For work that must go on when storage is full. `retry` makes the write up. */
  saveWhenPossible<Value>({ key }: Slot<Value>, value: Value | undefined): void {
    this.attempt(key, value);
  }

  retry(): void {
    for (const [key, value] of this.unsaved) this.attempt(key, value);
  }

  /** Late answers can then no longer write over what a successor has stored. */
  close(): void {
    this.closed = true;
  }

  private attempt(key: string, value: unknown): void {
    try {
      this.write(key, value);
    } catch {
      this.unsaved.set(key, value);
    }
  }

  private write(key: string, value: unknown): void {
    if (key !== FORMAT_KEY && !this.closed && !this.store.get(FORMAT_KEY)) this.write(FORMAT_KEY, FORMAT);
    if (this.closed) throw new Error('The store is closed');
    if (value === undefined) this.store.remove(key);
    else this.store.set(key, toJson(value));
    this.unsaved.delete(key);
  }
}
