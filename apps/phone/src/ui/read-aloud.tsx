import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useHasVoice, usePorts, useTexts } from '../hooks';
import { IconButton } from './button';
import { useGroupText } from './spoken';

/** Reads out the screen or dialog that it is in. It draws nothing on a phone with no voice for the language. */
export function ReadAloud({ onCover }: { onCover?: boolean }): ReactElement | null {
  const { t, language } = useTexts();
  const { speech } = usePorts();
  const groupText = useGroupText();
  const [speaking, setSpeaking] = useState(false);
  // Set only while the voice is this button's, so that closing a dialog does not silence the screen under it.
  const current = useRef<Promise<void>>(null);

  const stop = useCallback(() => {
    if (current.current) speech.stop();
    current.current = null;
    setSpeaking(false);
  }, [speech]);
  // Leaving the screen or locking the app ends the speech.
  useFocusEffect(useCallback(() => stop, [stop]));

  function speak(): void {
    const reading = speech.speak(groupText(), language);
    const finish = (): void => {
      if (current.current !== reading) return;
      current.current = null;
      setSpeaking(false);
    };
    current.current = reading;
    setSpeaking(true);
    reading.then(finish, finish);
  }

  if (!useHasVoice()) return null;
  return speaking ? (
    <IconButton icon="stop" label={t('common.stopReading')} onPress={stop} onCover={onCover} />
  ) : (
    <IconButton icon="speaker" label={t('common.readAloud')} onPress={speak} onCover={onCover} />
  );
}
