import { fields, identityFromSeed, LIMITS, seedFromPhrase, type Identity } from '@crop-pool/core';
import type { Device } from '../api/device';
import type { Farmer } from '../api/farmer';
import { FarmerError } from '../api/farmer-error';
import { signIn } from '../farmer/identity/sign-in';
import type { NewVault } from '../farmer/identity/vault';
import { Transport } from '../foundation/net/transport';
import { phraseOrThrow, pinOrThrow, validOrThrow } from '../foundation/runtime/valid-input';
import type { Installation } from './installation';
import type { Newcomers } from './newcomers';

/** The ways to put a farmer on the phone. */
export function enrolCalls(
  installation: Installation,
): Pick<Device, 'createIdentity' | 'checkPhrase' | 'restore' | `${'save' | 'resume' | 'discard'}Newcomer`> {
  /** Kept from `checkPhrase`, so that `restore` need not derive the key and sign in again. */
  let recognised: { identity: NewVault; token: string } | undefined;
  const newcomers = (): Newcomers => installation.farmersOrThrow().newcomers;

  function farmerWith(phrase: string): Farmer | undefined {
    return installation.farmers?.running.find(({ session }) => session.vault.record.phrase === phrase)
      ?.farmer;
  }

  function requireRoomFor(farmerId?: string): void {
    const others = installation.farmers?.storedIds.filter((id) => id !== farmerId) ?? [];
    if (others.length >= LIMITS.farmersPerPhone) throw new FarmerError('too_many_farmers');
  }

  async function identityOf(phrase: string): Promise<Identity> {
    const identity = identityFromSeed(await (installation.ports.seedFromPhrase ?? seedFromPhrase)(phrase));
    await installation.lifetime.yieldToScreen();
    return identity;
  }

  /** Adding a farmer unlocks them. If the phone was locked while that work waited, someone else may hold it now. */
  async function lockAgainIfLockedDuring(enrol: () => Promise<Farmer>): Promise<Farmer> {
    const { lockCount } = installation.store.getState();
    const farmer = await enrol();
    if (installation.store.getState().lockCount !== lockCount) installation.lock();
    return farmer;
  }

  async function add(identity: NewVault, pin: string, token?: string): Promise<Farmer> {
    // Without its key the old store can never be opened, so it makes way for a new one.
    if (installation.phase === 'key_lost' && !installation.farmers) await installation.emptyStore();
    const addedMeanwhile = farmerWith(identity.phrase);
    if (addedMeanwhile) return addedMeanwhile;
    const farmers = installation.farmersOrThrow();
    requireRoomFor(identity.farmerId);
    // Gives a push token from release 0.1.0 the phone's id, without which it serves only one farmer.
    installation.preferences.saveOrThrow({});
    farmers.add(identity, pin, token);
    return installation.farmer(identity.farmerId);
  }

  async function recognise(phrase: string): Promise<NonNullable<typeof recognised>> {
    if (recognised?.identity.phrase === phrase) return recognised;
    const identity = await identityOf(phrase);
    requireRoomFor(identity.farmerId);
    const { token, ...account } = await signIn(new Transport(installation.lifetime), identity);
    return (recognised = { identity: { ...identity, ...account, phrase, registered: true }, token });
  }

  return {
    async saveNewcomer({ alias, phrase }) {
      requireRoomFor();
      newcomers().save(validOrThrow(fields.alias, alias), phraseOrThrow(phrase));
    },
    resumeNewcomer: async (alias, firstWord) => newcomers().phraseOf(alias, firstWord),
    discardNewcomer: async (alias) => newcomers().discard((each) => each.alias === alias),

    async createIdentity(input) {
      const [phrase, pin] = [phraseOrThrow(input.phrase), pinOrThrow(input.pin)];
      const alias = validOrThrow(fields.alias, input.alias);
      return (
        farmerWith(phrase) ??
        lockAgainIfLockedDuring(async () =>
          add({ ...(await identityOf(phrase)), phrase, alias, registered: false }, pin),
        )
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
      return lockAgainIfLockedDuring(async () => {
        const { identity, token } = await recognise(phrase);
        const farmer = await add(identity, pin, token);
        recognised = undefined;
        return farmer;
      });
    },
  };
}
