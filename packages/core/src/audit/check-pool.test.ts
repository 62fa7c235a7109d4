import { commit } from '../identity/commitment';
import type { Stage } from '../pool/stages';
import { SamplePool, POOL_ID } from '../testing/sample-pool';
import type { AuditView } from '../wire/subjects/shares';
import { AUDIT_CHECKS, checkPool, type AuditReport } from './check-pool';
import { witness as witnessSchema, witnessTerms, witnessView, type Witness } from './witness';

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
  const memory = witness ?? witnessTerms(pool);
  const opening = seen.includes('seal') ? ({ qtyKg: 120, grade: 'A' } as const) : null;
  const me = { poolId: POOL_ID, farmerId: pool.seat(1).farmerId, mySeat: 1, opening };
  const check = (audit = pool.audit(), held = memory) => checkPool({ ...me, witness: held, audit });
  return { pool, witness: memory, check };
}

const named = ({ checks }: AuditReport, outcome: string) =>
  checks.filter((check) => check.outcome === outcome).map(({ name }) => name);

describe('an honest pool', () => {
  test('passes every check on a phone that was there throughout', () => {
    const report = runSale().check();
    expect(report.ok).toBe(true);
    expect(named(report, 'passed')).toEqual(AUDIT_CHECKS);
    expect(report.checks).toContainEqual({ name: 'seals', outcome: 'passed', count: 5 });
  });

  test.each<[string, Story['events']]>([
    ['nothing unusual happens', {}],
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
  ])('raises no alarm when %s, whichever stages the phone saw', (_, events) => {
    for (let mask = 0; mask < 2 ** COURSE.length; mask++) {
      const seen = COURSE.filter((_stage, at) => mask & (1 << at));
      for (const until of ['delivery', 'settled'] as const) {
        const failed = named(runSale({ seen, until, events }).check(), 'failed');
        expect({ seen, until, failed }).toEqual({ seen, until, failed: [] });
      }
    }
  });

  test('raises no alarm when it settles while the pool are on their way', () => {
    const { pool, witness, check } = runSale({ until: 'delivery' });
    const audit = pool.audit();
    pool.confirm(1, 100);
    pool.stage = 'settled';
    expect(check(audit, witnessView(witness, pool.view())).ok).toBe(true);
  });

  test('is not vouched for by a phone restored after the sale, beyond its arithmetic', () => {
    const report = runSale({ seen: ['settled'] }).check();
    expect(report.ok).toBe(true);
    expect(named(report, 'passed')).toEqual(['openings', 'weights', 'my_premium', 'shares']);
  });
});

function reseal(pool: SamplePool, seat: number, change: object) {
  const entry = Object.assign(pool.seat(seat), change);
  entry.commitment = commit({ ...entry, poolId: POOL_ID }, entry);
}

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
    ['my confirmed weight', (pool) => pool.confirm(1, 119), ['my_weight']],
    ['a grade', (pool) => (pool.grades[0]!.scores = [5, 5, 5]), ['weights']],
    ['who is in the sale', (pool) => (pool.seat(3).status = 'withdrawn'), ['quantities', 'weights']],
  ])('a change to %s is caught, even after the phone has been shown it', (_, alter, failed) => {
    const { pool, witness, check } = runSale();
    alter(pool);
    const report = check(pool.audit(), witnessView(witness, pool.view()));
    expect([report.ok, named(report, 'failed')]).toEqual([false, failed]);
  });

  test.each<[string, (pool: SamplePool) => unknown, string[]]>([
    [
      'an entry that nobody sealed',
      (pool) => pool.entries.push({ ...pool.seat(2), seat: 6 }),
      ['seals', 'weights'],
    ],
    ['an entry counted twice', (pool) => pool.entries.push(pool.seat(2)), ['seals', 'weights']],
    ["a neighbour's changed scores", (pool) => (pool.grades[0]!.scores = [5, 5, 5]), ['weights']],
    [
      'my changed scores, under cover of a withdrawal',
      (pool) => [(pool.grades[4]!.scores = [1, 1, 1]), (pool.seat(3).status = 'withdrawn')],
      ['my_premium'],
    ],
  ])('%s: caught though it happens before the sale is made', (_, bidding, failed) => {
    expect(named(runSale({ events: { bidding } }).check(), 'failed')).toEqual(failed);
  });

  test('a rejected entry that is let back in is caught', () => {
    const events: Story['events'] = {
      seal: (pool) => (pool.seat(2).status = 'rejected'),
      grading: (pool) => (pool.seat(2).status = 'revealed'),
    };
    expect(named(runSale({ events }).check(), 'failed')).toEqual(['seals']);
  });

  test('a restored phone still catches what changes after its first sight', () => {
    const { pool, check } = runSale({ seen: ['settled'] });
    pool.bids[0] = 999_999n;
    expect(named(check(), 'failed')).toEqual(['bid']);
  });

  test('terms that differ from those read before joining are caught', () => {
    const { pool, check } = runSale();
    const witness = witnessView(witnessTerms({ premiumRateBp: 1000, transportMinor: 0n }), pool.view());
    expect(named(check(pool.audit(), witness), 'failed')).toEqual(['transport']);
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
      ['my_premium'],
    ],
    ["a neighbour's row passed off as mine", (audit) => (audit.myRow = 0), ['my_premium', 'shares']],
    ['a row that does not exist passed off as mine', (audit) => (audit.myRow = 9), ['my_premium']],
    [
      'a row for nobody',
      ({ rows }) => rows.push({ deliveredKg: 0, premiumWeight: 0n, totalMinor: 0n }),
      ['weights'],
    ],
    ['no rows at all', (audit) => (audit.rows = []), ['weights', 'my_premium', 'shares']],
  ])('%s is caught', (_, alter, failed) => {
    const { pool, check } = runSale();
    const audit = pool.audit();
    alter(audit);
    expect(named(check(audit), 'failed')).toEqual(failed);
  });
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

  test('comes back whole from storage as JSON', () => {
    const { witness } = runSale();
    expect(witnessSchema.parse(JSON.parse(JSON.stringify(witnessSchema.encode(witness))))).toEqual(witness);
  });
});
