import { entryActions, pendingActions } from '@crop-pool/client';
import { UNKNOWN, type EntryStatus } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAction, useFarmer, useT } from '../../hooks';
import { OpeningNotice } from '../../parts/entry/opening-notice';
import { WithdrawEntry } from '../../parts/entry/withdraw-entry';
import { UnreceivedActions } from '../../parts/outbox/action-status';
import { entryOf, EntryRows } from '../../parts/pool/entry-rows';
import { BackToPool, PoolPage } from '../../parts/pool/pool-page';
import { poolRoute, Unavailable } from '../../parts/pool/pool-route';
import { Button, Column, Headline, Notice, Stamp } from '../../ui';
import { Restoring } from './restoring';

export const RevealScreen = poolRoute(function RevealPage({ pool, outbox }) {
  const t = useT();
  const farmer = useFarmer();
  const reveal = useAction(() => farmer.reveal(pool.id));
  const { view, opening } = pool;
  const status = view?.myEntry?.status;
  if (!status || status === UNKNOWN || (status === 'sealed' && view?.stage !== 'reveal')) {
    return <Unavailable pool={pool} title="pool.myEntry" notYet="reveal.notOpen" />;
  }

  const sent = pendingActions(outbox, pool.id, 'reveal').length > 0;
  const awaitsPhoto = !view?.myEntry?.photoStored;
  const owed = status === 'sealed' && !sent && !awaitsPhoto;
  const unsent = awaitsPhoto ? 'photo_awaited' : 'reveal_saved';
  if (owed && (!opening || opening.status === 'searching')) {
    return <Restoring pool={pool} searchedKg={opening?.searchedKg ?? 0} />;
  }
  const ready = owed && opening?.status === 'stored';
  const action = ready ? (
    <Button icon="unlock" label={t('reveal.action')} busy={reveal.busy} onPress={reveal.run} />
  ) : (
    <BackToPool poolId={pool.id} />
  );
  return (
    <PoolPage pool={pool} title={t('pool.myEntry')} action={action}>
      {status !== 'sealed' ? (
        <Verdict status={status} />
      ) : !owed ? (
        <Headline icon="send" title={t(`pool.steps.${unsent}.title`)} text={t(`pool.steps.${unsent}.text`)} />
      ) : ready ? (
        <Headline icon="unlock" title={t('pool.steps.reveal.title')} text={t('reveal.ready')} />
      ) : (
        <Headline
          icon="search"
          title={t('pool.steps.opening_not_found.title')}
          text={t('pool.steps.opening_not_found.text')}
        />
      )}
      <Notice tone="danger" text={reveal.error} />
      <Notice text={view?.myEntry?.withdrawnReason === 'photo_refused' ? t('reveal.photoRefused') : null} />
      <UnreceivedActions outbox={entryActions(outbox)} />
      {!owed && <OpeningNotice pool={pool} outbox={outbox} />}
      <View>
        <EntryRows entry={entryOf(pool)} bagKg={pool.terms.bagKg} />
        <WithdrawEntry pool={pool} outbox={outbox} />
      </View>
    </PoolPage>
  );
});

function Verdict({ status }: { status: Exclude<EntryStatus, 'sealed'> }): ReactElement {
  const t = useT();
  const verified = status === 'revealed';
  return (
    <Column gap="sm">
      <Headline
        icon={verified ? 'unlock' : 'eye'}
        title={t(`pool.steps.${verified ? 'revealed' : 'watching'}.title`)}
        text={t(`reveal.status.${status}`)}
      />
      {(verified || status === 'rejected') && (
        <Stamp large kind={verified ? 'recorded' : 'refused'} label={t(`pool.stamps.${status}`)} />
      )}
    </Column>
  );
}
