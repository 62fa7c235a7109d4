import { PALETTES, type Colors } from '@crop-pool/core';

/** `inkSoft` becomes `--ink-soft`. */
function variablesOf(colors: Colors): string {
  return Object.entries(colors)
    .map(([name, color]) => `--${name.replace(/[A-Z]/g, '-$&').toLowerCase()}: ${color};`)
    .join(' ');
}

/** The values of LOOK.md. */
export const TOKENS = /* CSS */ `
  :root {
    color-scheme: light dark;
    ${variablesOf(PALETTES.light)}
    --serif: 'Noto Serif', ui-serif, Cambria, 'Noto Naskh Arabic', serif;
    --sans: system-ui, sans-serif;
  }
  @media screen and (prefers-color-scheme: dark) {
    :root {
      ${variablesOf(PALETTES.dark)}
    }
  }
`;
