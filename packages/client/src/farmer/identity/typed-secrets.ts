import { parsePhrase, parsePin, type Reading } from '@crop-pool/core';
import { FarmerError } from '../../api/farmer-error';

function valueOrThrow(reading: Reading<string>): string {
  if (!reading.ok) throw new FarmerError('invalid_request');
  return reading.value;
}

export const phraseOrThrow = (typed: string): string => valueOrThrow(parsePhrase(typed));
export const pinOrThrow = (typed: string): string => valueOrThrow(parsePin(typed));
