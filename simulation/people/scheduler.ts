import { DAY_MS, MINUTE_MS, SECOND_MS } from '@crop-pool/core';
import type { PoolModel } from '../model/pool-model';
import { restartServer } from '../world/outages';
import type { World } from '../world/world';
import { RandomBuyer } from './buyer';
import { sealAndGoHome, weighWithNoSignal } from './far-from-signal';
import { floodBoard } from './flood';
import { missedStep } from './group';
import { isNeeded } from './is-needed';
import { Person, phonesOf } from './person';
import { usePhone } from './phone-use';

const LAST_BURST_LEAD_MS = 20 * SECOND_MS;
const REST_MS = 8 * MINUTE_MS;
const MOST_BURSTS_AFTER_END = 4;

/** Decides who uses a phone, and when. People act in bursts, so that their requests overlap. */
export class Scheduler {
  readonly people: Person[] = [];
  private readonly buyers: RandomBuyer[];
  /** The absent farmers who have yet to come for their first signal. */
  private readonly expectedAtMarket: Set<Person>;
  /** Each ends when the phones that weighed with no signal have all had one again. */
  private readonly weighings: Promise<void>[] = [];
  private weighedRound = 0;
  private isFloodDue: boolean;

  constructor(private readonly world: World) {
    const { plan, random } = world;
    while (this.people.length < plan.farmerCount) this.people.push(new Person(world, this.people));
    world.strangerId = this.people.find(({ role }) => role === 'stranger')?.farmerId;
    this.buyers = Array.from(
      { length: random.int(1, 3) },
      (_, at) => new RandomBuyer(world, `buyer ${at + 1}`),
    );
    this.expectedAtMarket = new Set(this.people.filter(({ role }) => role === 'absent'));
    this.isFloodDue = plan.hasFloodOfBids;
  }

  async runSale(): Promise<void> {
    const { world } = this;
    const { checker, random } = world;
    const initiator = this.people[0] as Person;
    while (!checker.model) await usePhone(world, [initiator], random.pick(initiator.phones));

    const { model } = checker;
    do {
      while (model.openStage()) await this.runBurstInStage(model);
      // Some groups go ahead before the last phones are back.
      if (this.weighings.length && random.chance(0.3)) await this.runBurstsAfterEnd(model);
      if (model.openStage()) continue;
      await Promise.all(this.weighings.splice(0));
      await this.runBurstsAfterEnd(model);
    } while (model.openStage());
  }

  private async runBurstInStage(model: PoolModel): Promise<void> {
    const { world } = this;
    const { timeline, checker, random } = world;
    const { stage, round } = model.facts;
    // The server is down, or about to apply the deadline.
    if (checker.isOverdue()) return timeline.sleep(REST_MS);
    if (this.isFloodDue && stage === 'bidding' && (model.openBids().length > 0 || random.chance(0.5))) {
      this.isFloodDue = false;
      return floodBoard(world);
    }
    const isWeighingTime = stage === 'delivery' || (stage === 'grading' && world.plan.weighsEarly);
    if (isWeighingTime && this.weighedRound < round && missedStep(world) !== 'the buyer never comes') {
      this.weighedRound = round;
      const weighing = weighWithNoSignal(world, this.people);
      this.weighings.push(weighing);
      timeline.track(weighing);
    }

    const closesAtMs = model.closesAtMs() as number;
    const leftMs = closesAtMs - timeline.nowMs;
    if (leftMs < 2 * REST_MS || random.chance(leftMs > 2 * DAY_MS ? 0.1 : 0.04))
      return this.runBurstAt(closesAtMs);
    await timeline.sleep(random.int(0, leftMs / 3));
    await this.runBurst();
  }

  private async runBurstsAfterEnd(model: PoolModel): Promise<void> {
    const { world } = this;
    for (let count = 0; count < MOST_BURSTS_AFTER_END && !model.openStage(); count++) {
      if (count > 0 && !this.people.some((person) => isNeeded(world, person))) return;
      await (world.random.chance(0.03) ? this.runBurstAt(model.decisionsCloseAtMs) : this.runBurst());
    }
  }

  /** Everyone acts within moments of the deadline. */
  private async runBurstAt(deadlineMs: number): Promise<void> {
    const { timeline } = this.world;
    await timeline.sleep(deadlineMs - LAST_BURST_LEAD_MS - timeline.nowMs);
    await this.runBurst(deadlineMs);
  }

  private async runBurst(deadlineMs?: number): Promise<void> {
    const { world, people } = this;
    const { timeline, checker, random } = world;
    const spanMs = deadlineMs ? LAST_BURST_LEAD_MS / 2 : people.length * 8 * SECOND_MS;
    const lastSecond = (): number | undefined =>
      deadlineMs && deadlineMs + random.int(-3 * SECOND_MS, SECOND_MS);
    const start = (task: () => Promise<void>): void =>
      timeline.track(timeline.sleep(random.int(0, spanMs)).then(task));

    for (const person of people) this.applyQuirks(person);
    for (const phone of phonesOf(people).filter(({ useCount }) => useCount === 0)) {
      const chanceWithSignal = phone.link.hasSignal ? 1 : 0.1;
      const users = people.filter(
        (person) =>
          person.phones.includes(phone) && random.chance(this.chanceOfUse(person) * chanceWithSignal),
      );
      const [first] = users;
      if (first && this.expectedAtMarket.delete(first)) start(() => sealAndGoHome(world, first, phone));
      else if (first) start(() => usePhone(world, users, phone, lastSecond()));
    }
    const { model } = checker;
    for (const buyer of model?.facts.stage === 'bidding' && missedStep(world) !== 'nobody bids'
      ? this.buyers
      : []) {
      const atMs = lastSecond() ?? timeline.nowMs + random.int(0, spanMs);
      if (random.chance(model?.openBids().length ? 0.4 : 0.9))
        timeline.track(buyer.act(atMs - timeline.nowMs));
    }
    if (random.chance(deadlineMs ? 0.1 : 0.01))
      timeline.after(random.int(0, spanMs + LAST_BURST_LEAD_MS), () => restartServer(world));
    await timeline.sleep(REST_MS);
  }

  private applyQuirks(person: Person): void {
    const { log } = this.world;
    if (person.takeIfDue('vanish')) {
      person.hasVanished = true;
      log.count('vanished', person.name);
    }
    if (person.isEnrolled && person.takeIfDue('change phone')) {
      if (person.random.chance(0.4) && person.phones.every(({ useCount }) => useCount === 0)) {
        person.phones = [];
        log.count('phone lost', person.name);
      }
      person.addPhone();
    }
  }

  /** The chance that a farmer takes part in a burst. It is high when the sale waits for them. */
  private chanceOfUse(person: Person): number {
    if (person.role === 'absent') return this.expectedAtMarket.has(person) ? 0.9 : 0;
    if (person.hasVanished) return 0;
    if (this.world.checker.answers.erasures.has(person.farmerId)) return 0.05;
    return person.isDue('delete data') || isNeeded(this.world, person) ? 0.75 : 0.02;
  }
}
