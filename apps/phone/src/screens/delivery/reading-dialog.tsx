import type { ReactElement } from 'react';
import { useTexts } from '../../hooks';
import { Button, Dialog, Field } from '../../ui';
import { useScaleField, useScaleText } from './use-scale';

interface ReadingDialogProps {
  title: string;
  /** Gets 0 when the farmer takes the reading out. */
  onChange(grams: number): void;
  removable: boolean;
  onClose(): void;
}

/** Changes one reading of a tally: a bag, or the empty bag. */
export function ReadingDialog({ title, onChange, removable, onClose }: ReadingDialogProps): ReactElement {
  const { t } = useTexts();
  const reading = useScaleField(title, useScaleText());
  const change = (grams: number | null): void => {
    if (grams === null) return;
    onChange(grams);
    onClose();
  };
  const submit = (): void => change(reading.submit());
  return (
    <Dialog
      title={title}
      confirm={{ icon: 'check', label: t('delivery.tally.keep'), onPress: submit }}
      onClose={onClose}
    >
      <Field {...reading.field} label={t('delivery.mine.field')} autoFocus onSubmitEditing={submit} />
      {removable && (
        <Button tone="danger" icon="trash" label={t('delivery.tally.remove')} onPress={() => change(0)} />
      )}
    </Dialog>
  );
}
