import { useState, type ReactElement } from 'react';
import type { ActionButtonProps } from './action-button';
import { Button, type ButtonProps } from './button';
import { Dialog, type DialogProps } from './dialog';
import { Row } from './row';

export interface AskFirstProps extends Omit<DialogProps, 'onClose'> {
  /** The button that opens the question. The dialog's main button takes its tone. */
  opener: Pick<ButtonProps, 'label' | 'icon' | 'variant'> & { tone?: 'danger' };
  /** Draws the opener as a row. */
  asRow?: boolean;
  confirm: ActionButtonProps;
}

/** For what is hard to undo. The question closes once its work is done, and stays open if that fails. */
export function AskFirst({ opener, asRow, confirm, ...dialog }: AskFirstProps): ReactElement {
  const [asking, setAsking] = useState(false);
  const open = (): void => setAsking(true);
  const close = (): void => setAsking(false);
  async function onPress(): Promise<void> {
    await confirm.onPress();
    close();
  }
  return (
    <>
      {asRow ? <Row {...opener} onPress={open} /> : <Button {...opener} onPress={open} />}
      {asking && <Dialog {...dialog} confirm={{ tone: opener.tone, ...confirm, onPress }} onClose={close} />}
    </>
  );
}
