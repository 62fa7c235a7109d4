import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useLanguage, useLoad, usePorts, useT } from '../hooks';
import { IconButton } from './button';

/** One of a screen's tools. It draws nothing on a phone with no voice for the language. */
export function ReadAloud({ text }: { text: string }): ReactElement | null {
  const t = useT();
  const language = useLanguage();
  const { speech } = usePorts();
  const voice = useLoad(useCallback(() => speech.hasVoice(language), [speech, language]));
  const [speaking, setSpeaking] = useState(false);
  // Leaving the screen, or its locking, ends the speech.
  useFocusEffect(useCallback(() => (speaking ? () => speech.stop() : undefined), [speech, speaking]));
  if (!voice.value) return null;

  const finish = (): void => setSpeaking(false);
  const speak = (): void => {
    setSpeaking(true);
    speech.speak(text, language).then(finish, finish);
  };
  const button = speaking
    ? ({ icon: 'stop', label: t('common.stopReading'), onPress: finish } as const)
    : ({ icon: 'speaker', label: t('common.readAloud'), onPress: speak } as const);
  return <IconButton {...button} onCover />;
}
