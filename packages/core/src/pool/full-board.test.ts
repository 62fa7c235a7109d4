import { bidToPushOut } from './full-board';

/** Each bid is its sender's letter and its amount, oldest first. */
function pushedOut(board: string) {
  const bids = board.split(' ').map((bid, id) => ({ id, sender: bid[0], amountMinor: BigInt(bid.slice(1)) }));
  return bidToPushOut(bids, { premiumRateBp: 0, transportMinor: 10n }).id;
}

test('a bid that does not cover the costs goes first', () => {
  expect(pushedOut('a50 a50 b9')).toBe(2);
});

test('a flood from one sender pushes out its own bids, however high they are', () => {
  expect(pushedOut('a50 b900 b900 c60')).toBe(1);
});

test('a flood of low bids from many senders pushes out the oldest of them', () => {
  expect(pushedOut('a50 b10 c10 d60')).toBe(1);
});
