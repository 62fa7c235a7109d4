import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { useFarmer, useTexts } from '../../hooks';
import { PinCheck } from '../../parts/pin/pin-check';
import { WordsScreen } from '../../parts/words/words-screen';
import { goBack, Screen } from '../../ui';

export function ShowWordsScreen(): ReactElement {
  const { t } = useTexts();
  const farmer = useFarmer();
  const [phrase, setPhrase] = useState<string | null>(null);
  // The words must not wait under another screen or app for whoever picks the phone up next.
  useFocusEffect(
    useCallback(() => {
      const away = AppState.addEventListener('change', () => setPhrase(null));
      return () => {
        away.remove();
        setPhrase(null);
      };
    }, []),
  );
  if (phrase)
    return <WordsScreen phrase={phrase} nextLabel={t('common.done')} onBack={goBack} onNext={goBack} />;
  return (
    <Screen title={t('onboarding.words.title')}>
      <PinCheck
        icon="key"
        hint={t('settings.showWordsHint')}
        submitLabel={t('common.continue')}
        check={(pin) => farmer.showPhrase(pin).then(setPhrase)}
      />
    </Screen>
  );
}
