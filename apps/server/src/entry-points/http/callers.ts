import { fields, Refusal } from '@crop-pool/core';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import type { Sql } from '../../foundation/db/tables';
import type { Services } from '../../foundation/services/services';
import type { Session } from '../../foundation/services/tokens';

/** The token is good. Whether its account still exists is checked by the query that uses it. */
export interface FarmerCaller extends Session {
  kind: 'farmer';
  address: string;
}

export interface BuyerCaller {
  kind: 'buyer';
  poolId: string;
  address: string;
}

export type Caller = FarmerCaller | BuyerCaller;

/** What rate limits count by. One IPv6 subscriber holds a whole /64. */
export function addressOf({ ip = '' }: FastifyRequest): string {
  if (!ip.includes(':') || !ipaddr.isValid(ip)) return ip.slice(0, 64);
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

export function bearerToken(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

export function farmerCaller({ tokens, limiter }: Services, request: FastifyRequest): FarmerCaller {
  const { farmerId, accountId } = tokens.read(bearerToken(request));
  limiter.take('requestsByFarmer', accountId);
  return {
    kind: 'farmer',
    farmerId,
    accountId,
    // Few requests need it, and finding it means parsing each proxy's address.
    get address() {
      return addressOf(request);
    },
  };
}

export async function buyerCaller(
  { db }: Services,
  request: FastifyRequest,
  buyerToken: string,
): Promise<BuyerCaller> {
  const pool =
    fields.token.safeParse(buyerToken).success &&
    (await db.sql.selectFrom('pools').select('id').where('buyer_token', '=', buyerToken).executeTakeFirst());
  if (!pool) throw new Refusal('not_found', 'no pool has this buyer token');
  return { kind: 'buyer', poolId: pool.id, address: addressOf(request) };
}

export async function requireAccount(sql: Sql, { accountId, farmerId }: Session): Promise<void> {
  await sql
    .selectFrom('accounts')
    .select('id')
    .where('id', '=', accountId)
    .where('farmer_id', '=', farmerId)
    .executeTakeFirstOrThrow(() => new Refusal('unauthenticated'));
}
