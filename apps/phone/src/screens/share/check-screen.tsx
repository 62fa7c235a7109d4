import type { AuditOutcome, AuditReport } from '@crop-pool/core';
import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFarmer, useFetched, useTexts } from '../../hooks';
import { payoutRoute, type PayoutProps } from '../../parts/payout/payout-route';
import { PoolPage } from '../../parts/pool/pool-page';
import { Button, Empty, Failed, Fold, Loading, Row, Section, type RowProps } from '../../ui';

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
  const { t } = useTexts();
  const farmer = useFarmer();
  const report = useFetched(useCallback(() => farmer.checkPool(pool.id), [farmer, pool.id]));
  return (
    <PoolPage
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

/** The checks with one outcome. Only failures need reading, so the others are folded. */
function Checks({ outcome, checks }: { outcome: AuditOutcome; checks: AuditReport['checks'] }): ReactElement {
  const { t, format } = useTexts();
  const title = t(`check.outcomes.${outcome}`);
  const rows = checks.map(({ name, count = 1 }) => (
    <Row
      key={name}
      {...MARKS[outcome]}
      label={t(`check.checks.${name}.name`)}
      note={
        outcome === 'not_seen' ? t('check.notSeen') : t(`check.checks.${name}.${outcome}`, { number: count })
      }
    />
  ));
  if (outcome === 'failed') return <Section title={title}>{rows}</Section>;
  return (
    <Fold icon={MARKS[outcome].icon} label={title} figure={format.count(checks.length)}>
      {rows}
    </Fold>
  );
}

function Findings({ ok, checks }: AuditReport): ReactElement {
  const { t } = useTexts();
  const [worst = 'not_seen'] = outcomesIn(checks);
  return (
    <>
      <Empty
        icon={ok ? 'shieldCheck' : 'warning'}
        tone={ok ? 'action' : 'danger'}
        title={t(`check.verdict.${worst}.title`)}
        text={t(`check.verdict.${worst}.text`)}
      />
      <View>
        {outcomesIn(checks).map((outcome) => (
          <Checks
            key={outcome}
            outcome={outcome}
            checks={checks.filter((check) => check.outcome === outcome)}
          />
        ))}
        <Fold icon="info" label={t('check.beyond.title')}>
          <Row icon="star" label={t('check.beyond.scores')} />
          <Row icon="scale" label={t('check.beyond.truth')} />
          <Row icon="people" label={t('check.beyond.people')} />
        </Fold>
      </View>
    </>
  );
}

export const CheckScreen = payoutRoute(CheckPool, 'check.title');
