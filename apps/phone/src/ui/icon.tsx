import type { Stage, Unknown } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useDirection } from './direction';
import { circlePath } from './shapes';
import { useColors, type ColorName } from './theme';

const DISC = circlePath(12, 12, 9);
const LENS = `${circlePath(10.5, 10.5, 6.5)}M15.5 15.5 21 21`;
const PADLOCK = 'M5 11h14v10H5zM12 15v2';
const CLOUD = 'M7 19a4.5 4.5 0 0 1-.6-9 6 6 0 0 1 11.5 1.1A4 4 0 0 1 17.5 19z';

const PATHS = {
  back: 'M20 12H4m7-7-7 7 7 7',
  next: 'm9 5 7 7-7 7',
  down: 'm5 9 7 7 7-7',
  up: 'm5 15 7-7 7 7',
  check: 'm4 13 5 5L20 6',
  cross: 'M6 6l12 12M18 6 6 18',
  plus: 'M12 5v14M5 12h14',
  minus: 'M5 12h14',
  backspace: 'M9 5h12v14H9l-7-7zM12 9.5l5 5m0-5-5 5',
  search: LENS,
  zoomIn: `${LENS}M8 10.5h5M10.5 8v5`,
  zoomOut: `${LENS}M8 10.5h5`,
  info: `${DISC}M12 11v6M12 7.5v.1`,
  warning: 'M12 3 2 20h20zM12 10v4M12 17v.1',
  block: `${DISC}M5.7 5.7l12.6 12.6`,
  clock: `${DISC}M12 7v5l3.5 2`,
  calendar: 'M4 6h16v15H4zM4 11h16M8 3v5M16 3v5',
  globe: `${DISC}M3 12h18M12 3c5 5 5 13 0 18-5-5-5-13 0-18`,
  lock: `${PADLOCK}M8 11V7a4 4 0 0 1 8 0v4`,
  unlock: `${PADLOCK}M8 11V6.5a4 4 0 0 1 7.8-1.2`,
  key: `${circlePath(7.5, 16.5, 4.5)}M10.7 13.3 20 4m-3 3 3 3m-6 0 2 2`,
  shieldCheck: 'M12 3 4 6v6c0 4.5 3.5 7.5 8 9.5 4.5-2 8-5 8-9.5V6zM8.5 12l2.5 2.5 4.5-5',
  eye: `M2 12c5-9 15-9 20 0-5 9-15 9-20 0${circlePath(12, 12, 2.8)}`,
  star: 'm12 3 2.8 5.9 6.4.8-4.7 4.5 1.2 6.4L12 17.5l-5.7 3.1 1.2-6.4-4.7-4.5 6.4-.8z',
  tag: 'M3 3h8.5L21 12.5 12.5 21 3 11.5zM8 8v.1',
  vote: 'M3 15h18v6H3zM6 15V3h12v12M9.3 9l2 2 3.4-4',
  truck: `M4.5 17H2V5h12v12H9.5M14 9h4.5l3.5 4v4h-2.5${circlePath(7, 17.5, 2.3)}${circlePath(17, 17.5, 2.3)}`,
  scale: 'M12 3v18M7 21h10M5 6h14M5 6l-3 8a3.2 3.2 0 0 0 6 0zM19 6l-3 8a3.2 3.2 0 0 0 6 0z',
  coins: `M2 8h17v12H2zM6 4.5h16.5V16M5.5 14v.1M15.5 14v.1${circlePath(10.5, 14, 2.4)}`,
  sack: 'M9.5 7.5 8 3h8l-1.5 4.5zC6 10 4 14 4 17.5 4 20 6 21 8 21h8c2 0 4-1 4-3.5 0-3.5-2-7.5-5.5-10M10 15h4',
  camera: `M2 7h5l2-3h6l2 3h5v13H2z${circlePath(12, 13, 3.6)}`,
  place:
    'M12 22c-4.5-5-7-8.5-7-12a7 7 0 0 1 14 0c0 3.5-2.5 7-7 12zM9.5 10a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0',
  flag: 'M5 22V3h15l-3.5 5.5L20 14H5',
  person: `${circlePath(12, 7.5, 4)}M4 21c0-8.5 16-8.5 16 0`,
  addPerson: `${circlePath(9, 8, 3.5)}M2 20c0-7.5 14-7.5 14 0M19 7v7M15.5 10.5h7`,
  swap: 'M4 8h16m-4-4 4 4-4 4M20 16H4m4-4-4 4 4 4',
  people: `${circlePath(9, 8, 3.5)}M2 20c0-7.5 14-7.5 14 0M16 4.7a3.5 3.5 0 0 1 0 6.6M18.5 15c2 .8 3.5 2.5 3.5 5`,
  file: 'M5 2.5h9l5 5v14H5zM14 2.5v5h5M9 13h6M9 17h6',
  table: 'M3 4h18v16H3zM3 9.5h18M3 14.7h18M10 4v16',
  share: `${circlePath(18, 5, 2.6)}${circlePath(6, 12, 2.6)}${circlePath(18, 19, 2.6)}M8.3 10.7l7.4-4.4M8.3 13.3l7.4 4.4`,
  copy: 'M9 9h12v12H9zM5 15H3V3h12v2',
  send: 'M21 3 3 10l7.5 3.5L14 21zM21 3 10.5 13.5',
  qr: 'M3 3h7v7H3zM14 3h7v7h-7zM3 14h7v7H3zM14 17v-3h3M21 14v.1M14 21v-.1M17.5 17.5H21V21h-3.5z',
  pencil: 'M3 21l1.2-5.2L16.5 3.5l4 4L8.2 19.8zM13.5 6.5l4 4',
  refresh: 'M20 10A8.3 8.3 0 0 0 4.5 8.5M4 3.5V9h5.5M4 14a8.3 8.3 0 0 0 15.5 1.5M20 20.5V15h-5.5',
  synced: `${CLOUD}M9.3 13.3l2 2 3.4-4`,
  offline: `${CLOUD}M3 3l18 19`,
  speaker: 'M3 9h4l5-4.5v15L7 15H3zM15.5 9a4.2 4.2 0 0 1 0 6M18.5 6a8.5 8.5 0 0 1 0 12',
  stop: 'M6 6h12v12H6z',
  bell: 'M4 17c1.5-1.5 2-4 2-8a6 6 0 0 1 12 0c0 4 .5 6.5 2 8zM10 21h4',
  settings: `M18.9 10 21.8 10.3 21.8 13.7 18.9 14 18.3 15.5 20.2 17.7 17.7 20.2 15.5 18.3 14 18.9 13.7 21.8 10.3 21.8 10 18.9 8.5 18.3 6.3 20.2 3.8 17.7 5.7 15.5 5.1 14 2.2 13.7 2.2 10.3 5.1 10 5.7 8.5 3.8 6.3 6.3 3.8 8.5 5.7 10 5.1 10.3 2.2 13.7 2.2 14 5.1 15.5 5.7 17.7 3.8 20.2 6.3 18.3 8.5z${circlePath(12, 12, 3)}`,
  trash: 'M3 6h18M9 6V3h6v3M5.5 6l1 15h11l1-15M10 11v5M14 11v5',
  phone: 'M6 2h12v20H6zM11 18h2',
  leave: 'M10 3H4v18h6M9 12h12m-4.5-4.5L21 12l-4.5 4.5',
} as const;

export type IconName = keyof typeof PATHS;

const DIRECTIONAL = new Set<IconName>(['back', 'next', 'backspace', 'send', 'speaker', 'leave']);

export const STAGE_ICONS: Record<Stage | Unknown, IconName> = {
  seal: 'lock',
  reveal: 'unlock',
  grading: 'star',
  bidding: 'tag',
  delivery: 'truck',
  settled: 'coins',
  cancelled: 'block',
  unknown: 'warning',
};

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: whatever holds an icon also says it in words. */
export function Icon({ name, size = 24, color = 'action' }: IconProps): ReactElement {
  const colors = useColors();
  const mirrored = useDirection() === 'rtl' && DIRECTIONAL.has(name);
  return (
    <View aria-hidden style={mirrored && { transform: [{ scaleX: -1 }] }}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={PATHS[name]}
          fill="none"
          stroke={colors[color]}
          strokeWidth={size > 32 ? 1.4 : size < 20 ? 2.3 : 1.9}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
