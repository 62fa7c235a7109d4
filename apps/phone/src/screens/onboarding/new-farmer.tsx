import { nameKey } from '@crop-pool/client';
import { fields } from '@crop-pool/core';
import { useState, type ReactElement } from 'react';
import { useAction, useDevice, useIsShared, useTexts } from '../../hooks';
import { NewPin } from '../../parts/pin/new-pin';
import { afterPaint } from '../../parts/words/after-paint';
import { NameStep } from '../../parts/words/name-step';
import type { StepProps } from '../../parts/words/step';
import { WordsScreen } from '../../parts/words/words-screen';
import { Dialog, Screen, StepMarks } from '../../ui';
import { ConfirmStep, pickPositions } from './confirm-step';
import { ResumeStep } from './resume-step';

const STEPS = ['name', 'words', 'confirm', 'pin'] as const;

/** From the name to the PIN. Words that have been shown may be on paper, so they are never dropped without a question. */
export function NewFarmer({ newcomer, onBack }: { newcomer?: string; onBack(): void }): ReactElement {
  const { t } = useTexts();
  const device = useDevice();
  const shared = useIsShared();
  const [page, setPage] = useState<'resume' | (typeof STEPS)[number]>(newcomer ? 'resume' : 'name');
  const [typedAlias, setTypedAlias] = useState(newcomer ?? '');
  /** The newcomer that the device has saved. The phrase is empty until it has been shown. */
  const [{ alias, phrase }, setSaved] = useState({ alias: newcomer ?? '', phrase: '' });
  const [positions] = useState(pickPositions);
  const [dropping, setDropping] = useState(false);

  function showWords(saved: { alias: string; phrase: string }): void {
    setSaved(saved);
    setPage('words');
  }

  const takeName = useAction(async () => {
    const { newcomers } = device.store.getState();
    const namesake = newcomers.find((other) => nameKey(other) === nameKey(typedAlias));
    if (namesake && !(phrase && namesake === alias)) {
      setSaved({ alias: namesake, phrase: '' });
      return setPage('resume');
    }
    const saved = { alias: fields.alias.parse(typedAlias), phrase: phrase || device.newPhrase() };
    await device.saveNewcomer(saved);
    showWords(saved);
  });

  async function drop(): Promise<void> {
    await device.discardNewcomer(alias);
    setDropping(false);
    if (page === 'resume') setPage('name');
    else onBack();
  }

  const leave = (): void => (phrase ? setDropping(true) : onBack());
  const marks = (count: { step: number; steps: number }): ReactElement => (
    <StepMarks {...count} accessible role="img" aria-label={t('onboarding.step', count)} />
  );
  const step = (index: number): StepProps => ({
    subtitle: shared && index > 0 ? alias : undefined,
    banner: marks({ step: index + 1, steps: STEPS.length }),
    onBack: () => setPage(STEPS[index - 1] ?? 'name'),
    onNext: () => setPage(STEPS[index + 1] ?? 'pin'),
  });

  return (
    <>
      {page === 'resume' && (
        <ResumeStep
          alias={alias}
          onBack={onBack}
          onResumed={(resumed) => showWords({ alias, phrase: resumed })}
          onGiveUp={() => setDropping(true)}
        />
      )}
      {page === 'name' && (
        <NameStep
          {...step(0)}
          alias={typedAlias}
          error={takeName.error}
          onChange={setTypedAlias}
          onBack={leave}
          onNext={takeName.run}
        />
      )}
      {page === 'words' && (
        <WordsScreen
          {...step(1)}
          subtitle={alias}
          phrase={phrase}
          nextLabel={t('onboarding.words.written')}
        />
      )}
      {page === 'confirm' && <ConfirmStep {...step(2)} phrase={phrase} positions={positions} />}
      {page === 'pin' && (
        <Screen {...step(3)} title={t('lock.newTitle')}>
          <NewPin save={(pin) => afterPaint(() => device.createIdentity({ phrase, alias, pin }))} />
        </Screen>
      )}
      {dropping && (
        <Dialog
          title={t('onboarding.drop.title', { alias })}
          text={t('onboarding.drop.text')}
          confirm={{ label: t('onboarding.drop.confirm'), tone: 'danger', onPress: drop }}
          onClose={() => setDropping(false)}
        />
      )}
    </>
  );
}
