import { isAgreed, type MemberView, type PoolView } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { useTexts } from '../../hooks';
import { Progress } from '../../ui';

/** How far the whole group has come in this stage. */
export function GroupProgress({
  view: { stage, members, expectedFarmers },
}: {
  view: PoolView;
}): ReactElement | null {
  const { t } = useTexts();
  if (stage !== 'seal' && stage !== 'reveal' && stage !== 'delivery') return null;
  const count = (test: (member: MemberView) => boolean): number => members.filter(test).length;
  const entries = count(({ entryStatus }) => entryStatus !== null && entryStatus !== 'withdrawn');
  const present = count(({ alias, removed }) => alias !== null && !removed);
  const { done, total } = {
    seal: { done: entries, total: Math.max(expectedFarmers, present) },
    reveal: { done: entries - count(({ entryStatus }) => entryStatus === 'sealed'), total: entries },
    delivery: {
      done: count(isAgreed),
      total: count(({ entryStatus }) => entryStatus === 'revealed'),
    },
  }[stage];
  return <Progress value={done / total} label={t(`pool.progress.${stage}`, { done, total })} />;
}
