import { commandPath, COMMANDS, QUERIES, queryRequest } from '@crop-pool/core';
import type { CommandInput, CommandName, CommandResult } from '@crop-pool/core';
import type { QueryInput, QueryName, QueryResult } from '@crop-pool/core';

// The panel in the browser imports this file too, so it uses nothing from Node.

/** The parts of `fetch` that an actor uses. */
export type Transport = (url: string, init: RequestParts) => Promise<Reply>;
export interface RequestParts {
  method?: string;
  headers?: Record<string, string>;
  body?: string | Uint8Array;
}
export type Reply = Pick<Response, 'status' | 'json' | 'arrayBuffer'> & { headers: Pick<Headers, 'get'> };

export interface Endpoint {
  url: string;
  /** In place of `fetch`. */
  transport?: Transport;
}

export interface Answer extends Pick<Reply, 'status' | 'headers'> {
  body: Record<string, unknown>;
}

const overFetch: Transport = (url, init) => fetch(url, init as RequestInit);

/** Sends any command or query of the catalogues, with no queue or cache, so that a script decides each request. */
export class Actor {
  url: string;
  token: string | null;
  /** Sent with every request, such as an X-Forwarded-For. */
  headers: Record<string, string> = {};
  protected readonly transport: Transport;

  constructor(server: Endpoint | string, token: string | null = null) {
    const { url, transport = overFetch }: Endpoint = typeof server === 'string' ? { url: server } : server;
    this.url = url;
    this.token = token;
    this.transport = transport;
  }

  /** The same actor, talking to another server process. */
  via(url: string): this {
    return Object.assign(Object.create(Object.getPrototypeOf(this)), this, { url });
  }

  fetch(path: string, init: RequestParts = {}): Promise<Reply> {
    const authorization = this.token ? { authorization: `Bearer ${this.token}` } : undefined;
    const headers = { ...authorization, ...this.headers, ...init.headers };
    return this.transport(this.url + path, { ...init, headers });
  }

  async json(method: string, path: string, body?: string): Promise<Answer> {
    const headers = body ? { 'content-type': 'application/json' } : undefined;
    const reply = await this.fetch(path, { method, body, headers });
    return { status: reply.status, headers: reply.headers, body: (await reply.json()) as Answer['body'] };
  }

  /** Sends a command, valid or not, and returns whatever comes back. */
  send<Name extends CommandName>(name: Name, input: CommandInput<Name>, requestId?: string): Promise<Answer> {
    return this.json('POST', commandPath(name), commandBody(input, requestId));
  }

  /** Sends a command that must be applied. Otherwise it throws, with the problem's code first in the message. */
  async do<Name extends CommandName>(name: Name, input: CommandInput<Name>): Promise<CommandResult<Name>> {
    return COMMANDS[name].result.parse(
      bodyOrThrow(await this.send(name, input)).result,
    ) as CommandResult<Name>;
  }

  /** As `send`, for a query. */
  ask<Name extends QueryName>(name: Name, input: QueryInput<Name>): Promise<Answer> {
    const { method, path, body } = queryRequest(name, input);
    return this.json(method, path, body);
  }

  /** As `do`, for a query. */
  async read<Name extends QueryName>(name: Name, input: QueryInput<Name>): Promise<QueryResult<Name>> {
    return QUERIES[name].result.parse(bodyOrThrow(await this.ask(name, input))) as QueryResult<Name>;
  }
}

export function commandBody(input: object, requestId: string = crypto.randomUUID()): string {
  return JSON.stringify({ requestId, ...input }, (_key, value: unknown) =>
    typeof value === 'bigint' ? String(value) : value,
  );
}

function bodyOrThrow({ status, body }: Answer): Answer['body'] {
  if (status !== 200) throw new Error(`${body.code} (${status}): ${body.message}`);
  return body;
}
