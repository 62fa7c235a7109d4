import { withdrawEntry } from '../model/stages';
import { isMember, type Rules, type Sender } from './rule';

function deleteMember({ model: { facts }, me }: Sender): void {
  facts.members = facts.members.filter((member) => member !== me);
  for (const other of facts.members) other.copyHolders = other.copyHolders.filter((seat) => seat !== me.seat);
}

export const MEMBERSHIP: Rules<'join' | 'leave' | 'notify' | 'rejoin' | 'caughtUp' | 'erase'> = {
  join: {
    isInTime: ({ model, me }) => me.seat > 0 || model.facts.stage === 'seal',
    isAllowed: ({ model, me, input, draws }) =>
      input.code === draws.code && !me.isRemoved && model.facts.members.some(({ isRemoved }) => !isRemoved),
    apply: ({ model, farmerId }) => model.addMember(farmerId),
  },
  leave: {
    isAllowed: ({ model, me }) =>
      isMember({ model, me }) && (!me.sealed || (me.status === 'withdrawn' && model.facts.stage === 'seal')),
    apply: deleteMember,
  },
  notify: {},
  rejoin: {},
  caughtUp: {},
  erase: {
    apply({ model, me }) {
      const { stage, blocks } = model.facts;
      if (!me.sealed || stage === 'seal') return deleteMember({ model, me });
      for (const key of blocks) if (key.startsWith(`${me.seat}>`)) blocks.delete(key);
      me.isErased = true;
      if (me.status === 'revealed' && model.isSold()) return;
      me.farmerId = null;
      if (model.takingPart().includes(me)) withdrawEntry(model, me, 'deleted');
    },
  },
};
