import { HOUR_MS, Refusal, SECOND_MS } from '@crop-pool/core';
import { createSigner, createVerifier } from 'fast-jwt';
import type { Clock } from '../clock';

export const TOKEN_LIFE_MS = 12 * HOUR_MS;
const CACHED_TOKENS = 10_000;

export interface Session {
  farmerId: string;
  /** A phrase that registers again after deletion gets a new account id, so its old tokens stay invalid. */
  accountId: number;
}

export interface Tokens {
  issue(session: Session): string;
  /** Throws `unauthenticated` for a forged or expired token. */
  read(token: string): Session & { expiresAtMs: number };
}

export function createTokens(secret: string, clock: Clock): Tokens {
  const sign = createSigner({ key: secret, algorithm: 'HS256', noTimestamp: true });
  // Expiry is checked below, by the same clock as every deadline.
  const verify = createVerifier({
    key: secret,
    algorithms: ['HS256'],
    ignoreExpiration: true,
    requiredClaims: ['exp'],
    cache: CACHED_TOKENS,
  });
  const claimsOf = (token: string): Session & { exp: number } => {
    try {
      return verify(token);
    } catch {
      throw new Refusal('unauthenticated');
    }
  };
  return {
    issue: (session) => sign({ ...session, exp: Math.floor((clock.nowMs() + TOKEN_LIFE_MS) / SECOND_MS) }),
    read(token) {
      const { farmerId, accountId, exp } = claimsOf(token);
      const expiresAtMs = exp * SECOND_MS;
      if (expiresAtMs <= clock.nowMs()) throw new Refusal('unauthenticated');
      return { farmerId, accountId, expiresAtMs };
    },
  };
}
