import { isWaiting, pendingActions, stageOf } from '@crop-pool/client';
import { useT } from '../../hooks';
import { UnreceivedActions } from '../../parts/outbox/action-status';
import { entryOf, EntryRows } from '../../parts/pool/entry-rows';
import { BackToPool, PoolPage } from '../../parts/pool/pool-page';
import { poolRoute } from '../../parts/pool/pool-route';
import { Empty, Headline, Notice, Stamp } from '../../ui';
import { SealForm } from './seal-form';

export const SealScreen = poolRoute(function SealPage({ pool, outbox }) {
  const t = useT();
  const [queued] = pendingActions(outbox, pool.id, 'seal');
  const sealed = Boolean(pool.view?.myEntry) || (queued !== undefined && !isWaiting(queued));
  const open = stageOf(pool) === 'seal';
  if (open && !sealed && !queued) return <SealForm pool={pool} outbox={outbox} />;

  const { opening } = pool;
  return (
    <PoolPage pool={pool} title={t('pool.myEntry')} action={<BackToPool poolId={pool.id} />}>
      {sealed ? (
        <>
          <Headline
            icon="lock"
            title={t('pool.steps.sealed.title')}
            text={t(open ? 'pool.steps.sealed.text' : 'seal.ended')}
          />
          <Stamp large label={t('pool.stamps.sealed')} />
        </>
      ) : queued ? (
        <Headline
          icon="send"
          title={t('pool.steps.seal_saved.title')}
          text={t('pool.steps.seal_saved.text')}
        />
      ) : (
        <Empty icon="clock" title={t('seal.closedTitle')} text={t('seal.closedText')} />
      )}
      <UnreceivedActions outbox={outbox.filter(({ kind }) => kind === 'seal')} />
      {(sealed || queued) && <EntryRows entry={entryOf(pool)} />}
      {open && opening?.status === 'stored' && (
        <Notice
          icon="unlock"
          tone={opening.autoReveal ? 'info' : 'caution'}
          text={t(opening.autoReveal ? 'seal.willOpen' : 'seal.autoRevealOff')}
        />
      )}
    </PoolPage>
  );
});
