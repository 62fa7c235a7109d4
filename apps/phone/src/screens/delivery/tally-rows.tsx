import { doubtfulBags, GRAMS_PER_KG, sumTally, type Tally } from '@crop-pool/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../hooks';
import { Row, Total } from '../../ui';
import { ReadingDialog } from './reading-dialog';
import { useScaleText } from './use-scale';

interface TallyRowsProps {
  tally: Tally;
  onChange(tally: Tally): void;
}

/** The sum, worked out line by line. */
export function TallySum({ tally, onChange }: TallyRowsProps): ReactElement {
  const { t, format } = useTexts();
  const scaleText = useScaleText();
  const [weighingEmpty, setWeighingEmpty] = useState(false);
  const { scaleGrams, emptyBagsGrams, cropGrams, cropKg } = sumTally(tally);
  const kg = format.kg(cropKg);
  const number = format.count(tally.bagsGrams.length);
  return (
    <View>
      <Row label={t('delivery.tally.all', { number })} value={scaleText(scaleGrams)} />
      <Row
        label={t('delivery.tally.lessEmpty')}
        {...(emptyBagsGrams > 0 && {
          note: t('delivery.tally.each', { kg: scaleText(tally.emptyBagGrams) }),
          value: scaleText(emptyBagsGrams),
        })}
        onPress={() => setWeighingEmpty(true)}
      />
      <Total
        label={t('delivery.mine.title')}
        note={
          cropGrams % GRAMS_PER_KG ? t('delivery.rounded', { exact: scaleText(cropGrams), kg }) : undefined
        }
        figure={kg}
      />
      {weighingEmpty && (
        <ReadingDialog
          title={t('delivery.tally.emptyBag')}
          removable={tally.emptyBagGrams > 0}
          onChange={(emptyBagGrams) => onChange({ ...tally, emptyBagGrams })}
          onClose={() => setWeighingEmpty(false)}
        />
      )}
    </View>
  );
}

/** Each bag, the latest first. A tap corrects one or takes it out. */
export function TallyBags({ tally, onChange }: TallyRowsProps): ReactElement {
  const { t, format } = useTexts();
  const scaleText = useScaleText();
  const [editedAt, setEditedAt] = useState<number>();
  const isDoubtful = doubtfulBags(tally);
  const nameAt = (at: number): string => t('delivery.tally.bag', { number: format.count(at + 1) });
  const replaceBag = (newGrams: number): void => {
    const bagsGrams = tally.bagsGrams.map((grams, at) => (at === editedAt ? newGrams : grams));
    onChange({ ...tally, bagsGrams: bagsGrams.filter((grams) => grams > 0) });
  };
  const rows = tally.bagsGrams.map((grams, at) => (
    <Row
      key={at}
      label={nameAt(at)}
      figure={scaleText(grams)}
      {...(isDoubtful[at]
        ? { icon: 'warning', tone: 'danger', note: t('delivery.tally.doubtful') }
        : { icon: 'sack' })}
      onPress={() => setEditedAt(at)}
    />
  ));
  return (
    <View>
      {rows.reverse()}
      {editedAt !== undefined && (
        <ReadingDialog
          title={nameAt(editedAt)}
          removable
          onChange={replaceBag}
          onClose={() => setEditedAt(undefined)}
        />
      )}
    </View>
  );
}
