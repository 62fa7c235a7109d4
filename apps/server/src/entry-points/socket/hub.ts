import type { PoolEventType, ServerMessage } from '@crop-pool/core';
import { sql } from 'kysely';
import type { Session } from '../../foundation/services/tokens';
import { memberships, membershipsOf } from '../../sale/views/reads';
import { visibleVersion } from '../../sale/views/visibility';
import type { Services } from '../../foundation/services/services';
import type { Announcement } from '../../foundation/services/announcer';

export interface Subscriber extends Session {
  send(message: ServerMessage): void;
}

interface Channel {
  /** The newest version heard of, or null before the first subscriber is admitted. */
  version: number | null;
  subscribers: Map<Subscriber, 'asking' | 'watcher' | 'seller'>;
  /** Look-ups and sends run in turn, so that no event is judged by a roster older than itself. */
  turn: Promise<void>;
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
      turn: Promise.resolve(),
    };
    this.#channels.set(poolId, channel);
    channel.subscribers.set(subscriber, 'asking');
    return this.#inTurn(channel, async () => {
      const member = await membershipsOf(this.#services.db.sql, subscriber)
        .select(['stage', 'pools.version', 'base_version'])
        .where('pool_id', '=', poolId)
        .executeTakeFirst();
      if (!channel.subscribers.has(subscriber)) return;
      if (!member) return this.#expel(poolId, subscriber);
      channel.version ??= member.version;
      channel.subscribers.set(subscriber, member.entryStatus === 'revealed' ? 'seller' : 'watcher');
      subscriber.send({ type: 'subscribed', poolId, version: visibleVersion(member, member.entryStatus) });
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
    this.#inTurn(channel, async () => {
      // A gap means that an announcement is late or lost, and it could have been for anyone.
      if (audience === 'recheck' || version > (channel.version ?? 0) + 1)
        return this.#recheck(channel, poolId, type);
      channel.version = Math.max(version, channel.version ?? 0);
      for (const [subscriber, role] of channel.subscribers) {
        const isFor =
          audience === 'members' ||
          (audience === 'sellers' ? role === 'seller' : audience === subscriber.accountId);
        if (isFor && role !== 'asking') subscriber.send({ type, poolId, version });
      }
    }).catch((err: unknown) =>
      this.#services.log.warn({ err }, 'a live update is put off until the next check'),
    );
  }

  /** Finds the pools that changed without this process hearing of it. */
  async catchUp(): Promise<void> {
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
      .filter(([, role]) => role !== 'asking')
      .map(([subscriber]) => subscriber);
    const rows = await memberships(this.#services.db.sql)
      .select(['account_id', 'stage', 'pools.version', 'base_version'])
      .where('pool_id', '=', poolId)
      .where(sql<boolean>`account_id = any(${admitted.map(({ accountId }) => accountId)})`)
      .execute();
    const members = new Map(rows.map((row) => [row.account_id, row]));
    const heard = channel.version ?? 0;
    for (const subscriber of admitted.filter((each) => channel.subscribers.has(each))) {
      const member = members.get(subscriber.accountId);
      if (!member) {
        this.#expel(poolId, subscriber);
        continue;
      }
      channel.version = member.version;
      channel.subscribers.set(subscriber, member.entryStatus === 'revealed' ? 'seller' : 'watcher');
      const version = visibleVersion(member, member.entryStatus);
      if (member.entryStatus === 'revealed' || type === 'stage-changed')
        subscriber.send({ type, poolId, version });
      else if (version > heard) subscriber.send({ type: 'pool-changed', poolId, version });
    }
  }

  #expel(poolId: string, subscriber: Subscriber): void {
    this.unsubscribe(poolId, subscriber);
    subscriber.send({ type: 'unsubscribed', poolId });
  }

  #inTurn(channel: Channel, step: () => Promise<void>): Promise<void> {
    const done = channel.turn.then(step);
    channel.turn = done.catch(() => {});
    return done;
  }
}
