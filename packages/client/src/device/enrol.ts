import { fields, identityFromPhrase, LIMITS } from '@crop-pool/core';
import type { Device } from '../api/device';
import type { Farmer } from '../api/farmer';
import { FarmerError } from '../api/farmer-error';
import { signIn } from '../farmer/identity/sign-in';
import { phraseOrThrow, pinOrThrow } from '../farmer/identity/typed-secrets';
import type { NewVault } from '../farmer/identity/vault';
import { Transport } from '../foundation/net/transport';
import type { Installation } from './installation';

/** The ways to put a farmer on the phone. */
export function enrolCalls(
  installation: Installation,
): Pick<Device, 'createIdentity' | 'checkPhrase' | 'restore'> {
  /** Kept from `checkPhrase`, so that `restore` need not derive the key and sign in again. */
  let recognised: { identity: NewVault; token: string } | undefined;

  function farmerWith(phrase: string): Farmer | undefined {
    return installation.farmers?.running.find(({ session }) => session.vault.record.phrase === phrase)
      ?.farmer;
  }

  function requireRoomFor(farmerId: string): void {
    const others = installation.farmers?.storedIds.filter((id) => id !== farmerId) ?? [];
    if (others.length >= LIMITS.farmersPerPhone) throw new FarmerError('too_many_farmers');
  }

  function add(identity: NewVault, pin: string, token?: string): Farmer {
    if (!installation.farmers) throw new FarmerError('unavailable');
    requireRoomFor(identity.farmerId);
    // After a wipe, the chosen language is in memory only.
    installation.setPreferences({});
    installation.farmers.add(identity, pin, token);
    return installation.farmer(identity.farmerId);
  }

  async function recognise(phrase: string): Promise<NonNullable<typeof recognised>> {
    if (recognised?.identity.phrase === phrase) return recognised;
    const identity = identityFromPhrase(phrase);
    requireRoomFor(identity.farmerId);
    const { token, alias } = await signIn(new Transport(installation.lifetime), identity);
    return (recognised = { identity: { ...identity, phrase, alias, registered: true }, token });
  }

  return {
    async createIdentity(input) {
      const [phrase, pin] = [phraseOrThrow(input.phrase), pinOrThrow(input.pin)];
      const alias = fields.alias.safeParse(input.alias).data;
      if (!alias) throw new FarmerError('invalid_request');
      return (
        farmerWith(phrase) ?? add({ ...identityFromPhrase(phrase), phrase, alias, registered: false }, pin)
      );
    },

    async checkPhrase(typed) {
      const phrase = phraseOrThrow(typed);
      return farmerWith(phrase)?.checkPhrase(phrase) ?? { alias: (await recognise(phrase)).identity.alias };
    },

    async restore(input) {
      const [phrase, pin] = [phraseOrThrow(input.phrase), pinOrThrow(input.pin)];
      const present = farmerWith(phrase);
      if (present) return present.resetPin(input).then(() => present);
      const { identity, token } = await recognise(phrase);
      // Without its key the old store can never be opened, so it makes way for a new one.
      if (installation.phase === 'key_lost' && !installation.farmers) await installation.emptyStore();
      const farmer = farmerWith(phrase) ?? add(identity, pin, token);
      recognised = undefined;
      return farmer;
    },
  };
}
