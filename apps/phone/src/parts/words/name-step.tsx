import { nameKey } from '@crop-pool/client';
import { fields } from '@crop-pool/core';
import { useState, type ReactElement } from 'react';
import { useDeviceState, useTexts } from '../../hooks';
import { textFault } from '../../i18n';
import { Button, Field, Screen } from '../../ui';
import type { StepProps } from './step';

interface NameStepProps extends StepProps {
  alias: string;
  onChange(alias: string): void;
  error?: string | null;
}

export function NameStep({ alias, onChange, onNext, error, ...screen }: NameStepProps): ReactElement {
  const { t } = useTexts();
  const [tried, setTried] = useState(false);
  const isTaken = useDeviceState(({ farmers }) =>
    farmers.some(({ profile }) => nameKey(profile.alias) === nameKey(alias)),
  );
  const fault = textFault(t, fields.alias, alias) ?? (isTaken ? t('onboarding.name.taken') : null);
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
        error={(tried ? fault : null) ?? error}
        figure
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        value={alias}
        onChangeText={onChange}
        onSubmitEditing={submit}
      />
    </Screen>
  );
}
