import type { Member } from '../model/facts';
import { excuse, excuseIfUngraded, ownerOfSack } from '../model/grading';
import { during, sells, type CommandContext, type Rules } from './rule';

type AboutSack = CommandContext<'grade' | 'report' | 'block'>;

const ownerIn = ({ model, me, input }: AboutSack): Member => ownerOfSack(model, me, input.sackId) as Member;
const wasGivenSack = (context: AboutSack): boolean => !!ownerIn(context);

export const GRADING: Rules<'grade' | 'report' | 'block' | 'unblock'> = {
  grade: {
    isInTime: during('grading'),
    isAllowed: (context) =>
      sells(context) && wasGivenSack(context) && context.me.assignments[ownerIn(context).seat] === 'open',
    apply: (context) => (context.me.assignments[ownerIn(context).seat] = context.input.scores),
  },
  report: {
    isAllowed: wasGivenSack,
    apply(context) {
      const { model, me, input } = context;
      const owner = ownerIn(context);
      model.facts.reports.add(`${me.seat}>${owner.seat} ${input.kind}`);
      if (model.facts.stage !== 'grading') return;
      excuse(me, owner);
      if (input.kind === 'child_safety')
        for (const grader of model.sellers()) excuseIfUngraded(grader, owner);
    },
  },
  block: {
    isAllowed: wasGivenSack,
    apply(context) {
      const { model, me } = context;
      const owner = ownerIn(context);
      if (owner.farmerId) model.facts.blocks.add(`${me.seat}>${owner.farmerId}`);
      if (model.facts.stage === 'grading') excuseIfUngraded(me, owner);
    },
  },
  unblock: {
    apply: ({ model, draws, input }) => model.facts.blocks.delete(draws.blocksById.get(input.blockId) ?? ''),
  },
};
