import { createHash } from 'node:crypto';
import { member, view } from '../../../testing/samples';
import { chooseHolders } from './copy-holders';

const hashOf = (text: unknown) => createHash('sha256').update(String(text)).digest('hex');

/** Of twelve members, of whom the last has no key. The owner is at seat 1, and shares a phone with seat 2. */
function chosen(sealedSeats: number[], myCopySeats: number[], commitment = hashOf('entry')) {
  const members = Array.from({ length: 12 }, (_, at) => ({
    ...member(at + 1),
    entryStatus: sealedSeats.includes(at + 1) ? ('sealed' as const) : null,
    openingKey: at < 11 ? hashOf(at) : undefined,
  }));
  const holders = chooseHolders(view({ members, myCopySeats }), commitment, [1, 2]);
  return holders.map(({ seat }) => seat).sort((a, b) => a - b);
}

test('every member with a key on another phone is chosen for some entry, and nobody else', () => {
  const all = Array.from({ length: 30 }, (_, at) => chosen([], [], hashOf(`entry ${at}`)));
  expect(all.map((seats) => seats.length)).toEqual(Array(30).fill(5));
  expect(new Set(all.flat())).toEqual(new Set([3, 4, 5, 6, 7, 8, 9, 10, 11]));
});

test('a holder gives way only to a member who has sealed, and only if they have not', () => {
  const holders = [3, 4, 5, 6, 7];
  expect(chosen([], holders)).toEqual(holders);
  expect(chosen([3, 4, 5, 6, 9], holders)).toEqual([3, 4, 5, 6, 9]);
  expect(chosen([3, 4, 5, 6, 7, 8, 9], holders)).toEqual(holders);
});

test("a holder that the farmer's other phone chose is kept, though they share this one", () => {
  expect(chosen([2], [2, 3, 4, 5, 6])).toEqual([2, 3, 4, 5, 6]);
});
