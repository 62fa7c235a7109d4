import {
  ALREADY_APPLIED,
  COMMAND_NAMES,
  commandPath,
  COMMANDS,
  QUERIES,
  QUERY_NAMES,
  requestEnvelope,
} from '@crop-pool/core';
import type { CommandName, CommandRule, QueryName, QueryRule } from '@crop-pool/core';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import type { Services } from '../../foundation/services/services';
import { runCommand, type CommandCall } from '../../sale/commands/run-command';
import { READERS } from '../../sale/views/readers';
import { addressOf, bearerToken, buyerCaller, farmerCaller } from '../http/callers';
import { parseInput } from '../http/parse-input';

function addCommand(app: FastifyInstance, services: Services, name: CommandName): void {
  const rule: CommandRule = COMMANDS[name];
  const body = rule.input.extend(requestEnvelope.shape);
  const applied = z.object({ result: rule.result });
  const answers = { 200: applied, 409: applied.extend({ code: z.literal(ALREADY_APPLIED) }) };

  app.post(
    commandPath(name),
    { config: { rule: { ...rule, input: body, answers } } },
    async (request, reply) => {
      const caller =
        rule.who === 'buyer'
          ? await buyerCaller(services, request, bearerToken(request))
          : farmerCaller(services, request);
      const { requestId, round, replaces, ...input } = parseInput(body, request.body);
      const command = {
        caller,
        requestId,
        round,
        replaces,
        input,
        sent: request.body,
      } as CommandCall<CommandName>;
      const answer = await runCommand(services, name, command);
      const result = rule.result.encode(answer.result);
      reply.code(answer.repeated ? 409 : 200);
      return answer.repeated ? { code: ALREADY_APPLIED, result } : { result };
    },
  );
}

function addQuery(app: FastifyInstance, services: Services, name: QueryName): void {
  const rule: QueryRule = QUERIES[name];
  const read = READERS[name] as (
    services: Services,
    caller: object,
    input: object,
  ) => Promise<Record<string, unknown>>;
  app.route({
    method: rule.method,
    url: rule.path,
    config: { rule: { ...rule, answers: { 200: rule.result } } },
    async handler(request) {
      const caller =
        rule.who === 'anyone' ? { address: addressOf(request) } : farmerCaller(services, request);
      const sent =
        rule.method === 'GET' ? Object.assign({}, request.query, request.params) : (request.body ?? {});
      // Encoding keeps only the fields that the schema lists, so a new column cannot leak.
      return rule.result.encode(await read(services, caller, parseInput(rule.input, sent)));
    },
  });
}

export function addApiRoutes(app: FastifyInstance, services: Services): void {
  for (const name of COMMAND_NAMES) addCommand(app, services, name);
  for (const name of QUERY_NAMES) addQuery(app, services, name);
}
