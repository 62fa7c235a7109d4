import { toJson } from '../../foundation/runtime/json';
import type { OutboxRecord } from '../outbox/stored-outbox';
import type { FarmerParts } from './parts';

/** Where the server should send pushes, and in which language. Null while they are off. */
export type PushSettings = OutboxRecord['push'];

/** Queues the `notify` actions that bring the server in line with the device's settings. */
export function queuePushSettings({ outbox }: FarmerParts, push: PushSettings): void {
  const held = outbox.record.push;
  if (toJson(push) === toJson(held)) return;
  // An outdated registration could take the token from the phone's other farmers.
  const actions = outbox.actions.filter(
    ({ kind, status, input }) => !(kind === 'notify' && status !== 'received' && input.enabled),
  );
  if (held && held.pushToken !== push?.pushToken)
    actions.push(outbox.draft('notify', { ...held, enabled: false }));
  if (push) actions.push(outbox.draft('notify', { ...push, enabled: true }));
  outbox.saveOrRetryLater({ actions, push });
}
