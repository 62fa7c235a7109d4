import { mayPropose, openProposals } from '@crop-pool/client';
import { LIMITS, type PoolView } from '@crop-pool/core';
import { useState, type ReactElement } from 'react';
import { useTexts } from '../../hooks';
import { usePool, type PoolProps } from '../../parts/pool/use-pool';
import { ProposeDialog } from '../../parts/proposals/propose';
import { Button, Stepper } from '../../ui';

export function mayAskForTime({ pool, outbox, nowMs }: PoolProps): boolean {
  const hasAsked = openProposals(pool, outbox, nowMs).some(
    ({ proposal, mine }) => mine && proposal.kind === 'more_time',
  );
  return !hasAsked && mayPropose(pool, { kind: 'more_time', days: 1 }, nowMs);
}

export function MoreTime({ view }: { view: PoolView }): ReactElement | null {
  const { t } = useTexts();
  const [days, setDays] = useState<number | null>(null);
  if (!mayAskForTime(usePool())) return null;

  const mostDays = Math.min(LIMITS.addedDaysAtOnce, LIMITS.addedDaysPerRound - view.addedDays);
  const add = (change: number): void => setDays((days ?? 0) + change);
  return (
    <>
      <Button icon="clock" label={t('proposals.more_time.ask')} onPress={() => setDays(1)} />
      {days !== null && (
        <ProposeDialog
          title={t('proposals.more_time.ask')}
          proposal={{ kind: 'more_time', days }}
          onClose={() => setDays(null)}
        >
          <Stepper
            variant="title"
            aria-live="polite"
            minus={{ label: t('proposals.more_time.fewer'), disabled: days <= 1, onPress: () => add(-1) }}
            plus={{ label: t('proposals.more_time.more'), disabled: days >= mostDays, onPress: () => add(1) }}
          >
            {t('time.days', { count: days })}
          </Stepper>
        </ProposeDialog>
      )}
    </>
  );
}
