import { expect } from '@playwright/test';
import { deliveryCalls, sendInOrder, voteCalls, type Sale, type Seller } from '../../dev/kit';
import { expectReadableByRelease } from '../upgrades/released-api';

/** The farmers in these seats accept a new bid and deliver what they promised. Returns what each keeps. */
export async function sellBy(sale: Sale, seats: number[], bidMinor: bigint) {
  const { poolId } = sale;
  const sellers = seats.map((seat) => sale.sellers[seat - 1]) as [Seller, ...Seller[]];
  const { bidId } = await sale.bid(bidMinor, 'Buyer 2');
  await sendInOrder([...voteCalls({ poolId, sellers }, bidId), ...deliveryCalls({ poolId, sellers })]);
  await expectReadableByRelease(sellers[0].farmer, poolId);
  const views = await Promise.all(sellers.map(({ farmer }) => farmer.view(poolId)));
  expect(views.map(({ stage }) => stage)).toEqual(seats.map(() => 'settled'));
  return views.map(({ myShare }) => myShare!.keptMinor);
}
