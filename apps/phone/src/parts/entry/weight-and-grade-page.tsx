import { GRADES, type Grade } from '@crop-pool/core';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import { useTexts } from '../../hooks';
import { inputText } from '../../i18n';
import { Button, Choice, Column, Field, Inline, Screen, type ScreenProps } from '../../ui';
import { BagsDialog } from './bags-dialog';
import type { EntryDraft } from './use-entry-draft';

interface WeightAndGradeProps extends Pick<ScreenProps, 'subtitle' | 'onBack'> {
  draft: EntryDraft;
  bagKg: number | null;
  notice?: ReactNode;
  onDone(): void;
}

export function WeightAndGradePage({
  draft,
  bagKg,
  notice,
  onDone,
  ...screen
}: WeightAndGradeProps): ReactElement {
  const { t, format } = useTexts();
  const scroll = useRef<ScrollView>(null);
  const [isCountingBags, setCountingBags] = useState(false);
  const [submitted, setSubmitted] = useState(false);
  const { typed, weight, photoUri, change } = draft;

  function submit(): void {
    setSubmitted(true);
    Keyboard.dismiss();
    if (!weight.ok) scroll.current?.scrollTo({ y: 0 });
    else if (!typed.grade) scroll.current?.scrollToEnd();
    else onDone();
  }

  const action = photoUri ? (
    <Button label={t('common.continue')} onPress={submit} />
  ) : (
    <Button icon="camera" label={t('seal.photo.take')} onPress={submit} />
  );
  return (
    <Screen {...screen} title={t('pool.myEntry')} scrollRef={scroll} action={action}>
      {notice}
      <Column gap="sm">
        <Field
          figure
          label={t('seal.quantity')}
          unit={t('common.kgUnit')}
          inputMode="numeric"
          autoComplete="off"
          value={typed.kgText}
          onChangeText={(kgText) => change({ kgText })}
          echo={weight.ok ? (bagKg ? format.bags(weight.value, bagKg) : format.kg(weight.value)) : null}
          error={submitted && !weight.ok ? inputText(t, weight) : null}
        />
        <Inline>
          <Button icon="sack" label={t('seal.bags.open')} onPress={() => setCountingBags(true)} />
        </Inline>
      </Column>
      <Choice<Grade>
        segmented
        label={t('seal.grade')}
        options={GRADES.map((value) => {
          const meaning = t(`seal.grades.${value}`);
          return {
            value,
            label: value,
            note: meaning,
            spokenLabel: t('seal.spokenGrade', { grade: value, meaning }),
          };
        })}
        value={typed.grade}
        onChange={(grade) => change({ grade })}
        error={submitted && !typed.grade ? t('seal.gradeMissing') : null}
      />
      {isCountingBags && (
        <BagsDialog
          bagKg={bagKg}
          onTotal={(qtyKg, eachKg) => change({ kgText: String(qtyKg), bagKg: eachKg })}
          onClose={() => setCountingBags(false)}
        />
      )}
    </Screen>
  );
}
