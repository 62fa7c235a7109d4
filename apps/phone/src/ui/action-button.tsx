import type { ReactElement } from 'react';
import { useAction } from '../hooks';
import { Button, type ButtonProps } from './button';
import { FieldError } from './field';
import { Notice } from './notice';
import { useIsPinned } from './pinned';
import { Row, type RowProps } from './row';

export interface Work {
  /** If it returns a promise, further taps do nothing until that settles. */
  onPress(): unknown;
  /** Shown for any failure, in place of the failure's own text. */
  errorText?: string;
}

export type ActionButtonProps = Omit<ButtonProps, 'onPress'> & Work;

/** A button for work that can fail. It spins meanwhile, and shows a failure beneath it or, if pinned, above it. */
export function ActionButton({ onPress, errorText, ...button }: ActionButtonProps): ReactElement {
  const { run, busy, error } = useAction(onPress);
  const failure = error && (errorText ?? error);
  const isPinned = useIsPinned();
  return (
    <>
      {isPinned && <Notice tone="danger" text={failure} />}
      <Button {...button} busy={busy || button.busy} onPress={run} />
      {!isPinned && <FieldError error={failure} />}
    </>
  );
}

/** A row for work that can fail. */
export function ActionRow({ onPress, errorText, ...row }: RowProps & Work): ReactElement {
  const { run, error } = useAction(onPress);
  return (
    <>
      <Row {...row} onPress={run} />
      <FieldError error={error && (errorText ?? error)} />
    </>
  );
}
