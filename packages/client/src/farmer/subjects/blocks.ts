import { QUERIES, type BlockView } from '@crop-pool/core';
import type { QueuedAction } from '../../api/queued-action';
import { query } from '../../foundation/net/answers';
import { command } from '../../foundation/net/command';
import { defineRecord } from '../../foundation/storage/records';
import type { SendRule } from '../outbox/sender';
import type { FarmerParts } from './parts';

const BLOCKS = defineRecord('blocks', QUERIES.blocks.result.shape.blocks);

/** Keeps the farmer's blocks on the phone, so that they can be listed and undone offline. */
export class Blocks {
  /** Null until they have been read once. */
  saved: BlockView[] | null;
  private readsBegun = 0;
  private savedRead = 0;

  constructor(private readonly parts: FarmerParts) {
    this.saved = parts.records.read(BLOCKS) ?? null;
  }

  async refresh(): Promise<BlockView[]> {
    const read = ++this.readsBegun;
    const { blocks } = (await query(this.parts.channel, 'blocks', {})).result;
    // Blocks and unblocks are sent side by side, so an older list can arrive after a newer one.
    if (read < this.savedRead) return blocks;
    this.savedRead = read;
    this.saved = blocks;
    this.parts.records.saveOrRetryLater(BLOCKS, blocks);
    this.parts.publish();
    return blocks;
  }

  /** A block or unblock stays in the outbox until the saved list shows it. */
  readonly sendRule: SendRule<QueuedAction> = {
    send: async (action) => {
      await command(this.parts.channel, action);
      await this.refresh();
    },
  };
}
