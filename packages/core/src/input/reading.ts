export const INPUT_CAUSES = [
  'empty',
  'not_a_number',
  'negative',
  /** The marks allow two readings, or none. `detail` is the number as typed. */
  'unclear_number',
  /** `detail` is how many are allowed. */
  'too_many_decimals',
  'not_whole',
  'not_half_bags',
  /** "5k" or "2 lakh". `detail` is the word. */
  'shorthand',
  /** A word or sign that is not this field's unit or currency. `detail` is that word. */
  'wrong_unit',
  /** For both, `detail` is the bound, formatted. */
  'too_small',
  'too_large',
  'not_a_code',
  'several_codes',
  'buyer_link',
  /** For both, `detail` is the word or number that is not in the list. */
  'unknown_word',
  'unknown_word_number',
  /** `detail` is how many words were typed. */
  'phrase_length',
  'phrase_checksum',
  'not_a_pin',
  'not_a_phone',
  'not_a_receipt',
] as const;
export type InputCause = (typeof INPUT_CAUSES)[number];

export interface Unreadable {
  ok: false;
  cause: InputCause;
  detail?: string;
}

export type Reading<T> = { ok: true; value: T } | Unreadable;

export function readAs<T>(value: T): Reading<T> {
  return { ok: true, value };
}

const DETAIL_CHARS = 30;

export function unreadable(cause: InputCause, detail?: string): Unreadable {
  if (detail === undefined) return { ok: false, cause };
  return { ok: false, cause, detail: [...detail].slice(0, DETAIL_CHARS).join('') };
}
