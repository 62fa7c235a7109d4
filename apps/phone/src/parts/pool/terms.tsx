import { OPEN_STAGES, type PoolTerms } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { useTexts } from '../../hooks';
import { Fold, Row, Section, STAGE_ICONS } from '../../ui';
import { collectionText } from './share-messages';

export function Terms({ terms }: { terms: PoolTerms }): ReactElement {
  const { t } = useTexts();
  return (
    <Section title={t('terms.title')}>
      <TermRows terms={terms} />
    </Section>
  );
}

export function TermRows({ terms }: { terms: PoolTerms }): ReactElement {
  const { t, format } = useTexts();
  const { bagKg, collectionPlace } = terms;
  const carrier = collectionText(t, terms);
  return (
    <>
      <Row icon="star" label={t('terms.premium')} figure={format.percentBp(terms.premiumRateBp)} />
      <Row
        icon="truck"
        label={t('terms.lotTransport')}
        note={carrier}
        figure={format.money(terms.transportMinor, terms)}
      />
      {collectionPlace && <Row icon="place" label={t('terms.place')} value={collectionPlace} />}
      {bagKg && <Row icon="sack" label={t('terms.bagKg')} figure={format.kg(bagKg)} />}
      <Row icon="people" label={t('terms.expected')} figure={format.count(terms.expectedFarmers)} />
      <Fold icon="calendar" label={t('terms.schedule')}>
        {OPEN_STAGES.map((stage) => (
          <Row
            key={stage}
            icon={STAGE_ICONS[stage]}
            label={t(`stages.${stage}`)}
            value={format.dateTime(terms.deadlinesMs[stage])}
          />
        ))}
      </Fold>
    </>
  );
}
