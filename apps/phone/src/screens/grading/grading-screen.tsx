import { isWaiting, pendingActions, sacksToGrade } from '@crop-pool/client';
import { isBefore } from '@crop-pool/core';
import { useState } from 'react';
import { useT } from '../../hooks';
import { SentStamp, Refusals } from '../../parts/outbox/action-status';
import { BackToPool, PoolPage } from '../../parts/pool/pool-page';
import { poolRoute, Unavailable } from '../../parts/pool/pool-route';
import { Empty } from '../../ui';
import { GradedSacks } from './graded-sacks';
import { SackGrader } from './sack-grader';
import type { Sack } from './sack-photo';
import { SafetyDialog } from './safety-dialog';

export const GradingScreen = poolRoute(function GradingPage({ pool, outbox }) {
  const t = useT();
  const [reporting, setReporting] = useState<Sack | null>(null);
  const { id: poolId, view } = pool;
  if (view?.myEntry?.status !== 'revealed' || isBefore(view.stage, 'grading') || view.stage === 'cancelled') {
    return <Unavailable pool={pool} title="stages.grading" notYet="grading.notOpen" />;
  }

  const putAside = pendingActions(outbox, poolId, 'report', 'block').map(({ input }) => input.sackId);
  const sacks = view.mySacks.map(({ sackId }) => sackId).filter((sackId) => !putAside.includes(sackId));
  const left = sacksToGrade(pool, outbox);
  const [sackId] = left;
  const refusals = <Refusals outbox={outbox} kinds={['grade', 'report', 'block']} />;
  return (
    <>
      {sackId ? (
        <SackGrader
          key={sackId}
          pool={pool}
          view={view}
          sackId={sackId}
          title={t('grading.position', { number: sacks.length - left.length + 1, total: sacks.length })}
          onReport={() => setReporting({ poolId, sackId })}
        >
          {refusals}
        </SackGrader>
      ) : (
        <PoolPage pool={pool} title={t('stages.grading')} action={<BackToPool poolId={poolId} />}>
          {refusals}
          {view.stage === 'grading' ? (
            <Empty icon="star" title={t('pool.steps.graded.title')} text={t('pool.steps.graded.text')}>
              <SentStamp
                large
                waiting={pendingActions(outbox, poolId, 'grade').some(isWaiting)}
                label={t('pool.stamps.graded')}
              />
            </Empty>
          ) : (
            <Empty icon="star" title={t('grading.closedTitle')} text={t('grading.closedText')} />
          )}
          {sacks.length > 0 && (
            <GradedSacks sacks={sacks.map((sackId) => ({ poolId, sackId }))} onReport={setReporting} />
          )}
        </PoolPage>
      )}
      {reporting && <SafetyDialog sack={reporting} outbox={outbox} onClose={() => setReporting(null)} />}
    </>
  );
});
