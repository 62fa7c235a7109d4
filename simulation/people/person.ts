import {
  identityFromSeed,
  isBefore,
  LIMITS,
  OPEN_STAGES,
  PHRASE_ENTROPY_BYTES,
  phraseFromEntropy,
  type Stage,
} from '@crop-pool/core';
import { pbkdf2Sync } from 'node:crypto';
import { Vault } from '../../packages/client/src/identity/vault';
import { Records } from '../../packages/client/src/storage/records';
import type { Dice, Range, Weighted } from '../dice';
import { Phone } from '../world/phone';
import type { World } from '../world/world';

export const PIN = '2468';

/** Few, so that pools have clashes for the server to number. */
const ALIASES = ['Hill farm', 'River farm', 'Shamba', 'खेत', 'مزرعة'];

const ANY_STAGE = ['seal', ...OPEN_STAGES, 'settled'] as const;
/** How likely each is, and the stages from which it may strike. One farmer can have several. */
const QUIRKS = [
  ['change phone', 0.15, ANY_STAGE],
  ['vanish', 0.04, ANY_STAGE],
  ['delete data', 0.04, ANY_STAGE],
  ['tamper', 0.03, ['seal']],
  ['leave', 0.04, ['seal']],
] as const;
type Quirk = (typeof QUIRKS)[number][0];

const HARVESTS_KG: Weighted<Range> = [
  [5, [1, 20]],
  [94, [20, 900]],
  [1, [900, LIMITS.qtyKg]],
];

/** Spares most farmers the client's key derivation in JavaScript, which would take a tenth of a run. */
function setUpEarlier({ storage }: Phone, phrase: string, alias: string): void {
  // BIP-39, "From mnemonic to seed".
  const identity = identityFromSeed(pbkdf2Sync(phrase, 'mnemonic', 2048, 64, 'sha512'));
  Vault.create(new Records(storage.store), { ...identity, phrase, alias, registered: false }, PIN);
}

/** A farmer, with the phones that they still have. */
export class Person {
  readonly name: string;
  readonly dice: Dice;
  readonly phrase: string;
  readonly alias: string;
  phones: Phone[] = [];
  /** Every quantity that they have tried to seal, on any phone. */
  readonly typedKg: number[] = [];
  hasTampered = false;
  hasVanished = false;
  private readonly quirks = new Map<Quirk, Stage>();
  private phoneCount = 0;
  private knownId: string | undefined;

  constructor(
    private readonly world: World,
    readonly number: number,
  ) {
    this.name = `farmer ${number}`;
    const dice = (this.dice = world.dice.fork(this.name));
    this.phrase = phraseFromEntropy(dice.bytes(PHRASE_ENTROPY_BYTES));
    this.alias = dice.pick(ALIASES);
    for (const [quirk, chance, stages] of QUIRKS) {
      if (dice.chance(chance * world.plan.restlessness)) this.quirks.set(quirk, dice.pick(stages));
    }
    const phone = this.addPhone();
    if (dice.chance(0.75)) setUpEarlier(phone, this.phrase, this.alias);
  }

  /** Undefined until one of their phones has shown it. */
  get farmerId(): string | undefined {
    return (this.knownId ??= this.phones.find(({ watch }) => watch.farmerId)?.watch.farmerId);
  }

  addPhone(): Phone {
    const phone = new Phone(this.world, this.name + 'ab'.charAt(this.phoneCount++));
    this.phones.push(phone);
    return phone;
  }

  /** Whether they have this quirk, and its time has come. */
  isAboutTo(quirk: Quirk): boolean {
    const { books } = this.world.referee;
    const fromStage = this.quirks.get(quirk);
    return !!fromStage && !!books && !isBefore(books.facts.stage, fromStage);
  }

  /** The same, but true only once. */
  goesOnTo(quirk: Quirk): boolean {
    return this.isAboutTo(quirk) && this.quirks.delete(quirk);
  }

  typeQuantityKg(): number {
    const qtyKg = this.world.plan.isRound ? 50 * this.dice.int(1, 6) : this.dice.within(HARVESTS_KG);
    this.typedKg.push(qtyKg);
    return qtyKg;
  }
}
