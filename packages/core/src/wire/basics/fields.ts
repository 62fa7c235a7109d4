import * as z from 'zod';
import { GRADES } from '../../grading/grade-mix';
import { OPENING_COPY_BYTES } from '../../identity/opening-copy';
import { LANGUAGES } from '../../text/languages';
import { LIMITS } from '../../constants/limits';
import { JOIN_CODE_PATTERN } from '../../pool/join-code';
import { charCount, tidyText } from '../../text/tidy-text';

const hex = (bytes: number): z.ZodString => z.string().regex(new RegExp(`^[0-9a-f]{${2 * bytes}}$`));

/** A form shows the wording for an issue's message: `required`, `too_long`, `too_small` or `too_large`. */
function text(maxChars: number, minChars = 1): z.ZodString {
  return z
    .string()
    .overwrite(tidyText)
    .min(minChars, 'required')
    .refine((value) => charCount(value) <= maxChars, 'too_long')
    .meta({ maxLength: maxChars });
}

const whole = (min: number, max: number): z.ZodInt => z.int().min(min, 'too_small').max(max, 'too_large');

/** BigInt in the program, a decimal string on the wire. */
function decimal(range: z.ZodBigInt): z.ZodCodec<z.ZodString, z.ZodBigInt> {
  return z.codec(z.string().regex(/^(0|[1-9]\d{0,29})$/), range, { decode: BigInt, encode: String });
}

const money = (minMinor: bigint): ReturnType<typeof decimal> =>
  decimal(z.bigint().min(minMinor, 'too_small').max(LIMITS.amountMinor, 'too_large'));

const score = whole(1, 5);
// The upper end is the last moment of the year 9999.
const timeMs = whole(0, 253_402_300_799_999);

/** The rule for each kind of value, shared by forms, the queue and the server. */
export const fields = {
  uuid: z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/),
  hash: hex(32),
  farmerId: hex(32),
  signature: hex(64),
  token: hex(16),
  openingKey: hex(32),
  openingCopy: hex(OPENING_COPY_BYTES),
  /** Names a sack's photo. Nothing that a viewer receives links it to the sack's owner. */
  sackId: hex(12),
  /** A member's or bid's number within its pool. */
  serial: whole(1, 2 ** 31 - 1),
  count: whole(0, Number.MAX_SAFE_INTEGER),
  timeMs,
  deadlinesMs: z.object({ seal: timeMs, reveal: timeMs, grading: timeMs, bidding: timeMs, delivery: timeMs }),
  joinCode: z.string().regex(JOIN_CODE_PATTERN),
  language: z.enum(LANGUAGES),
  alias: text(LIMITS.aliasChars),
  crop: text(LIMITS.cropChars),
  collectionPlace: text(LIMITS.placeChars),
  buyerLabel: text(LIMITS.buyerLabelChars),
  note: text(LIMITS.noteChars, 0),
  currency: z.string().regex(/^[A-Z]{3}$/, 'required'),
  minorDigits: whole(0, LIMITS.minorDigits),
  premiumRateBp: whole(0, LIMITS.premiumRateBp),
  expectedFarmers: whole(2, LIMITS.members),
  validHours: whole(1, LIMITS.deadlineDays * 24),
  qtyKg: whole(1, LIMITS.qtyKg),
  bagKg: whole(1, LIMITS.bagKg),
  deliveredKg: whole(0, LIMITS.qtyKg),
  grade: z.enum(GRADES),
  scores: z.tuple([score, score, score]),
  amountMinor: money(0n),
  bidMinor: money(1n),
  weight: decimal(z.bigint().min(0n)),
};
