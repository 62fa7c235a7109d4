import {
  isBefore,
  LIMITS,
  OPEN_STAGES,
  PHRASE_ENTROPY_BYTES,
  phraseFromEntropy,
  type Stage,
} from '@crop-pool/core';
import { storeIdentity } from '../../packages/client/src/testing/store-identity';
import { identityOf, PIN, type Range, type SeededRandom, type Weighted } from '../../dev/kit';
import { Phone } from '../world/phone';
import type { World } from '../world/world';

/** Few, so that pools have clashes for the server to number. */
const ALIASES = ['Hill farm', 'River farm', 'Shamba', 'खेत', 'مزرعة'];

const ANY_STAGE = ['seal', ...OPEN_STAGES, 'settled'] as const;
/** Things that few farmers do: each with its chance, and the stages that it can begin in. */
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

/** A farmer, with the phones that they still have. */
export class Person {
  readonly name: string;
  readonly random: SeededRandom;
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
    const random = (this.random = world.random.fork(this.name));
    this.phrase = phraseFromEntropy(random.bytes(PHRASE_ENTROPY_BYTES));
    this.alias = random.pick(ALIASES);
    for (const [quirk, chance, stages] of QUIRKS) {
      if (random.chance(chance * world.plan.quirkFactor)) this.quirks.set(quirk, random.pick(stages));
    }
    const phone = this.addPhone();
    // Most skip onboarding, because the client's key derivation would take a tenth of a run.
    if (random.chance(0.75)) {
      const { phrase, alias } = this;
      storeIdentity(phone.storage.store, { ...identityOf(phrase), phrase, alias, registered: false }, PIN);
    }
  }

  /** Undefined until one of their phones has shown it. */
  get farmerId(): string | undefined {
    return (this.knownId ??= this.phones.find(({ checker }) => checker.farmerId)?.checker.farmerId);
  }

  addPhone(): Phone {
    const phone = new Phone(this.world, this.name + 'ab'.charAt(this.phoneCount++));
    this.phones.push(phone);
    return phone;
  }

  /** Whether they have this quirk, and its time has come. */
  isDue(quirk: Quirk): boolean {
    const { stored } = this.world.checker;
    const fromStage = this.quirks.get(quirk);
    return !!fromStage && !!stored && !isBefore(stored.facts.stage, fromStage);
  }

  /** As `isDue`, but removes the quirk, so that it happens only once. */
  takeIfDue(quirk: Quirk): boolean {
    return this.isDue(quirk) && this.quirks.delete(quirk);
  }

  typeQuantityKg(): number {
    const qtyKg = this.world.plan.hasRoundFigures
      ? 50 * this.random.int(1, 6)
      : this.random.within(HARVESTS_KG);
    this.typedKg.push(qtyKg);
    return qtyKg;
  }
}
