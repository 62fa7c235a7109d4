import { CRITERIA, type Criterion } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../hooks';
import { makeStyles, Pressable, sideBySide, size, space, Text } from '../../ui';
import { ScalePicture } from './scale-pictures';

export type GivenScores = Partial<Record<Criterion, number>>;

interface QuestionTabsProps {
  scores: GivenScores;
  asked: Criterion | undefined;
  onPress(criterion: Criterion): void;
}

/** The three questions, each with its score so far. A tap goes back to one. */
export function QuestionTabs({ scores, asked, onPress }: QuestionTabsProps): ReactElement {
  const { t } = useTexts();
  const styles = useStyles();
  return (
    <View style={styles.tabs}>
      {CRITERIA.map((criterion) => {
        const score = scores[criterion];
        const name = t(`grading.criteria.${criterion}.name`);
        const label = score ? `${name}: ${t('grading.score', { score })}` : name;
        return (
          <Pressable
            key={criterion}
            role="button"
            label={label}
            onPress={() => onPress(criterion)}
            style={[styles.tab, criterion === asked && styles.asked]}
          >
            <ScalePicture criterion={criterion} end="best" height={28} />
            <Text variant="heading" color={score ? 'ink' : 'inkSoft'} spoken={score ? label : null}>
              {score ?? '?'}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  tabs: { flexDirection: 'row', gap: space.sm, marginTop: -space.sm },
  tab: {
    ...sideBySide(space.sm),
    flex: 1,
    justifyContent: 'center',
    minHeight: size.target,
    borderBottomWidth: 3,
    borderColor: colors.rule,
  },
  asked: { borderColor: colors.action },
}));
