import { canGuessGraders, CRITERIA, type Criterion, type PoolView } from '@crop-pool/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useAction, useDraft, useFarmer, useT } from '../../hooks';
import { PoolPage } from '../../parts/pool/pool-page';
import type { PoolProps } from '../../parts/pool/pool-route';
import { Button, IconButton, makeStyles, Notice, space, Text, useIsTablet, useLeaveGuard } from '../../ui';
import { SackPhoto, useSackPhoto } from './sack-photo';
import { ScoreScale } from './score-scale';
import { useScrollIntoView } from './use-scroll-into-view';

interface SackGraderProps extends Pick<PoolProps, 'pool'> {
  view: PoolView;
  sackId: string;
  title: string;
  onReport(): void;
  /** Refusals of earlier grades and reports. */
  children: ReactNode;
}

/** The photo stays in sight while the scales scroll, and a pinch on it never moves the page. */
export function SackGrader({ pool, view, sackId, title, onReport, children }: SackGraderProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  const farmer = useFarmer();
  const tablet = useIsTablet();
  const sack = { poolId: pool.id, sackId };
  const photo = useSackPhoto(sack, 'screen');
  const [scores, setScores] = useDraft<Partial<Record<Criterion, number>>>(sackId, {});
  const [submitted, setSubmitted] = useState(false);
  const guard = useLeaveGuard(Object.keys(scores).length > 0);
  const scales = useScrollIntoView<Criterion>();

  /** On a small phone the last scale starts out of sight, with nothing to say that it is there. */
  function showNextScale(given: typeof scores): void {
    const unscored = CRITERIA.find((criterion) => !given[criterion]);
    if (unscored) scales.show(unscored);
  }

  function mark(criterion: Criterion, score: number): void {
    setScores((given) => ({ ...given, [criterion]: score }));
    if (!scores[criterion]) showNextScale({ ...scores, [criterion]: score });
  }

  const save = useAction(async () => {
    const { size, damage, moisture } = scores;
    if (size && damage && moisture)
      return farmer.queue('grade', { ...sack, scores: [size, damage, moisture] });
    setSubmitted(true);
    return showNextScale(scores);
  });

  const entryCount = view.members.filter(({ entryStatus }) => entryStatus === 'revealed').length;
  const action = (
    <>
      <Notice tone="danger" text={save.error} />
      <Button
        icon="check"
        label={t('grading.save')}
        disabled={!photo.value}
        busy={save.busy}
        onPress={save.run}
      />
    </>
  );
  return (
    <PoolPage
      pool={pool}
      title={title}
      tools={<IconButton onCover icon="flag" label={t('grading.safety.open')} onPress={onReport} />}
      scroll={false}
      action={action}
    >
      <View style={[styles.photo, tablet && styles.inset]}>
        <SackPhoto sack={sack} photo={photo} />
      </View>
      <ScrollView {...scales.scrollProps} style={styles.scales} contentContainerStyle={styles.page}>
        {children}
        {canGuessGraders(entryCount) && <Notice icon="eye" text={t('grading.smallPool')} />}
        {CRITERIA.map((criterion) => (
          <View key={criterion} style={styles.scale} onLayout={(event) => scales.measure(criterion, event)}>
            <ScoreScale
              criterion={criterion}
              score={scores[criterion]}
              missing={submitted && !scores[criterion]}
              onChange={(score) => mark(criterion, score)}
            />
          </View>
        ))}
        <Text variant="note">{t('grading.final')}</Text>
        <Button
          variant="text"
          tone="danger"
          icon="flag"
          label={t('grading.safety.prompt')}
          onPress={onReport}
        />
      </ScrollView>
      {guard.dialog}
    </PoolPage>
  );
}

const useStyles = makeStyles((colors) => ({
  photo: { height: '46%', backgroundColor: colors.tint, borderBottomWidth: 1, borderColor: colors.rule },
  inset: { marginTop: space.lg, marginHorizontal: space.lg },
  scales: { flex: 1 },
  page: { gap: space.md, padding: space.lg, paddingTop: space.md },
  scale: { paddingBottom: space.md, borderBottomWidth: 1, borderColor: colors.rule },
}));
