import type { RouteRule } from '../../http/route-rules';

interface Ruled {
  config: { rule: RouteRule };
}

export function forAnyone(summary: string): Ruled {
  return { config: { rule: { who: 'anyone', summary } } };
}

export function forBuyer(summary: string): Ruled {
  return { config: { rule: { who: 'buyer', summary } } };
}

export function duringBidding(summary: string): Ruled {
  return { config: { rule: { who: 'buyer', stages: ['bidding'], summary } } };
}
