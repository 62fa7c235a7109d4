import { problemBody, PROBLEMS } from '@crop-pool/core';
import * as z from 'zod';
import type { Route } from '../http/route-rules';

const PATH_PARAMETER = /:(\w+)/g;
const MEANINGS: Record<string, string> = { 200: 'Done', 409: 'Already applied: the first result again' };

/** The input side of a schema is its form on the wire, in both directions. */
function wireSchema(schema: z.core.$ZodType): z.core.JSONSchema.JSONSchema {
  const { $schema, ...json } = z.toJSONSchema(schema, { io: 'input' });
  return json;
}

const asJson = (schema: object): object => ({ content: { 'application/json': { schema } } });

function operation({ method, url, rule }: Route): object {
  const input = rule.input && wireSchema(rule.input);
  const inPath = [...url.matchAll(PATH_PARAMETER)].map(([, name = '']) => name);
  const inQuery = Object.keys((method === 'GET' && input?.properties) || {}).filter(
    (name) => !inPath.includes(name),
  );
  const schemaOf = (name: string): unknown => input?.properties?.[name] ?? { type: 'string' };
  const answers = Object.entries(rule.answers ?? {}).map(([status, schema]) => [
    status,
    { description: MEANINGS[status], ...asJson(wireSchema(schema)) },
  ]);
  return {
    summary: rule.summary,
    description: `Who: ${rule.who}. Stages: ${rule.stages?.join(', ') ?? 'any'}.`,
    security: rule.who === 'anyone' ? [] : [{ [rule.who === 'buyer' ? 'buyerToken' : 'session']: [] }],
    parameters: [
      ...inPath.map((name) => ({ name, in: 'path', required: true, schema: schemaOf(name) })),
      ...inQuery.map((name) => ({ name, in: 'query', schema: schemaOf(name) })),
    ],
    ...(input && method === 'POST' && { requestBody: { required: true, ...asJson(input) } }),
    responses: {
      ...(answers.length ? Object.fromEntries(answers) : { '2XX': { description: MEANINGS[200] } }),
      default: { $ref: '#/components/responses/Problem' },
    },
  };
}

export function openApiDocument(routes: Route[], publicUrl: string): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes.filter(({ url }) => url.startsWith('/v1/'))) {
    (paths[route.url.replace(PATH_PARAMETER, '{$1}')] ??= {})[route.method.toLowerCase()] = operation(route);
  }
  const codes = Object.entries(PROBLEMS).map(
    ([code, { status, message }]) => `- \`${code}\` (${status}): ${message}`,
  );
  return {
    openapi: '3.1.0',
    info: { title: 'Crop Pooling Bid', version: '1' },
    servers: [{ url: publicUrl }],
    paths,
    components: {
      securitySchemes: {
        session: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
        buyerToken: { type: 'http', scheme: 'bearer', description: "The last part of the pool's buyer link" },
      },
      responses: {
        Problem: { description: `A refusal.\n\n${codes.join('\n')}`, ...asJson(wireSchema(problemBody)) },
      },
    },
  };
}
