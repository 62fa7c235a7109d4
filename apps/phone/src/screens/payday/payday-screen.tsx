import { myReceived } from '@crop-pool/client';
import { takesDecisions } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDraft, useFarmer } from '../../hooks';
import { Refusals, SentStamp } from '../../parts/outbox/action-status';
import { KeptFigure } from '../../parts/payout/kept-figure';
import { payoutRoute, type PayoutProps } from '../../parts/payout/payout-route';
import { PoolPage } from '../../parts/pool/pool-page';
import { useRestoreNotices } from '../../parts/pool/restore-notices';
import { Proposals } from '../../parts/proposals/proposals';
import { Button, Column, Row, space } from '../../ui';
import { AgreeDialog } from './agree-dialog';
import { PapersDialog } from './papers-dialog';
import { ReceivedDialog } from './received-dialog';
import { SheetList } from './sheet-list';

const DIALOGS = { agree: AgreeDialog, papers: PapersDialog, received: ReceivedDialog };

function Payday(payout: PayoutProps): ReactElement {
  const { t, money, pool, outbox, view, own } = payout;
  const restore = useRestoreNotices(view);
  const mayAgree = takesDecisions(view, useFarmer().serverNowMs());
  const [open, setOpen] = useDraft<keyof typeof DIALOGS | null>('dialog', null);
  const OpenDialog = open && DIALOGS[open];
  const { receivedMinor, waiting } = myReceived(pool, outbox);
  const awaitsMoney = receivedMinor === null && !own.mine.heldBack && own.mine.toPayMinor > 0n;
  const papers = { icon: 'share', label: t('payday.papers'), onPress: () => setOpen('papers') } as const;

  const header = (
    <Column gap="lg" style={{ paddingTop: space.lg }}>
      <Proposals kinds={['payout', 'correction']} />
      <KeptFigure {...payout} />
      {restore.earlierSheet}
      <Refusals kinds={['markReceived', 'back']} />
      <View>
        {receivedMinor !== null && (
          <Row
            icon="check"
            label={t('payday.received.amount', { amount: money(receivedMinor) })}
            onPress={() => setOpen('received')}
          >
            {waiting && <SentStamp waiting />}
          </Row>
        )}
        {awaitsMoney && <Row {...papers} />}
        {mayAgree && (
          <Row
            icon="people"
            label={t('payday.agree.title')}
            note={t('payday.agree.note')}
            onPress={() => setOpen('agree')}
          />
        )}
      </View>
    </Column>
  );
  return (
    <PoolPage
      title={t('payday.title')}
      scroll={false}
      action={
        awaitsMoney ? (
          <Button icon="check" label={t('payday.received.mark')} onPress={() => setOpen('received')} />
        ) : (
          <Button {...papers} />
        )
      }
    >
      <SheetList {...payout} header={header} />
      {OpenDialog && <OpenDialog {...payout} onClose={() => setOpen(null)} />}
    </PoolPage>
  );
}

export const PaydayScreen = payoutRoute(Payday, 'payday.title');
