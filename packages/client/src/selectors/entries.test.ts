import { action, entry, pool, TERMS } from '../testing/samples';
import { howEntryOpens } from './entries';
import { standingOf } from './standing';

const { seal, reveal } = TERMS.deadlinesMs;

function atSeal(myEntry: ReturnType<typeof entry>, choices = {}) {
  const stored = {
    status: 'stored',
    qtyKg: 120,
    grade: 'A',
    autoReveal: true,
    neighbourCanOpen: false,
  } as const;
  return { ...pool({ stage: 'seal', myEntry }), opening: { ...stored, ...choices } };
}

test.each([
  ['an unsent seal', atSeal(null), [action('seal')], ['send_first', null, null]],
  ['no copy', atSeal(entry('sealed')), [], ['by_phone', 'by_phone', null]],
  ['the choice off', atSeal(entry('sealed'), { autoReveal: false }), [], ['by_hand', 'by_hand', null]],
  [
    'an unsent reveal',
    atSeal(entry('sealed'), { autoReveal: false }),
    [action('reveal')],
    ['by_phone', 'by_phone', null],
  ],
  ['a usable copy', atSeal(entry('sealed'), { neighbourCanOpen: true }), [], Array(3).fill('by_neighbour')],
  ['an unsent withdrawal', atSeal(entry('sealed')), [action('withdrawEntry')], [null, null, null]],
])(
  'what a phone that stays offline says before, during and after reveal, with %s',
  (_, state, outbox, expected) => {
    expect([seal - 1, seal, reveal].map((nowMs) => howEntryOpens(state, outbox, nowMs))).toEqual(expected);
  },
);

test('an entry that is in the sale can be withdrawn until a bid is accepted', () => {
  const pools = [
    atSeal(entry('sealed')),
    pool({ stage: 'bidding' }),
    pool({ stage: 'delivery' }),
    pool({ stage: 'grading', myEntry: entry('rejected') }),
  ];
  expect(pools.map((state) => standingOf(state, [], 0).may.withdraw)).toEqual([true, true, false, false]);
});
