import type { PoolState } from '@crop-pool/client';
import { LIMITS } from '@crop-pool/core';
import { useState, type ReactElement } from 'react';
import { useAction, useFarmer, useTexts } from '../../hooks';
import { PoolPage } from '../../parts/pool/pool-page';
import { Button, Field, Notice, Progress, useKgField } from '../../ui';

/** The entry was sealed on another phone, and this one is searching for its weight. */
export function Restoring({ pool }: { pool: PoolState }): ReactElement {
  const { t, format } = useTexts();
  const farmer = useFarmer();
  const searchedKg = pool.opening?.status === 'searching' ? pool.opening.searchedKg : 0;
  const qtyKg = useKgField('guessKg');
  const [wrongKg, setWrongKg] = useState<number>();
  const guess = useAction(async () => {
    const kg = qtyKg.submit();
    if (kg !== null && !(await farmer.guessQuantity(pool.id, kg))) setWrongKg(kg);
  });
  return (
    <PoolPage
      title={t('pool.myEntry')}
      action={
        <Button icon="search" label={t('reveal.restoring.action')} busy={guess.busy} onPress={guess.run} />
      }
    >
      <Notice icon="search" title={t('pool.steps.restoring.title')} text={t('reveal.restoring.text')} />
      <Progress
        value={searchedKg / LIMITS.qtyKg}
        label={t('reveal.restoring.progress', { kg: format.kg(searchedKg) })}
      />
      <Field
        {...qtyKg.field}
        label={t('reveal.restoring.quantity')}
        hint={t('reveal.restoring.hint')}
        error={qtyKg.value === wrongKg ? t('reveal.restoring.wrong') : (qtyKg.field.error ?? guess.error)}
        onSubmitEditing={() => guess.run()}
      />
    </PoolPage>
  );
}
