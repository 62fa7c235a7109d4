import { useState, type ReactElement } from 'react';
import type { ActionButtonProps } from './action-button';
import { Button, type ButtonProps } from './button';
import { Dialog, type DialogProps } from './dialog';
import { Row } from './row';

interface AskFirstProps extends Omit<DialogProps, 'onClose'> {
  /** The text button that opens the question. */
  opener: Pick<ButtonProps, 'label' | 'icon'> & { tone?: 'danger' };
  /** Draws the opener as a row. */
  asRow?: boolean;
  confirm: ActionButtonProps;
}

/** For what is hard to undo. The question closes once its red button's work is done, and stays open if that fails. */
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
      {asRow ? <Row {...opener} onPress={open} /> : <Button variant="text" {...opener} onPress={open} />}
      {asking && <Dialog {...dialog} confirm={{ ...confirm, tone: 'danger', onPress }} onClose={close} />}
    </>
  );
}
