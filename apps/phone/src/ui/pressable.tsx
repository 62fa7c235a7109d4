import { useLayoutEffect, type ReactElement } from 'react';
import {
  Pressable as NativePressable,
  type GestureResponderEvent,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useTexts } from '../hooks';
import { useSpoken } from './spoken';
import { guardIfUnderLastTap, guardSpot, isGuarded } from './tap-guard';
import { useColors } from './theme';

/** The `label` of a control that screen readers should name by all the text inside it. */
export const TEXT_INSIDE = Symbol('the text inside');

type PassedOn =
  'children' | 'disabled' | 'accessibilityHint' | 'aria-busy' | 'aria-checked' | 'aria-expanded';

interface PressableProps extends Pick<NativePressableProps, PassedOn> {
  role: 'button' | 'checkbox' | 'radio' | 'switch';
  /** For screen readers. */
  label: string | typeof TEXT_INSIDE;
  onPress(): void;
  /** Every tap counts, however quick: for keys and steppers. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  /** How it looks under a finger, if not tinted. */
  pressedStyle?: ViewStyle;
}

/** Every control is built on this, so each has a label and is safe from double taps. */
export function Pressable(props: PressableProps): ReactElement {
  const { label, onPress, repeatable, style, pressedStyle, ...passedOn } = props;
  const { t } = useTexts();
  const { tint } = useColors();
  const state = spokenState(props);
  const ref = useSpoken<View>(state && t(`common.spokenState.${state}`));

  useLayoutEffect(() => {
    const control = ref.current;
    guardIfUnderLastTap(control);
    return () => guardIfUnderLastTap(control);
  }, [ref, label]);

  function press({ nativeEvent: touch }: Partial<GestureResponderEvent>): void {
    // A press by keyboard or screen reader has no position.
    const tap = touch?.pageX ? { x: touch.pageX, y: touch.pageY } : null;
    // A busy phone can take the second touch before it has drawn `TapGuard`.
    if (tap && isGuarded(tap)) return;
    guardSpot(repeatable ? null : tap);
    onPress();
  }

  return (
    <NativePressable
      {...passedOn}
      ref={ref}
      aria-label={label === TEXT_INSIDE ? undefined : label}
      onPress={press}
      style={({ pressed }) => [style, pressed && (pressedStyle ?? { backgroundColor: tint })]}
    />
  );
}

/** What a tick or a fill shows. It is read aloud before the control's text. */
function spokenState({
  role,
  'aria-checked': checked,
}: Pick<PressableProps, 'role' | 'aria-checked'>): 'on' | 'off' | 'chosen' | null {
  if (role === 'switch') return checked ? 'on' : 'off';
  return role === 'radio' && checked ? 'chosen' : null;
}
