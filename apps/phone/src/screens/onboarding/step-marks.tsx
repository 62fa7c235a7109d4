import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../hooks';
import { makeStyles, space } from '../../ui';

/** A line under the cover that shows how far along the farmer is, with nothing to read. */
export function StepMarks({ step, steps }: { step: number; steps: number }): ReactElement {
  const { t } = useTexts();
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={t('onboarding.step', { step, steps })} style={styles.line}>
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
