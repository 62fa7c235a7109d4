import { commit } from '../identity/commitment';
import { payoutSheet } from '../payout/sheet';
import type { Stage } from '../pool/stages';
import { SamplePool, POOL_ID } from '../testing/sample-pool';
import type { PoolView } from '../wire/pool-view';
import type { AuditView } from '../wire/subjects/shares';
import { AUDIT_CHECKS, checkPool, type AuditReport } from './check-pool';
import { witness as witnessSchema, witnessTerms, type Witness } from './witness';
import { upgradeWitness, witnessView } from './witness-view';

const COURSE: Stage[] = ['seal', 'reveal', 'grading', 'bidding', 'delivery', 'settled'];

interface Story {
  /** The stages in which the phone looked at the pool. */
  seen?: Stage[];
  until?: Stage;
  /** What happens in a stage after the phone has looked. */
  events?: Partial<Record<Stage, (pool: SamplePool) => void>>;
}

function runSale({ seen = COURSE, until = 'settled', events = {} }: Story = {}) {
  const pool = new SamplePool();
  let witness: Witness | undefined;
  for (const stage of COURSE.slice(0, COURSE.indexOf(until) + 1)) {
    pool.stage = stage;
    if (stage === 'reveal')
      for (const entry of pool.entries) if (entry.status === 'sealed') entry.status = 'revealed';
    if (stage === 'settled') pool.shareVersion++;
    if (seen.includes(stage)) witness = witnessView(witness, pool.view());
    if (stage === 'delivery') for (const seat of [1, 2, 3, 4]) pool.confirm(seat, pool.seat(seat).qtyKg);
    events[stage]?.(pool);
  }
  const memory = witness ?? witnessTerms(new SamplePool().view());
  const opening = seen.includes('seal') ? ({ qtyKg: 120, grade: 'A' } as const) : null;
  const { farmerId, salt } = pool.seat(1);
  const pause = jest.fn(async () => {});
  const check = (audit = pool.audit(), held = memory, view = pool.view()) =>
    checkPool({
      farmerId,
      salt,
      opening,
      view,
      sheet: payoutSheet(view)!,
      witness: witnessView(held, view),
      audit,
      pause,
    });
  return { pool, witness: memory, check, pause };
}

const named = ({ checks }: AuditReport, outcome: string) =>
  checks.filter((check) => check.outcome === outcome).map(({ name }) => name);

function reseal(pool: SamplePool, seat: number, change: object) {
  const entry = Object.assign(pool.seat(seat), change);
  entry.commitment = commit({ ...entry, poolId: POOL_ID }, entry);
}

describe('an honest pool', () => {
  test('passes every check on a phone that was there throughout', async () => {
    const report = await runSale().check();
    expect(report.ok).toBe(true);
    expect(named(report, 'passed')).toEqual(AUDIT_CHECKS.filter((name) => name !== 'decisions'));
    expect(report.checks).toContainEqual({ name: 'seals', outcome: 'passed', count: 5 });
  });

  test.each<[string, Story['events']]>([
    ['nothing unusual happens', {}],
    ['a neighbour seals again', { seal: (pool) => reseal(pool, 2, { qtyKg: 45, sealCount: 2 }) }],
    ['an entry is rejected', { seal: (pool) => (pool.seat(2).status = 'rejected') }],
    ['an entry is never opened', { seal: (pool) => (pool.seat(3).status = 'unrevealed') }],
    ['a farmer withdraws after revealing', { grading: (pool) => (pool.seat(2).status = 'withdrawn') }],
    [
      'a farmer withdraws during bidding, and grades go too',
      {
        bidding(pool) {
          pool.seat(2).status = 'withdrawn';
          pool.grades = pool.grades.filter(({ grader, sack }) => grader !== 2 && sack !== 2);
        },
      },
    ],
    ['my weight is corrected', { delivery: (pool) => pool.confirm(1, 60) }],
    ['I deliver nothing', { delivery: (pool) => pool.confirm(1, 0) }],
    ['a neighbour delivers more than promised', { delivery: (pool) => pool.confirm(3, 95) }],
  ])('raises no alarm when %s, whichever stages the phone saw', async (_, events) => {
    for (let mask = 0; mask < 2 ** COURSE.length; mask++) {
      const seen = COURSE.filter((_stage, at) => mask & (1 << at));
      for (const until of ['delivery', 'settled'] as const) {
        const failed = named(await runSale({ seen, until, events }).check(), 'failed');
        expect({ seen, until, failed }).toEqual({ seen, until, failed: [] });
      }
    }
  });

  test('raises no alarm when a weight is confirmed while the records are on their way', async () => {
    const { pool, witness, check } = runSale({ until: 'delivery' });
    const audit = pool.audit();
    pool.confirm(1, 100);
    expect((await check(audit, witness)).ok).toBe(true);
  });

  test('offers a pause before each check and each hash', async () => {
    const { check, pause } = runSale();
    await check();
    expect(pause).toHaveBeenCalledTimes(AUDIT_CHECKS.length + 5);
  });

  test('is not vouched for by a phone restored after the sale, beyond its arithmetic', async () => {
    const report = await runSale({ seen: ['settled'] }).check();
    expect(report.ok).toBe(true);
    expect(named(report, 'passed')).toEqual(['openings', 'weights', 'my_premium', 'shares', 'shown']);
  });
});

