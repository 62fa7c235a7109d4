import {
  currentDeadlineMs,
  isOwed,
  nextStep,
  refusedActions,
  stageOf,
  waitingActions,
  type PoolState,
} from '@crop-pool/client';
import { isBefore, isOpenStage, payoutSheet, OPEN_STAGES, type OpenStage } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFarmerState, useFormat, useT } from '../../hooks';
import { usePoolNow } from '../../parts/pool/use-pool-now';
import {
  Countdown,
  Icon,
  Inline,
  makeStyles,
  Medallion,
  Pressable,
  space,
  STAGE_ICONS,
  Stamp,
  Text,
  TEXT_INSIDE,
  useIsLargeText,
} from '../../ui';

interface PoolRowProps {
  pool: PoolState;
  /** Open beside the list. */
  current: boolean;
  onOpen(poolId: string): void;
}

export function PoolRow({ pool, current, onOpen }: PoolRowProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  const format = useFormat();
  const large = useIsLargeText();
  const nowMs = usePoolNow(pool);
  const step = useFarmerState(({ outbox }) => nextStep(pool, outbox, nowMs));
  const stage = stageOf(pool);
  const deadlineMs = currentDeadlineMs(pool);
  const share = step === 'settled' && pool.view ? payoutSheet(pool.view)?.mine : null;
  const owed = isOwed(step);

  return (
    <Pressable
      role="button"
      label={TEXT_INSIDE}
      aria-current={current}
      onPress={() => onOpen(pool.id)}
      style={({ pressed }) => [styles.row, (pressed || current) && styles.tinted]}
    >
      <View style={styles.head}>
        {large ? <Icon name={STAGE_ICONS[stage]} /> : <Medallion icon={STAGE_ICONS[stage]} size={60} />}
        <View style={styles.words}>
          <Text variant="heading">{pool.terms.crop}</Text>
          <Text
            variant={owed || share ? 'strong' : 'body'}
            color={owed ? 'action' : share ? 'ink' : 'inkSoft'}
          >
            {share
              ? t('pools.kept', { amount: format.money(share.toPayMinor, pool.terms) })
              : t(`pools.steps.${step}`)}
          </Text>
        </View>
        <Icon name="next" size={18} color="inkSoft" />
      </View>
      {isOpenStage(stage) && <StageTrack stage={stage} />}
      <View>
        {deadlineMs !== null && (
          <Inline style={styles.spread}>
            <Text variant="label">{t(`stages.${stage}`)}</Text>
            <Countdown variant="label" untilMs={deadlineMs} />
          </Inline>
        )}
        <Inline style={styles.spread}>
          {deadlineMs === null ? (
            <Stamp label={t(`stages.${stage}`)} icon={stage === 'cancelled' ? 'cross' : 'check'} />
          ) : (
            <Text variant="note">{t('pools.closes', { when: format.dateTime(deadlineMs) })}</Text>
          )}
          <SyncBadge pool={pool} />
        </Inline>
      </View>
    </Pressable>
  );
}

function StageTrack({ stage }: { stage: OpenStage }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      {OPEN_STAGES.map((each) => (
        <View key={each} style={[styles.tick, !isBefore(stage, each) && styles.reached]} />
      ))}
    </View>
  );
}

function SyncBadge({ pool }: { pool: PoolState }): ReactElement {
  const t = useT();
  const { waiting, refused, link } = useFarmerState(({ outbox, link }) => ({
    waiting: waitingActions(outbox, pool.id).length,
    refused: refusedActions(outbox, pool.id).length,
    link,
  }));
  if (refused) return <Stamp kind="refused" label={t('outbox.refusedCount', { count: refused })} />;
  if (waiting) return <Stamp kind="pencil" label={t('outbox.waitingCount', { count: waiting })} />;
  const state = link === 'offline' ? 'offline' : link === 'connecting' || !pool.view ? 'refresh' : 'synced';
  return (
    <Inline gap="xs">
      <Icon name={state} size={18} color="inkSoft" />
      <Text variant="note">{t(`pools.sync.${state}`)}</Text>
    </Inline>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { gap: space.sm, padding: space.lg, borderBottomWidth: 1, borderColor: colors.rule },
  tinted: { backgroundColor: colors.tint },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  spread: { justifyContent: 'space-between', rowGap: space.xs, paddingVertical: 2 },
  track: { flexDirection: 'row', gap: space.xs, marginTop: space.xs },
  tick: { flex: 1, height: space.xs, backgroundColor: colors.rule },
  reached: { backgroundColor: colors.action },
}));
