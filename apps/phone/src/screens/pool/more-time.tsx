import { mayPropose, openProposals } from '@crop-pool/client';
import { LIMITS, type PoolView } from '@crop-pool/core';
import { useState, type ReactElement } from 'react';
import { useTexts } from '../../hooks';
import { usePool, type PoolProps } from '../../parts/pool/use-pool';
import { AskToPropose } from '../../parts/proposals/propose';
import { Stepper } from '../../ui';

export function mayAskForTime({ pool, outbox, nowMs }: PoolProps): boolean {
  const hasAsked = openProposals(pool, outbox, nowMs).some(
    ({ proposal, mine }) => mine && proposal.kind === 'more_time',
  );
  return !hasAsked && mayPropose(pool, { kind: 'more_time', days: 1 }, nowMs);
}

export function MoreTime({ view }: { view: PoolView }): ReactElement | null {
  const { t } = useTexts();
  const [chosenDays, setDays] = useState(1);
  if (!mayAskForTime(usePool())) return null;

  const mostDays = Math.min(LIMITS.addedDaysAtOnce, LIMITS.addedDaysPerRound - view.addedDays);
  const days = Math.min(chosenDays, mostDays);
  const add = (change: number): void => setDays(days + change);
  const label = t('proposals.more_time.ask');
  return (
    <AskToPropose proposal={{ kind: 'more_time', days }} label={label} title={label}>
      <Stepper
        variant="title"
        aria-live="polite"
        minus={{ label: t('proposals.more_time.fewer'), disabled: days <= 1, onPress: () => add(-1) }}
        plus={{ label: t('proposals.more_time.more'), disabled: days >= mostDays, onPress: () => add(1) }}
      >
        {t('time.days', { count: days })}
      </Stepper>
    </AskToPropose>
  );
}
