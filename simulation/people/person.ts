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
import type { Member } from '../model/facts';
import { Phone } from '../world/phone';
import type { World } from '../world/world';

/** Few, so that pools have clashes for the server to number. */
const ALIASES = ['Hill farm', 'River farm', 'Shamba', 'खेत', 'مزرعة'];
const MOST_ON_ONE_PHONE = 5;

const ANY_STAGE = ['seal', ...OPEN_STAGES, 'settled'] as const;
/** Things that few farmers do: each with its chance, and the stages that it can begin in. */
const QUIRKS = [
  ['change phone', 0.15, ANY_STAGE],
  ['vanish', 0.04, ANY_STAGE],
  ['delete data', 0.04, ANY_STAGE],
  ['tamper', 0.03, ['seal']],
  ['leave', 0.04, ['seal']],
  ['notice a mistyped entry', 0.06, ['seal', 'seal', 'seal', 'reveal', 'grading', 'bidding']],
  ['report every sack', 0.02, ['grading']],
] as const;
type Quirk = (typeof QUIRKS)[number][0];

const HARVESTS_KG: Weighted<Range> = [
  [5, [1, 20]],
  [94, [20, 900]],
  [1, [900, LIMITS.qtyKg]],
];

/** A farmer, with the phones that they can still use. */
export class Person {
  readonly name: string;
  readonly random: SeededRandom;
  readonly phrase: string;
  readonly alias: string;
  readonly farmerId: string;
  /** An absent farmer has a signal only twice. */
  readonly role: 'neighbour' | 'absent' | 'stranger' = 'neighbour';
  phones: Phone[] = [];
  /** Every quantity that they have tried to seal, on any phone. */
  readonly typedKg: number[] = [];
  hasTampered = false;
  hasSwappedPhoto = false;
  hasVanished = false;
  private readonly quirks = new Map<Quirk, Stage>();
  private phoneCount = 0;
  private wasEnrolled = false;

  /** `earlier` are the people made before this one, whose phone this one may have to use. */
  constructor(
    private readonly world: World,
    earlier: Person[],
  ) {
    const { plan, checker } = world;
    this.name = `farmer ${earlier.length + 1}`;
    const random = (this.random = world.random.fork(this.name));
    const phrase = (this.phrase = phraseFromEntropy(random.bytes(PHRASE_ENTROPY_BYTES)));
    const alias = (this.alias = random.pick(ALIASES));
    const identity = identityOf(phrase);
    this.farmerId = identity.farmerId;
    checker.secrecy.addFarmer(identity);

    if (plan.strangerNoticedIn && earlier.length === plan.farmerCount - 1) this.role = 'stranger';
    else if (earlier.length >= 2 && random.chance(plan.absenceChance)) this.role = 'absent';
    for (const [quirk, chance, stages] of this.role === 'neighbour' ? QUIRKS : []) {
      if (random.chance(chance * plan.quirkFactor)) this.quirks.set(quirk, random.pick(stages));
    }
    const phone = this.borrowPhone(earlier) ?? this.addPhone();
    // Most skip onboarding, because the client's key derivation would take a tenth of a run.
    if (random.chance(0.75))
      storeIdentity(phone.storage.store, { ...identity, phrase, alias, registered: false }, PIN);
  }

  /** Whether one of their phones has shown their identity. */
  get isEnrolled(): boolean {
    return (this.wasEnrolled ||= this.phones.some(({ checker }) => checker.farmers.has(this.farmerId)));
  }

  /** Their place in the pool as it truly is. */
  get member(): Member | undefined {
    return this.world.checker.model?.member(this.farmerId);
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

  /** A yes or no that is the same each time that they are asked this question. */
  thinks(question: string, chance: number): boolean {
    return this.random.fork(question).chance(chance);
  }

  typeQuantityKg(): number {
    const { random, typedKg } = this;
    const harvestKg = this.world.plan.hasRoundFigures ? 50 * random.int(1, 6) : random.within(HARVESTS_KG);
    const addsZero = this.quirks.has('notice a mistyped entry') && harvestKg < 1000;
    const qtyKg = this.role === 'stranger' ? LIMITS.qtyKg : harvestKg * (addsZero ? 10 : 1);
    typedKg.push(qtyKg);
    return qtyKg;
  }

  private borrowPhone(earlier: Person[]): Phone | undefined {
    const { plan, log } = this.world;
    const phone = earlier.findLast(({ role }) => role === 'neighbour')?.phones[0];
    if (!phone || this.role !== 'neighbour' || !this.random.chance(plan.sharingChance)) return;
    if (earlier.filter(({ phones }) => phones.includes(phone)).length === MOST_ON_ONE_PHONE) return;
    this.phones.push(phone);
    log.count('shared a phone', this.name);
    return phone;
  }
}

export function phonesOf(people: Person[]): Phone[] {
  return [...new Set(people.flatMap(({ phones }) => phones))];
}
