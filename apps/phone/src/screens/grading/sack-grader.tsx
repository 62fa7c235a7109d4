import type { AssignedSack } from '@crop-pool/client';
import { canGuessGraders, CRITERIA, type Criterion, type PoolView } from '@crop-pool/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAction, useDraft, useFarmer, useTexts } from '../../hooks';
import { PoolPage } from '../../parts/pool/pool-page';
import { useSackPhoto } from '../../parts/pool/sack-thumbnail';
import { Button, makeStyles, Notice, space, Text, useLeaveGuard } from '../../ui';
import { QuestionTabs, type GivenScores } from './question-tabs';
import { SackPhoto } from './sack-photo';
import { ScoreScale } from './score-scale';

interface SackGraderProps {
  view: PoolView;
  sack: AssignedSack;
  title: string;
  onReport(): void;
  onDone(): void;
}

/** Asks one question at a time, so that the photo gets the rest of the screen. Saving comes only after the last. */
export function SackGrader({ view, sack, title, onReport, onDone }: SackGraderProps): ReactElement {
  const { t } = useTexts();
  const styles = useStyles();
  const farmer = useFarmer();
  const { poolId, sackId } = sack;
  const photo = useSackPhoto(sack, 'screen');
  const [scores, setScores] = useDraft<GivenScores>(sackId, {});
  const [changing, setChanging] = useState<Criterion | null>(null);
  const guard = useLeaveGuard(sack.toGrade && Object.keys(scores).length > 0);
  const asked = changing ?? CRITERIA.find((criterion) => !scores[criterion]);

  function answer(criterion: Criterion, score: number): void {
    setScores({ ...scores, [criterion]: score });
    setChanging(null);
  }

  const save = useAction(async () => {
    const { size, damage, moisture } = scores;
    if (!size || !damage || !moisture) return;
    await farmer.queue('grade', { poolId, sackId, scores: [size, damage, moisture] });
    onDone();
  });

  const entryCount = view.members.filter(({ entryStatus }) => entryStatus === 'revealed').length;
  const questions = (
    <>
      <QuestionTabs scores={scores} asked={asked} onPress={setChanging} />
      <View aria-live="polite" style={styles.question}>
        {asked ? (
          <ScoreScale
            key={asked}
            criterion={asked}
            score={scores[asked]}
            onChange={(score) => answer(asked, score)}
          />
        ) : (
          <>
            <Text variant="note">
              {[t('grading.final'), canGuessGraders(entryCount) && t('grading.smallPool')]
                .filter(Boolean)
                .join(' ')}
            </Text>
            <Notice tone="danger" text={save.error} />
            <Button
              icon="check"
              label={t('grading.save')}
              disabled={!photo.value}
              busy={save.busy}
              onPress={save.run}
            />
          </>
        )}
      </View>
    </>
  );
  const nothingToAsk = (
    <>
      <Text role="status" center>
        {t(view.stage === 'grading' ? 'grading.notNeeded' : 'grading.closedTitle')}
      </Text>
      <Button label={t('common.continue')} onPress={onDone} />
    </>
  );
  return (
    <PoolPage
      title={title}
      subtitle={undefined}
      tool={{ icon: 'flag', label: t('grading.safety.open'), onPress: onReport }}
      scroll={false}
      action={sack.toGrade || save.busy ? questions : nothingToAsk}
    >
      <View style={styles.photo}>
        <SackPhoto sack={sack} photo={photo} />
      </View>
      {guard.dialog}
    </PoolPage>
  );
}

const useStyles = makeStyles((colors) => ({
  photo: { flex: 1, backgroundColor: colors.tint },
  // As high as a scale, so that the photo keeps its size when the last one gives way to the button.
  question: { minHeight: 124, justifyContent: 'space-between', gap: space.sm },
}));
