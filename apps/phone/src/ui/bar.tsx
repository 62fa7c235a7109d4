import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, space, useColors, type ColorName } from './theme';

interface BarProps {
  parts: { value: number; color: ColorName }[];
  /** The value that fills the bar. */
  whole: number;
  /** Draws a line across the middle. */
  halfway?: boolean;
  height?: number;
}

/** Hidden from screen readers: always show its figures beside it as text. */
export function Bar({ parts, whole, halfway, height = space.md }: BarProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.track, { height }]}>
      {parts.map(
        ({ value, color }) =>
          value > 0 && (
            <View
              key={color}
              style={[styles.part, { width: `${(100 * value) / whole}%`, backgroundColor: colors[color] }]}
            />
          ),
      )}
      {halfway && <View style={styles.line} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    flexDirection: 'row',
    gap: 2,
    padding: 1,
    backgroundColor: colors.slip,
    borderWidth: 1,
    borderColor: colors.inkSoft,
    borderRadius: 2,
  },
  part: { flexShrink: 1, minWidth: 2 },
  line: { position: 'absolute', start: '50%', top: -5, bottom: -5, width: 2, backgroundColor: colors.ink },
}));
