import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const read = (name: string) => readFileSync(join(__dirname, '../../vectors', name), 'utf8');

export const allocationVectors: { name: string; input: any; expected: any }[] = read('allocations.jsonl')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

export const commitmentVectors: any[] = JSON.parse(read('commitments.json'));

export const openingCopyVectors: any[] = JSON.parse(read('opening-copies.json'));

export const typedVectors: Record<'money' | 'kg' | 'joinCode' | 'phrase', any[]> = JSON.parse(
  read('typed-input.json'),
);
