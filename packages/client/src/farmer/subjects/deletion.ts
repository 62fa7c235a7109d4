import { command, commandBody } from '../../foundation/net/command';
import { newUuid } from '../../foundation/runtime/uuid';
import type { FarmerParts } from './parts';

/** Deletes the farmer's data on the server, and learns from each sign-in whether it is gone. */
export class Deletion {
  /** `deleted_here`: at this phone's request. */
  status: 'not_deleted' | 'deleted_here' | 'deleted_elsewhere' = 'not_deleted';
  private isSending = false;

  constructor(private readonly parts: FarmerParts) {}

  /** Marks the vault first, so that a deletion whose answer is lost is still finished. */
  async request(): Promise<void> {
    const { vault, channel, lifetime } = this.parts;
    vault.update({ erasing: true });
    this.isSending = true;
    try {
      await command(channel, { kind: 'erase', body: commandBody(newUuid(lifetime.ports), {}) });
    } catch (error) {
      // Asking again after a lost answer fails at sign-in, which shows that the first request was applied.
      if (this.status !== 'deleted_here') throw error;
    } finally {
      this.isSending = false;
    }
  }

  afterSignIn(isKnown: boolean): void {
    const { vault } = this.parts;
    const { erasing } = vault.record;
    this.status = isKnown ? 'not_deleted' : erasing ? 'deleted_here' : 'deleted_elsewhere';
    // The old token has expired, so a request that is still on its way can no longer be applied.
    if (isKnown && erasing && !this.isSending) vault.update({ erasing: false });
  }
}
