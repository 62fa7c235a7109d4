// A key holds 21 bits of guess above 32 bits of place, which is all that a Number keeps exactly.
const LAST_STEP = 2 ** 21 - 1;
const PLACES = 2 ** 32;

/**
 * The places 0 to `count` − 1, in the order of `compare` and then their own. A native sort by `guess`
 * (0 for first, 1 for last) leaves the exact sort almost nothing to do. A bad guess costs only time.
 */
export function sortedPlaces(
  count: number,
  guess: (place: number) => number,
  compare: (a: number, b: number) => number,
): number[] {
  const keys = new Float64Array(count);
  // The mask keeps every key whole and in range, whatever the guess, NaN included.
  for (let place = 0; place < count; place++)
    keys[place] = ((guess(place) * LAST_STEP) & LAST_STEP) * PLACES + place;
  keys.sort();
  const places = new Array<number>(count);
  for (let at = 0; at < count; at++) places[at] = (keys[at] as number) | 0;
  return places.sort((a, b) => compare(a, b) || a - b);
}
