import { ENTRY_STATUSES, STAGES } from '../pool/stages';
import { accessProblem, type Who } from './access';
import { COMMANDS } from './commands';

test.each<Who>(['member', 'participant', 'seller', 'grader'])(
  'an outsider learns nothing from a %s route in any stage',
  (who) => {
    const problems = STAGES.map((stage) => accessProblem({ who, stages: ['grading'] }, stage, null));
    expect(new Set(problems)).toEqual(new Set(['unknown_pool']));
  },
);

test('a vote is too early before bidding and too late after it', () => {
  expect(STAGES.map((stage) => accessProblem(COMMANDS.vote, stage, { entryStatus: 'revealed' }))).toEqual([
    ...Array(3).fill('stage_not_open'),
    null,
    ...Array(3).fill('stage_closed'),
  ]);
});

test.each<[Who, unknown[]]>([
  ['member', [null, ...ENTRY_STATUSES]],
  ['participant', ['sealed', 'revealed']],
  ['seller', ['revealed']],
  ['grader', ['revealed', 'withdrawn']],
])('during reveal a %s route admits the entries %j', (who, admitted) => {
  const statuses = [null, ...ENTRY_STATUSES];
  expect(statuses.filter((entryStatus) => !accessProblem({ who }, 'reveal', { entryStatus }))).toEqual(
    admitted,
  );
});

test('a buyer needs no membership, but does need the stage', () => {
  expect(accessProblem(COMMANDS.bid, 'bidding', null)).toBeNull();
  expect(accessProblem(COMMANDS.bid, 'cancelled', null)).toBe('stage_closed');
});
