// Draws each screen of a pool in every stage, state of the entry and state of the link.
import type { FarmerState } from '@crop-pool/client';
import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createStore } from 'zustand';
import { bid, day, member } from '../../../packages/client/src/testing/samples';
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
import { CLAIMS, DUTIES, type Facts } from './testing/pool-claims';
import { LINKS, SCENES } from './testing/pool-scenes';

const mockPoolId = SCENES[0]!.pool.id;
const mockParams = { id: mockPoolId };
afterEach(() => void (mockParams.id = mockPoolId));
jest.mock('expo-router', () => ({
  useLocalSearchParams: () => mockParams,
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
    beforeRestore: {},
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

function stateAt(stage: string, entry: string, changes = {}) {
  const { pool } = SCENES.find((scene) => scene.stage === stage && scene.entry === entry)!;
  return { pools: { [mockPoolId]: { ...pool, view: { ...pool.view!, ...changes } } } };
}

test('a farmer who is out is sent no weights, and still sees how each member stands', () => {
  const members = [member(1, { entryStatus: 'rejected', revealedKg: null }), member(2, { revealedKg: null })];
  expect(open(Farmers)(stateAt('bidding', 'rejected', { members }))).toMatch(
    /\(you\)\nNot in the sale.*Farmer 2\nIn the sale/s,
  );
});

test('My share gives the lot that the bid was made for, also after an entry has left it', () => {
  const bids = [bid(1, { status: 'accepted', lotKg: 375 })];
  expect(open(Share)(stateAt('settled', 'revealed', { bids }))).toMatch(/whole lot of 375\skg/);
});

test('past sales are told apart by their dates', () => {
  expect(open(Pools)(stateAt('settled', 'revealed', { endedAtMs: day(-200) }))).toMatch(
    /Sums done · Jun \d+, 2026/,
  );
});

test('an address that names a property of every object is no pool to invite to', () => {
  mockParams.id = 'constructor';
  expect(open(Invite)({})).toContain(translator('en').t('common.notFound.heading'));
});
