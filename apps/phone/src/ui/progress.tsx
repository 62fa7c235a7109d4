import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { makeStyles, space } from './theme';

interface ProgressProps {
  /** From 0 to 1. */
  value: number;
  label: string;
}

export function Progress({ value, label }: ProgressProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(100 * Math.min(1, Math.max(0, value || 0)));
  return (
    <View style={styles.progress}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <Text variant="note">{label}</Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  progress: { alignSelf: 'stretch', gap: space.xs },
  track: { backgroundColor: colors.rule, borderRadius: 2, overflow: 'hidden' },
  fill: { height: space.sm, backgroundColor: colors.action },
}));
