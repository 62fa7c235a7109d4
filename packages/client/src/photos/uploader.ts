import { uploadPath, UPLOADS_PATH } from '@crop-pool/core';
import { FarmerError } from '../farmer-error';
import { failureOf, LONG_PATIENCE_MS, SHORT_PATIENCE_MS, type Channel } from '../net/answers';
import type { Answer, Call } from '../net/transport';
import { codeOf, FinalFailure } from '../runtime/failure';
import type { Scope } from '../runtime/scope';
import { ownPhotoName } from './names';
import { SliceSize } from './slice-size';

declare function btoa(text: string): string;

export interface UploadListener {
  progress(upload: { sentBytes: number; totalBytes: number }): void;
  /** The server holds more of the photo than it ever did. */
  advanced(): void;
}

interface Entry {
  poolId: string;
  entryId: string;
}

/** How much of a photo the server holds. Null when it has no such upload. */
type Offset = number | null;

const TUS = { 'tus-resumable': '1.0.0' };
/** A wrong offset, a writer that still holds the lock, or an upload that has expired. */
const ASK_AGAIN = [404, 409, 410, 423];
/** An answer to HEAD has no body. After one of these, creating the upload either works or gives the reason. */
const NOTHING_TO_RESUME = [403, 404, 410, 413, 415, 422];

function offsetOf(answer: Answer): number {
  const offset = Number(answer.headers['upload-offset']);
  if (answer.status >= 300 || !Number.isSafeInteger(offset) || offset < 0) throw failureOf(answer);
  return offset;
}

function target({ poolId, entryId }: Entry, offset: Offset, totalBytes: number): Omit<Call, 'patienceMs'> {
  const headers = { ...TUS, 'content-type': 'application/offset+octet-stream' };
  if (offset !== null) {
    const path = uploadPath(poolId, entryId);
    return { method: 'PATCH', path, headers: { ...headers, 'upload-offset': String(offset) } };
  }
  const metadata = `poolId ${btoa(poolId)},entryId ${btoa(entryId)}`;
  return {
    method: 'POST',
    path: UPLOADS_PATH,
    headers: { ...headers, 'upload-length': String(totalBytes), 'upload-metadata': metadata },
  };
}

/** tus 1.0 with creation-with-upload: https://tus.io/protocols/resumable-upload */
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

  /** Carries on through cuts for as long as each try gains something. */
  async upload(entry: Entry, listener: UploadListener): Promise<void> {
    const { entryId } = entry;
    const totalBytes = await this.scope.ports.files.sizeBytes(ownPhotoName(entryId));
    if (!totalBytes) throw new FinalFailure('photo_file_lost');
    let shownPercent: number | undefined;
    const show = (sentBytes: number): void => {
      const percent = Math.floor((100 * sentBytes) / totalBytes);
      if (percent !== shownPercent) listener.progress({ sentBytes, totalBytes });
      shownPercent = percent;
    };

    let lastStartByte = -1;
    let setback: unknown = new FarmerError('unavailable');
    for (;;) {
      const known = this.offsets.get(entryId);
      const offset = known === undefined ? await this.askOffset(entry) : known;
      const startByte = Math.min(offset ?? 0, totalBytes);
      show(startByte);
      if (startByte > (this.furthestBytes.get(entryId) ?? 0)) {
        this.furthestBytes.set(entryId, startByte);
        listener.advanced();
      }
      if (startByte === totalBytes) return;
      if (startByte <= lastStartByte) throw setback;
      lastStartByte = startByte;

      this.offsets.delete(entryId);
      try {
        const answer = await this.sendSlice(entry, offset, totalBytes, show);
        if (answer.status === 404 && offset === null) throw failureOf(answer);
        if (!ASK_AGAIN.includes(answer.status)) this.offsets.set(entryId, offsetOf(answer));
        else this.slice.cut();
      } catch (error) {
        // Whatever went wrong, the next try should risk few of the farmer's bytes.
        this.slice.cut();
        if (codeOf(error) !== 'offline') throw error;
        setback = error;
      }
    }
  }

  private async askOffset({ poolId, entryId }: Entry): Promise<Offset> {
    const path = uploadPath(poolId, entryId);
    const answer = await this.channel.send({
      method: 'HEAD',
      path,
      headers: TUS,
      patienceMs: SHORT_PATIENCE_MS,
    });
    return NOTHING_TO_RESUME.includes(answer.status) ? null : offsetOf(answer);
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
      ...target(entry, offset, totalBytes),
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
