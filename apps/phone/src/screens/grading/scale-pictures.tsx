import type { Criterion } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { circlePath, useColors } from '../../ui';

export type ScaleEnd = 'worst' | 'best';

/** SVG paths in a 64 × 44 box: filled shapes, the lines on them, and solid dark marks. */
interface Drawing {
  bodies: string;
  lines: string;
  ink?: string;
}

type Grain = readonly [x: number, y: number, radius: number];

function highlight([x, y, radius]: Grain): string {
  const inner = 0.55 * radius;
  return radius > 5 ? `M${x - inner} ${y}a${inner} ${inner} 0 0 1 ${inner} ${-inner}` : '';
}

/** Round enough to stand for a bean, a kernel or a potato. */
function grains(...all: Grain[]): Drawing {
  return { bodies: all.map((grain) => circlePath(...grain)).join(''), lines: all.map(highlight).join('') };
}

const drop = (x: number, y: number): string =>
  `M${x} ${y}c-2 3.5-3.5 5-3.5 7a3.5 3.5 0 0 0 7 0c0-2-1.5-3.5-3.5-7z`;
const sparkle = (x: number, y: number): string => `M${x} ${y - 4}q0 4 4 4-4 0-4 4 0-4-4-4 4 0 4-4z`;
const DRY = grains([12, 33, 8.5], [32, 33, 8.5], [52, 33, 8.5]);

const DRAWINGS: Record<Criterion, Record<ScaleEnd, Drawing>> = {
  size: {
    worst: grains([17, 26, 15], [38, 37, 4], [41, 12, 8.5], [53, 32, 6.5], [58, 8, 2.5], [38.5, 27, 2]),
    best: grains([12, 12, 8.5], [32, 12, 8.5], [52, 12, 8.5], [12, 32, 8.5], [32, 32, 8.5], [52, 32, 8.5]),
  },
  damage: {
    worst: {
      bodies:
        'M21 11A14 14 0 1 0 30 24a4 4 0 0 1-4-5 5 5 0 0 1-5-8z' +
        'M46 11a13 13 0 0 0 0 26l-3-7 4-5-4-6z' +
        'M50 13a13 13 0 0 1 0 26l-2-7 4-6-4-6z',
      lines: 'M4 17l5 2 1-3 4 3',
      ink: circlePath(11, 28, 2) + circlePath(20, 31, 1.3) + circlePath(19, 24, 1),
    },
    best: { ...grains([16, 26, 14], [48, 26, 14]), ink: sparkle(32, 7) },
  },
  moisture: {
    worst: {
      bodies: 'M4 37c-3-8 4-14 10-12s8-3 13 2 4 10 2 10zM35 37c-3-6 2-11 8-10s7-4 13 0 5 10 3 10z',
      lines: 'M2 42q5-3 10 0t10 0 10 0 10 0 10 0 10 0M10 31q3 2 6 0t6 0M42 32q3 2 6 0t6 0',
      ink: drop(14, 6) + drop(32, 2) + drop(50, 8),
    },
    best: {
      bodies: DRY.bodies + 'M24 19a8 8 0 0 1 16 0z',
      lines: DRY.lines + 'M32 2v5M20 7l3.5 3.5M44 7l-3.5 3.5M15 18h5M44 18h5',
    },
  },
};

interface ScalePictureProps {
  criterion: Criterion;
  end: ScaleEnd;
  height?: number;
}

export function ScalePicture({ criterion, end, height = 40 }: ScalePictureProps): ReactElement {
  const colors = useColors();
  const { bodies, lines, ink } = DRAWINGS[criterion][end];
  const pen = {
    stroke: colors.action,
    strokeWidth: 1.4,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <View aria-hidden>
      <Svg width={(height * 64) / 44} height={height} viewBox="0 0 64 44">
        <Path d={bodies} fill={colors.giltWash} {...pen} />
        <Path d={lines} fill="none" {...pen} />
        {ink ? <Path d={ink} fill={colors.action} {...pen} /> : null}
      </Svg>
    </View>
  );
}
