import { useState, type ReactElement } from 'react';
import { useDevice, useDeviceState, useT } from '../../hooks';
import { LanguageScreen } from '../../parts/language-screen';
import { NewPin } from '../../parts/pin/new-pin';
import { afterPaint } from '../../parts/words/after-paint';
import { Restore } from '../../parts/words/restore';
import type { StepProps } from '../../parts/words/step';
import { WordsScreen } from '../../parts/words/words-screen';
import { Screen } from '../../ui';
import { ConfirmStep, pickPositions } from './confirm-step';
import { NameStep } from './name-step';
import { WelcomeScreen } from './welcome-screen';

const STEPS = ['name', 'words', 'confirm', 'pin'] as const;
type Page = 'language' | 'welcome' | 'restore' | (typeof STEPS)[number];

export function Onboarding(): ReactElement {
  const t = useT();
  const device = useDevice();
  const chosen = useDeviceState((state) => state.preferences.language);
  const [page, setPage] = useState<Page>(chosen ? 'welcome' : 'language');
  const [alias, setAlias] = useState('');
  // Made once, so that going back never changes words that are already on paper.
  const [phrase] = useState(() => device.newPhrase());
  const [positions] = useState(pickPositions);

  const toWelcome = (): void => setPage('welcome');
  const step = (index: number): StepProps => ({
    subtitle: t('onboarding.step', { step: index + 1, steps: STEPS.length }),
    onBack: () => setPage(STEPS[index - 1] ?? 'welcome'),
    onNext: () => setPage(STEPS[index + 1] ?? 'pin'),
  });

  switch (page) {
    case 'language':
      return <LanguageScreen onBack={null} doneLabel={t('common.continue')} onDone={toWelcome} />;
    case 'welcome':
      return <WelcomeScreen onChoose={setPage} />;
    case 'restore':
      return <Restore intro={t('onboarding.restore.intro')} onBack={toWelcome} />;
    case 'name':
      return <NameStep {...step(0)} alias={alias} onChange={setAlias} />;
    case 'words':
      return <WordsScreen {...step(1)} phrase={phrase} nextLabel={t('onboarding.words.written')} />;
    case 'confirm':
      return <ConfirmStep {...step(2)} phrase={phrase} positions={positions} />;
    case 'pin':
      return (
        <Screen {...step(3)} title={t('lock.newTitle')}>
          <NewPin save={(pin) => afterPaint(() => device.createIdentity({ phrase, alias, pin }))} />
        </Screen>
      );
  }
}
