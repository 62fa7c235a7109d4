import { expect } from '@playwright/test';
import { Ajv2020 } from 'ajv/dist/2020.js';
import type { Actor } from '../../dev/kit';
import { readFixture } from './stored-data';

// The API as 0.1.0 described it. Its schemas let an answer gain fields, but no value in a list and no wider range.
const { paths, components } = readFixture('openapi.json');
const ajv = new Ajv2020({ strictTuples: false });

/** Each is named like `GET /v1/pools/{poolId}`. */
export const RELEASED_OPERATIONS = Object.entries<object>(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    ...operation,
    method,
    path,
    name: `${method.toUpperCase()} ${path}`,
  })),
);

function expectFits(value: unknown, described: any, what: string) {
  ajv.validate(described.content['application/json'].schema, value);
  expect(ajv.errors, `${what} fits 0.1.0`).toBeNull();
}

/**
 * The same farmer or buyer as a program written for 0.1.0: each JSON request and its answer must fit that release's
 * schemas. `used` collects the names of the operations called.
 */
export function asReleasedProgram<A extends Actor>(actor: A, used = new Set<string>()): A {
  const program = actor.via(actor.url);
  program.json = async (method, path, body) => {
    const request = `${method} ${path.split('?')[0]}`;
    const operation = RELEASED_OPERATIONS.find(({ name }) =>
      new RegExp(`^${name.replace(/{\w+}/g, '[^/]+')}$`).test(request),
    );
    expect(operation, `0.1.0 has ${request}`).toBeDefined();
    used.add(operation.name);
    if (body) expectFits(JSON.parse(body), operation.requestBody, request);
    const answer = await actor.json.call(program, method, path, body);
    expectFits(
      answer.body,
      operation.responses[answer.status] ?? components.responses.Problem,
      `the answer to ${request}`,
    );
    return answer;
  };
  return program;
}

/** Call it on any state that a new feature leads to: a 0.1.0 program must still read this member's pool. */
export async function expectReadableByRelease(member: Actor, poolId: string) {
  const program = asReleasedProgram(member);
  await program.read('pools', {});
  await program.read('pool', { poolId });
  // These two are refused before delivery, and a refusal has a schema too.
  await program.ask('audit', { poolId });
  await program.ask('payout', { poolId });
}
