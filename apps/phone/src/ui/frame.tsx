import { createContext, use, useState, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HasVoiceProvider } from '../hooks';
import { Directed } from './direction';
import { TapGuard } from './tap-guard';
import { size, space, useColors } from './theme';

const TabletContext = createContext(false);
const ShortContext = createContext(false);
/** The least that a page has on a tablet, beside the list. */
const WIDE_PAGE = size.tablet - size.sidebar;
const PageWidthContext = createContext(WIDE_PAGE);

/** A width that a line from margin to margin is sure to have. */
export function useLineWidth(): number {
  return use(PageWidthContext) - 2 * space.lg;
}

export function useIsTablet(): boolean {
  return use(TabletContext);
}

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= 1.5;
}

/** So few lines fit that pictures give way to the controls. */
export function useIsShort(): boolean {
  const large = useIsLargeText();
  return use(ShortContext) || large;
}

function watchKeyboard(onChange: () => void): () => void {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}

/** iOS also reports a keyboard for the thin bar of a hardware one, and for a field that asks for none. */
export function useIsKeyboardOpen(): boolean {
  return useSyncExternalStore(
    watchKeyboard,
    () => Keyboard.isVisible() && (Keyboard.metrics()?.height ?? 0) > 2 * size.row,
  );
}

/** The app's outermost view. It keeps clear of a notch at the side, and measures the room that it was given. */
export function Frame({ children }: { children: ReactNode }): ReactElement {
  const [room, setRoom] = useState({ width: 0, height: Infinity });
  const window = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return (
    <Directed
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
      style={{ flex: 1, paddingHorizontal: Math.max(left, right), backgroundColor: useColors().cover }}
    >
      <TabletContext value={room.width >= size.tablet}>
        <ShortContext value={room.height < size.short}>
          <PageWidthContext value={Math.min(room.width || window.width, WIDE_PAGE)}>
            <HasVoiceProvider>{children}</HasVoiceProvider>
          </PageWidthContext>
        </ShortContext>
      </TabletContext>
      <TapGuard />
    </Directed>
  );
}
