import { PALETTES, type ColorName, type Colors } from '@crop-pool/core';
import { Platform, StyleSheet, useColorScheme, type TextStyle, type ViewStyle } from 'react-native';

export { PALETTES, type ColorName };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const size = {
  corner: 4,
  target: 48,
  row: 56,
  page: 640,
  sidebar: 320,
  short: 700,
  tablet: 768,
} as const;

const serif = {
  fontFamily: Platform.select({
    ios: 'ui-serif',
    android: 'serif',
    default: '"Noto Serif", ui-serif, serif',
  }),
  fontWeight: '700',
  fontVariant: ['lining-nums', 'tabular-nums'],
} satisfies TextStyle;

// The line heights leave room for the marks above and below Devanagari and Arabic letters.
export const type = {
  lead: { ...serif, fontSize: 40, lineHeight: 52 },
  title: { ...serif, fontSize: 26, lineHeight: 35 },
  heading: { ...serif, fontSize: 20, lineHeight: 28 },
  body: { fontSize: 17, lineHeight: 25 },
  strong: { fontSize: 17, lineHeight: 25, fontWeight: '700' },
  note: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
} satisfies Record<string, TextStyle>;

/** Styles a box to set its children side by side, level with each other. */
export function sideBySide(gap = 0): ViewStyle {
  return { flexDirection: 'row', alignItems: 'center', gap };
}

export const centred = { alignItems: 'center', justifyContent: 'center' } as const;

/** Styles a box of a fixed size, with its content in the middle. */
export function square(side: number): ViewStyle {
  return { ...centred, width: side, height: side, borderRadius: size.corner };
}

export function disc(diameter: number): ViewStyle {
  return { ...square(diameter), borderRadius: diameter / 2 };
}

export function useScheme(): keyof typeof PALETTES {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return PALETTES[useScheme()];
}

/** Builds a style sheet once for light and once for dark, and returns the hook that picks between them. */
export function makeStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (colors: Colors) => Sheet,
): () => Sheet {
  const sheets = {
    light: StyleSheet.create(build(PALETTES.light)),
    dark: StyleSheet.create(build(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
