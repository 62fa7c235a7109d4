import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

export const PICTURE_SIZE = { width: 960, height: 1280 } as const;

export interface Produce {
  crop: 'beans' | 'maize';
  /** From 0 (uneven, holed and mouldy) to 1 (even and clean). */
  quality: number;
  seed: number;
}

type Between = (low: number, high: number) => number;

const CROPS = {
  beans: {
    outline: 'M-25 0C-25-13-13-16 0-16S25-13 25 0C25 13 14 16 7 13Q0 10-7 13C-14 16-25 13-25 0Z',
    mark: '<ellipse cy="9" rx="5" ry="1.8" fill="#f3e6d4"/>',
    sound: ['#8c1f24', '#7a1a22', '#9c2b28', '#84242c'],
    spoiled: ['#b98a5e', '#4a2a22', '#a5644a'],
  },
  maize: {
    outline: 'M-20-12Q-20-18-12-18C2-18 14-12 22-4Q25 0 22 4C14 12 2 18-12 18Q-20 18-20 12Q-22 0-20-12Z',
    mark: '<path d="M22 0C14-9-3-8-3 0S14 9 22 0Z" fill="#fff6d8" opacity=".8"/>',
    sound: ['#f2b92e', '#eaa722', '#f6c945', '#e9b234'],
    spoiled: ['#a9803c', '#7c6238', '#d9cba0'],
  },
};

const MOUTH = { x: 385, y: 470 };
const KERNEL_SPACING = 33;

