import type { Session } from './tokens';

/** A farmer with a valid token. The account may since have been deleted: each command and read checks that. */
export interface FarmerCaller extends Session {
  kind: 'farmer';
  address: string;
}

export interface BuyerCaller {
  kind: 'buyer';
  poolId: string;
  address: string;
}

export type Caller = FarmerCaller | BuyerCaller;
