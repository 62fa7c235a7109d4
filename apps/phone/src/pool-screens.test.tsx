// Draws each screen of a pool in every stage, state of the entry and state of the link. What may be said in each is
// written here from those facts alone, apart from `standingOf`.
import type { FarmerState } from '@crop-pool/client';
import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createStore } from 'zustand';
import { day } from '../../../packages/client/src/testing/samples';
import Pools from './app/index';
import Invite from './app/invite/[id]';
import Outbox from './app/outbox';
import Bids from './app/pool/[id]/bids';
import Check from './app/pool/[id]/check';
import Confirm from './app/pool/[id]/confirm';
import Delivery from './app/pool/[id]/delivery';
import Farmers from './app/pool/[id]/farmers';
import Grade from './app/pool/[id]/grade';
import Pool from './app/pool/[id]/index';
import Payday from './app/pool/[id]/payday';
import PhonedBid from './app/pool/[id]/phoned-bid';
import Entry from './app/pool/[id]/seal';
import Share from './app/pool/[id]/share';
import Tally from './app/pool/[id]/tally';
import { PortsContext } from './hooks';
import { translator } from './i18n';
import { LINKS, SCENES, type Scene } from './testing/pool-scenes';

const mockPoolId = SCENES[0]!.pool.id;
jest.mock('expo-router', () => ({
  useLocalSearchParams: () => ({ id: mockPoolId }),
  useRoute: () => ({ key: 'route' }),
  usePathname: () => '/',
  useNavigation: () => ({}),
  useFocusEffect() {},
}));
jest.mock('expo-router/react-navigation', () => ({ usePreventRemove() {} }));
// These two draw nothing without a native layout.
jest.mock('./ui/list', () => ({ List: jest.requireActual('./testing/plain-list').PlainList }));
jest.mock('./screens/grading/sack-photo', () => ({ SackPhoto: () => null }));
// Pictures say nothing, and are slow to draw.
jest.mock('./ui/icon', () => ({ ...jest.requireActual('./ui/icon'), Icon: () => null }));
jest.mock('./ui/medallion', () => ({ Medallion: () => null }));
// What is folded away must be true as well.
jest.mock('./ui/fold', () => {
  const { Fold } = jest.requireActual('./ui/fold');
  return { Fold: (props: object) => <Fold {...props} startsOpen /> };
});

const SCREENS = {
  Pools,
  Pool,
  Invite,
  Farmers,
  Entry,
  Grade,
  Bids,
  PhonedBid,
  Delivery,
  Tally,
  Confirm,
  Share,
  Check,
  Payday,
};
type Facts = Scene & { link: keyof typeof LINKS };

const is = (stages: string, entries: string) => (facts: Facts) =>
  new RegExp(`^(${stages})$`).test(facts.stage) && new RegExp(`^(${entries})$`).test(facts.entry);
const AFTER_SEAL = 'reveal|grading|bidding|delivery|settled';
const NO_ENTRY = 'none|by_owner|photo_refused|newer_reason';
const isWatching = is(AFTER_SEAL, `${NO_ENTRY}|unsent|late|rejected|unrevealed`);
const isCancelled = is('cancelled', '(?!removed).*');
const isRemoved = is('.*', 'removed');
const needsUpdate = (facts: Facts) => [facts.stage, facts.entry].includes('unknown');

/** Each text may show only where it is true. */
const CLAIMS: [RegExp, (facts: Facts) => boolean][] = [
  [/^(Seal your entry|Start my entry|How much will you bring)/m, is('seal', NO_ENTRY)],
  [/Your entry is on its way/, is('seal', 'unsent')],
  [/Your place is held/, is('seal|reveal', 'no_photo')],
  [/Your entry is sealed/, is('seal', 'sealed')],
  [/Change my entry/, is('seal', 'unsent|no_photo|sealed')],
  [/^(Pool code|Invite farmers|Farmers join with this code)/m, is('seal', '(?!removed|unknown).*')],
  [/^Open (your|my) entry$/m, is('reveal', 'sealed')],
  [
    /Or your crop is left out/,
    (facts) => is('seal|reveal', 'sealed|no_photo')(facts) || is('seal', 'unsent')(facts),
  ],
  [/Your crop is in the sale/, is(AFTER_SEAL, 'revealed')],
  [
    /Withdraw my entry/,
    (facts) =>
      is('seal|reveal|grading|bidding', 'no_photo|sealed|revealed')(facts) || is('seal', 'unsent')(facts),
  ],
  [/Withdrawing your entry/, is('reveal|grading|bidding', 'withdrawing')],
  [/Your grading is done/, is('grading', 'revealed')],
  [/Vote for a bid|Waiting for bids/, is('bidding', 'revealed')],
  [
    /Send to a buyer/,
    (facts) => is('seal|reveal|grading|bidding', '(?!removed).*')(facts) && !isWatching(facts),
  ],
  [/No bid was accepted/, isCancelled],
  [/has accepted a bid|You keep/, is('delivery|settled', 'revealed')],
  [/Deliver your crop/, is('delivery', 'revealed')],
  [
    /Record my weight/,
    (facts) => is(facts.link === 'live' ? 'delivery' : 'grading|bidding|delivery', 'revealed')(facts),
  ],
  [/Your share is worked out/, is('settled', 'revealed')],
  [/You are not selling here|your crop is not in this sale/, isWatching],
  [/No entry of yours reached/, is(AFTER_SEAL, 'none|unsent|late')],
  [/did not match|^Rejected/m, is('.*', 'rejected')],
  [/was not opened in time/, is('.*', 'unrevealed')],
  [/You withdrew/, is('.*', 'by_owner')],
  [/could not use your photo/, is('.*', 'photo_refused')],
  [/You were removed/, isRemoved],
  [/was cancelled/, isCancelled],
  [/Update the app/, needsUpdate],
  [
    /Nothing here yet/,
    (facts) =>
      ![isWatching, isCancelled, isRemoved, needsUpdate, is('settled', '.*')].some((so) => so(facts)),
  ],
  [/days left/, is('seal|reveal|grading|bidding|delivery', '(?!removed).*')],
  [/Up to date/, ({ link }) => link === 'live'],
  [/^No signal/m, ({ link }) => link === 'offline'],
  [/not answering|Cannot update/, ({ link }) => link === 'failing'],
];

