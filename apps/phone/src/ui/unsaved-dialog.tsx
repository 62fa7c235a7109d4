import type { ReactElement } from 'react';
import { useTexts } from '../hooks';
import { Dialog } from './dialog';

export function UnsavedDialog({ onLeave, onStay }: { onLeave(): void; onStay(): void }): ReactElement {
  const { t } = useTexts();
  return (
    <Dialog
      title={t('common.unsaved.title')}
      text={t('common.unsaved.text')}
      confirm={{ label: t('common.unsaved.leave'), tone: 'danger', onPress: onLeave }}
      closeLabel={t('common.unsaved.stay')}
      onClose={onStay}
    />
  );
}
