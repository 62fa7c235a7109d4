import {
  fields,
  identityFromPhrase,
  parsePhrase,
  parsePin,
  PHRASE_ENTROPY_BYTES,
  phraseFromEntropy,
  type Reading,
} from '@crop-pool/core';
import type { Farmer } from '../farmer-api';
import { FarmerError } from '../farmer-error';
import type { Installation } from '../installation';
import { signIn } from '../net/sign-in';
import { Transport } from '../net/transport';
import { PIN_TRIES } from './pin-gate';
import type { NewVault, Vault } from './vault';

type Account = Pick<
  Farmer,
  | 'newPhrase'
  | 'createIdentity'
  | 'checkPhrase'
  | 'restore'
  | 'erase'
  | 'unlock'
  | 'checkPin'
  | 'showPhrase'
  | 'changePin'
  | 'lockout'
>;

function valueOf(reading: Reading<string>): string {
  if (!reading.ok) throw new FarmerError('invalid_request');
  return reading.value;
}

/** Who this phone belongs to, and the PIN that guards it. */
export function accountOf(installation: Installation): Account {
  const { ports } = installation;
  /** Spares the step from checking a phrase to restoring it a second slow derivation and sign-in. */
  let recognised: { identity: NewVault; token: string } | undefined;

  async function recognise(phrase: string): Promise<NonNullable<typeof recognised>> {
    if (recognised?.identity.phrase === phrase) return recognised;
    const identity = identityFromPhrase(phrase);
    const { token, alias } = await signIn(new Transport(installation.scope), identity);
    return (recognised = { identity: { ...identity, phrase, alias, registered: true }, token });
  }

  /** Undefined on a phone with no identity. */
  function ownVault(phrase: string): Vault | undefined {
    const vault = installation.identity?.session.vault;
    if (vault && vault.record.phrase !== phrase) throw new FarmerError('other_identity');
    return vault;
  }

  function behindPin(typed: string): Vault {
    const { session, gate } = installation.requireIdentity();
    const pin = parsePin(typed);
    gate.check(() => pin.ok && session.vault.hasPin(pin.value));
    return session.vault;
  }

  return {
    newPhrase: () => phraseFromEntropy(ports.randomBytes(PHRASE_ENTROPY_BYTES)),

    async createIdentity(input) {
      const [phrase, pin] = [valueOf(parsePhrase(input.phrase)), valueOf(parsePin(input.pin))];
      const alias = fields.alias.safeParse(input.alias).data;
      if (!alias) throw new FarmerError('invalid_request');
      if (!ownVault(phrase))
        installation.enrol({ ...identityFromPhrase(phrase), phrase, alias, registered: false }, pin);
    },

    async checkPhrase(typed) {
      const phrase = valueOf(parsePhrase(typed));
      const { alias } = ownVault(phrase)?.record ?? (await recognise(phrase)).identity;
      return { alias };
    },

    async restore(input) {
      const [phrase, pin] = [valueOf(parsePhrase(input.phrase)), valueOf(parsePin(input.pin))];
      const vault = ownVault(phrase);
      if (vault) {
        vault.setPin(pin);
        installation.requireIdentity().gate.reset();
        return installation.show({ phase: 'unlocked' });
      }
      const { identity, token } = await recognise(phrase);
      if (installation.phase === 'key_lost') await installation.empty();
      if (!ownVault(phrase)) installation.enrol(identity, pin, token);
      recognised = undefined;
    },

    async erase(pin) {
      behindPin(pin);
      const { session } = installation.requireIdentity();
      await session.erase().catch((error: unknown) => {
        // With the identity gone, a sign-in has already learnt of the deletion and begun the wipe.
        if (installation.identity) throw error;
      });
      await installation.wipe();
    },

    async unlock(pin) {
      behindPin(pin);
      installation.show({ phase: 'unlocked' });
    },
    checkPin: async (pin) => void behindPin(pin),
    showPhrase: async (pin) => behindPin(pin).record.phrase,
    async changePin(pin, typed) {
      const newPin = valueOf(parsePin(typed));
      behindPin(pin).setPin(newPin);
    },
    lockout: () => installation.identity?.gate.status() ?? { triesLeft: PIN_TRIES, waitMs: 0 },
  };
}
