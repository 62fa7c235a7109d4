import { OPEN_STAGES, type PoolTerms } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { useFormat, useT } from '../../hooks';
import { Row, Section, STAGE_ICONS } from '../../ui';

export function Terms({ terms }: { terms: PoolTerms }): ReactElement {
  const t = useT();
  const format = useFormat();
  return (
    <>
      <Section title={t('terms.title')}>
        <Row
          icon="star"
          label={t('terms.premium')}
          note={t('terms.premiumNote')}
          figure={format.percentBp(terms.premiumRateBp)}
        />
        <Row
          icon="truck"
          label={t('terms.transport')}
          note={t('terms.transportNote')}
          figure={format.money(terms.transportMinor, terms)}
        />
        <Row icon="people" label={t('terms.expected')} figure={format.count(terms.expectedFarmers)} />
      </Section>
      <Section title={t('terms.schedule')}>
        {OPEN_STAGES.map((stage) => (
          <Row
            key={stage}
            icon={STAGE_ICONS[stage]}
            label={t(`stages.${stage}`)}
            value={format.dateTime(terms.deadlinesMs[stage])}
          />
        ))}
      </Section>
    </>
  );
}
