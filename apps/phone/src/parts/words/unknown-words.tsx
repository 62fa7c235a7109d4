import { useState, type ReactElement } from 'react';
import { useDevice, useTexts } from '../../hooks';
import { Button, Empty, Screen } from '../../ui';
import { NewPin } from '../pin/new-pin';
import { afterPaint } from './after-paint';
import { NameStep } from './name-step';
import { WordsScreen } from './words-screen';

/**
 * The way on for words that the server does not know, as when a phone was wiped before it ever had a signal. They are
 * shown back first: one mistyped word in sixteen still makes a phrase, and it would not be the one on the paper.
 */
export function UnknownWords({ phrase, onBack }: { phrase: string; onBack(): void }): ReactElement {
  const { t } = useTexts();
  const device = useDevice();
  const [page, setPage] = useState<'why' | 'words' | 'name' | 'pin'>('why');
  const [alias, setAlias] = useState('');
  switch (page) {
    case 'why':
      return (
        <Screen
          title={t('onboarding.restore.title')}
          onBack={onBack}
          action={<Button label={t('onboarding.unknown.start')} onPress={() => setPage('words')} />}
        >
          <Empty icon="key" title={t('onboarding.unknown.title')} text={t('onboarding.unknown.text')} />
        </Screen>
      );
    case 'words':
      return (
        <WordsScreen
          phrase={phrase}
          intro={t('onboarding.unknown.compare')}
          nextLabel={t('onboarding.unknown.same')}
          onBack={onBack}
          onNext={() => setPage('name')}
        />
      );
    case 'name':
      return (
        <NameStep
          alias={alias}
          onChange={setAlias}
          onBack={() => setPage('words')}
          onNext={() => setPage('pin')}
        />
      );
    case 'pin':
      return (
        <Screen title={t('lock.newTitle')} onBack={() => setPage('name')}>
          <NewPin save={(pin) => afterPaint(() => device.createIdentity({ phrase, alias, pin }))} />
        </Screen>
      );
  }
}
