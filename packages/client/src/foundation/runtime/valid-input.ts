import { parsePhrase, parsePin, type Reading } from '@crop-pool/core';
import type * as z from 'zod';
import { FarmerError } from '../../api/farmer-error';

export function validOrThrow<Value>(schema: z.ZodType<Value>, given: unknown): Value {
  const { success, data } = schema.safeParse(given);
  if (!success) throw new FarmerError('invalid_request');
  return data;
}

function readOrThrow(reading: Reading<string>): string {
  if (!reading.ok) throw new FarmerError('invalid_request');
  return reading.value;
}

export const phraseOrThrow = (typed: string): string => readOrThrow(parsePhrase(typed));
export const pinOrThrow = (typed: string): string => readOrThrow(parsePin(typed));
