import { createContext, use, useState, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HasVoiceProvider } from '../hooks';
import { Directed } from './direction';
import { TapGuard } from './tap-guard';
import { size, space, useColors } from './theme';

const TabletContext = createContext(false);
const ShortContext = createContext(false);
/** The narrowest that a page can be on a tablet, beside the pools list. */
const MIN_TABLET_PAGE_WIDTH = size.tablet - size.sidebar;
const PageWidthContext = createContext(MIN_TABLET_PAGE_WIDTH);

/** The width between the page's margins. On a tablet the real width may be greater. */
export function useLineWidth(): number {
  return use(PageWidthContext) - 2 * space.lg;
}

export function useIsTablet(): boolean {
  return use(TabletContext);
}

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= 1.5;
}

/** True when so few lines fit that pictures should shrink or go, to leave room for the controls. */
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

/** Checks the height too, since iOS reports an open keyboard for a hardware one and for a field that shows none. */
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
          <PageWidthContext value={Math.min(room.width || window.width, MIN_TABLET_PAGE_WIDTH)}>
            <HasVoiceProvider>{children}</HasVoiceProvider>
          </PageWidthContext>
        </ShortContext>
      </TabletContext>
      <TapGuard />
    </Directed>
  );
}
