import { PALETTES } from '@crop-pool/core';
import type { VNode } from 'preact';

const DISC = 'M3 12a9 9 0 1 0 18 0 9 9 0 1 0-18 0';

const PATHS = {
  back: 'm15 5-7 7 7 7',
  next: 'm9 5 7 7-7 7',
  check: 'm4 13 5 5L20 6',
  cross: 'M6 6l12 12M18 6 6 18',
  info: `${DISC}M12 11v6M12 7.5v.1`,
  clock: `${DISC}M12 7v5l3.5 2`,
  globe: `${DISC}h18M12 3c5 5 5 13 0 18-5-5-5-13 0-18`,
  block: `${DISC}M5.7 5.7l12.6 12.6`,
  warning: 'M12 3 2 20h20zM12 10v4M12 17v.1',
  search: 'M4 10.5a6.5 6.5 0 1 0 13 0 6.5 6.5 0 1 0-13 0M15.5 15.5 21 21',
  lock: 'M5 11h14v10H5zM12 15v2M8 11V7a4 4 0 0 1 8 0v4',
  tag: 'M3 3h8.5L21 12.5 12.5 21 3 11.5zM8 8v.1',
  pencil: 'M3 21l1.2-5.2L16.5 3.5l4 4L8.2 19.8zM13.5 6.5l4 4',
  refresh: 'M20 10A8.3 8.3 0 0 0 4.5 8.5M4 3.5V9h5.5M4 14a8.3 8.3 0 0 0 15.5 1.5M20 20.5V15h-5.5',
  download: 'M12 3v12m-5-5 5 5 5-5M4 20h16',
  sack: 'M9.5 7.5 8 3h8l-1.5 4.5zC6 10 4 14 4 17.5 4 20 6 21 8 21h8c2 0 4-1 4-3.5 0-3.5-2-7.5-5.5-10M10 15h4',
};

export type IconName = keyof typeof PATHS;

/** Inline, so that a browser asks for no favicon. */
export const TAB_ICON = `data:image/svg+xml,${encodeURIComponent(
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path d="${PATHS.sack}" fill="${PALETTES.light.gilt}" stroke="${PALETTES.light.cover}" stroke-width="1.6"/></svg>`,
)}`;

/** Hidden from screen readers: whatever holds an icon also says it in words. */
export function Icon({ name }: { name: IconName }): VNode {
  return (
    <svg
      class={name === 'back' || name === 'next' ? 'icon pointing' : 'icon'}
      viewBox="0 0 24 24"
      aria-hidden="true"
    >
      <path d={PATHS[name]} />
    </svg>
  );
}

const TURNS = Array.from({ length: 18 }, (_, at) => 10 * at);

/** An icon in an engraved rosette, as on a banknote. */
export function Medallion({ icon }: { icon: IconName }): VNode {
  return (
    <svg class="medallion" viewBox="-50 -50 100 100" aria-hidden="true">
      {TURNS.map((degrees) => (
        <ellipse rx="49" ry="33" transform={`rotate(${degrees})`} />
      ))}
      <circle class="wash" r="33" stroke-width="1.2" />
      <circle r="30" />
      <path d={PATHS[icon]} transform="scale(1.5)translate(-12 -12)" stroke-width="1.4" />
    </svg>
  );
}
