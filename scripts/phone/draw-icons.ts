// Draws the app's icons: a tied sack with a sprout, in gilt on the passbook's green.
import { fileURLToPath } from 'node:url';
import { PALETTES } from '@crop-pool/core';
import sharp from 'sharp';

const { cover: COVER, gilt: GILT } = PALETTES.light;

const SACK = `
  <path d="M39 27 31 11q6-4 12 0 7-7 14 0 6-4 12 0l-8 16Z"/>
  <rect x="36" y="29.5" width="28" height="5" rx="2.5"/>
  <path d="M39 37C25 46 17 60 18 74q.5 7 2 10l-3 7 9-1q24 6 48 0l9 1-3-7q1.5-3 2-10c1-14-7-28-21-37Z"/>`;
const SPROUT = `
  <path d="M50 45q9 9 0 19-9-10 0-19ZM50 77q-17 0-19-17 17 0 19 17ZM50 77q17 0 19-17-17 0-19 17Z"/>
  <rect x="48.5" y="60" width="3" height="25" rx="1.5"/>`;
const FRAME = `
  <rect width="100" height="100" fill="${COVER}"/>
  <g fill="none" stroke="${GILT}">
    <circle cx="50" cy="50" r="43" stroke-width="1.4"/>
    <circle cx="50" cy="50" r="40.3" stroke-width=".5"/>
  </g>`;

/** The sprout is cut out, since Android keeps only the outline of a themed or notification icon. */
const sack = (colour: string, scale: number): string => `
  <mask id="sack"><g fill="#fff">${SACK}</g>${SPROUT}</mask>
  <g transform="translate(50 50) scale(${scale}) translate(-50 -54)">
    <rect width="100" height="100" fill="${colour}" mask="url(#sack)"/>
  </g>`;

// Launchers may crop an adaptive icon to a circle of 61% of its width.
const ADAPTIVE_SCALE = 0.54;

const ICONS = {
  icon: { sizePx: 1024, drawing: FRAME + sack(GILT, 0.68) },
  'adaptive-icon': { sizePx: 1024, drawing: sack(GILT, ADAPTIVE_SCALE) },
  'monochrome-icon': { sizePx: 1024, drawing: sack('#fff', ADAPTIVE_SCALE) },
  'notification-icon': { sizePx: 96, drawing: sack('#fff', 0.96) },
};

for (const [name, { sizePx, drawing }] of Object.entries(ICONS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${sizePx}" height="${sizePx}">${drawing}</svg>`;
  const file = fileURLToPath(new URL(`../../apps/phone/assets/${name}.png`, import.meta.url));
  await sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(file);
}
