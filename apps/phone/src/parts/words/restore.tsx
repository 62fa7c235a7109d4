import type { Farmer } from '@crop-pool/client';
import { parsePhrase } from '@crop-pool/core';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, type TextInput } from 'react-native';
import { useAction, useDevice, useSecretScreen, useTexts } from '../../hooks';
import { inputText } from '../../i18n';
import { Button, Field, FieldError, Screen, space, Text, UnsavedDialog, Unspoken } from '../../ui';
import { NewPin } from '../pin/new-pin';
import { afterPaint } from './after-paint';
import { followPhrase } from './phrase-typing';
import { UnknownWords } from './unknown-words';
import { WORD_INPUT } from './word-input';

interface RestoreProps {
  /** Whose PIN was forgotten. Without it, the words may be any farmer's. */
  farmer?: Farmer;
  intro: string;
  onBack(): void;
  /** Shown under the field, for a farmer who cannot give the words. */
  children?: ReactNode;
}

/** The twelve words, then a new PIN. Nothing on the phone changes until both are in. */
export function Restore({ farmer, intro, onBack, children }: RestoreProps): ReactElement {
  const { t } = useTexts();
  const device = useDevice();
  const input = useRef<TextInput>(null);
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const [leaving, setLeaving] = useState(false);
  const [found, setFound] = useState<{ phrase: string; alias: string } | null>(null);
  const check = useAction(async (phrase: string) => {
    setFound({ phrase, ...(await afterPaint(() => (farmer ?? device).checkPhrase(phrase))) });
  });
  useSecretScreen();

  if (found) {
    return (
      <Screen
        title={t('lock.newTitle')}
        subtitle={t('onboarding.restore.found', { alias: found.alias })}
        onBack={() => setFound(null)}
      >
        <NewPin
          save={(pin) =>
            afterPaint<unknown>(() => (farmer?.resetPin ?? device.restore)({ phrase: found.phrase, pin }))
          }
        />
      </Screen>
    );
  }

  const reading = parsePhrase(typed);
  if (reading.ok && check.code === 'unknown_farmer')
    return <UnknownWords phrase={reading.value} onBack={check.reset} />;

  const typing = followPhrase(typed);
  const fault = tried && !reading.ok ? reading : typing.fault;
  const submit = (): void => (reading.ok ? check.run(reading.value) : setTried(true));
  const change = (text: string): void => {
    setTyped(text);
    setTried(false);
    check.reset();
  };
  const complete = (text: string): void => {
    change(text);
    input.current?.focus();
  };

  return (
    <Screen
      title={t('onboarding.restore.title')}
      onBack={typed.trim() ? () => setLeaving(true) : onBack}
      action={
        <>
          {typing.suggestions.length > 0 && (
            <ScrollView
              horizontal
              keyboardShouldPersistTaps="always"
              contentContainerStyle={{ gap: space.sm }}
            >
              <Unspoken>
                {typing.suggestions.map(({ word, text }) => (
                  <Button key={word} variant="outline" label={word} onPress={() => complete(text)} />
                ))}
              </Unspoken>
            </ScrollView>
          )}
          <Button label={t('onboarding.restore.submit')} busy={check.busy} onPress={submit} />
        </>
      }
    >
      <Text>{intro}</Text>
      <Field
        {...WORD_INPUT}
        ref={input}
        label={t('onboarding.words.title')}
        hint={t('onboarding.restore.count', { typed: typing.wordCount })}
        error={fault ? inputText(t, fault) : null}
        multiline
        autoFocus
        value={typed}
        onChangeText={change}
      />
      <FieldError error={check.error} />
      {children}
      {leaving && <UnsavedDialog onLeave={onBack} onStay={() => setLeaving(false)} />}
    </Screen>
  );
}
