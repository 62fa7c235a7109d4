// Gives each farmer a part of the phone's store and files that no other farmer's code can name.
import * as z from 'zod';
import type { DevicePorts, FilePort, KeyValueStore } from '../api/ports';
import { VAULT } from '../farmer/identity/vault';
import { fromJson } from '../foundation/runtime/json';
import { defineRecord } from '../foundation/storage/records';

const enrolment = z.object({
  /** Orders the farmers on the phone. */
  position: z.number(),
  /** Starts the names of the farmer's files. Empty for the farmer of format 1, whose files were not renamed. */
  filePrefix: z.string(),
  /** A copy, to name the farmer if their vault is damaged. */
  alias: z.string().nullable().default(null),
});
export type Enrolment = z.output<typeof enrolment>;

export const ENROLMENT = defineRecord('enrolment', enrolment);

export function newEnrolment(farmerId: string, position: number): Enrolment {
  return { position, filePrefix: `${farmerId.slice(0, 16)}_`, alias: null };
}

function filePrefixOf(name: string): string {
  return /^[0-9a-f]{16}_/.exec(name)?.[0] ?? '';
}

export function farmerFiles(files: FilePort, prefix: string): FilePort {
  return {
    keep: (sourceUri, name) => files.keep(sourceUri, prefix + name),
    sizeBytes: (name) => files.sizeBytes(prefix + name),
    sha256: (name) => files.sha256(prefix + name),
    uri: (name) => files.uri(prefix + name),
    list: async () =>
      (await files.list())
        .filter((name) => filePrefixOf(name) === prefix)
        .map((name) => name.slice(prefix.length)),
    remove: (name) => files.remove(prefix + name),
    upload: (request, slice, onProgress) =>
      files.upload(request, { ...slice, name: prefix + slice.name }, onProgress),
    download: (request, name, onProgress) => files.download(request, prefix + name, onProgress),
  };
}

export function farmerStore(store: KeyValueStore, farmerId: string): KeyValueStore {
  const prefix = `farmer:${farmerId}:`;
  return {
    get: (key) => store.get(prefix + key),
    set: (key, value) => store.set(prefix + key, value),
    remove: (key) => store.remove(prefix + key),
    keys: () => store.keys().flatMap((key) => (key.startsWith(prefix) ? key.slice(prefix.length) : [])),
  };
}

/** A farmer is on the phone while either of these is stored, so the loss of one record never deletes the rest. */
const DEFINING_KEYS = [ENROLMENT.key, VAULT.key];

function isEnrolled(store: KeyValueStore, farmerId: string): boolean {
  return DEFINING_KEYS.some((key) => farmerStore(store, farmerId).get(key) !== undefined);
}

function idsInKeys(store: KeyValueStore): string[] {
  return [...new Set(store.keys().flatMap((key) => /^farmer:(\w+):/.exec(key)?.[1] ?? []))];
}

/** The farmers on the phone by id, in order. Their vaults may be damaged. */
export function storedEnrolments(store: KeyValueStore): Map<string, Enrolment> {
  const ids = idsInKeys(store).filter((farmerId) => isEnrolled(store, farmerId));
  const found = ids.map((farmerId) => {
    const stored = fromJson(enrolment, farmerStore(store, farmerId).get(ENROLMENT.key) ?? '');
    return [farmerId, stored ?? newEnrolment(farmerId, ids.length)] as const;
  });
  return new Map(found.sort(([, a], [, b]) => a.position - b.position));
}

/** A kill halfway leaves the farmer either on the phone with their records, or gone. */
export function unenrol(store: KeyValueStore, farmerId: string): void {
  for (const key of DEFINING_KEYS) farmerStore(store, farmerId).remove(key);
}

/** Removes the records and files of farmers who are no longer on the phone. */
export async function removeOwnerless(store: KeyValueStore, { storage, files }: DevicePorts): Promise<void> {
  for (const place of [store, storage.reserve]) {
    for (const farmerId of idsInKeys(place).filter((id) => !isEnrolled(store, id))) {
      const { keys, remove } = farmerStore(place, farmerId);
      for (const key of keys()) remove(key);
    }
  }
  const names = await files.list();
  const prefixes = [...storedEnrolments(store).values()].map(({ filePrefix }) => filePrefix);
  await Promise.all(
    names.filter((name) => !prefixes.includes(filePrefixOf(name))).map((name) => files.remove(name)),
  );
}
