import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useDirection } from './direction';
import { type, useColors, type ColorName } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof type;
  color?: ColorName;
  center?: boolean;
  /** Makes it a heading for screen readers. */
  level?: 1 | 2 | 3;
}

// Type that starts large grows less, as Android's own scaling does, so that a figure still fits a line.
const MAX_SCALE: Partial<Record<keyof typeof type, number>> = { lead: 1.2, title: 1.4, heading: 1.7 };

export function Text({ variant = 'body', color, center, level, style, ...props }: TextProps): ReactElement {
  const colors = useColors();
  const writingDirection = useDirection();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALE[variant]}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
      style={[
        type[variant],
        { color: colors[color ?? (variant === 'note' ? 'inkSoft' : 'ink')], writingDirection },
        center && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
