import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Directed } from './direction';
import { size, useColors } from './theme';

type Room = 'short' | 'phone' | 'tablet';

const RoomContext = createContext<Room>('phone');

export function useIsTablet(): boolean {
  return use(RoomContext) === 'tablet';
}

/** On a phone this short, a picture gives way to the controls. */
export function useIsShort(): boolean {
  return use(RoomContext) === 'short';
}

function roomOf({ width, height }: { width: number; height: number }): Room {
  if (width >= size.tablet) return 'tablet';
  return height < size.short ? 'short' : 'phone';
}

/** The app's outermost view. It keeps clear of a notch at the side, and measures the room that it was given. */
export function Frame({ children }: { children: ReactNode }): ReactElement {
  const [room, setRoom] = useState<Room>('phone');
  const { left, right } = useSafeAreaInsets();
  return (
    <Directed
      onLayout={({ nativeEvent }) => setRoom(roomOf(nativeEvent.layout))}
      style={{ flex: 1, paddingHorizontal: Math.max(left, right), backgroundColor: useColors().cover }}
    >
      <RoomContext value={room}>{children}</RoomContext>
    </Directed>
  );
}
