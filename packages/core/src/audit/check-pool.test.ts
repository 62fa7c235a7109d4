import { commit } from '../identity/commitment';
import type { Stage } from '../pool/stages';
import { Books, POOL_ID } from '../testing/books';
import type { AuditView } from '../wire/share-view';
import { AUDIT_CHECKS, checkPool, type AuditReport } from './check-pool';
import { witness as witnessSchema, witnessTerms, witnessView, type Witness } from './witness';

const COURSE: Stage[] = ['seal', 'reveal', 'grading', 'bidding', 'delivery', 'settled'];

interface Story {
  /** The stages in which the phone looked at the pool. */
  seen?: Stage[];
  until?: Stage;
  /** What happens in a stage after the phone has looked. */
  events?: Partial<Record<Stage, (books: Books) => void>>;
}

function runSale({ seen = COURSE, until = 'settled', events = {} }: Story = {}) {
  const books = new Books();
  let witness: Witness | undefined;
  for (const stage of COURSE.slice(0, COURSE.indexOf(until) + 1)) {
    books.stage = stage;
    if (stage === 'reveal')
      for (const entry of books.entries) if (entry.status === 'sealed') entry.status = 'revealed';
    if (stage === 'settled') books.shareVersion++;
    if (seen.includes(stage)) witness = witnessView(witness, books.view());
    if (stage === 'delivery') for (const seat of [1, 2, 3, 4]) books.confirm(seat, books.seat(seat).qtyKg);
    events[stage]?.(books);
  }
  const memory = witness ?? witnessTerms(books);
  const opening = seen.includes('seal') ? ({ qtyKg: 120, grade: 'A' } as const) : null;
  const me = { poolId: POOL_ID, farmerId: books.seat(1).farmerId, mySeat: 1, opening };
  const check = (audit = books.audit(), held = memory) => checkPool({ ...me, witness: held, audit });
  return { books, witness: memory, check };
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
    ['an entry is rejected', { seal: (books) => (books.seat(2).status = 'rejected') }],
    ['an entry is never opened', { seal: (books) => (books.seat(3).status = 'unrevealed') }],
    ['a farmer withdraws after revealing', { grading: (books) => (books.seat(2).status = 'withdrawn') }],
    [
      'a farmer withdraws during bidding, and grades go too',
      {
        bidding(books) {
          books.seat(2).status = 'withdrawn';
          books.grades = books.grades.filter(({ grader, sack }) => grader !== 2 && sack !== 2);
        },
      },
    ],
    ['my weight is corrected', { delivery: (books) => books.confirm(1, 60) }],
    ['I deliver nothing', { delivery: (books) => books.confirm(1, 0) }],
    ['a neighbour delivers more than promised', { delivery: (books) => books.confirm(3, 95) }],
  ])('raises no alarm when %s, whichever stages the phone saw', (_, events) => {
    for (let mask = 0; mask < 2 ** COURSE.length; mask++) {
      const seen = COURSE.filter((_stage, at) => mask & (1 << at));
      for (const until of ['delivery', 'settled'] as const) {
        const failed = named(runSale({ seen, until, events }).check(), 'failed');
        expect({ seen, until, failed }).toEqual({ seen, until, failed: [] });
      }
    }
  });

  test('raises no alarm when it settles while the books are on their way', () => {
    const { books, witness, check } = runSale({ until: 'delivery' });
    const audit = books.audit();
    books.confirm(1, 100);
    books.stage = 'settled';
    expect(check(audit, witnessView(witness, books.view())).ok).toBe(true);
  });

  test('is not vouched for by a phone restored after the sale, beyond its arithmetic', () => {
    const report = runSale({ seen: ['settled'] }).check();
    expect(report.ok).toBe(true);
    expect(named(report, 'passed')).toEqual(['openings', 'weights', 'my_premium', 'shares']);
  });
});

function reseal(books: Books, seat: number, change: object) {
  const entry = Object.assign(books.seat(seat), change);
  entry.commitment = commit({ ...entry, poolId: POOL_ID }, entry);
}

