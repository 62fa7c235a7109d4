import { isWaiting, pendingActions, stageOf } from '@crop-pool/client';
import { useT } from '../hooks';
import { Headline } from '../pool/headline';
import { BackToPool, PoolPage } from '../pool/pool-page';
import { poolRoute } from '../pool/pool-route';
import { Unreceived } from '../pool/queued';
import { Empty, Notice, Stamp } from '../ui';
import { entryOf, EntryRows } from './entry-rows';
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
      <Unreceived outbox={outbox.filter(({ kind }) => kind === 'seal')} />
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
