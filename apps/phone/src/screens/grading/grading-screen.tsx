import { assignedSacks, isWaiting, pendingActions } from '@crop-pool/client';
import { useState } from 'react';
import { useDraft, useTexts } from '../../hooks';
import { SentStamp, Refusals } from '../../parts/outbox/action-status';
import { BackToPool, PoolPage } from '../../parts/pool/pool-page';
import { poolRoute, Unavailable } from '../../parts/pool/pool-route';
import { Empty, Text } from '../../ui';
import { SackGrader } from './sack-grader';
import { SackList } from './sack-list';
import { SafetyDialog } from './safety-dialog';

export const GradingScreen = poolRoute(function GradingPage({ pool, outbox, standing }) {
  const { t } = useTexts();
  const { id: poolId, view } = pool;
  const { stage, sees } = standing;
  const sacks = assignedSacks(pool, outbox);
  const [reportingId, setReportingId] = useState<string | null>(null);
  // Only the farmer moves on to the next sack. Otherwise news from the pool could put another under their thumb.
  const [shownId, setShownId] = useDraft<string | null>('sackId', null);
  const shown = sacks.find(({ sackId }) => sackId === shownId) ?? sacks.find(({ toGrade }) => toGrade);
  if (shown && shown.sackId !== shownId) setShownId(shown.sackId);

  if (!view || !sees.grade) return <Unavailable title="stages.grading" notYet="grading.notOpen" />;

  const reporting = sacks.find(({ sackId }) => sackId === reportingId);
  return (
    <>
      {shown ? (
        <SackGrader
          key={shown.sackId}
          view={view}
          sack={shown}
          title={t('grading.position', { number: shown.number, total: sacks.length })}
          onReport={() => setReportingId(shown.sackId)}
          onDone={() => setShownId(null)}
        />
      ) : (
        <PoolPage title={t('stages.grading')} action={<BackToPool />}>
          <Refusals kinds={['grade', 'report', 'block']} />
          {stage === 'grading' ? (
            <Empty icon="star" title={t('pool.steps.graded.title')} text={t('pool.steps.graded.text')}>
              <SentStamp
                large
                waiting={pendingActions(outbox, poolId, 'grade', 'report', 'block').some(isWaiting)}
                label={t('pool.stamps.graded')}
              />
            </Empty>
          ) : (
            <Text variant="heading" level={2}>
              {t('grading.closedTitle')}
            </Text>
          )}
          <SackList sacks={sacks} startsOpen={stage !== 'grading'} onReport={setReportingId} />
        </PoolPage>
      )}
      {reporting && <SafetyDialog sack={reporting} onClose={() => setReportingId(null)} />}
    </>
  );
});