describe('altered books, with every share worked out afresh to match', () => {
  test.each<[string, (books: Books) => unknown, string[]]>([
    ['a quantity', (books) => (books.seat(2).qtyKg = 500), ['openings', 'quantities']],
    ['a commitment', (books) => (books.seat(2).commitment = '0'.repeat(64)), ['seals', 'openings']],
    ['a quantity and its commitment', (books) => reseal(books, 2, { qtyKg: 500 }), ['seals', 'quantities']],
    ['my grade and its commitment', (books) => reseal(books, 1, { grade: 'B' }), ['my_entry', 'seals']],
    ['the amount of the bid', (books) => (books.bids[0] = 1_000_000n), ['bid']],
    ['which bid was accepted', (books) => (books.acceptedBidId = 2), ['bid']],
    ['the premium rate', (books) => (books.premiumRateBp = 1001), ['premium_rate']],
    ['the transport cost', (books) => (books.transportMinor = 5001n), ['transport']],
    ['my confirmed weight', (books) => books.confirm(1, 119), ['my_weight']],
    ['a grade', (books) => (books.grades[0]!.scores = [5, 5, 5]), ['weights']],
    ['who is in the sale', (books) => (books.seat(3).status = 'withdrawn'), ['quantities', 'weights']],
  ])('a change to %s is caught, even after the phone has been shown it', (_, alter, failed) => {
    const { books, witness, check } = runSale();
    alter(books);
    const report = check(books.audit(), witnessView(witness, books.view()));
    expect([report.ok, named(report, 'failed')]).toEqual([false, failed]);
  });

  test.each<[string, (books: Books) => unknown, string[]]>([
    [
      'an entry that nobody sealed',
      (books) => books.entries.push({ ...books.seat(2), seat: 6 }),
      ['seals', 'weights'],
    ],
    ['an entry counted twice', (books) => books.entries.push(books.seat(2)), ['seals', 'weights']],
    ["a neighbour's changed scores", (books) => (books.grades[0]!.scores = [5, 5, 5]), ['weights']],
    [
      'my changed scores, under cover of a withdrawal',
      (books) => [(books.grades[4]!.scores = [1, 1, 1]), (books.seat(3).status = 'withdrawn')],
      ['my_premium'],
    ],
  ])('%s: caught though it happens before the sale is made', (_, bidding, failed) => {
    expect(named(runSale({ events: { bidding } }).check(), 'failed')).toEqual(failed);
  });

  test('a rejected entry that is let back in is caught', () => {
    const events: Story['events'] = {
      seal: (books) => (books.seat(2).status = 'rejected'),
      grading: (books) => (books.seat(2).status = 'revealed'),
    };
    expect(named(runSale({ events }).check(), 'failed')).toEqual(['seals']);
  });

  test('a restored phone still catches what changes after its first sight', () => {
    const { books, check } = runSale({ seen: ['settled'] });
    books.bids[0] = 999_999n;
    expect(named(check(), 'failed')).toEqual(['bid']);
  });

  test('terms that differ from those read before joining are caught', () => {
    const { books, check } = runSale();
    const witness = witnessView(witnessTerms({ premiumRateBp: 1000, transportMinor: 0n }), books.view());
    expect(named(check(books.audit(), witness), 'failed')).toEqual(['transport']);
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
    const { books, check } = runSale();
    const audit = books.audit();
    alter(audit);
    expect(named(check(audit), 'failed')).toEqual(failed);
  });
});

describe('the witness', () => {
  test.each(COURSE)('stays the same object when a view of %s holds nothing new', (until) => {
    const { books, witness } = runSale({
      until,
      events: { grading: (pool) => (pool.seat(2).status = 'withdrawn') },
    });
    const current = witnessView(witness, books.view());
    expect(witnessView(current, books.view())).toBe(current);
  });

  test('comes back whole from storage as JSON', () => {
    const { witness } = runSale();
    expect(witnessSchema.parse(JSON.parse(JSON.stringify(witnessSchema.encode(witness))))).toEqual(witness);
  });
});
