import type { PoolView } from '@crop-pool/core';
import type { Channel } from '../net/answers';
import { command } from '../net/command';
import { Uploader, type UploadListener } from '../photos/uploader';
import { codeOf, FinalFailure } from '../runtime/failure';
import type { Scope } from '../runtime/scope';
import type { ActionOf } from '../selectors/actions';

/** Sends a seal: first its photo, then the command. */
export class SealSender {
  readonly uploader: Uploader;

  constructor(
    scope: Scope,
    private readonly channel: Channel,
  ) {
    this.uploader = new Uploader(scope, channel);
  }

  async send(action: ActionOf<'seal'>, view: PoolView | undefined, listener: UploadListener): Promise<void> {
    const obstacle = await this.upload(action, view, listener);
    // The command goes even so, because only its answer tells whether an earlier try was applied.
    try {
      await command(this.channel, action);
    } catch (error) {
      if (codeOf(error) !== 'photo_missing') throw error;
      this.uploader.expectNothing(action.input.entryId);
      throw obstacle ?? error;
    }
  }

  /** Resolves with the reason, if any, why this photo can never be of use. */
  private async upload(
    { input }: ActionOf<'seal'>,
    view: PoolView | undefined,
    listener: UploadListener,
  ): Promise<FinalFailure | null> {
    if (view?.myEntry) return new FinalFailure('already_sealed');
    if (view && view.stage !== 'seal') return new FinalFailure('stage_closed');
    try {
      await this.uploader.upload(input, listener);
      return null;
    } catch (error) {
      if (error instanceof FinalFailure) return error;
      throw error;
    }
  }
}
