import { MINUTE_MS, SECOND_MS } from '@crop-pool/core';
import { restartServer } from '../world/mishaps';
import type { Phone } from '../world/phone';
import type { World } from '../world/world';
import { Buyer } from './buyer';
import { Person } from './person';
import { visit } from './visit';

const LAST_CALL_MS = 20 * SECOND_MS;
const REST_MS = 8 * MINUTE_MS;

/** Decides who picks up a phone, and when. People come in gatherings, so that their actions cross. */
export class Village {
  readonly people: Person[];
  private readonly buyers: Buyer[];
  private readonly inHand = new Set<Phone>();

  constructor(private readonly world: World) {
    const { farmerCount, flop } = world.plan;
    const buyerCount = flop === 'nobody bids' ? 0 : world.dice.int(1, 3);
    this.people = Array.from({ length: farmerCount }, (_, at) => new Person(world, at + 1));
    this.buyers = Array.from({ length: buyerCount }, (_, at) => new Buyer(world, `buyer ${at + 1}`));
  }

  async holdSale(): Promise<void> {
    const { world } = this;
    const { timeline, referee, dice } = world;
    const founder = this.people[0] as Person;
    while (!referee.books) await visit(world, founder, dice.pick(founder.phones));

    for (let closesAtMs; (closesAtMs = referee.ledger?.closesAtMs());) {
      const leftMs = closesAtMs - timeline.nowMs;
      const isLastCall = leftMs < 2 * REST_MS || dice.chance(0.04);
      await timeline.sleep(isLastCall ? leftMs - LAST_CALL_MS : dice.int(0, leftMs / 3));
      this.gather(isLastCall ? closesAtMs : undefined);
      await timeline.sleep(REST_MS);
    }
    this.gather();
    await timeline.sleep(REST_MS);
  }

  /** With a deadline, everyone acts within moments of it. */
  private gather(deadlineMs?: number): void {
    const { world } = this;
    const { timeline, referee, dice } = world;
    const spanMs = deadlineMs ? LAST_CALL_MS / 2 : this.people.length * 8 * SECOND_MS;
    const lastSecond = (): number | undefined =>
      deadlineMs && deadlineMs + dice.int(-3 * SECOND_MS, SECOND_MS);

    for (const person of this.people) {
      this.actOutQuirk(person);
      for (const phone of person.phones) {
        if (this.inHand.has(phone) || !dice.chance(this.urge(person))) continue;
        const actAtMs = lastSecond();
        this.inHand.add(phone);
        const visited = timeline.sleep(dice.int(0, spanMs)).then(() => visit(world, person, phone, actAtMs));
        timeline.follow(visited.then(() => this.inHand.delete(phone)));
      }
    }
    for (const buyer of referee.ledger?.facts.stage === 'bidding' ? this.buyers : []) {
      const atMs = lastSecond() ?? timeline.nowMs + dice.int(0, spanMs);
      if (dice.chance(this.hasOpenBid() ? 0.4 : 0.9)) timeline.follow(buyer.act(atMs - timeline.nowMs));
    }
    if (dice.chance(deadlineMs ? 0.1 : 0.01))
      timeline.after(dice.int(0, spanMs + LAST_CALL_MS), () => restartServer(world));
  }

  private actOutQuirk(person: Person): void {
    const { journal } = this.world;
    if (person.goesOnTo('vanish')) {
      person.hasVanished = true;
      journal.count('vanished', person.name);
    }
    if (person.farmerId && person.goesOnTo('change phone')) {
      if (person.dice.chance(0.4) && !person.phones.some((phone) => this.inHand.has(phone))) {
        person.phones = [];
        journal.count('phone lost', person.name);
      }
      person.addPhone();
    }
  }

  /** The chance that a farmer comes to a gathering. Reminders and neighbours tell them when they are needed. */
  private urge(person: Person): number {
    if (person.hasVanished) return 0;
    if (this.world.referee.erasures.has(person.farmerId)) return 0.05;
    return person.isAboutTo('delete data') || this.isNeeded(person) ? 0.75 : 0.02;
  }

  private isNeeded(person: Person): boolean {
    const { ledger, books } = this.world.referee;
    const me = ledger?.member(person.farmerId);
    switch (ledger?.openStage()) {
      case 'seal':
        return !me || (!me.sealed && this.world.plan.flop !== 'nobody seals');
      case 'reveal':
        return me?.status === 'sealed';
      case 'grading':
        return !!books?.assignments.some(({ grader, status }) => grader === me?.seat && status === 'open');
      case 'bidding':
        return me?.status === 'revealed' && this.hasOpenBid() && (!me.voteBidId || person.dice.chance(0.4));
      case 'delivery': {
        const othersCount = ledger.awaitingConfirmation().filter((member) => member !== me).length;
        const isAsked = person.dice.chance((2 * othersCount) / ledger.sellers().length);
        return (
          me?.status === 'revealed' &&
          (isAsked || (me.recordedKg === null && !ledger.hasWaitedForConfirmations))
        );
      }
      default:
        return false;
    }
  }

  private hasOpenBid(): boolean {
    return !!this.world.referee.ledger?.facts.bids.some(({ status }) => status === 'open');
  }
}
