import { LONG_PATIENCE_MS, type Channel } from '../net/answers';
import type { Answer } from '../net/transport';
import { codeOf, FinalFailure } from '../runtime/failure';
import type { Scope } from '../runtime/scope';
import { ownPhotoName } from './names';
import { SliceSize } from './slice-size';
import { askOffset, offsetAfter, OffsetInDoubt, sliceRequest, type Entry, type Offset } from './tus';

export interface UploadListener {
  progress(upload: { sentBytes: number; totalBytes: number }): void;
  /** The server holds more of the photo than it ever did. */
  advanced(): void;
}

function byWholePercent(totalBytes: number, listener: UploadListener): (sentBytes: number) => void {
  let shownPercent: number | undefined;
  return (sentBytes) => {
    const percent = Math.floor((100 * sentBytes) / totalBytes);
    if (percent !== shownPercent) listener.progress({ sentBytes, totalBytes });
    shownPercent = percent;
  };
}

/** Sends the farmer's own photo in slices, from wherever the server has got to. */
export class Uploader {
  private readonly slice = new SliceSize();
  /** By entry. One that is missing here has to be asked for. */
  private readonly offsets = new Map<string, Offset>();
  private readonly furthestBytes = new Map<string, number>();

  constructor(
    private readonly scope: Scope,
    private readonly channel: Channel,
  ) {}

  /** Saves asking about a photo that the server cannot have. */
  expectNothing(entryId: string): void {
    this.offsets.set(entryId, null);
  }

  /** Carries on through cuts, without a wait, for as long as bytes get through between them. */
  async upload(entry: Entry, listener: UploadListener): Promise<void> {
    const { entryId } = entry;
    const totalBytes = await this.scope.ports.files.sizeBytes(ownPhotoName(entryId));
    if (!totalBytes) throw new FinalFailure('photo_file_lost');
    const show = byWholePercent(totalBytes, listener);

    let lastSetbackByte = -1;
    for (;;) {
      const known = this.offsets.get(entryId);
      const offset = known === undefined ? await askOffset(this.channel, entry) : known;
      const startByte = Math.min(offset ?? 0, totalBytes);
      show(startByte);
      if (startByte > (this.furthestBytes.get(entryId) ?? 0)) {
        this.furthestBytes.set(entryId, startByte);
        listener.advanced();
      }
      if (startByte === totalBytes) return;

      this.offsets.delete(entryId);
      try {
        const answer = await this.sendSlice(entry, offset, totalBytes, show);
        this.offsets.set(entryId, offsetAfter(offset, answer));
      } catch (error) {
        // Whatever went wrong, the next try should risk few of the farmer's bytes.
        this.slice.cut();
        const canResume = error instanceof OffsetInDoubt || codeOf(error) === 'offline';
        if (!canResume || startByte <= lastSetbackByte) throw error;
        lastSetbackByte = startByte;
      }
    }
  }

  private async sendSlice(
    entry: Entry,
    offset: Offset,
    totalBytes: number,
    show: (sentBytes: number) => void,
  ): Promise<Answer> {
    const { clock, files } = this.scope.ports;
    const startByte = offset ?? 0;
    const endByte = Math.min(totalBytes, startByte + this.slice.bytes);
    const startedAtMs = clock.monotonicMs();
    const answer = await this.channel.send({
      ...sliceRequest(entry, offset, totalBytes),
      patienceMs: LONG_PATIENCE_MS,
      via: (request, alive) =>
        files.upload(request, { name: ownPhotoName(entry.entryId), startByte, endByte }, (doneBytes) => {
          alive();
          if (doneBytes > 0) show(Math.min(endByte, startByte + Math.floor(doneBytes)));
        }),
    });
    this.slice.sent(endByte - startByte, clock.monotonicMs() - startedAtMs);
    return answer;
  }
}
