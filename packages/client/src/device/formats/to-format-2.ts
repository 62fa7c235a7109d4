// Format 1 held one farmer, under bare keys. Format 2 keeps each farmer's records under `farmer:ID:`, and stores
// with each action the body that it sends. It keeps no payout sheets, since they follow from the pools' views.
// A migration uses none of today's schemas, because they will change.
import * as z from 'zod';
import type { KeyValueStore } from '../../api/ports';
import { fromJson } from '../../foundation/runtime/json';

const FARMER_KEY = /^(lockout|token|outbox|poolsKnown|photos|(pool|witness):.*)$/;
/** Format 1 knew no rounds, so it made these in the first. */
const ROUND_KINDS = ['vote', 'delivery', 'confirm', 'extend'];

const vault = z.object({ farmerId: z.hex().length(64) });
const outbox = z.looseObject({ actions: z.array(z.unknown()) });
const action = z.looseObject({ requestId: z.string(), input: z.looseObject({}) });
const pool = z.looseObject({ view: z.looseObject({}) });
const sheet = z.object({ rows: z.array(z.object({ seat: z.number() })) });

/** Moves into a view the one thing that only its saved sheet knew: whose each row is. */
function withSeatOrder(text: string, sheetText = ''): string {
  const stored = fromJson(pool, text);
  const seatsInTieOrder = fromJson(sheet, sheetText)?.rows.map(({ seat }) => seat);
  return stored && seatsInTieOrder
    ? JSON.stringify({ ...stored, view: { ...stored.view, seatsInTieOrder } })
    : text;
}

/** Adds the body that format 1 made anew for each try. What cannot be read is left as it is, to be set aside. */
function withBodies(text: string): string {
  const stored = fromJson(outbox, text);
  if (!stored) return text;
  const actions = stored.actions.map((each) => {
    const { data } = action.safeParse(each);
    if (!data) return each;
    const round = ROUND_KINDS.includes(String(data.kind)) ? 1 : undefined;
    return { ...data, body: JSON.stringify({ requestId: data.requestId, ...data.input, round }) };
  });
  return JSON.stringify({ ...stored, actions });
}

/** Throws, having written nothing, if the vault does not say whose records these are. */
export function toFormat2(store: KeyValueStore): void {
  const vaultText = store.get('vault');
  // A queue whose vault is gone is kept, as a damaged farmer's.
  const farmerId = vaultText === undefined ? 'unknown' : vault.parse(JSON.parse(vaultText)).farmerId;
  const prefix = `farmer:${farmerId}:`;
  if (vaultText ?? store.get('outbox')) {
    store.set(`${prefix}enrolment`, JSON.stringify({ position: 1, filePrefix: '' }));
  }
  // One record at a time needs little free space. The vault goes last, so that a second run still finds the id.
  for (const key of [...store.keys().filter((each) => FARMER_KEY.test(each)), 'vault']) {
    const text = store.get(key);
    if (text === undefined) continue;
    if (key.startsWith('pool:'))
      store.set(prefix + key, withSeatOrder(text, store.get(key.replace('pool', 'payout'))));
    else store.set(prefix + key, key === 'outbox' ? withBodies(text) : text);
    store.remove(key);
  }
  for (const key of store.keys()) if (key.startsWith('payout:')) store.remove(key);
}
