/** The calls from the panel to the development server: POST to `/dev/<name>`, with JSON both ways. */
export interface Controls {
  status(input: object): Promise<PracticeStatus>;
  addNeighbours(input: { code: string }): Promise<{ addedCount: number }>;
  /** The clock never goes back: an earlier time changes nothing. */
  jumpClock(input: { toMs: number }): Promise<object>;
  /** In the pool behind the buyer page. */
  acceptBestBid(input: object): Promise<{ label: string }>;
}

export interface PracticeStatus {
  code: string;
  buyerUrl: string;
}

export const controlPath = (name: string): string => `/dev/${name}`;
