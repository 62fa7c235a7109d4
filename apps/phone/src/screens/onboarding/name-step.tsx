import { fields } from '@crop-pool/core';
import { useState, type ReactElement } from 'react';
import { useT } from '../../hooks';
import { textFault } from '../../i18n';
import type { StepProps } from '../../parts/words/step';
import { Button, Field, Notice, Screen } from '../../ui';

interface NameStepProps extends StepProps {
  alias: string;
  onChange(alias: string): void;
}

export function NameStep({ alias, onChange, onNext, ...screen }: NameStepProps): ReactElement {
  const t = useT();
  const [tried, setTried] = useState(false);
  const fault = textFault(t, fields.alias, alias);
  const submit = (): void => (fault ? setTried(true) : onNext());
  return (
    <Screen
      {...screen}
      title={t('onboarding.name.title')}
      action={<Button label={t('common.continue')} onPress={submit} />}
    >
      <Field
        label={t('onboarding.name.label')}
        hint={t('onboarding.name.hint')}
        error={tried ? fault : null}
        figure
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        value={alias}
        onChangeText={onChange}
        onSubmitEditing={submit}
      />
      <Notice icon="people" text={t('onboarding.name.seenBy')} />
    </Screen>
  );
}
