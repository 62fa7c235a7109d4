import { SamplePool } from '../testing/sample-pool';
import { applyPoolUpdate, poolUpdate, poolView } from './pool-view';

const pool = Object.assign(new SamplePool(), { stage: 'delivery' });
for (const entry of pool.entries) entry.status = 'revealed';
const onWire = JSON.parse(JSON.stringify(poolView.encode(pool.view())));
const held = poolView.parse(onWire);
const noChanges = poolUpdate.parse({ ...onWire, version: 2, base: null, members: [], bids: [] });

test('a whole view replaces what was held, rows that have gone included', () => {
  const update = poolUpdate.parse({ ...onWire, base: onWire, members: onWire.members.slice(1) });
  expect(applyPoolUpdate(held, update)).toEqual({ ...held, members: held.members.slice(1) });
  expect(applyPoolUpdate(undefined, update)).toEqual(applyPoolUpdate(held, update));
});

test('changed rows replace their old selves, and new ones fall into order', () => {
  const [first, second] = held.bids;
  const bids = [
    { ...second!, id: 10 },
    { ...first!, votedKg: 120 },
  ];
  expect(applyPoolUpdate(held, { ...noChanges, bids })).toEqual({
    ...held,
    version: 2,
    bids: [bids[1], second, bids[0]],
  });
});

test('lists without changes keep their identity', () => {
  const next = applyPoolUpdate(held, noChanges);
  expect(next?.members).toBe(held.members);
  expect(next?.bids).toBe(held.bids);
});

test('an optional field that an update leaves out is cleared', () => {
  const flagged = { ...held, awaitsMyResend: true, myCopySeats: [2] };
  expect(applyPoolUpdate(flagged, noChanges)).toEqual({ ...held, version: 2 });
});

test('changes with nothing to apply them to give no view', () => {
  expect(applyPoolUpdate(undefined, noChanges)).toBeNull();
});

test('a value that only a newer server knows is read as unknown, and the rest of the view stands', () => {
  const newer = {
    ...onWire,
    stage: 'arbitration',
    myEntry: { ...onWire.myEntry, status: 'audited', grade: 'AA' },
    members: onWire.members.map((member: object) => ({ ...member, entryStatus: 'audited' })),
    bids: onWire.bids.map((bid: object) => ({ ...bid, status: 'countered' })),
  };
  expect(poolView.parse(newer)).toEqual({
    ...held,
    stage: 'unknown',
    myEntry: { ...held.myEntry, status: 'unknown', grade: 'unknown' },
    members: held.members.map((member) => ({ ...member, entryStatus: 'unknown' })),
    bids: held.bids.map((bid) => ({ ...bid, status: 'unknown' })),
  });
});
