import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Directed } from './direction';
import { size, useColors } from './theme';

const TabletContext = createContext(false);

export function useIsTablet(): boolean {
  return use(TabletContext);
}

/** The app's outermost view. It keeps clear of a notch at the side, and measures the room that it was given. */
export function Frame({ children }: { children: ReactNode }): ReactElement {
  const [tablet, setTablet] = useState(false);
  const { left, right } = useSafeAreaInsets();
  return (
    <Directed
      onLayout={({ nativeEvent }) => setTablet(nativeEvent.layout.width >= size.tablet)}
      style={{ flex: 1, paddingHorizontal: Math.max(left, right), backgroundColor: useColors().cover }}
    >
      <TabletContext value={tablet}>{children}</TabletContext>
    </Directed>
  );
}
