import { MINUTE_MS, SECOND_MS } from '@crop-pool/core';
import { restartServer } from '../world/outages';
import type { Phone } from '../world/phone';
import type { World } from '../world/world';
import { RandomBuyer } from './buyer';
import { Person } from './person';
import { usePhone } from './phone-use';

const LAST_BURST_LEAD_MS = 20 * SECOND_MS;
const REST_MS = 8 * MINUTE_MS;

/** Decides who uses a phone, and when. People act in bursts, so that their requests overlap. */
export class Scheduler {
  readonly people: Person[];
  private readonly buyers: RandomBuyer[];
  private readonly inUse = new Set<Phone>();

  constructor(private readonly world: World) {
    const { farmerCount, missedStep } = world.plan;
    const buyerCount = missedStep === 'nobody bids' ? 0 : world.random.int(1, 3);
    this.people = Array.from({ length: farmerCount }, (_, at) => new Person(world, at + 1));
    this.buyers = Array.from({ length: buyerCount }, (_, at) => new RandomBuyer(world, `buyer ${at + 1}`));
  }

  async runSale(): Promise<void> {
    const { world } = this;
    const { timeline, checker, random } = world;
    const initiator = this.people[0] as Person;
    while (!checker.stored) await usePhone(world, initiator, random.pick(initiator.phones));

    for (let closesAtMs; (closesAtMs = checker.model?.closesAtMs());) {
      const leftMs = closesAtMs - timeline.nowMs;
      const isAtDeadline = leftMs < 2 * REST_MS || random.chance(0.04);
      await timeline.sleep(isAtDeadline ? leftMs - LAST_BURST_LEAD_MS : random.int(0, leftMs / 3));
      this.startBurst(isAtDeadline ? closesAtMs : undefined);
      await timeline.sleep(REST_MS);
    }
    this.startBurst();
    await timeline.sleep(REST_MS);
  }

  /** With a deadline, everyone acts within moments of it. */
  private startBurst(deadlineMs?: number): void {
    const { world } = this;
    const { timeline, checker, random } = world;
    const spanMs = deadlineMs ? LAST_BURST_LEAD_MS / 2 : this.people.length * 8 * SECOND_MS;
    const lastSecond = (): number | undefined =>
      deadlineMs && deadlineMs + random.int(-3 * SECOND_MS, SECOND_MS);

    for (const person of this.people) {
      this.applyQuirks(person);
      for (const phone of person.phones) {
        if (this.inUse.has(phone) || !random.chance(this.chanceOfUse(person))) continue;
        const actAtMs = lastSecond();
        this.inUse.add(phone);
        const used = timeline
          .sleep(random.int(0, spanMs))
          .then(() => usePhone(world, person, phone, actAtMs));
        timeline.track(used.then(() => this.inUse.delete(phone)));
      }
    }
    for (const buyer of checker.model?.facts.stage === 'bidding' ? this.buyers : []) {
      const atMs = lastSecond() ?? timeline.nowMs + random.int(0, spanMs);
      if (random.chance(this.hasOpenBid() ? 0.4 : 0.9)) timeline.track(buyer.act(atMs - timeline.nowMs));
    }
    if (random.chance(deadlineMs ? 0.1 : 0.01))
      timeline.after(random.int(0, spanMs + LAST_BURST_LEAD_MS), () => restartServer(world));
  }

  private applyQuirks(person: Person): void {
    const { log } = this.world;
    if (person.takeIfDue('vanish')) {
      person.hasVanished = true;
      log.count('vanished', person.name);
    }
    if (person.farmerId && person.takeIfDue('change phone')) {
      if (person.random.chance(0.4) && !person.phones.some((phone) => this.inUse.has(phone))) {
        person.phones = [];
        log.count('phone lost', person.name);
      }
      person.addPhone();
    }
  }

  /** The chance that a farmer takes part in a burst. It is high when the sale waits for them. */
  private chanceOfUse(person: Person): number {
    if (person.hasVanished) return 0;
    if (this.world.checker.erasures.has(person.farmerId)) return 0.05;
    return person.isDue('delete data') || this.isNeeded(person) ? 0.75 : 0.02;
  }

  private isNeeded(person: Person): boolean {
    const { model, stored } = this.world.checker;
    const me = model?.member(person.farmerId);
    switch (model?.openStage()) {
      case 'seal':
        return !me || (!me.sealed && this.world.plan.missedStep !== 'nobody seals');
      case 'reveal':
        return me?.status === 'sealed';
      case 'grading':
        return !!stored?.assignments.some(({ grader, status }) => grader === me?.seat && status === 'open');
      case 'bidding':
        return me?.status === 'revealed' && this.hasOpenBid() && (!me.voteBidId || person.random.chance(0.4));
      case 'delivery': {
        const othersCount = model.awaitingConfirmation().filter((member) => member !== me).length;
        const isAsked = person.random.chance((2 * othersCount) / model.sellers().length);
        return (
          me?.status === 'revealed' &&
          (isAsked || (me.recordedKg === null && !model.hasWaitedForConfirmations))
        );
      }
      default:
        return false;
    }
  }

  private hasOpenBid(): boolean {
    return !!this.world.checker.model?.facts.bids.some(({ status }) => status === 'open');
  }
}
