import { hasEnded, isOwed } from '@crop-pool/client';
import { takesDecisions } from '@crop-pool/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../hooks';
import { openInvite, openPage } from '../../parts/pool/pool-page';
import { CopyCodeAndLink } from '../../parts/pool/share-buttons';
import { TermRows } from '../../parts/pool/terms';
import type { PoolProps } from '../../parts/pool/use-pool';
import { isOffered, ProposeButton } from '../../parts/proposals/propose';
import { Button, CodeText, Column, Fold, Inline, Row, space } from '../../ui';
import { LeavePool } from './leave-pool';
import { NEW_ROUND } from './main-action';
import { mayAskForTime, MoreTime } from './more-time';
import { Roster } from './roster';
import { PageLinks } from './page-links';

/** The rest of the pool's page, a row for each subject. */
export function PoolDetails(props: PoolProps): ReactElement | null {
  const { t } = useTexts();
  const { pool, standing, nowMs } = props;
  const { id, view, terms } = pool;
  const { step, isOut, may } = standing;
  if (isOut && step !== 'watching') return null;

  const termsFold = (
    <Fold icon="file" label={t('terms.title')}>
      <TermRows terms={terms} />
    </Fold>
  );
  if (!view) return termsFold;

  // A cancelled pool offers another buyer as its main button.
  const offersNewRound = step !== 'cancelled' && isOffered(props, NEW_ROUND);
  const mayCorrectSums = step === 'settled' && takesDecisions(view, nowMs);
  return (
    <>
      {may.inviteFarmers && (
        <Inline style={{ flexWrap: 'nowrap' }}>
          <View style={{ flex: 1 }}>
            <Row
              icon="qr"
              label={t('join.code')}
              end={<CodeText code={view.code} />}
              onPress={() => openInvite(id)}
            />
          </View>
          <CopyCodeAndLink view={view} iconOnly />
        </Inline>
      )}
      {may.weighUnheard && isOwed(step) && (
        <Row icon="scale" label={t('delivery.mine.record')} onPress={() => openPage(id, 'delivery')} />
      )}
      {step === 'await_bids' && (
        <Row icon="phone" label={t('bids.phoned.add')} onPress={() => openPage(id, 'phoned-bid')} />
      )}
      {hasEnded(view) && (
        <Row
          icon="plus"
          label={t('create.sellAgain')}
          note={t('create.sellAgainNote')}
          onPress={() => router.navigate(`/create?like=${id}`)}
        />
      )}
      <PageLinks {...props} view={view} />
      <Roster poolId={id} />
      {termsFold}
      {(mayAskForTime(props) || mayCorrectSums || offersNewRound || may.leave) && (
        <Fold icon="flag" label={t('pool.trouble')}>
          <Column gap="sm" style={{ paddingTop: space.md }}>
            <MoreTime view={view} />
            {mayCorrectSums && (
              <>
                <Button icon="coins" label={t('payday.agree.title')} onPress={() => openPage(id, 'payday')} />
                <Button
                  icon="scale"
                  label={t('delivery.mine.correct')}
                  onPress={() => openPage(id, 'delivery')}
                />
              </>
            )}
            {offersNewRound && <ProposeButton proposal={NEW_ROUND} />}
            {may.leave && <LeavePool poolId={id} mayRejoin={may.seal} />}
          </Column>
        </Fold>
      )}
    </>
  );
}
