import { fields, Refusal, type ProblemCode } from '@crop-pool/core';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { BuyerCaller } from '../../../foundation/services/callers';
import { addressOf } from '../../http/callers';
import type { Lot } from '../../../sale/views/buyer-view';

const form = z.object({ requestId: fields.uuid });

export function buyerOf(request: FastifyRequest, { poolId }: Lot): BuyerCaller {
  return { kind: 'buyer', poolId, address: addressOf(request) };
}

/** The requestId was drawn into the form, so a double tap sends the same one. */
export function submissionOf(request: FastifyRequest, lot: Lot): { caller: BuyerCaller; requestId: string } {
  const { data } = form.safeParse(request.body);
  if (!data) throw new Refusal('invalid_request');
  return { caller: buyerOf(request, lot), requestId: data.requestId };
}

/** For `catch`: null for the refusals that the page explains by itself. Any other goes to the trouble page. */
export function nullIfRefused(...codes: ProblemCode[]): (error: unknown) => null {
  return (error) => {
    if (error instanceof Refusal && codes.includes(error.code)) return null;
    throw error;
  };
}
