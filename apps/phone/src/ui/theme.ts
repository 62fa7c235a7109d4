import { Platform, StyleSheet, useColorScheme, type TextStyle } from 'react-native';

const light = {
  cover: '#0B3D2E',
  coverPressed: '#1D5643',
  onCover: '#FFFFFF',
  onCoverSoft: '#C9E2D3',
  gilt: '#D9B44A',
  giltWash: '#EEDFA8',
  page: '#F3F8F1',
  slip: '#FFFFFF',
  tint: '#DFEDE0',
  rule: '#C3D6C8',
  ink: '#10201A',
  inkSoft: '#44574D',
  action: '#0F5A40',
  onAction: '#FFFFFF',
  stamp: '#5630A8',
  caution: '#6E4600',
  cautionGround: '#FCF0CF',
  danger: '#A31D1D',
  dangerGround: '#FCE8E5',
  scrim: 'rgba(6, 20, 14, 0.6)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  cover: '#0A2A20',
  coverPressed: '#174233',
  onCover: '#F2F7F1',
  onCoverSoft: '#B5D1C0',
  gilt: '#C9A646',
  giltWash: '#4A3F1A',
  page: '#0E1512',
  slip: '#18221D',
  tint: '#1D3027',
  rule: '#2E3F36',
  ink: '#EDF4EC',
  inkSoft: '#A9BBAF',
  action: '#8FDDB2',
  onAction: '#062016',
  stamp: '#C4ADFF',
  caution: '#F3CF7A',
  cautionGround: '#332808',
  danger: '#FFA79E',
  dangerGround: '#3A1513',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const PALETTES = { light, dark };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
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
  const sheets = { light: StyleSheet.create(build(light)), dark: StyleSheet.create(build(dark)) };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
