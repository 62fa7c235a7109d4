/** Shares a slow link between photos and the small requests that would otherwise wait behind them. */
export class Uplink {
  private lastUpload: Promise<void> = Promise.resolve();
  private smallRequests: Promise<unknown> = Promise.resolve();

  /** Runs uploads in the order given, each once the one before has ended or failed. */
  uploadInTurn(upload: () => Promise<void>): Promise<void> {
    return (this.lastUpload = this.lastUpload.then(upload, upload));
  }

  addSmallRequest(request: Promise<unknown>): void {
    const before = this.smallRequests;
    const whenEarlierHaveEnded = (): Promise<unknown> => before;
    this.smallRequests = request.then(whenEarlierHaveEnded, whenEarlierHaveEnded);
  }

  /** Waits for those under way now and for no later ones, so a stream of them cannot stop an upload. */
  afterSmallRequests(): Promise<unknown> {
    return this.smallRequests;
  }
}
