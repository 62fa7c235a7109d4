import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { useAction, useDevice, useTexts } from '../hooks';
import { Button, Choice, Medallion, Notice, Screen, useIsShort } from '../ui';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

interface LanguageScreenProps {
  onBack?: null;
  doneLabel: string;
  onDone(): void;
}

/** A tap changes the language at once, so the screen itself shows whether the choice was right. */
export function LanguageScreen({ onBack, doneLabel, onDone }: LanguageScreenProps): ReactElement {
  const { t, language } = useTexts();
  const device = useDevice();
  const short = useIsShort();
  const choose = useAction((chosen: Language) => device.setLanguage(chosen));
  const finish = useAction(() => device.setLanguage(language).then(onDone));
  return (
    <Screen
      title={t('onboarding.language')}
      onBack={onBack}
      action={<Button label={doneLabel} onPress={finish.run} />}
    >
      {!short && <Medallion icon="globe" />}
      <Notice tone="danger" text={choose.error ?? finish.error} />
      <Choice
        label={t('onboarding.language')}
        hideLabel
        options={OPTIONS}
        value={language}
        onChange={choose.run}
      />
    </Screen>
  );
}
