import { fields, LIMITS, sumTally, type Tally } from '@crop-pool/core';
import { useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import * as z from 'zod';
import { useAction, useSavedDraft, useTexts } from '../../hooks';
import { PoolPage } from '../../parts/pool/pool-page';
import { Button, Dialog, Field, Notice } from '../../ui';
import { TallyBags, TallySum } from './tally-rows';
import { useRecord } from './use-record';
import { useScaleField, useScaleText } from './use-scale';
import { backToDelivery, weighingRoute } from './weighing-route';
import { useWarningForMyWeight, WeightWarning } from './weight-warning';

const savedTally = z.object({ bagsGrams: z.array(fields.count), emptyBagGrams: fields.count });
const NO_BAGS: Tally = { bagsGrams: [], emptyBagGrams: 0 };

/** Adds up bags as they come off the scale. The list stays after saving, so that a correction changes only one bag. */
export const TallyScreen = weighingRoute(function TallyPage({ pool, view }) {
  const { t, format } = useTexts();
  const scaleText = useScaleText();
  const record = useRecord(view);
  const { value: tally, set: setTally } = useSavedDraft(
    `tally:${pool.id}:${view.round}`,
    savedTally,
    NO_BAGS,
  );
  const bag = useScaleField('bag');
  const input = useRef<TextInput>(null);
  const [warned, setWarned] = useState(false);
  const bagCount = tally.bagsGrams.length;
  const nameOfBag = (number: number): string => t('delivery.tally.bag', { number: format.count(number) });
  // Shown under the field, since the keyboard covers the list.
  const lastBag = bagCount > 0 ? `${nameOfBag(bagCount)} · ${scaleText(tally.bagsGrams.at(-1) ?? 0)}` : null;
  const { cropKg } = sumTally(tally);
  const warning = useWarningForMyWeight(pool)(cropKg);
  const isTooLarge = cropKg > LIMITS.qtyKg;
  const save = useAction(() => {
    setWarned(false);
    return record(cropKg).then(() => backToDelivery(pool.id));
  });

  function add(): void {
    input.current?.focus();
    const grams = bag.value ?? bag.submit();
    if (grams === null) return;
    if (grams > 0) setTally({ ...tally, bagsGrams: [...tally.bagsGrams, grams] });
    bag.setText('');
  }

  function finish(): void {
    Keyboard.dismiss();
    if (warning) setWarned(true);
    else save.run();
  }

  // One button, so that a bag that is typed but not added can never be left out of the sum.
  const action =
    bag.field.value || bagCount === 0 ? (
      <Button icon="plus" label={t('delivery.tally.add')} onPress={add} />
    ) : (
      <Button
        icon="scale"
        label={t('delivery.tally.save', { kg: format.kg(cropKg) })}
        busy={save.busy}
        disabled={isTooLarge}
        onPress={finish}
      />
    );
  return (
    <PoolPage title={t('delivery.tally.title')} action={action}>
      <Field
        {...bag.field}
        {...(!bag.field.value && { error: null, echo: lastBag })}
        ref={input}
        label={nameOfBag(bagCount + 1)}
        hint={bagCount === 0 ? t('delivery.tally.hint') : undefined}
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        blurOnSubmit={false}
        onSubmitEditing={add}
      />
      <Notice
        tone="danger"
        text={isTooLarge ? t('input.too_large', { detail: format.kg(LIMITS.qtyKg) }) : save.error}
      />
      {bagCount > 0 && <TallySum tally={tally} onChange={setTally} />}
      <TallyBags tally={tally} onChange={setTally} />
      {warned && (
        <Dialog
          title={t('delivery.mine.title')}
          closeLabel={t('delivery.retype')}
          onClose={() => setWarned(false)}
        >
          <WeightWarning text={warning} kg={cropKg} busy={save.busy} onSave={save.run} />
        </Dialog>
      )}
    </PoolPage>
  );
});
