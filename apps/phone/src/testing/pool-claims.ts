// What a screen may and must say, written from the stage, entry and link alone, apart from `standingOf`.
import type { LINKS, Scene } from './pool-scenes';

export type Facts = Scene & { link: keyof typeof LINKS };

/** Each argument is a pattern of names, such as `seal|reveal`. */
const is = (stages: string, entries: string) => (facts: Facts) =>
  new RegExp(`^(${stages})$`).test(facts.stage) && new RegExp(`^(${entries})$`).test(facts.entry);
const AFTER_SEAL = 'reveal|grading|bidding|delivery|settled';
const NO_ENTRY = 'none|by_owner|photo_refused|newer_reason';
const isWatching = is(AFTER_SEAL, `${NO_ENTRY}|unsent|late|rejected|unrevealed`);
const isCancelled = is('cancelled', '(?!removed).*');
const isRemoved = is('.*', 'removed');
const needsUpdate = (facts: Facts) => [facts.stage, facts.entry].includes('unknown');

/** Each text may show only where it is true. */
export const CLAIMS: [RegExp, (facts: Facts) => boolean][] = [
  [/^(Seal your entry|Start my entry|How much will you bring)/m, is('seal', NO_ENTRY)],
  [/Your entry is not sent yet/, is('seal', 'unsent')],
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
export const DUTIES: [RegExp, (facts: Facts) => boolean, string?][] = [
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
