import type { PoolEventType, ServerMessage } from '@crop-pool/core';
import { sql } from 'kysely';
import type { Session } from '../../foundation/services/tokens';
import { bringUpToDate } from '../../sale/stages/deadlines';
import { isDue } from '../../sale/stages/due-time';
import { memberships, membershipsOf } from '../../sale/views/memberships';
import { visibilityOf, type Visibility } from '../../sale/views/visibility';
import type { Services } from '../../foundation/services/services';
import type { Announcement } from '../../foundation/services/announcer';

export interface Subscriber extends Session {
  send(message: ServerMessage): void;
}

interface Channel {
  /** The newest version heard of, or null before the first subscriber is admitted. */
  version: number | null;
  /** What each subscriber may see. Null while their membership is being looked up. */
  subscribers: Map<Subscriber, Visibility | null>;
  /** Look-ups and sends run one after another, so that no event is sent on the strength of an outdated look-up. */
  queue: Promise<void>;
}

/** This process's subscribers, by pool, and which of them each announcement is for. */
export class Hub {
  readonly #services: Services;
  readonly #channels = new Map<string, Channel>();

  constructor(services: Services) {
    this.#services = services;
  }

  /** Rejects if membership could not be looked up. */
  subscribe(poolId: string, subscriber: Subscriber): Promise<void> {
    const channel: Channel = this.#channels.get(poolId) ?? {
      version: null,
      subscribers: new Map(),
      queue: Promise.resolve(),
    };
    this.#channels.set(poolId, channel);
    channel.subscribers.set(subscriber, null);
    return this.#enqueue(channel, async () => {
      const member = await membershipsOf(this.#services.db.sql, subscriber)
        .where('pool_id', '=', poolId)
        .executeTakeFirst();
      if (!channel.subscribers.has(subscriber)) return;
      if (!member) return this.#dropNonMember(poolId, subscriber);
      channel.version ??= member.version;
      const visible = visibilityOf(member, member);
      channel.subscribers.set(subscriber, visible);
      subscriber.send({ type: 'subscribed', poolId, version: visible.version });
      // After downtime a phone can get here before the pool's job. It would take an overdue pool for current.
      if (isDue(member, this.#services.clock.nowMs())) await bringUpToDate(this.#services, poolId);
    });
  }

  unsubscribe(poolId: string, subscriber: Subscriber): void {
    const channel = this.#channels.get(poolId);
    channel?.subscribers.delete(subscriber);
    if (channel?.subscribers.size === 0) this.#channels.delete(poolId);
  }

  deliver({ type, poolId, version, audience }: Announcement): void {
    const channel = this.#channels.get(poolId);
    if (!channel) return;
    this.#enqueue(channel, async () => {
      // A gap means that an announcement is late or lost, and it could have been for anyone.
      if (audience === 'recheck' || version > (channel.version ?? 0) + 1)
        return this.#recheck(channel, poolId, type);
      channel.version = Math.max(version, channel.version ?? 0);
      for (const [subscriber, visible] of channel.subscribers) {
        const isAddressed = audience === 'followers' || audience === subscriber.accountId;
        if (isAddressed && visible?.followsChanges) subscriber.send({ type, poolId, version });
      }
    }).catch((err: unknown) =>
      this.#services.log.warn({ err }, 'a live update is put off until the next check'),
    );
  }

  /** Tells subscribers of changes whose announcements never reached this process. */
  async deliverMissed(): Promise<void> {
    if (this.#channels.size === 0) return;
    const { rows } = await sql<{ id: string; version: number }>`
      select id, version from pools where id = any(${[...this.#channels.keys()]})`.execute(
      this.#services.db.sql,
    );
    for (const { id: poolId, version } of rows) {
      const heard = this.#channels.get(poolId)?.version ?? version;
      if (version > heard) this.deliver({ type: 'pool-changed', poolId, version, audience: 'recheck' });
    }
  }

  async #recheck(channel: Channel, poolId: string, type: PoolEventType): Promise<void> {
    const admitted = [...channel.subscribers]
      .filter(([, visible]) => visible !== null)
      .map(([subscriber]) => subscriber);
    const rows = await memberships(this.#services.db.sql)
      .where('pool_id', '=', poolId)
      .where(sql<boolean>`account_id = any(${admitted.map(({ accountId }) => accountId)})`)
      .execute();
    const members = new Map(rows.map((row) => [row.account_id, row]));
    const heard = channel.version ?? 0;
    for (const subscriber of admitted.filter((each) => channel.subscribers.has(each))) {
      const member = members.get(subscriber.accountId);
      if (!member) {
        this.#dropNonMember(poolId, subscriber);
        continue;
      }
      channel.version = member.version;
      const visible = visibilityOf(member, member);
      channel.subscribers.set(subscriber, visible);
      const { version } = visible;
      // A watcher is not told that the change was a bid or a vote.
      if (visible.figures || type === 'stage-changed') subscriber.send({ type, poolId, version });
      else if (version > heard) subscriber.send({ type: 'pool-changed', poolId, version });
    }
  }

  #dropNonMember(poolId: string, subscriber: Subscriber): void {
    this.unsubscribe(poolId, subscriber);
    subscriber.send({ type: 'unsubscribed', poolId });
  }

  #enqueue(channel: Channel, step: () => Promise<void>): Promise<void> {
    const done = channel.queue.then(step);
    channel.queue = done.catch(() => {});
    return done;
  }
}
