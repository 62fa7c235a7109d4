import { isWaiting, type SaleStep } from '@crop-pool/client';
import { isAgreed, type MemberView, type PoolView } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { useFormat, useT } from '../../hooks';
import type { PoolProps } from '../../parts/pool/pool-route';
import { Column, Headline, Progress, Stamp } from '../../ui';
import { STEP_LOOKS, stepText } from './steps';

/** What to do now, in a picture and one sentence. */
export function StepNow({ pool: { view }, outbox, step }: PoolProps & { step: SaleStep }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { icon, stamp } = STEP_LOOKS[step];
  return (
    <Column gap="sm">
      <Headline icon={icon} title={t(`pool.steps.${step}.title`)} text={stepText(t, format, step, view)} />
      {stamp && !outbox.some(isWaiting) && <Stamp large label={t(`pool.stamps.${stamp}`)} />}
    </Column>
  );
}

/** How far the whole group has come in this stage. */
export function GroupProgress({
  view: { stage, members, expectedFarmers },
}: {
  view: PoolView;
}): ReactElement | null {
  const t = useT();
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
