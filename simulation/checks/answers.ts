import type { EventLog } from '../base/event-log';
import { Breach, requireSame } from './breach';
import type { AnsweredCommand } from './commands';

function checkRepeat(first: AnsweredCommand, { label, status, outcome }: AnsweredCommand): void {
  const before = 'result' in first.outcome ? 'applied' : 'refused';
  if (status === 200) throw new Breach('once', `${label} had been ${before}, and its repeat was applied`);
  if ('result' in first.outcome && 'refusal' in outcome) {
    throw new Breach('once', `${label} had been applied, and its repeat was refused with ${outcome.refusal}`);
  }
  requireSame('once', outcome, first.outcome, `for the repeat of ${label}, answer`);
}

/** What became of each requestId, on the server and on its phone. */
export class Answers {
  /** The requestIds that some phone has shown as refused. */
  readonly shownRefused = new Set<string>();
  /** For a choice that a farmer changed while it was queued, the requestId of the new one. */
  readonly changedTo = new Map<string, string>();
  /** By farmerId, the phone whose request for deletion was applied. */
  readonly erasures = new Map<string | undefined, string>();
  private readonly firstAnswers = new Map<string, AnsweredCommand>();
  private readonly namedAsReplaced = new Set<string>();

  constructor(private readonly log: EventLog) {}

  isApplied(requestId: string): boolean {
    return this.firstAnswers.get(requestId)?.status === 200;
  }

  /** Checks an answer against the earlier ones, and says whether it is the first to its requestId. */
  add(answered: AnsweredCommand): boolean {
    const { name, requestId, label, status, outcome } = answered;
    const first = this.firstAnswers.get(requestId);
    if (first) {
      checkRepeat(first, answered);
      this.log.count('repeats answered alike');
      return false;
    }
    this.firstAnswers.set(requestId, answered);
    this.log.count('refusal' in outcome ? `Refused: ${outcome.refusal}` : `Applied: ${name}`);
    if (status === 409) throw new Breach('once', `${label} is "already applied" at its first arrival`);
    if (status === 200) this.checkApplied(answered);
    if (
      'refusal' in outcome &&
      outcome.refusal === 'request_replaced' &&
      !this.namedAsReplaced.has(requestId)
    ) {
      throw new Breach('once', `${label} was refused as replaced, and no request replaces it`);
    }
    for (const replaced of answered.replaces ?? []) this.namedAsReplaced.add(replaced);
    return true;
  }

  private checkApplied({ name, who, requestId, label, farmerId }: AnsweredCommand): void {
    if (this.shownRefused.has(requestId))
      throw new Breach('once', `${label} was applied after its phone had shown it as refused`);
    for (let later = this.changedTo.get(requestId); later; later = this.changedTo.get(later)) {
      if (this.isApplied(later))
        throw new Breach('choice', `${label} was applied after the farmer's later choice`);
    }
    if (name === 'erase') this.erasures.set(farmerId, who);
  }
}
