import { fields, Refusal, type ProblemCode } from '@crop-pool/core';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';

const form = z.object({ requestId: fields.uuid });

/** The requestId was drawn into the form, so a double tap sends the same one. */
export function submittedRequestId(request: FastifyRequest): string {
  const { data } = form.safeParse(request.body);
  if (!data) throw new Refusal('invalid_request');
  return data.requestId;
}

/** For `catch`: null for the refusals that the page explains by itself. Any other goes to the error page. */
export function nullIfRefused(...codes: ProblemCode[]): (error: unknown) => null {
  return (error) => {
    if (error instanceof Refusal && codes.includes(error.code)) return null;
    throw error;
  };
}
