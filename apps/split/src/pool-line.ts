import { LIMITS } from '@crop-pool/core/limits';
import { WEIGHT_SCALE } from '@crop-pool/core/money/split';
import * as z from 'zod';

const must = (be: string): { error: (issue: { input?: unknown }) => string } => ({
  error: ({ input }) => (input === undefined ? 'is missing' : `must be ${be}`),
});

const DIGITS = /^\d{1,30}$/;
const MAX_ITEMS = 300_000;

/** Digits in quotes will do as well. */
function whole(min: number, max: number): z.ZodType<number> {
  return z.preprocess(
    (value) => (typeof value === 'string' && DIGITS.test(value) ? Number(value) : value),
    z
      .int(must(`a whole number from ${min} to ${max}`))
      .min(min)
      .max(max),
  );
}

/** A JSON number will do as well, as long as it is small enough to be exact. */
function big(min: bigint, max: bigint): z.ZodType<bigint> {
  const range = must(`a string of digits from "${min}" to "${max}"`);
  return z
    .union([z.string().regex(DIGITS, range), z.int(range)], range)
    .transform(BigInt)
    .pipe(z.bigint(range).min(min).max(max));
}

// Bytes that are not UTF-8 all decode to U+FFFD, which could change the order of ties.
const id = z.string(must('text in UTF-8, not empty')).regex(/^[^\ufffd]+$/);
const deliveredKg = whole(0, LIMITS.qtyKg);
const score = whole(1, 5);

/** The length is checked first, or millions of bad items would each be described. */
function listOf<Shape extends z.ZodRawShape>(shape: Shape): z.ZodType<z.output<z.ZodObject<Shape>>[]> {
  return z
    .custom(
      (value) => Array.isArray(value) && value.length <= MAX_ITEMS,
      must(`a list of at most ${MAX_ITEMS}`),
    )
    .pipe(z.array(z.object(shape, must('an object'))));
}

const payout = z.object(
  {
    receivedMinor: big(0n, LIMITS.amountMinor),
    transportMinor: big(0n, LIMITS.amountMinor),
    cashUnitMinor: big(1n, LIMITS.amountMinor).default(1n),
  },
  must('an object'),
);

const terms = z.object({
  bidMinor: big(1n, LIMITS.amountMinor),
  premiumRateBp: whole(0, LIMITS.premiumRateBp),
  transportMinor: big(0n, LIMITS.amountMinor),
  agreedPayout: payout.nullish(),
});

const gradedPool = z.compile(
  terms.extend({
    farmers: listOf({ id, revealedKg: whole(1, LIMITS.qtyKg), deliveredKg }),
    grades: listOf({
      grader: id,
      sack: id,
      scores: z.tuple([score, score, score], must('three scores, or null')).nullable(),
    }),
  }),
);

const namelessPool = z.compile(
  terms.extend({
    rows: listOf({ deliveredKg, premiumWeight: big(0n, WEIGHT_SCALE * BigInt(LIMITS.qtyKg)) }),
  }),
);

type GradedPool = z.output<typeof gradedPool>;
type NamelessPool = z.output<typeof namelessPool>;

export class MalformedLine extends Error {}

function checkIds(pool: GradedPool): GradedPool {
  const placeById = new Map<string, number>();
  pool.farmers.forEach(({ id }, at) => {
    if (placeById.has(id)) throw new MalformedLine(`farmers[${at}].id repeats that of an earlier farmer`);
    placeById.set(id, at);
  });
  const placeOf = (id: string, at: number, field: string): number => {
    const place = placeById.get(id);
    if (place !== undefined) return place;
    throw new MalformedLine(
      `grades[${at}].${field} is not among the farmers: ${JSON.stringify(id.slice(0, 80))}`,
    );
  };
  const pairs = new Set<number>();
  pool.grades.forEach((grade, at) => {
    const grader = placeOf(grade.grader, at, 'grader');
    const sack = placeOf(grade.sack, at, 'sack');
    if (grader === sack) throw new MalformedLine(`grades[${at}].sack is the grader's own`);
    const pair = grader * placeById.size + sack;
    if (pairs.has(pair)) throw new MalformedLine(`grades[${at}] repeats an earlier grader and sack`);
    pairs.add(pair);
  });
  return pool;
}

function checkWeights(pool: NamelessPool): NamelessPool {
  pool.rows.forEach(({ deliveredKg, premiumWeight }, at) => {
    if (premiumWeight > WEIGHT_SCALE * BigInt(deliveredKg) || (deliveredKg > 0 && premiumWeight === 0n)) {
      throw new MalformedLine(`rows[${at}].premiumWeight cannot come from ${deliveredKg} kg`);
    }
  });
  return pool;
}

function parse<Pool>(schema: z.ZodType<Pool>, json: unknown): Pool {
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const [first] = result.error.issues;
  throw new MalformedLine(`${z.core.toDotPath(first?.path ?? [])} ${first?.message}`);
}

function readObject(line: string): object {
  let json: unknown;
  try {
    json = JSON.parse(line);
  } catch {
    throw new MalformedLine('not valid JSON: write each pool as one line of UTF-8');
  }
  if (typeof json === 'object' && json !== null && !Array.isArray(json)) return json;
  throw new MalformedLine('a pool must be a JSON object');
}

/** Throws a `MalformedLine` that names the field at fault. */
export function readPool(line: string): GradedPool | NamelessPool {
  const json = readObject(line);
  if (!('rows' in json)) return checkIds(parse(gradedPool, json));
  if ('farmers' in json || 'grades' in json)
    throw new MalformedLine('rows cannot stand beside farmers or grades');
  return checkWeights(parse(namelessPool, json));
}
