import { ownEntry, stageOf } from '@crop-pool/client';
import { useDraft, useT } from '../../hooks';
import { Refusals } from '../../parts/outbox/action-status';
import { BackToPool, PoolPage } from '../../parts/pool/pool-page';
import { poolRoute } from '../../parts/pool/pool-route';
import { Empty } from '../../ui';
import { SealForm } from './seal-form';
import { SealedPage } from './sealed-page';

export const SealScreen = poolRoute(function SealPage({ pool, outbox }) {
  const t = useT();
  const [isChanging, setChanging] = useDraft('isChanging', false);
  const entry = ownEntry(pool, outbox);
  if (stageOf(pool) === 'seal' && (!entry || isChanging)) {
    return <SealForm pool={pool} outbox={outbox} replace={isChanging} onClose={() => setChanging(false)} />;
  }
  if (entry)
    return <SealedPage pool={pool} outbox={outbox} entry={entry} onChange={() => setChanging(true)} />;
  return (
    <PoolPage pool={pool} title={t('pool.myEntry')} action={<BackToPool poolId={pool.id} />}>
      <Empty icon="clock" title={t('seal.closedTitle')} text={t('seal.closedText')} />
      <Refusals outbox={outbox} kinds={['seal']} />
    </PoolPage>
  );
});
