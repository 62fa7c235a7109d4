import { isWaiting, moreTime, pendingActions } from '@crop-pool/client';
import { isOpenStage, type OpenStage, type PoolView } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { useAction, useFarmer, useT } from '../../hooks';
import { SentStamp } from '../../parts/outbox/action-status';
import type { PoolProps } from '../../parts/pool/pool-route';
import { Button, Column, Notice, Progress, Section, space, Text } from '../../ui';

export function MoreTime({ pool, outbox, view }: PoolProps & { view: PoolView }): ReactElement | null {
  const t = useT();
  const farmer = useFarmer();
  const { stage, extensionCount } = view;
  const ask = useAction((stage: OpenStage, wanted: boolean) =>
    farmer.queue('extend', { poolId: pool.id, stage, extensionCount, wanted }),
  );
  const tally = moreTime(pool, outbox);
  if (!tally || !isOpenStage(stage) || view.graceEndsAtMs !== null) return null;

  const { askedCount: asked, neededCount: needed, iAsked, extensionsLeft } = tally;
  const waiting = pendingActions(outbox, pool.id, 'extend').some(isWaiting);
  return (
    <Section title={t('pool.moreTime.title')}>
      <Column style={{ paddingTop: space.md }}>
        <Text>{t(extensionsLeft > 0 ? 'pool.moreTime.text' : 'problems.no_more_extensions')}</Text>
        {extensionCount > 0 && (
          <Notice icon="calendar" text={t('pool.moreTime.added', { count: extensionCount })} />
        )}
        {extensionsLeft > 0 && (
          <>
            <Progress value={asked / needed} label={t('pool.moreTime.tally', { asked, needed })} />
            {(iAsked || waiting) && <SentStamp waiting={waiting} label={t('common.receivedByPool')} />}
            <Button
              variant="outline"
              icon={iAsked ? 'cross' : 'clock'}
              label={t(iAsked ? 'pool.moreTime.stop' : 'pool.moreTime.ask')}
              busy={ask.busy}
              onPress={() => ask.run(stage, !iAsked)}
            />
            <Notice tone="danger" text={ask.error} />
          </>
        )}
      </Column>
    </Section>
  );
}
