import type { Context } from '../../foundation/context';
import { LONG_TIMEOUT_MS } from '../../foundation/net/answers';
import type { Answer } from '../../foundation/net/transport';
import type { Uplink } from '../../foundation/net/uplink';
import { codeOf, FinalFailure } from '../../foundation/runtime/failure';
import { ownPhotoName } from './names';
import { SliceSize } from './slice-size';
import { askOffset, offsetAfter, OffsetMismatch, sliceRequest, type Entry, type Offset } from './tus';

interface UploadListener {
  progress(upload: { sentBytes: number; totalBytes: number }): void;
  /** The server holds more of the photo than it ever did. */
  advanced(): void;
  /** Asked before each slice. With false the upload ends where it is. */
  isWanted(): boolean;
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
    private readonly context: Context,
    private readonly uplink: Uplink,
  ) {}

  /** For a photo that the server cannot have: skips the request for its offset. */
  startFromZero(entryId: string): void {
    this.offsets.set(entryId, null);
  }

  /** After a restore, the server may hold less of any photo than it said. */
  forgetOffsets(): void {
    this.offsets.clear();
    this.furthestBytes.clear();
  }

  /** A phone sends one photo at a time. More would leave small requests too little of a slow link. */
  upload(entry: Entry, listener: UploadListener): Promise<void> {
    return this.uplink.uploadInTurn(() => this.sendSlices(entry, listener));
  }

  /** Carries on through cuts, without a wait, for as long as bytes get through between them. */
  private async sendSlices(entry: Entry, listener: UploadListener): Promise<void> {
    const { entryId } = entry;
    const totalBytes = await this.context.lifetime.ports.files.sizeBytes(ownPhotoName(entryId));
    if (!totalBytes) throw new FinalFailure('photo_file_lost');
    const show = byWholePercent(totalBytes, listener);

    let lastFailedAtByte = -1;
    while (listener.isWanted()) {
      const known = this.offsets.get(entryId);
      const offset = known === undefined ? await askOffset(this.context.channel, entry) : known;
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
        await this.uplink.afterSmallRequests();
      } catch (error) {
        // Whatever went wrong, the next try should risk few of the farmer's bytes.
        this.slice.cut();
        const canResume = error instanceof OffsetMismatch || codeOf(error) === 'offline';
        if (!canResume || startByte <= lastFailedAtByte) throw error;
        lastFailedAtByte = startByte;
      }
    }
  }

  private async sendSlice(
    entry: Entry,
    offset: Offset,
    totalBytes: number,
    show: (sentBytes: number) => void,
  ): Promise<Answer> {
    const { clock, files } = this.context.lifetime.ports;
    const startByte = offset ?? 0;
    const endByte = Math.min(totalBytes, startByte + this.slice.bytes);
    const startedAtMs = clock.monotonicMs();
    const answer = await this.context.channel.send({
      ...sliceRequest(entry, offset, totalBytes),
      idleTimeoutMs: LONG_TIMEOUT_MS,
      via: (request, onBytesMoved) =>
        files.upload(request, { name: ownPhotoName(entry.entryId), startByte, endByte }, (doneBytes) => {
          onBytesMoved();
          if (doneBytes > 0) show(Math.min(endByte, startByte + Math.floor(doneBytes)));
        }),
    });
    this.slice.sent(endByte - startByte, clock.monotonicMs() - startedAtMs);
    return answer;
  }
}
