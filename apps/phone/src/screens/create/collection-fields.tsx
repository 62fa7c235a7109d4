import { COLLECTIONS, isolate, tidyText } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTexts } from '../../hooks';
import { Choice } from '../../ui';
import { FormField, FormFold } from './form-parts';
import { readFigures, type PoolForm } from './pool-form';

const UNDECIDED = 'undecided';

export function CollectionFields({ form }: { form: PoolForm }): ReactElement {
  const { t, format, language } = useTexts();
  const { onChange } = useController<PoolForm, 'collection'>({ name: 'collection' }).field;
  const { bagKg } = readFigures(form, language);
  const place = tidyText(form.place);
  const given = [
    bagKg.ok && bagKg.value && format.kg(bagKg.value),
    place && isolate(place, language),
    form.collection && t(`terms.collections.${form.collection}`),
  ].filter(Boolean);
  return (
    <FormFold
      names={['bagKg', 'place']}
      icon="sack"
      label={t('create.bagsAndCollection')}
      note={given.join(' · ') || t('create.optional')}
    >
      <FormField name="bagKg" label={t('terms.bagKg')} inputMode="numeric" unit={t('common.kgUnit')} />
      <FormField name="place" label={t('terms.place')} hint={t('create.placeHint')} figure={false} />
      <Choice
        label={t('terms.collection')}
        options={[
          ...COLLECTIONS.map((value) => ({ value, label: t(`terms.collections.${value}`) })),
          { value: UNDECIDED, label: t('create.undecided') },
        ]}
        value={form.collection ?? UNDECIDED}
        onChange={(value) => onChange(value === UNDECIDED ? null : value)}
      />
    </FormFold>
  );
}
