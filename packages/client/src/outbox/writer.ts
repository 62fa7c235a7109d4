import {
  commit,
  entrySalt,
  fields,
  type CommandInput,
  type Invitation,
  type PoolTerms,
} from '@crop-pool/core';
import type { PlainCommand, SealInput } from '../farmer-api';
import { FarmerError } from '../farmer-error';
import { toJson } from '../runtime/json';
import { newUuid } from '../runtime/uuid';
import { pendingActions } from '../selectors/actions';
import type { Session } from '../session';
import type { QueuedAction } from '../state';
import type { OutboxRecord, PreferencesRecord } from '../storage/slots';
import { without } from './outbox';

type Parts = Pick<Session, 'scope' | 'vault' | 'outbox' | 'cache' | 'sender' | 'openings' | 'photos'>;

/** Actions with the same subject overrule one another, as a second vote does the first. */
function subjectOf({ kind, poolId, input }: QueuedAction): string {
  const { sackId, seat, blockId } = input as Record<string, unknown>;
  return [kind === 'leave' ? 'join' : kind, poolId, sackId ?? seat ?? blockId].join();
}

/** Turns what the farmer does into stored actions. The same thing done twice in a row is queued once. */
export class Writer {
  constructor(private readonly parts: Parts) {}

  createPool(given: PoolTerms): string {
    const { outbox, scope } = this.parts;
    const poolId = newUuid(scope.ports);
    const action = outbox.draft('create', { ...given, poolId }, poolId, given);
    const twin = outbox.actions.find(
      ({ kind, status, input }) =>
        kind === 'create' && status !== 'refused' && toJson({ ...input, poolId }) === toJson(action.input),
    );
    if (twin?.poolId) return twin.poolId;
    const { poolId: _, ...terms } = action.input;
    this.add(action, { terms: { ...outbox.record.terms, [poolId]: terms } });
    return poolId;
  }

  join(code: string, { poolId, joined, memberCount: _, ...terms }: Invitation): void {
    const { outbox, cache } = this.parts;
    if (joined && cache.view(poolId) && !pendingActions(outbox.actions, poolId, 'leave').length) return;
    this.add(outbox.draft('join', { code }, poolId, terms), {
      terms: { ...outbox.record.terms, [poolId]: terms },
    });
  }

  async seal(input: SealInput): Promise<void> {
    const { poolId, qtyKg, grade, photoUri, autoReveal } = input;
    const { outbox, photos, scope, sender, vault } = this.parts;
    if (!fields.qtyKg.safeParse(qtyKg).success || !fields.grade.safeParse(grade).success) {
      throw new FarmerError('invalid_request');
    }
    if (this.isSealed(input)) return;
    const entryId = newUuid(scope.ports);
    await photos.adopt(entryId, photoUri, (photoHash) => {
      // A second tap may have overtaken this one while the photo was being copied.
      if (this.isSealed(input)) return;
      const opening = { qtyKg, grade, salt: entrySalt(vault.seed, poolId, entryId) };
      const commitment = commit({ poolId, farmerId: vault.record.farmerId, photoHash }, opening);
      sender.seals.uploader.expectNothing(entryId);
      this.add(
        outbox.draft('seal', { poolId, entryId, commitment, photoHash }, poolId, this.termsOf(poolId)),
        {
          openings: { ...outbox.record.openings, [poolId]: { entryId, ...opening } },
          autoReveal: { ...outbox.record.autoReveal, [poolId]: autoReveal },
        },
      );
    });
  }

  reveal(poolId: string): void {
    const status = this.parts.cache.view(poolId)?.myEntry?.status;
    if (status !== 'revealed' && status !== 'rejected') this.add(this.parts.openings.draftReveal(poolId));
    this.parts.openings.review(poolId);
  }

  queue<Kind extends PlainCommand>(kind: Kind, input: CommandInput<Kind>): string {
    const poolId = 'poolId' in input ? input.poolId : null;
    return this.add(this.parts.outbox.draft(kind, input, poolId, poolId ? this.termsOf(poolId) : undefined));
  }

  dismiss(requestId: string): void {
    const { outbox } = this.parts;
    const action = outbox.actions.find((queued) => queued.requestId === requestId);
    if (action?.status !== 'refused') return;
    const { actions } = outbox.withoutActions([action]);
    let { openings, terms } = outbox.record;
    const poolId = action.poolId ?? '';
    if (action.kind === 'seal' && openings[poolId]?.entryId === action.input.entryId) {
      openings = without(openings, poolId);
    }
    const isEntering = ({ kind, poolId: id }: QueuedAction): boolean =>
      id === poolId && (kind === 'create' || kind === 'join');
    if (!actions.some(isEntering)) terms = without(terms, poolId);
    outbox.note({ actions, openings, terms });
  }

  /** Queues whatever the server must hear for its notifications to match the preferences. */
  followPreferences({ notifications, pushToken, language }: PreferencesRecord): void {
    const { outbox, sender } = this.parts;
    const held = outbox.record.push;
    const push = notifications && pushToken ? { pushToken, language: language ?? 'en' } : null;
    if (toJson(push) === toJson(held)) return;
    const actions = [...outbox.actions];
    if (held && held.pushToken !== push?.pushToken)
      actions.push(outbox.draft('notify', { ...held, enabled: false }, null));
    if (push) actions.push(outbox.draft('notify', { ...push, enabled: true }, null));
    outbox.note({ actions, push });
    sender.nudge(null);
  }

  /** True when this very entry is sealed. Fails when another one is. */
  private isSealed({ poolId, qtyKg, grade }: SealInput): boolean {
    const { outbox, cache } = this.parts;
    if (!cache.view(poolId)?.myEntry && !pendingActions(outbox.actions, poolId, 'seal').length) return false;
    const stored = outbox.record.openings[poolId];
    if (stored?.qtyKg === qtyKg && stored.grade === grade) return true;
    throw new FarmerError('already_sealed');
  }

  private termsOf(poolId: string): PoolTerms | undefined {
    return this.parts.cache.view(poolId) ?? this.parts.outbox.record.terms[poolId];
  }

  private add(action: QueuedAction, alongside?: Partial<OutboxRecord>): string {
    const { outbox, sender } = this.parts;
    const subject = subjectOf(action);
    const last = outbox.actions.findLast(
      (other) => other.status !== 'refused' && subjectOf(other) === subject,
    );
    if (last && toJson(last.input) === toJson(action.input)) return last.requestId;
    outbox.commit({ ...alongside, actions: [...outbox.actions, action] });
    sender.nudge(action.poolId);
    return action.requestId;
  }
}
