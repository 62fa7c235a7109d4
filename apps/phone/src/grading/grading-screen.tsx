import { isWaiting, pendingActions, sacksToGrade } from '@crop-pool/client';
import { isBefore } from '@crop-pool/core';
import { useState, type ReactElement } from 'react';
import { useT } from '../hooks';
import { BackToPool, PoolPage } from '../pool/pool-page';
import { poolRoute, Unavailable } from '../pool/pool-route';
import { Receipt, Refusals } from '../pool/queued';
import { Thumbnail } from '../seal/photo-field';
import { Empty, IconButton, Row, Section } from '../ui';
import { SackGrader } from './sack-grader';
import { useSackPhoto, type Sack } from './sack-photo';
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
              <Receipt
                large
                waiting={pendingActions(outbox, poolId, 'grade').some(isWaiting)}
                label={t('pool.stamps.graded')}
              />
            </Empty>
          ) : (
            <Empty icon="star" title={t('grading.closedTitle')} text={t('grading.closedText')} />
          )}
          {sacks.length > 0 && (
            <Section title={t('grading.gradedSacks')}>
              {sacks.map((sackId, index) => (
                <GradedSack
                  key={sackId}
                  sack={{ poolId, sackId }}
                  number={index + 1}
                  total={sacks.length}
                  onReport={setReporting}
                />
              ))}
            </Section>
          )}
        </PoolPage>
      )}
      {reporting && <SafetyDialog sack={reporting} outbox={outbox} onClose={() => setReporting(null)} />}
    </>
  );
});

interface GradedSackProps {
  sack: Sack;
  number: number;
  total: number;
  onReport(sack: Sack): void;
}

function GradedSack({ sack, number, total, onReport }: GradedSackProps): ReactElement {
  const t = useT();
  // The copy that was graded is already on the phone, so a smaller one would only cost data.
  const photo = useSackPhoto(sack, 'screen');
  return (
    <Row
      start={<Thumbnail uri={photo.value} />}
      label={t('grading.position', { number, total })}
      end={
        <IconButton
          outlined
          icon="flag"
          label={t('grading.safety.openFor', { number })}
          onPress={() => onReport(sack)}
        />
      }
    />
  );
}