describe('altered pool, with every share worked out afresh to match', () => {
  test.each<[string, (pool: SamplePool) => unknown, string[]]>([
    ['a quantity', (pool) => (pool.seat(2).qtyKg = 500), ['openings', 'quantities']],
    ['a commitment', (pool) => (pool.seat(2).commitment = '0'.repeat(64)), ['seals', 'openings']],
    ['a quantity and its commitment', (pool) => reseal(pool, 2, { qtyKg: 500 }), ['seals', 'quantities']],
    ['my grade and its commitment', (pool) => reseal(pool, 1, { grade: 'B' }), ['my_entry', 'seals']],
    ['the amount of the bid', (pool) => (pool.bids[0] = 1_000_000n), ['bid']],
    ['which bid was accepted', (pool) => (pool.acceptedBidId = 2), ['bid']],
    ['the premium rate', (pool) => (pool.premiumRateBp = 1001), ['premium_rate']],
    ['the transport cost', (pool) => (pool.transportMinor = 5001n), ['transport']],
    ['my confirmed weight', (pool) => pool.confirm(1, 119), ['my_weight', 'final_weights']],
    ["a neighbour's final weight", (pool) => pool.confirm(3, 800), ['final_weights']],
    ['a grade', (pool) => (pool.grades[0]!.scores = [5, 5, 5]), ['weights', 'shown']],
    ['who is in the sale', (pool) => (pool.seat(3).status = 'withdrawn'), ['quantities', 'final_weights']],
  ])('a change to %s is caught, even after the phone has been shown it', async (_, alter, failed) => {
    const { pool, witness, check } = runSale();
    alter(pool);
    const report = await check(pool.audit(), witnessView(witness, pool.view()));
    expect([report.ok, named(report, 'failed')]).toEqual([false, failed]);
  });

  test.each<[string, (pool: SamplePool) => unknown, string[]]>([
    [
      'an entry that nobody sealed',
      (pool) => pool.entries.push({ ...pool.seat(2), seat: 6 }),
      ['seals', 'weights', 'shown'],
    ],
    ['an entry counted twice', (pool) => pool.entries.push(pool.seat(2)), ['seals', 'weights', 'shown']],
    ["a neighbour's changed scores", (pool) => (pool.grades[0]!.scores = [5, 5, 5]), ['weights', 'shown']],
    [
      'my changed scores, under cover of a withdrawal',
      (pool) => [(pool.grades[4]!.scores = [1, 1, 1]), (pool.seat(3).status = 'withdrawn')],
      ['my_premium'],
    ],
  ])('%s: caught though it happens before the sale is made', async (_, bidding, failed) => {
    expect(named(await runSale({ events: { bidding } }).check(), 'failed')).toEqual(failed);
  });

  test('a rejected entry that is let back in is caught', async () => {
    const events: Story['events'] = {
      seal: (pool) => (pool.seat(2).status = 'rejected'),
      grading: (pool) => (pool.seat(2).status = 'revealed'),
    };
    expect(named(await runSale({ events }).check(), 'failed')).toEqual(['seals']);
  });

  test('a restored phone still catches what changes after its first sight', async () => {
    const { pool, check } = runSale({ seen: ['settled'] });
    pool.bids[0] = 999_999n;
    expect(named(await check(), 'failed')).toEqual(['bid']);
  });

  test('terms that differ from those read before joining are caught', async () => {
    const { pool, check } = runSale();
    const witness = witnessView(witnessTerms({ ...pool.view(), transportMinor: 0n }), pool.view());
    expect(named(await check(pool.audit(), witness), 'failed')).toEqual(['transport']);
  });
});

