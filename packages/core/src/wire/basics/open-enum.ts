import * as z from 'zod';
import { UNKNOWN, type Unknown } from '../../constants/unknown';

/** A list of values in an answer. One that only a newer server knows is read as `UNKNOWN`, and spoils nothing else. */
export function openEnum<const Value extends string>(
  values: readonly Value[],
): z.ZodType<Value | Unknown, string> {
  return z.codec(
    z.string().meta({ enum: [...values] }),
    z.literal<(Value | Unknown)[]>([...values, UNKNOWN]),
    {
      decode: (text) => values.find((value) => value === text) ?? UNKNOWN,
      encode: (value) => value,
    },
  );
}
