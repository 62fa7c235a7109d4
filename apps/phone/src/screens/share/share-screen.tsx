import { myMember } from '@crop-pool/client';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLanguage, useT } from '../../hooks';
import { KeptFigure } from '../../parts/pool/kept-figure';
import { openPage, PoolPage } from '../../parts/pool/pool-page';
import { saleRoute, type SaleProps } from '../../parts/pool/pool-route';
import {
  PARTS,
  shareAmounts,
  shareSections,
  type ShareSection,
  type Part,
} from '../../parts/pool/share-lines';
import {
  Bar,
  Button,
  Footnote,
  Icon,
  makeStyles,
  Notice,
  Row,
  Section,
  size,
  space,
  Total,
  useColors,
  WideNote,
  type ColorName,
  type IconName,
} from '../../ui';

const KEYS: Record<Part, { icon: IconName; color: ColorName; ink: ColorName }> = {
  core: { icon: 'sack', color: 'action', ink: 'onAction' },
  premium: { icon: 'star', color: 'gilt', ink: 'cover' },
  transport: { icon: 'truck', color: 'rule', ink: 'ink' },
};

function MyShare(sale: SaleProps): ReactElement {
  const { pool, share } = sale;
  const t = useT();
  const styles = useStyles();
  const colors = useColors();
  const language = useLanguage();
  const amounts = shareAmounts(sale, language);
  const { provisional } = share;
  return (
    <PoolPage
      pool={pool}
      title={t('share.title')}
      action={
        <Button icon="shieldCheck" label={t('check.title')} onPress={() => openPage(pool.id, 'check')} />
      }
    >
      <KeptFigure amount={amounts.kept} provisional={provisional} />
      {provisional && myMember(pool)?.confirmedKg === null && (
        <Notice tone="caution" icon="scale" text={t('share.unconfirmedMine')} />
      )}
      {share.deliveredKg === 0 && <Notice text={t('share.nothingCounted')} />}

      <View>
        <Bar
          height={space.xxl}
          whole={Number(share.totalMinor)}
          parts={PARTS.map((part) => ({ value: Number(share[part].amountMinor), color: KEYS[part].color }))}
        />
        {PARTS.map((part) => (
          <Row
            key={part}
            start={
              <View style={[styles.key, { backgroundColor: colors[KEYS[part].color] }]}>
                <Icon name={KEYS[part].icon} size={20} color={KEYS[part].ink} />
              </View>
            }
            label={t(`share.parts.${part}.name`)}
            figure={amounts[part]}
          >
            <WideNote text={t(`share.parts.${part}.note`)} />
          </Row>
        ))}
        <Total label={t('share.total')} note={t('share.totalNote')} figure={amounts.total} />
        <Row
          icon="file"
          label={t('payday.title')}
          note={t('payday.summary')}
          onPress={() => openPage(pool.id, 'payday')}
        />
      </View>
      {shareSections(sale, language).map((section) => (
        <LinesSection key={section.title} {...section} />
      ))}
    </PoolPage>
  );
}

function LinesSection({ title, lines, footnote }: ShareSection): ReactElement {
  return (
    <Section title={title}>
      {lines.map(({ total, note, ...line }, at) =>
        total ? (
          <Total key={at} {...line} />
        ) : (
          <Row key={at} {...line}>
            <WideNote text={note} />
          </Row>
        ),
      )}
      {footnote ? <Footnote text={footnote} /> : null}
    </Section>
  );
}

export const ShareScreen = saleRoute(MyShare, { title: 'share.title', notYet: 'share.notOpen' });

const useStyles = makeStyles(() => ({
  key: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: size.corner },
}));
