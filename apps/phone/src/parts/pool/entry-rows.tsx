import type { PoolState } from '@crop-pool/client';
import { UNKNOWN, type Grade } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../hooks';
import { Row } from '../../ui';
import { usePool } from './use-pool';

interface Entry {
  qtyKg: number;
  grade: Grade;
}

/** The farmer's own entry: as the pool verified it or, until then, as this phone holds it. */
export function entryOf({ view, opening }: PoolState): Entry | null {
  const { qtyKg, grade } = view?.myEntry ?? {};
  if (qtyKg && grade && grade !== UNKNOWN) return { qtyKg, grade };
  return opening?.status === 'stored' ? opening : null;
}

export function EntryRows(): ReactElement | null {
  const { t, format } = useTexts();
  const { pool } = usePool();
  const entry = entryOf(pool);
  const { bagKg } = pool.terms;
  if (!entry) return null;
  return (
    <View>
      <Row
        icon="scale"
        label={t('seal.weight')}
        note={bagKg ? format.bags(entry.qtyKg, bagKg) : undefined}
        figure={format.kg(entry.qtyKg)}
      />
      <Row icon="star" label={t('seal.ownGrade')} figure={entry.grade} />
    </View>
  );
}
