import type { AuditOutcome, AuditReport } from '@crop-pool/core';
import { useCallback, type ReactElement } from 'react';
import { useFarmer, useFetched, useT } from '../../hooks';
import { payoutRoute, type PayoutProps } from '../../parts/payout/payout-route';
import { PoolPage } from '../../parts/pool/pool-page';
import { Button, Empty, Failed, Loading, Row, Section, type RowProps } from '../../ui';

/** Worst first. */
const OUTCOMES = ['failed', 'not_seen', 'passed'] as const;
const MARKS: Record<AuditOutcome, Pick<RowProps, 'icon' | 'tone'>> = {
  failed: { icon: 'cross', tone: 'danger' },
  not_seen: { icon: 'minus' },
  passed: { icon: 'check' },
};

function outcomesIn(checks: AuditReport['checks']): AuditOutcome[] {
  return OUTCOMES.filter((outcome) => checks.some((check) => check.outcome === outcome));
}

function CheckPool({ pool }: PayoutProps): ReactElement {
  const t = useT();
  const farmer = useFarmer();
  const report = useFetched(useCallback(() => farmer.checkPool(pool.id), [farmer, pool.id]));
  return (
    <PoolPage
      pool={pool}
      title={t('check.title')}
      action={
        report.value && (
          <Button variant="outline" icon="refresh" label={t('check.again')} onPress={report.reload} />
        )
      }
    >
      {report.value ? (
        <Findings {...report.value} />
      ) : report.error ? (
        <Failed text={report.error} onRetry={report.reload} />
      ) : (
        <Loading text={t('check.working')} />
      )}
    </PoolPage>
  );
}

function Findings({ ok, checks }: AuditReport): ReactElement {
  const t = useT();
  const [worst = 'not_seen'] = outcomesIn(checks);
  return (
    <>
      <Empty
        icon={ok ? 'shieldCheck' : 'warning'}
        tone={ok ? 'action' : 'danger'}
        title={t(`check.verdict.${worst}.title`)}
        text={t(`check.verdict.${worst}.text`)}
      />
      {outcomesIn(checks).map((outcome) => (
        <Section key={outcome} title={t(`check.outcomes.${outcome}`)}>
          {checks
            .filter((check) => check.outcome === outcome)
            .map(({ name, count = 1 }) => (
              <Row
                key={name}
                {...MARKS[outcome]}
                label={t(`check.checks.${name}.name`)}
                note={
                  outcome === 'not_seen'
                    ? t('check.notSeen')
                    : t(`check.checks.${name}.${outcome}`, { number: count })
                }
              />
            ))}
        </Section>
      ))}
      <Section title={t('check.beyond.title')}>
        <Row icon="star" label={t('check.beyond.scores')} />
        <Row icon="scale" label={t('check.beyond.truth')} />
        <Row icon="people" label={t('check.beyond.people')} />
      </Section>
    </>
  );
}

export const CheckScreen = payoutRoute(CheckPool, 'check.title');