describe('altered shares', () => {
  test.each<[string, (audit: AuditView) => unknown, string[]]>([
    [
      'a unit moved between two neighbours',
      ({ rows }) => [rows[0]!.totalMinor++, rows[1]!.totalMinor--],
      ['shares'],
    ],
    [
      'a unit moved from my core to my transport',
      ({ share }) => [share.core.amountMinor--, share.transport.amountMinor++],
      ['shares'],
    ],
    ['my total', ({ share }) => share.totalMinor--, ['shares']],
    ['my place in the queue for leftovers', ({ share }) => share.premium.remainderRank++, ['shares']],
    [
      'my marks',
      ({ marks }) => Object.assign(marks, { assignmentCount: 7, deviationHalves: 1 }),
      ['my_premium', 'shown'],
    ],
    ["a neighbour's row passed off as mine", (audit) => (audit.myRow = 0), ['my_premium', 'shares', 'shown']],
    ['a row that does not exist passed off as mine', (audit) => (audit.myRow = 9), ['my_premium', 'shown']],
    [
      'a row for nobody',
      ({ rows }) => rows.push({ deliveredKg: 0, premiumWeight: 0n, keptMinor: 0n, totalMinor: 0n }),
      ['weights'],
    ],
    ['no rows at all', (audit) => (audit.rows = []), ['weights', 'my_premium', 'shares', 'shown']],
  ])('%s is caught', async (_, alter, failed) => {
    const { pool, check } = runSale();
    const audit = pool.audit();
    alter(audit);
    expect(named(await check(audit), 'failed')).toEqual(failed);
  });
});

test.each<[string, (view: PoolView) => unknown]>([
  ['my share', (view) => view.myShare!.keptMinor++],
  ['whether it is final', (view) => (view.myShare!.provisional = false)],
  ["a neighbour's weight", (view) => (view.members[1]!.confirmedKg = 45)],
  ['whose two rows are', (view) => view.seatsInTieOrder.splice(0, 2, 4, 2)],
  ["the lot's weight", (view) => view.lot!.totalKg++],
  ["a row's promised kg", (view) => view.lot!.rows[0]!.revealedKg++],
  ['my grading match', (view) => view.lot!.myMarks.deviationHalves++],
  ['my promised kg', (view) => (view.myEntry!.qtyKg = 12)],
  ['the transport cost', (view) => view.transportMinor++],
  ['the currency', (view) => (view.currency = 'UGX')],
  ['the buyer', (view) => (view.bids[0]!.label = 'Another mill')],
])('an edit on screen to %s is caught, though the records are honest', async (_, alter) => {
  const { pool, witness, check } = runSale({ until: 'delivery' });
  const view = pool.view();
  alter(view);
  expect((await check(pool.audit(), witness, view)).ok).toBe(false);
});

describe('the witness', () => {
  test.each(COURSE)('stays the same object when a view of %s holds nothing new', (until) => {
    const { pool, witness } = runSale({
      until,
      events: { grading: (pool) => (pool.seat(2).status = 'withdrawn') },
    });
    const current = witnessView(witness, pool.view());
    expect(witnessView(current, pool.view())).toBe(current);
  });

  test('of release 0.1.0 learns names from its saved view, and allows for a reseal that it could not note', async () => {
    const events = { seal: (pool: SamplePool) => reseal(pool, 2, { qtyKg: 45, sealCount: 2 }) };
    const { pool, witness, check } = runSale({ events });
    const { format, stagesSeen, premiumRateBp, transportMinor } = witnessSchema.encode(witness);
    const commitmentBySeat = { 2: new SamplePool().seat(2).commitment };
    const stored = witnessSchema.parse({
      format,
      stagesSeen,
      premiumRateBp,
      transportMinor,
      commitmentBySeat,
    });
    const upgraded = upgradeWitness(stored, pool.view());
    expect((await check(pool.audit(), upgraded)).ok).toBe(true);

    const renamed = pool.view();
    renamed.members[1]!.alias = 'Farmer 3';
    expect(named(await check(pool.audit(), upgraded, renamed), 'failed')).toEqual(['names']);
  });

  test('keeps no name of a farmer who has deleted their data', () => {
    const { pool, witness } = runSale();
    const view = pool.view();
    view.members[1]!.alias = null;
    expect(JSON.stringify(witnessSchema.encode(witnessView(witness, view)))).not.toContain('Farmer 2');
  });

  test('comes back whole from storage as JSON', () => {
    const { witness } = runSale();
    expect(witnessSchema.parse(JSON.parse(JSON.stringify(witnessSchema.encode(witness))))).toEqual(witness);
  });
});
