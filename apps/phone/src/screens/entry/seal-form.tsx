import { refusedActions } from '@crop-pool/client';
import type { ReactElement } from 'react';
import { useAction, useFarmer, useTexts } from '../../hooks';
import { problemText } from '../../i18n';
import { EntryForm } from '../../parts/entry/entry-form';
import { useEntryDraft, type CompleteEntry } from '../../parts/entry/use-entry-draft';
import type { PoolProps } from '../../parts/pool/use-pool';
import { Notice } from '../../ui';

interface SealFormProps extends PoolProps {
  /** The new entry takes the place of the farmer's sealed one. */
  replace: boolean;
  onClose(): void;
}

export function SealForm({ pool, outbox, standing, replace, onClose }: SealFormProps): ReactElement {
  const { t } = useTexts();
  const farmer = useFarmer();
  const { id, terms, opening } = pool;
  const refusalCode = refusedActions(outbox).findLast(({ kind }) => kind === 'seal')?.lastError;
  const isPhotoRefused = standing.noEntryReason === 'photo_refused';
  const draft = useEntryDraft(
    id,
    opening?.status === 'stored' ? { ...opening, isPhotoUsable: !isPhotoRefused } : undefined,
  );
  const cancel = useAction(() => draft.discard().then(onClose));
  const refusal = refusalCode ? problemText(t, refusalCode) : isPhotoRefused ? t('seal.photo.refused') : null;

  async function seal(entry: CompleteEntry): Promise<void> {
    await farmer.seal({ ...entry, poolId: id, replace });
    onClose();
    await draft.discard();
  }

  return (
    <EntryForm
      draft={draft}
      bagKg={terms.bagKg}
      subtitle={terms.crop}
      notice={!replace && <Notice tone="danger" title={t('seal.refused')} text={refusal} />}
      submit={{ icon: 'lock', label: t('seal.action') }}
      onSubmit={seal}
      onBack={replace ? cancel.run : undefined}
    />
  );
}
