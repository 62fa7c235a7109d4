import { useContext, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Row, type RowProps } from './row';
import { ScrollIntoViewContext } from './scrolling-page';

interface FoldProps extends Pick<RowProps, 'label' | 'note' | 'icon' | 'start' | 'figure' | 'value' | 'end'> {
  startsOpen?: boolean;
  /** They follow with no gap, as a `Section`'s do. While it is closed they are neither drawn nor read aloud. */
  children: ReactNode;
}

/** A row that opens to show more beneath it. */
export function Fold({ startsOpen = false, children, ...row }: FoldProps): ReactElement {
  const [open, setOpen] = useState(startsOpen);
  const fold = useRef<View>(null);
  const isOpening = useRef(false);
  const scrollIntoView = useContext(ScrollIntoViewContext);

  function toggle(): void {
    isOpening.current = !open;
    setOpen(!open);
  }

  // At the foot of the screen it would otherwise open out of sight, and the tap would seem to do nothing.
  function showOpened(): void {
    if (isOpening.current && fold.current) scrollIntoView?.(fold.current);
    isOpening.current = false;
  }
  return (
    <View ref={fold} onLayout={showOpened}>
      <Row {...row} expanded={open} onPress={toggle} />
      {open && children}
    </View>
  );
}
