// This check goes by what farmers saved on their phones, and not by what reached the server. So it also catches a
// weight that a phone never sends, or gives up on.
import { isWaiting, type QueuedAction } from '@crop-pool/client';
import type { EventLog } from '../base/event-log';
import { WAIT_MS } from '../model/advance';
import type { Member } from '../model/facts';
import type { PoolModel } from '../model/pool-model';
import { Breach } from './breach';

type WeightAction = Extract<QueuedAction, { kind: 'delivery' | 'lateWeight' | 'confirm' | 'lateConfirm' }>;

interface Figure {
  phone: string;
  farmerId: string;
  /** Whose weight it is. Null for the farmer's own. */
  seat: number | null;
  round: number;
  kg: number;
  /** When its phone had had the signal to send it, and whether delivery was still open then. */
  reconnected?: { atMs: number; isInDelivery: boolean };
}

const isWeight = (action: QueuedAction): action is WeightAction => 'deliveredKg' in action.input;

/** The first of the figures that give a farmer's last word. Undefined if they went back and forth, or used two phones. */
function lastWord(figures: Figure[]): Figure | undefined {
  const last = figures.at(-1);
  const firstAt = figures.findIndex(({ kg }) => kg === last?.kg);
  const isClear = figures.every(({ kg, phone }, at) =>
    at < firstAt ? phone === figures[firstAt]?.phone : kg === last?.kg,
  );
  return isClear ? figures[firstAt] : undefined;
}

/** Every record and confirmation that was saved on a phone. */
export class Weighings {
  /** By requestId, oldest first. */
  private readonly figures = new Map<string, Figure>();

  constructor(
    private readonly log: EventLog,
    private readonly now: () => NonNullable<Figure['reconnected']>,
  ) {}

  noticeOutbox(phone: string, farmerId: string, outbox: QueuedAction[]): void {
    const weights = outbox.filter(isWeight);
    for (const { requestId, input, body } of weights.filter(
      ({ requestId }) => !this.figures.has(requestId),
    )) {
      const seat = 'seat' in input ? input.seat : null;
      this.figures.set(requestId, {
        phone,
        farmerId,
        seat,
        round: JSON.parse(body).round,
        kg: input.deliveredKg,
      });
    }
    // A farmer who is shown nothing waiting has no reason to look for a signal again.
    if (!weights.some(isWaiting)) this.noticeReconnected(phone, farmerId);
  }

  /** With no farmer, for all who use the phone. */
  noticeReconnected(phone: string, farmerId?: string): void {
    for (const figure of this.figures.values()) {
      if (figure.phone === phone && figure.farmerId === (farmerId ?? figure.farmerId))
        figure.reconnected ??= this.now();
    }
  }

  /** Call once the pool has ended. */
  checkPaid(model: PoolModel): void {
    for (const owner of model.hasFixedWeights() ? model.heads() : []) {
      const records = this.figuresBy(model, owner, null);
      const record = this.ifInTime(model, lastWord(records));
      // A pool cannot wait for the correction of a confirmed weight until it hears of it. A late one is a proposal.
      if (!record || (record !== records[0] && !record.reconnected?.isInDelivery)) continue;
      const sawIt = (witness: Member): boolean =>
        witness !== owner &&
        this.ifInTime(model, lastWord(this.figuresBy(model, witness, owner.seat)))?.kg === record.kg;
      if (!model.heads().some(sawIt)) continue;
      if ((owner.confirmedKg ?? 0) !== record.kg)
        throw new Breach('weight', `${record.phone}'s ${record.kg} kg count as ${owner.confirmedKg ?? 0}`);
      // Up to the promised kg, the neighbour's figure is paid even without the record. That must not hide a lost one.
      if (owner.recordedKg !== record.kg)
        throw new Breach('weight', `${record.phone}'s record of ${record.kg} kg never reached the pool`);
      this.log.count('witnessed weights paid');
      if ((record.reconnected?.atMs ?? 0) >= model.facts.deadlinesMs.delivery)
        this.log.count('paid for a weight sent after the deadline');
    }
  }

  private figuresBy({ facts }: PoolModel, { farmerId }: Member, seat: number | null): Figure[] {
    return [...this.figures.values()].filter(
      (figure) => figure.farmerId === farmerId && figure.seat === seat && figure.round === facts.round,
    );
  }

  private ifInTime({ facts }: PoolModel, figure: Figure | undefined): Figure | undefined {
    return (figure?.reconnected?.atMs ?? Infinity) < facts.deadlinesMs.delivery + WAIT_MS
      ? figure
      : undefined;
  }
}
