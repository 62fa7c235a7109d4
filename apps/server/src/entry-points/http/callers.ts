import { fields, Refusal } from '@crop-pool/core';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import type { BuyerCaller, FarmerCaller } from '../../foundation/services/callers';
import type { Services } from '../../foundation/services/services';

/** The address that rate limits count by. For IPv6 it is the /64 prefix, since one subscriber holds all of it. */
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
  return { kind: 'farmer', farmerId, accountId, address: addressOf(request) };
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