/** Each text must show wherever it is true, on all screens but the ones named. */
const DUTIES: [RegExp, (facts: Facts) => boolean, string?][] = [
  [/You are not selling here/, isWatching, 'Invite Farmers'],
  [/You were removed/, isRemoved, 'Invite Farmers'],
  [/was cancelled|No bid was accepted|Grading has ended/, isCancelled, 'Invite Farmers PhonedBid'],
  [
    /Update the app/,
    (facts) => needsUpdate(facts) && !isRemoved(facts) && !isCancelled(facts),
    'Invite Farmers',
  ],
  // An empty entry form holds nothing that can be old, and the list counts unsent work in place of the age.
  [/3 hours ago|How much will you bring|\d waiting to send|\d refused/, ({ link }) => link !== 'live'],
];

// React records a call stack for every element that it draws, which would take most of the time here.
const { stackTraceLimit } = Error;
beforeAll(() => void (Error.stackTraceLimit = 0));
afterAll(() => void (Error.stackTraceLimit = stackTraceLimit));

function textsOf(node: unknown): string[] {
  if (typeof node === 'string') return [node];
  const children = Array.isArray(node) ? node : ((node as { children?: unknown[] } | null)?.children ?? []);
  return children.flatMap(textsOf);
}

/** Draws a screen over a farmer's store, and returns a function that changes the state and reads the screen. */
function open(Screen: React.ComponentType) {
  const profile = { farmerId: 'f', alias: 'Farmer 1' };
  const store = createStore<Partial<FarmerState>>(() => ({
    profile,
    poolsKnown: true,
    pools: {},
    outbox: [],
    unreadableActions: [],
  }));
  const never = () => new Promise(() => undefined);
  const drafts = { read() {}, save() {} };
  const farmer = {
    store,
    drafts,
    serverNowMs: () => day(0),
    photo: never,
    ownPhoto: never,
    draftPhoto: never,
    checkPool: never,
  };
  const deviceState = {
    farmers: [],
    damagedFarmers: {},
    newcomers: [],
    preferences: { notifications: true },
  };
  const device = { store: createStore(() => deviceState), currentFarmer: () => farmer };
  render(
    <PortsContext value={{ device, hasDateReset: () => false } as never}>
      <I18nextProvider i18n={translator('en')}>
        <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
          <Screen />
        </SafeAreaInsetsContext>
      </I18nextProvider>
    </PortsContext>,
  );
  return (state: Partial<FarmerState>) => {
    act(() => store.setState(state));
    return textsOf(screen.toJSON())
      .join('\n')
      .replaceAll(/\p{Cf}/gu, '');
  };
}

test.each(Object.entries(SCREENS))('%s says nothing that is not so', (name, Screen) => {
  const show = open(Screen);
  const faults: string[] = [];
  for (const scene of SCENES) {
    for (const [linkName, { link, ...check }] of Object.entries(LINKS)) {
      const facts = { ...scene, link: linkName } as Facts;
      const text = show({ link, outbox: scene.outbox, pools: { [mockPoolId]: { ...scene.pool, ...check } } });
      const where = `${scene.stage}, entry ${scene.entry}, link ${linkName}`;
      for (const [claim, isTrue] of CLAIMS)
        if (claim.test(text) && !isTrue(facts)) faults.push(`${where}: says "${claim.exec(text)![0]}"`);
      for (const [duty, isTrue, exempt] of DUTIES)
        if (isTrue(facts) && !exempt?.includes(name) && !duty.test(text))
          faults.push(`${where}: lacks ${duty}`);
    }
  }
  expect(faults).toEqual([]);
});

test('a refusal hides nothing that waits, and is not promised to be sent', () => {
  const [unsent, late] = SCENES.filter(({ stage, outbox }) => stage === 'reveal' && outbox.length);
  const state = {
    pools: { [mockPoolId]: late!.pool },
    outbox: [...late!.outbox, { ...unsent!.outbox[0]!, requestId: 'later' }],
  };
  expect(open(Pools)(state)).toMatch(/Waiting to send\n1\nRefused\n1\n.*1 waiting to send\n1 refused/s);
  const showOutbox = open(Outbox);
  expect(showOutbox(state)).toMatch(/sent as soon as.*Saved on this phone\nCannot be sent.*Refused/s);
  expect(showOutbox({ outbox: late!.outbox })).not.toMatch(/Waiting to send|sent as soon as/);
});
