import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles, space } from './theme';

/** A line that shows how many steps are reached, with nothing to read. */
export function StepMarks({
  step,
  steps,
  ...line
}: ViewProps & { step: number; steps: number }): ReactElement {
  const styles = useStyles();
  return (
    <View {...line} style={[styles.line, line.style]}>
      {Array.from({ length: steps }, (_, index) => (
        <View key={index} style={[styles.mark, index < step && styles.done]} />
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  line: { flexDirection: 'row', gap: 2, paddingTop: 2 },
  mark: { flex: 1, height: space.xs, backgroundColor: colors.rule },
  done: { backgroundColor: colors.action },
}));
