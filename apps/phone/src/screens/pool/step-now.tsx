import { isWaiting, type Step } from '@crop-pool/client';
import type { MemberView, PoolView } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { useFormat, useT } from '../../hooks';
import type { PoolProps } from '../../parts/pool/pool-route';
import { Column, Headline, Progress, ReadAloud, Stamp } from '../../ui';
import { STEP_LOOKS, stepText } from './steps';

function useStepWords(step: Step, view: PoolView | null): { title: string; text: string } {
  const t = useT();
  return { title: t(`pool.steps.${step}.title`), text: stepText(t, useFormat(), step, view) };
}

/** What to do now, in a picture and one sentence. */
export function StepNow({ pool: { view }, outbox, step }: PoolProps & { step: Step }): ReactElement {
  const t = useT();
  const { icon, stamp } = STEP_LOOKS[step];
  return (
    <Column gap="sm">
      <Headline icon={icon} {...useStepWords(step, view)} />
      {stamp && !outbox.some(isWaiting) && <Stamp large label={t(`pool.stamps.${stamp}`)} />}
    </Column>
  );
}

/** For the cover, where every screen keeps its speaker. */
export function SpeakStep({ step, view }: { step: Step; view: PoolView | null }): ReactElement {
  const t = useT();
  return <ReadAloud text={t('pool.spokenStep', useStepWords(step, view))} />;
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
  const present = count(({ alias }) => alias !== null);
  const { done, total } = {
    seal: { done: entries, total: Math.max(expectedFarmers, present) },
    reveal: { done: entries - count(({ entryStatus }) => entryStatus === 'sealed'), total: entries },
    delivery: {
      done: count(({ confirmedKg }) => confirmedKg !== null),
      total: count(({ entryStatus }) => entryStatus === 'revealed'),
    },
  }[stage];
  return <Progress value={done / total} label={t(`pool.progress.${stage}`, { done, total })} />;
}
