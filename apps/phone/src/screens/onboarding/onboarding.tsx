import { useState, type ReactElement } from 'react';
import { useDeviceState, useTexts } from '../../hooks';
import { LanguageScreen } from '../../parts/language-screen';
import { Restore } from '../../parts/words/restore';
import { NewFarmer } from './new-farmer';
import { WelcomeScreen } from './welcome-screen';

interface OnboardingProps {
  /** The alias of a farmer who was shown their words earlier, and has come back to finish. */
  newcomer?: string;
  /** Null on a phone that nobody uses yet. */
  onCancel: (() => void) | null;
}

export function Onboarding({ newcomer, onCancel }: OnboardingProps): ReactElement {
  const { t } = useTexts();
  const chosen = useDeviceState((state) => state.preferences.language);
  const [page, setPage] = useState<'language' | 'welcome' | 'restore' | 'new' | 'resume'>(
    newcomer ? 'resume' : chosen ? 'welcome' : 'language',
  );
  const toWelcome = (): void => setPage('welcome');

  switch (page) {
    case 'language':
      return <LanguageScreen onBack={null} doneLabel={t('common.continue')} onDone={toWelcome} />;
    case 'welcome':
      return <WelcomeScreen onBack={onCancel} onChoose={setPage} />;
    case 'restore':
      return <Restore intro={t('onboarding.restore.intro')} onBack={toWelcome} />;
    case 'new':
      return <NewFarmer onBack={toWelcome} />;
    case 'resume':
      return <NewFarmer newcomer={newcomer} onBack={onCancel ?? toWelcome} />;
  }
}
