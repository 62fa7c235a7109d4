import { formatPercent, GRADES, isWeakEstimate } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { useTexts } from '../../hooks';
import type { LotProps } from '../../parts/pool/use-pool';
import { Bar, Footnote, Row, Section, Total } from '../../ui';

export function GradeMix({ lot: { gradeMixKg, totalKg, rows } }: Pick<LotProps, 'lot'>): ReactElement {
  const { t, format, language } = useTexts();
  const grades = gradeMixKg.ungraded > 0 ? ([...GRADES, 'ungraded'] as const) : GRADES;
  return (
    <Section title={t('pool.mix.title')}>
      {grades.map((grade) => (
        <Row
          key={grade}
          label={t(grade === 'ungraded' ? 'pool.mix.ungraded' : 'pool.mix.grade', {
            grade,
            percent: formatPercent({ numerator: gradeMixKg[grade], denominator: totalKg }, language),
          })}
          figure={format.kg(gradeMixKg[grade])}
        >
          <Bar whole={totalKg} parts={[{ value: gradeMixKg[grade], color: 'action' }]} />
        </Row>
      ))}
      <Total label={t('pool.mix.total')} figure={format.kg(totalKg)} />
      <Footnote text={t(isWeakEstimate(rows.length) ? 'pool.mix.weakNote' : 'pool.mix.note')} />
    </Section>
  );
}
