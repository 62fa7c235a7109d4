import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import type { Grade, Scores } from '@crop-pool/core';
import { migrate, openDatabase } from '@crop-pool/server';

// Release 0.1.0 wrote this folder. "Stored formats" in docs/architecture.md says what it holds.
export const FIXTURE_DIR = 'tests/upgrades/fixtures/0.1.0';

export const readFixture = (name: string) => JSON.parse(readFileSync(`${FIXTURE_DIR}/${name}`, 'utf8'));

/** A stored pool, and how its sale is to end. Farmers are given by their numbers. */
export interface StoredSale {
  id: string;
  bidMinor: string;
  /** The bids placed so far, each named for what becomes of it. */
  bids: Record<string, { bidId: number; receiptToken: string }>;
  /** Every assignment that counts in the end. Null scores were never given. */
  grades: { grader: number; owner: number; scores: Scores | null }[];
  sellers: ({ farmer: number; qtyKg: number; grade: Grade; deliveredKg: number } & Record<
    'coreMinor' | 'premiumMinor' | 'transportMinor' | 'totalMinor',
    string
  >)[];
}

export const stored: {
  savedAtMs: number;
  jwtSecret: string;
  publicUrl: string;
  /** A deleted farmer's photo, which a pending job is to remove. */
  deletedPhoto: string;
  farmers: Record<number, { alias: string; phrase: string; farmerId: string; deleted: boolean }>;
  pools: Record<string, StoredSale>;
} = readFixture('sales.json');

/** Fills an empty database from a dump, runs `statements` on it as it was then, and migrates it. */
export async function loadDump(databaseUrl: string, dumpPath: string, statements: string[] = []) {
  const commands = statements.flatMap((statement) => ['-c', statement]);
  execFileSync('psql', ['-q1', '-v', 'ON_ERROR_STOP=1', '-f', dumpPath, ...commands, databaseUrl]);
  const db = openDatabase(databaseUrl);
  await migrate(db).finally(db.close);
}
