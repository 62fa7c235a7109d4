import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Row, type RowProps } from './row';

interface FoldProps extends Pick<RowProps, 'label' | 'note' | 'icon' | 'start' | 'figure' | 'value' | 'end'> {
  startsOpen?: boolean;
  /** They follow with no gap, as a `Section`'s do. While it is closed they are neither drawn nor read aloud. */
  children: ReactNode;
}

/** A row that opens to show more beneath it. */
export function Fold({ startsOpen = false, children, ...row }: FoldProps): ReactElement {
  const [open, setOpen] = useState(startsOpen);
  return (
    <View>
      <Row {...row} expanded={open} onPress={() => setOpen(!open)} />
      {open && children}
    </View>
  );
}
