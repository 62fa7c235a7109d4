import { Children, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useDirection } from './direction';
import { sizeForFigures } from './fit';
import { useLineWidth } from './frame';
import { PINNED_TEXT_SCALE, useIsPinned } from './pinned';
import { useSpoken } from './spoken';
import { size, space, type, useColors, type ColorName } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof type;
  color?: ColorName;
  center?: boolean;
  /** Makes it a heading for screen readers. */
  level?: 1 | 2 | 3;
  /** Read aloud in place of the text, where a voice would get that wrong. Null reads nothing. */
  spoken?: string | null;
}

// Type that starts large grows less, as Android's own scaling does.
const MAX_SCALE: Partial<Record<keyof typeof type, number>> = { lead: 1.2, title: 1.4, heading: 1.7 };
/** All but the lead figure may share their line with an icon. */
const ICON_WIDTH = size.target - space.sm;

/** A figure that breaks over two lines is misread, so text that holds one is never set too large for it. */
export function Text({
  variant = 'body',
  color,
  center,
  level,
  spoken,
  style,
  ...props
}: TextProps): ReactElement {
  const text = Children.toArray(props.children)
    .filter((child) => typeof child !== 'object')
    .join('');
  const ref = useSpoken<NativeText>(spoken === undefined ? text : spoken);
  const colors = useColors();
  const writingDirection = useDirection();
  const width = useLineWidth() - (variant === 'lead' ? 0 : ICON_WIDTH);
  const largest = typeof props.children === 'string' ? sizeForFigures(props.children, width) : Infinity;
  const fontSize = Math.max(type.note.fontSize, Math.min(type[variant].fontSize, largest));
  const maxScale = Math.min(
    props.maxFontSizeMultiplier ?? MAX_SCALE[variant] ?? Infinity,
    useIsPinned() ? PINNED_TEXT_SCALE : Infinity,
    largest / fontSize,
  );
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
      ref={ref}
      maxFontSizeMultiplier={maxScale < Infinity ? Math.max(1, maxScale) : undefined}
      style={[
        type[variant],
        { color: colors[color ?? (variant === 'note' ? 'inkSoft' : 'ink')], fontSize, writingDirection },
        center && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
