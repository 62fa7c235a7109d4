/** Lets callers that ask for the same thing at the same time share one attempt. */
export class InFlight<Result> {
  private readonly attempts = new Map<string, Promise<Result>>();

  share(key: string, attempt: () => Promise<Result>): Promise<Result> {
    const shared = this.attempts.get(key) ?? attempt().finally(() => this.attempts.delete(key));
    this.attempts.set(key, shared);
    return shared;
  }
}
