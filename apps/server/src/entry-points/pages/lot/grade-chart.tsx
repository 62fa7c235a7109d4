import { apportion, formatPercent, GRADES, isWeakEstimate } from '@crop-pool/core';
import type { VNode } from 'preact';
import type { Grades } from '../../../sale/views/buyer-view';
import { Bar, Figure, Notice } from '../ui/parts';
import { useVisit } from '../shared/visit';

/** In whole percents and never in kg, since a grade that holds one sack would give away one farmer's quantity. */
export function GradeChart({ grades: { mixKg, farmerCount } }: { grades: Grades }): VNode {
  const { t, locale } = useVisit();
  const grades = mixKg.ungraded > 0 ? ([...GRADES, 'ungraded'] as const) : GRADES;
  const weights = grades.map((grade) => BigInt(mixKg[grade]));
  const percents = apportion(100n, weights).map(({ amountMinor }) => Number(amountMinor));
  const percentText = (numerator: number): string => formatPercent({ numerator, denominator: 100 }, locale);

  return (
    <section class="tight">
      <h2>{t('pages.grades.title')}</h2>
      <ul class="chart">
        {grades.map((grade, at) => {
          const percent = percents[at] ?? 0;
          return (
            <li>
              <div class="line">
                <span>
                  {grade === 'ungraded' ? t('pages.grades.ungraded') : t('pages.grades.grade', { grade })}{' '}
                  <small>{t(`pages.grades.scale.${grade}`)}</small>
                </span>{' '}
                <Figure>
                  {percent === 0 && mixKg[grade] > 0 ? `<${percentText(1)}` : percentText(percent)}
                </Figure>
              </div>
              <Bar percent={percent} muted={grade === 'ungraded'} />
            </li>
          );
        })}
      </ul>
      <p class="note">{t('pages.grades.note')}</p>
      {isWeakEstimate(farmerCount) && <Notice tone="caution">{t('pages.grades.weak')}</Notice>}
    </section>
  );
}
