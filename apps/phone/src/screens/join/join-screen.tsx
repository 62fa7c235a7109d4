import { parseJoinCode } from '@crop-pool/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useDraft, useFarmerState, useSavedDraft, useTexts } from '../../hooks';
import { inputText } from '../../i18n';
import { ENTRY_CODE } from '../../parts/entry/entry-for-code';
import { EntryForm } from '../../parts/entry/entry-form';
import { useEntryDraft } from '../../parts/entry/use-entry-draft';
import { AskFirst, goBack, Notice } from '../../ui';
import { CodePage } from './code-page';
import { PreparedEntryRow } from './prepared-entry-row';
import { TermsPage } from './terms-page';
import { useInvitation } from './use-invitation';

export function JoinScreen(): ReactElement {
  const linked = String(useLocalSearchParams<{ code?: string }>().code ?? '');
  // A second link can arrive while this screen is open.
  return <Join key={linked} linked={linked} />;
}

function Join({ linked }: { linked: string }): ReactElement {
  const { t } = useTexts();
  const isOffline = useFarmerState(({ link }) => link === 'offline');
  const entryCode = useSavedDraft(ENTRY_CODE.name, ENTRY_CODE.schema, null);
  const draft = useEntryDraft(null);
  const [typed, setTyped] = useDraft(`code:${linked}`, linked || (entryCode.value ?? ''));
  const [isPreparing, setPreparing] = useDraft('isPreparing', false);
  const [asked, setAsked] = useState(typed !== '');
  const reading = parseJoinCode(typed);
  const code = asked && reading.ok ? reading.value : null;
  const lookup = useInvitation(code);
  // The entry follows a retyped code, since the first may have been mistyped. It does not follow a link to another pool.
  const hasDraft = entryCode.value !== null && (linked === '' || code === entryCode.value);
  const prepared = hasDraft ? draft.complete : null;

  function prepare(): void {
    setAsked(true);
    if (!reading.ok) return;
    entryCode.set(reading.value);
    setPreparing(true);
  }

  function find(): void {
    setAsked(true);
    if (hasDraft && reading.ok) entryCode.set(reading.value);
    lookup.reload();
  }

  function retype(text: string): void {
    setTyped(text);
    setAsked(false);
  }

  if (isPreparing) {
    return (
      <EntryForm
        draft={draft}
        bagKg={lookup.value?.bagKg ?? null}
        submit={{ icon: 'check', label: t('join.prepared.keep') }}
        onSubmit={async () => setPreparing(false)}
        onBack={() => setPreparing(false)}
      />
    );
  }
  if (code && lookup.value) {
    return (
      <TermsPage
        code={code}
        invitation={lookup.value}
        draft={hasDraft ? draft : null}
        onEdit={prepare}
        onBack={() => setAsked(false)}
      />
    );
  }
  const discardEntry = (): Promise<void> => draft.discard().then(entryCode.discard).then(goBack);
  const hasNoSignal = isOffline || lookup.code === 'offline';
  const refusal = lookup.code === 'stage_closed' ? t('join.closed') : lookup.error;
  return (
    <CodePage
      field={{
        value: typed,
        onChangeText: retype,
        autoFocus: typed === '',
        echo: reading.ok && reading.value !== typed ? reading.value : null,
        error: asked && !reading.ok ? inputText(t, reading) : lookup.code === 'offline' ? null : refusal,
      }}
      busy={code !== null && !lookup.error}
      onFind={find}
      onPrepare={hasNoSignal && !prepared ? prepare : undefined}
    >
      {hasDraft ? (
        <>
          {prepared && <PreparedEntryRow entry={prepared} onPress={prepare} />}
          <Notice tone="caution" icon="offline" text={hasNoSignal ? t('join.prepared.notJoined') : null} />
          <AskFirst
            opener={{ variant: 'text', tone: 'danger', icon: 'trash', label: t('join.prepared.discard') }}
            title={t('join.prepared.discardTitle')}
            confirm={{ label: t('join.prepared.discard'), onPress: discardEntry }}
          />
        </>
      ) : null}
    </CodePage>
  );
}
