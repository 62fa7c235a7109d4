import type { ReactElement } from 'react';
import { Text } from './text';
import { space } from './theme';

/** A `Row`'s note that runs under its figure too, where the room beside the figure would be too narrow. */
export function WideNote({ text }: { text: string | undefined }): ReactElement | null {
  if (!text) return null;
  return (
    <Text variant="note" style={{ marginTop: -space.sm }}>
      {text}
    </Text>
  );
}

/** A remark among a `Section`'s rows. */
export function Footnote({ text }: { text: string }): ReactElement {
  return (
    <Text variant="note" style={{ paddingTop: space.sm }}>
      {text}
    </Text>
  );
}
