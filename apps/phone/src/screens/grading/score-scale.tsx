import type { Criterion } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../../hooks';
import { Choice, Column, sideBySide, space, Text } from '../../ui';
import { ScalePicture, type ScaleEnd } from './scale-pictures';

const SCORES = [1, 2, 3, 4, 5];
const ENDS: Record<number, ScaleEnd> = { 1: 'worst', 5: 'best' };

interface ScoreScaleProps {
  criterion: Criterion;
  score: number | undefined;
  onChange(score: number): void;
}

export function ScoreScale({ criterion, score, onChange }: ScoreScaleProps): ReactElement {
  const { t } = useTexts();
  const name = t(`grading.criteria.${criterion}.name`);
  const options = SCORES.map((value) => {
    const end = ENDS[value];
    const spokenLabel = end
      ? t('grading.endScore', { score: value, meaning: t(`grading.criteria.${criterion}.${end}`) })
      : t('grading.score', { score: value });
    return { value, label: String(value), spokenLabel };
  });
  return (
    <Column gap="xs">
      <View style={styles.ends}>
        <ScalePicture criterion={criterion} end="worst" />
        <Text variant="strong" center style={styles.words}>
          {name}
        </Text>
        <ScalePicture criterion={criterion} end="best" />
      </View>
      <Choice segmented hideLabel label={name} options={options} value={score} onChange={onChange} />
      <View aria-hidden style={styles.ends}>
        <Text variant="note" spoken={null} style={styles.words}>
          {t(`grading.criteria.${criterion}.worst`)}
        </Text>
        <Text variant="note" spoken={null} style={styles.words}>
          {t(`grading.criteria.${criterion}.best`)}
        </Text>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  ends: { ...sideBySide(space.sm), justifyContent: 'space-between' },
  words: { flexShrink: 1 },
});
