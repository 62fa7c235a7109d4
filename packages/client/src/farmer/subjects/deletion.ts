import { FarmerError } from '../../api/farmer-error';
import { query } from '../../foundation/net/answers';
import { unqueuedCommand } from '../../foundation/net/command';
import type { FarmerParts } from './parts';

/** Deletes the farmer's data on the server, and learns from each sign-in whether it is gone. */
export class Deletion {
  /** `deleted_here`: at this phone's request. */
  status: 'not_deleted' | 'deleted_here' | 'deleted_elsewhere' = 'not_deleted';
  private isSending = false;

  constructor(private readonly parts: FarmerParts) {}

  /** Fails with `deletion_unconfirmed` if the data may be gone. After any other failure it is still there. */
  async request(): Promise<void> {
    if (await this.isDone()) return;
    // Marked first, so that a deletion whose answer is lost is still finished.
    this.parts.vault.update({ erasing: true });
    this.isSending = true;
    try {
      await unqueuedCommand(this.parts, 'erase', {});
    } catch (error) {
      if (!(await this.isDone())) throw error;
    } finally {
      this.isSending = false;
    }
  }

  afterSignIn(isKnown: boolean): void {
    const { vault, outbox } = this.parts;
    const { erasing, registeredAtMs } = vault.record;
    if (!isKnown && registeredAtMs) {
      // So that no restore of the server makes this phone bring the farmer, or what they did, back.
      vault.update({ registeredAtMs: null });
      outbox.saveOrRetryLater({ kept: [] });
    }
    this.status = isKnown ? 'not_deleted' : erasing ? 'deleted_here' : 'deleted_elsewhere';
    // The old token has expired, so a request that is still on its way can no longer be applied.
    if (isKnown && erasing && !this.isSending) vault.update({ erasing: false });
  }

  /** Any read tells: once the data is gone, it fails at sign-in. */
  private async isDone(): Promise<boolean> {
    try {
      await query(this.parts.channel, 'pools', {});
      return false;
    } catch (cause) {
      if (this.status === 'deleted_here') return true;
      throw this.parts.vault.record.erasing ? new FarmerError('deletion_unconfirmed', { cause }) : cause;
    }
  }
}
