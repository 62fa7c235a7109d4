import { countBags } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../ui';

const CELL = { width: 22, height: 24 };
/** More would be too small to see, and the count stands beneath in any case. */
const MAX_DRAWN = 400;

// Each starts at its lower left corner, in relative moves, so that one path can draw every bag.
const FULL_BAG = 'h10c3 0 4-1 4-4c0-4-2-8-6-11l2-5h-10l2 5c-4 3-6 7-6 11c0 3 1 4 4 4zm2-15h6';
const HALF_BAG = 'h10c3 0 4-1 4-2c0-3-3-5-6-6l2-4h-10l2 4c-3 1-6 3-6 6c0 1 1 2 4 2zm2-8h6';

/** A weight as a stack of bags. It fills the room that it is given. */
export function BagsPicture({ weightKg, bagKg }: { weightKg: number; bagKg: number }): ReactElement {
  const { action, gilt } = useColors();
  const bags = Math.min(MAX_DRAWN, Math.max(0.5, countBags(weightKg, bagKg).bags));
  const count = Math.ceil(bags);
  const columns = Math.ceil(Math.sqrt(count));
  const rows = Math.ceil(count / columns);
  const path = Array.from({ length: count }, (_, at) => {
    const x = CELL.width * (at % columns) + 6;
    const y = CELL.height * (rows - Math.floor(at / columns)) - 2;
    return `M${x} ${y}${at + 1 <= bags ? FULL_BAG : HALF_BAG}`;
  }).join('');
  // The margin keeps a few bags from looking as large as many.
  const margin = Math.max(4, (CELL.width * (3 - columns)) / 2);
  const viewBox = [-margin, -margin, CELL.width * columns + 2 * margin, CELL.height * rows + 2 * margin].join(
    ' ',
  );
  return (
    <View aria-hidden style={styles.room}>
      <Svg width="100%" height="100%" viewBox={viewBox} style={StyleSheet.absoluteFill}>
        <Path d={path} fill={gilt} stroke={action} strokeWidth={1.1} strokeLinejoin="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ room: { flex: 1, minHeight: 96 } });
