import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KeptFigure } from '../../parts/payout/kept-figure';
import { Lines, LineSections } from '../../parts/payout/lines';
import type { Payout } from '../../parts/payout/payout';
import { payoutRoute, type PayoutProps } from '../../parts/payout/payout-route';
import {
  bidRecordSections,
  PARTS,
  roundingLines,
  shareAmounts,
  type Part,
} from '../../parts/payout/share-lines';
import { isChangeProposed } from '../../parts/payout/status';
import { inputSections, workingLines } from '../../parts/payout/working';
import { openPage, PoolPage } from '../../parts/pool/pool-page';
import { useRestoreNotices } from '../../parts/pool/restore-notices';
import { Bar, Button, Column, Fold, Icon, Notice, Row, space, square, useColors } from '../../ui';
import type { ColorName, IconName } from '../../ui';

const LEGEND: Record<Part, { icon: IconName; color: ColorName; ink: ColorName }> = {
  core: { icon: 'sack', color: 'action', ink: 'onAction' },
  premium: { icon: 'star', color: 'gilt', ink: 'cover' },
  transport: { icon: 'truck', color: 'rule', ink: 'ink' },
};

function MyShare(payout: PayoutProps): ReactElement {
  const { t, pool, own } = payout;
  const restore = useRestoreNotices(payout.view);
  return (
    <PoolPage
      title={t('share.title')}
      action={<Button icon="coins" label={t('payday.title')} onPress={() => openPage(pool.id, 'payday')} />}
    >
      <KeptFigure {...payout} />
      {restore.earlierSheet}
      {own.mine.deliveredKg === 0 && !own.mine.heldBack && !isChangeProposed(payout.view) && (
        <Notice text={t('share.nothingCounted')} />
      )}
      <View>
        <Parts {...payout} />
        <Row icon="shieldCheck" label={t('check.title')} onPress={() => openPage(pool.id, 'check')} />
        <Fold icon="info" label={t('share.walk.title')}>
          <Column gap="lg">
            <Lines lines={workingLines(payout)} />
            <LineSections sections={inputSections(payout)} />
          </Column>
        </Fold>
      </View>
      <LineSections sections={bidRecordSections(payout)} />
    </PoolPage>
  );
}

function Parts(payout: Payout): ReactElement {
  const { t } = payout;
  const colors = useColors();
  const { mine } = payout.own;
  const amounts = shareAmounts(payout);
  const total = { label: t('share.total'), figure: amounts.total, total: true };
  return (
    <>
      <Bar
        height={space.lg}
        whole={Number(mine.totalMinor)}
        parts={PARTS.map((part) => ({ value: Number(mine[part].amountMinor), color: LEGEND[part].color }))}
      />
      {PARTS.map((part) => (
        <Row
          key={part}
          start={
            <View style={[square(32), { backgroundColor: colors[LEGEND[part].color] }]}>
              <Icon name={LEGEND[part].icon} size={20} color={LEGEND[part].ink} />
            </View>
          }
          label={t(`share.parts.${part}.name`)}
          note={part === 'transport' ? t('share.parts.transport.note') : undefined}
          figure={amounts[part]}
        />
      ))}
      <Lines lines={[...roundingLines(payout), total]} />
    </>
  );
}

export const ShareScreen = payoutRoute(MyShare, 'share.title');
