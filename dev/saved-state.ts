import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const DATA_DIR = fileURLToPath(new URL('../.data', import.meta.url));
const STATE_FILE = join(DATA_DIR, 'dev.json');
export const PHOTO_DIR = join(DATA_DIR, 'photos');

/** What `npm run dev` remembers between runs, beside its database and photos. */
export interface SavedState {
  /** Signs tokens, and gives the practice neighbours their phrases. */
  secret: string;
  clockOffsetMs: number;
}

export function saveState(state: SavedState): void {
  writeFileSync(STATE_FILE, JSON.stringify(state), { mode: 0o600 });
}

export function loadState(): SavedState {
  mkdirSync(PHOTO_DIR, { recursive: true });
  if (!existsSync(STATE_FILE)) saveState({ secret: randomBytes(32).toString('hex'), clockOffsetMs: 0 });
  return JSON.parse(readFileSync(STATE_FILE, 'utf8'));
}
