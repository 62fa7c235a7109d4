import { ownEntry } from '@crop-pool/client';
import type { Invitation } from '@crop-pool/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFarmer, useFarmerState, useTexts } from '../../hooks';
import { ENTRY_CODE } from '../../parts/entry/entry-for-code';
import type { EntryDraft } from '../../parts/entry/use-entry-draft';
import { openPage } from '../../parts/pool/pool-page';
import { Terms } from '../../parts/pool/terms';
import { ActionButton, LinkBanner, Notice, Screen, Text } from '../../ui';
import { PreparedEntryRow } from './prepared-entry-row';

interface TermsPageProps {
  code: string;
  invitation: Invitation;
  /** The entry that the farmer began for this code while there was no signal. */
  draft: EntryDraft | null;
  onEdit(): void;
  onBack(): void;
}

export function TermsPage({ code, invitation, draft, onEdit, onBack }: TermsPageProps): ReactElement {
  const { t, format } = useTexts();
  const farmer = useFarmer();
  const { crop, joined, memberCount, poolId, bagKg } = invitation;
  const hasEntry = useFarmerState(({ pools: { [poolId]: pool }, outbox }) =>
    Boolean(pool && ownEntry(pool, outbox)),
  );
  const prepared = hasEntry ? null : draft?.complete;

  async function enter(): Promise<void> {
    await farmer.join(code, invitation);
    if (draft) {
      if (prepared) await farmer.seal({ ...prepared, poolId });
      await (prepared || hasEntry ? draft.discard() : draft.moveTo(poolId));
      farmer.drafts.discard(ENTRY_CODE.name);
    }
    router.replace(`/pool/${poolId}`);
    if (prepared || !joined) openPage(poolId, 'seal');
  }
  const label = t(prepared ? 'join.submitAndSeal' : joined ? 'join.open' : 'join.submit');
  return (
    <Screen
      title={crop}
      subtitle={t('join.members', { count: memberCount })}
      onBack={onBack}
      banner={<LinkBanner />}
      action={<ActionButton icon={prepared ? 'lock' : undefined} label={label} onPress={enter} />}
    >
      {joined && <Text>{t('join.already')}</Text>}
      {prepared && <PreparedEntryRow entry={prepared} bagKg={bagKg} onPress={onEdit} />}
      {!joined && (
        <Notice
          icon="clock"
          text={t('join.sealBy', { when: format.dateTime(invitation.deadlinesMs.seal) })}
        />
      )}
      <Terms terms={invitation} />
    </Screen>
  );
}
