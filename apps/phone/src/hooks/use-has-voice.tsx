import type { Language } from '@crop-pool/core';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { usePorts } from './use-ports';
import { useTexts } from './use-texts';

const HasVoiceContext = createContext(false);

/** Whether the phone can speak the language on screen. */
export function useHasVoice(): boolean {
  return use(HasVoiceContext);
}

/** Asks the phone once for all screens, and again when the farmer returns, perhaps from installing a voice. */
export function HasVoiceProvider({ children }: { children: ReactNode }): ReactElement {
  const { speech } = usePorts();
  const { language } = useTexts();
  const [voices, setVoices] = useState<Partial<Record<Language, boolean>>>({});
  useEffect(() => {
    const ask = (): void =>
      void speech.hasVoice(language).then((found) => setVoices((known) => ({ ...known, [language]: found })));
    ask();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && ask());
    return () => subscription.remove();
  }, [speech, language]);
  return <HasVoiceContext value={voices[language] ?? false}>{children}</HasVoiceContext>;
}
