import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

/** What `npm run dev` remembers between runs, beside its database and photos. */
export interface SavedState {
  /** Signs tokens, and gives the practice neighbours their phrases. */
  secret: string;
  clockOffsetMs: number;
}

export function saveState(file: string, state: SavedState): void {
  writeFileSync(file, JSON.stringify(state), { mode: 0o600 });
}

export function loadState(file: string): SavedState {
  if (!existsSync(file)) saveState(file, { secret: randomBytes(32).toString('hex'), clockOffsetMs: 0 });
  return JSON.parse(readFileSync(file, 'utf8'));
}
