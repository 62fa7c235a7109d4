import { isOwed } from '@crop-pool/client';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTexts } from '../../hooks';
import { openInvite, openPage } from '../../parts/pool/pool-page';
import { SendToBuyer } from '../../parts/pool/share-buttons';
import { STEP_LOOKS } from '../../parts/pool/steps';
import type { PoolProps } from '../../parts/pool/use-pool';
import { isOffered, ProposeButton } from '../../parts/proposals/propose';
import { WebPageButton } from '../../parts/web-pages';
import { Button } from '../../ui';

export const NEW_ROUND = { kind: 'new_round' } as const;

/** The pinned button. It is falsy while the farmer has only to wait, so that the screen leaves out its bar. */
export function useMainAction(props: PoolProps): ReactNode {
  const { t } = useTexts();
  const { id, view } = props.pool;
  const { step, may } = props.standing;

  function stepButton(): ReactNode {
    const { icon, page } = STEP_LOOKS[step];
    if (page) return <Button icon={icon} label={t(`pool.go.${page}`)} onPress={() => openPage(id, page)} />;
    if (step === 'update_app') return <WebPageButton page="home" />;
    if (step === 'not_created')
      return (
        <Button
          icon="plus"
          label={t('pool.makeAgain')}
          onPress={() => router.replace(`/create?like=${id}`)}
        />
      );
    if (step === 'sealed')
      return <Button icon="qr" label={t('invite.farmers')} onPress={() => openInvite(id)} />;
    if (step === 'await_bids' && view) return <SendToBuyer view={view} />;
    if (step === 'cancelled' && isOffered(props, NEW_ROUND)) return <ProposeButton proposal={NEW_ROUND} />;
    return null;
  }

  if (isOwed(step) || !may.weighUnheard) return stepButton();
  return (
    <Button
      variant={step === 'unheard' ? 'solid' : 'outline'}
      icon="scale"
      label={t('delivery.mine.record')}
      onPress={() => openPage(id, 'delivery')}
    />
  );
}
