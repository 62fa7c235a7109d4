/** Each hue as a deep and a pale shade. One is the disc and the other the letter, by light or dark mode. */
export const INITIAL_HUES = [
  { deep: '#9A3412', pale: '#FFD9C2' },
  { deep: '#6B5200', pale: '#F7E391' },
  { deep: '#3A6410', pale: '#D3EDAB' },
  { deep: '#0B6065', pale: '#B4EBE8' },
  { deep: '#1B4FA8', pale: '#C7DCFF' },
  { deep: '#7A2A96', pale: '#EDD0FA' },
  { deep: '#A01A58', pale: '#FFD0E2' },
  { deep: '#3F4A56', pale: '#DCE2E9' },
] as const;

interface InitialLook {
  /** Null for a name with no letter or digit. */
  letter: string | null;
  hue: (typeof INITIAL_HUES)[number];
}

/** People learn their colour, so a name must get the same one on every phone and in every release. */
export function initialLook(name: string): InitialLook {
  const composed = name.normalize('NFC');
  const hash = [...composed].reduce((sum, char) => (31 * sum + (char.codePointAt(0) ?? 0)) % 65_521, 0);
  return {
    letter: /[\p{L}\p{N}]/u.exec(composed.toUpperCase())?.[0] ?? null,
    hue: INITIAL_HUES[hash % INITIAL_HUES.length] ?? INITIAL_HUES[0],
  };
}