/** An open sack seen from above, as SVG. The same produce always gives the same picture. */
export function producePicture(produce: Produce): string {
  const generator = mersenne(produce.seed);
  const between: Between = (low, high) =>
    Math.round(100 * (low + (high - low) * uniformFloat64(generator))) / 100;
  const { width, height } = PICTURE_SIZE;
  const rim = (attributes: string): string => `<use href="#mouth" fill="none" ${attributes}/>`;

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">
    <defs>${definitions(produce)}<path id="mouth" d="${mouthOutline(between)}"/></defs>
    <clipPath id="inside"><use href="#mouth"/></clipPath>
    <rect width="100%" height="100%" fill="#7b5638"/>${grit(between)}
    <g transform="translate(${width / 2} ${height / 2}) rotate(${between(-12, 12)})">
      ${[190, 165, 140].map((size) => rim(`x="16" y="30" stroke="#000" stroke-opacity=".14" stroke-width="${size}"`)).join('')}
      ${rim('x="5" y="14" stroke="#8d6f42" stroke-width="124"')}
      <g clip-path="url(#inside)">
        <use href="#mouth" fill="#24120a"/>${kernels(produce, between)}
        <use href="#mouth" fill-opacity=".4"/>${kernels(produce, between)}
        <use href="#mouth" fill="url(#depth)"/>
      </g>
      ${rim('stroke="#5d4526" stroke-width="90"')}${rim('stroke="url(#jute)" stroke-width="82"')}
      ${[60, 40, 20].map((size) => rim(`stroke="#fff3d6" stroke-opacity=".1" stroke-width="${size}"`)).join('')}
      ${rim('transform="scale(1.05)" stroke="#2f5d47" stroke-width="4" stroke-dasharray="16 10"')}
    </g>
  </svg>`;
}

function definitions({ crop }: Produce): string {
  const { outline, mark } = CROPS[crop];
  return `<radialGradient id="gloss" cx=".4" cy=".3" r=".75">
      <stop stop-color="#fff" stop-opacity=".42"/><stop offset=".35" stop-color="#fff" stop-opacity="0"/>
      <stop offset=".5" stop-color="#200" stop-opacity="0"/><stop offset="1" stop-color="#200" stop-opacity=".5"/>
    </radialGradient>
    <radialGradient id="depth"><stop offset=".62" stop-opacity="0"/><stop offset=".95" stop-opacity=".55"/></radialGradient>
    <pattern id="jute" width="12" height="12" patternUnits="userSpaceOnUse" patternTransform="rotate(24)">
      <rect width="12" height="12" fill="#8f7143"/>
      <path d="M0 3h6M6 9h6" stroke="#cbad78" stroke-width="4.5"/><path d="M9 0v6M3 6v6" stroke="#b6975f" stroke-width="4.5"/>
    </pattern>
    <g id="kernel">
      <path d="${outline}" stroke="#1a0a04" stroke-opacity=".35" stroke-width="3"/>${mark}<path d="${outline}" fill="url(#gloss)"/>
    </g>
    <g id="holed"><use href="#kernel"/><circle cx="-8" cy="-2" r="3.6" fill="#170c06" stroke="#d8c39a"/><circle cx="8" cy="-6" r="2.4" fill="#170c06"/></g>
    <g id="cracked"><use href="#kernel"/><path d="M-3-15l5 8-6 7 5 10" fill="none" stroke="#efe0bd" stroke-width="2.6"/></g>
    <g id="mouldy"><use href="#kernel"/><g fill="#a9b8a0" fill-opacity=".75"><circle cx="-7" cy="-2" r="9"/><circle cx="4" cy="2" r="7"/><circle cx="11" cy="-5" r="4"/></g></g>`;
}

/** A closed curve that wanders around an ellipse, as cloth does. */
function mouthOutline(between: Between): string {
  const corners = Array.from({ length: 14 }, (_, index) => {
    const angle = (2 * Math.PI * index) / 14;
    const reach = between(0.95, 1.07);
    return { x: MOUTH.x * reach * Math.cos(angle), y: MOUTH.y * reach * Math.sin(angle) };
  });
  const curves = corners.map((corner, index) => {
    const next = corners[(index + 1) % corners.length] ?? corner;
    return {
      control: `${corner.x} ${corner.y}`,
      end: `${(corner.x + next.x) / 2} ${(corner.y + next.y) / 2}`,
    };
  });
  return `M${curves.at(-1)?.end}${curves.map(({ control, end }) => `Q${control} ${end}`).join('')}Z`;
}

/** One layer of the heap, laid down in no order so that the kernels overlap every way. */
function kernels({ crop, quality }: Produce, between: Between): string {
  const pick = (choices: string[]): string | undefined =>
    choices[Math.floor(between(0, choices.length - 0.01))];
  const unevenness = 0.05 + 0.3 * (1 - quality);
  const layer: { depth: number; svg: string }[] = [];
  for (let y = -MOUTH.y; y <= MOUTH.y; y += KERNEL_SPACING) {
    for (let x = -MOUTH.x; x <= MOUTH.x; x += KERNEL_SPACING) {
      if (Math.hypot(x / MOUTH.x, y / MOUTH.y) > 1) continue;
      const spoiled = between(0, 1) < 0.45 * (1 - quality) ** 1.5;
      const shape = spoiled ? pick(['holed', 'cracked', 'mouldy']) : 'kernel';
      const fill = pick(spoiled ? CROPS[crop].spoiled : CROPS[crop].sound);
      const place = `translate(${x + between(-12, 12)} ${y + between(-12, 12)})`;
      const pose = `rotate(${between(0, 360)}) scale(${between(1 - 1.3 * unevenness, 1 + 0.5 * unevenness)})`;
      layer.push({
        depth: between(0, 100),
        svg: `<use href="#${shape}" fill="${fill}" transform="${place} ${pose}"/>`,
      });
    }
  }
  return layer
    .sort((a, b) => a.depth - b.depth)
    .map(({ svg }) => svg)
    .join('');
}

function grit(between: Between): string {
  return Array.from({ length: 500 }, (_, index) => {
    const place = `cx="${between(0, PICTURE_SIZE.width)}" cy="${between(0, PICTURE_SIZE.height)}"`;
    return `<circle ${place} r="${between(1, 5)}" fill="${index % 2 ? '#a37c55' : '#573a24'}" fill-opacity=".6"/>`;
  }).join('');
}
