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

const QUIRKS = [
  [69, null],
  [15, 'change phone'],
  [5, 'vanish'],
  [5, 'delete data'],
  [4, 'tamper'],
  [2, 'leave'],
] as const;
type Quirk = (typeof QUIRKS)[number][1];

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
  /** Set to null once it has been acted out. */
  quirk: Quirk;
  private readonly quirkStage: Stage;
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
    this.quirk = dice.weighted<Quirk>(QUIRKS);
    this.quirkStage =
      this.quirk === 'tamper' || this.quirk === 'leave'
        ? 'seal'
        : dice.pick([...OPEN_STAGES, 'seal', 'settled']);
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

  /** Whether this is their quirk, and its time has come. */
  isAboutTo(quirk: Quirk): boolean {
    const { books } = this.world.referee;
    return this.quirk === quirk && !!books && !isBefore(books.facts.stage, this.quirkStage);
  }

  typeQuantityKg(): number {
    const qtyKg = this.world.plan.isRound ? 50 * this.dice.int(1, 6) : this.dice.within(HARVESTS_KG);
    this.typedKg.push(qtyKg);
    return qtyKg;
  }
}
