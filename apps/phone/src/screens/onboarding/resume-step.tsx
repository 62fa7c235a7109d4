import { useState, type ReactElement } from 'react';
import { useAction, useDevice, useSecretScreen, useTexts } from '../../hooks';
import { WORD_INPUT } from '../../parts/words/word-input';
import { Button, Field, Screen, Text } from '../../ui';

interface ResumeStepProps {
  alias: string;
  onBack(): void;
  onResumed(phrase: string): void;
  onGiveUp(): void;
}

/** Gives half-copied words back only to whoever has the paper. */
export function ResumeStep({ alias, onBack, onResumed, onGiveUp }: ResumeStepProps): ReactElement {
  const { t } = useTexts();
  const device = useDevice();
  const [typed, setTyped] = useState('');
  const resume = useAction(() => device.resumeNewcomer(alias, typed).then(onResumed));
  useSecretScreen();

  function fault(): string | null {
    if (resume.code === 'other_identity') return t('onboarding.confirm.wrong', { number: 1 });
    return resume.code === 'locked_out' ? t('onboarding.resume.closed') : resume.error;
  }

  return (
    <Screen
      title={alias}
      onBack={onBack}
      action={<Button label={t('common.continue')} onPress={resume.run} />}
    >
      <Text>{t('onboarding.resume.intro')}</Text>
      <Field
        {...WORD_INPUT}
        label={t('onboarding.confirm.word', { number: 1 })}
        error={fault()}
        figure
        enterKeyHint="next"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => resume.run()}
      />
      <Button variant="text" label={t('onboarding.resume.newWords')} onPress={onGiveUp} />
    </Screen>
  );
}
