import { isWordAt, PHRASE_WORDS } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useSecretScreen, useTexts } from '../../hooks';
import type { StepProps } from '../../parts/words/step';
import { WORD_INPUT } from '../../parts/words/word-input';
import { Button, Field, Screen, Text } from '../../ui';

const THIRD = PHRASE_WORDS / 3;

/** One word from each third, so that a list that was only half copied is caught. */
export function pickPositions(): number[] {
  return [0, 1, 2].map((third) => third * THIRD + Math.floor(Math.random() * THIRD));
}

interface ConfirmStepProps extends StepProps {
  phrase: string;
  positions: number[];
}

export function ConfirmStep({ phrase, positions, onNext, ...screen }: ConfirmStepProps): ReactElement {
  const { t } = useTexts();
  const { control, formState, handleSubmit, setFocus } = useForm({
    defaultValues: { typed: positions.map(() => '') },
  });
  const submit = (): void => void handleSubmit(onNext)();
  useSecretScreen();
  return (
    <Screen
      {...screen}
      title={t('onboarding.confirm.title')}
      action={<Button label={t('common.continue')} onPress={submit} />}
    >
      <Text>{t('onboarding.confirm.intro')}</Text>
      {positions.map((position, index) => (
        <Controller
          key={position}
          control={control}
          name={`typed.${index}`}
          rules={{ validate: (typed) => isWordAt(typed, phrase, position) }}
          render={({ field, fieldState }) => (
            <Field
              {...WORD_INPUT}
              ref={field.ref}
              label={t('onboarding.confirm.word', { number: position + 1 })}
              error={fieldState.invalid ? t('onboarding.confirm.wrong', { number: position + 1 }) : null}
              figure
              enterKeyHint="next"
              value={field.value}
              onChangeText={field.onChange}
              onSubmitEditing={index + 1 < positions.length ? () => setFocus(`typed.${index + 1}`) : submit}
            />
          )}
        />
      ))}
      {formState.isSubmitted && (
        <Button variant="text" icon="eye" label={t('onboarding.confirm.showAgain')} onPress={screen.onBack} />
      )}
    </Screen>
  );
}
