import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useIsShort, useIsTablet } from './frame';
import { circlePath } from './shapes';
import { useColors } from './theme';

const HORIZON = 132;
const repeat = (count: number, part: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => part(index)).join('');

const RAYS = repeat(59, (index) => {
  const angle = (Math.PI * (index + 1)) / 60;
  const at = (across: number, up: number): string =>
    `${(160 - across * Math.cos(angle)).toFixed(1)} ${(HORIZON - up * Math.sin(angle)).toFixed(1)}`;
  return `M${at(104, 104)}L${index % 2 ? at(154, 129) : at(132, 118)}`;
});
const SUN = `M62 ${HORIZON}a98 98 0 0 1 196 0z`;
const HALO = `M67 ${HORIZON}a93 93 0 0 1 186 0`;
const GROUND = repeat(9, (index) => {
  const half = 156 * Math.sqrt(1 - (index / 8.6) ** 2);
  return `M${(160 - half).toFixed(1)} ${HORIZON + 4.6 * index}h${(2 * half).toFixed(1)}`;
});

// A sack stands on the origin.
const SACK =
  'M-10-84C-30-72-41-48-40-22c0 9-1 14-4 21 8 1 12-1 18 0 16 2 36 2 52 0 6-1 10 1 18 0-3-7-4-12-4-21 1-26-10-50-30-62' +
  'c3-7 7-12 12-17-6-4-10 1-15-2-4-3-10-3-14 0-5 3-9-2-15 2 5 5 9 10 12 17z';
const FOLDS =
  'M-5-88l-4-11M1-88v-12M6-88l5-10M-6-80c-5 4-9 8-12 14M6-80c5 4 9 8 11 13' +
  repeat(
    13,
    (index) => `M${(39 - 9 * ((12 - index) / 12) ** 2).toFixed(1)} ${4.2 * index - 60}l-${5 + index * 0.5} 5`,
  );
const CORD = `M-12-87h24v5h-24z`;
const EAR = `M0-17v-33${repeat(3, (index) => `M0 ${-23 - 8 * index}q-9-1-9-9 9 1 9 9 0-8 9-9 0 8-9 9`)}M0-46q-5-6 0-12 5 6 0 12`;

/** Three farmers' sacks standing as one lot before the sun. */
export function HarvestPicture(): ReactElement {
  const { action, gilt, giltWash, slip } = useColors();
  const tablet = useIsTablet();
  const height = useIsShort() ? 116 : tablet ? 260 : 176;
  const sack = (transform: string): ReactElement => (
    <G transform={transform}>
      <Path d={SACK} fill={slip} strokeWidth={2} />
      <Path d={FOLDS + circlePath(0, -37, 25)} strokeWidth={0.9} />
      <Path d={CORD + EAR} fill={gilt} strokeWidth={1.3} />
    </G>
  );
  return (
    <View aria-hidden>
      <Svg width="100%" height={height} viewBox="0 0 320 172">
        <G fill="none" stroke={action} strokeLinecap="round" strokeLinejoin="round">
          <Path d={SUN} fill={giltWash} strokeWidth={1.3} />
          <Path d={RAYS + HALO + GROUND} strokeWidth={0.7} />
          {sack('translate(96 152) rotate(-3) scale(0.8)')}
          {sack('translate(224 152) rotate(3) scale(0.74)')}
          {sack('translate(160 162) scale(1.04)')}
        </G>
      </Svg>
    </View>
  );
}
