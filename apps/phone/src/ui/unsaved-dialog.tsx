import type { ReactElement } from 'react';
import { useTexts } from '../hooks';
import { Dialog } from './dialog';

interface UnsavedDialogProps {
  open: boolean;
  onLeave(): void;
  onStay(): void;
}

export function UnsavedDialog({ open, onLeave, onStay }: UnsavedDialogProps): ReactElement {
  const { t } = useTexts();
  return (
    <Dialog
      open={open}
      title={t('common.unsaved.title')}
      text={t('common.unsaved.text')}
      confirm={{ label: t('common.unsaved.leave'), tone: 'danger', onPress: onLeave }}
      closeLabel={t('common.unsaved.stay')}
      onClose={onStay}
    />
  );
}
