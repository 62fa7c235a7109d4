import type { CommandInput, CommandResult } from '@crop-pool/core';
import { Actor } from './actor';

/** Long enough to outlast a jump of the clock. */
const VALID_HOURS = 30 * 24;

export class Buyer extends Actor {
  /** Takes the pool's token from the link that a farmer sent. */
  useLink(buyerUrl: string): this {
    this.token = buyerUrl.slice(buyerUrl.lastIndexOf('/') + 1);
    return this;
  }

  bid(amountMinor: bigint, details: Partial<CommandInput<'bid'>> = {}): Promise<CommandResult<'bid'>> {
    return this.do('bid', { amountMinor, label: 'Buyer 1', validHours: VALID_HOURS, ...details });
  }
}
