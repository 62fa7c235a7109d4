import { freshnessOf, isOwed, refusedActions, waitingActions, type PoolState } from '@crop-pool/client';
import { isOpenStage, OPEN_STAGES } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFarmerState, useTexts } from '../../hooks';
import { poolDate, stepWords } from '../../parts/pool/steps';
import { usePoolProps, type PoolProps } from '../../parts/pool/use-pool';
import {
  Countdown,
  FRESHNESS_ICONS,
  Icon,
  Inline,
  makeStyles,
  Medallion,
  Pressable,
  sideBySide,
  space,
  Stamp,
  StepMarks,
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
  const texts = useTexts();
  const { t, format } = texts;
  const styles = useStyles();
  const large = useIsLargeText();
  const props = usePoolProps(pool);
  const { stage, next, deadlineMs } = props.standing;
  const { icon, title, text } = stepWords(texts, pool, props.standing);
  const owed = isOwed(next);
  const hasAmount = next === 'settled';

  return (
    <Pressable
      role="button"
      label={TEXT_INSIDE}
      aria-current={current}
      onPress={() => onOpen(pool.id)}
      style={[styles.row, current && styles.tinted]}
    >
      <View style={styles.head}>
        {large ? <Icon name={icon} /> : <Medallion icon={icon} size={60} />}
        <View style={styles.words}>
          <Text variant="heading">{pool.terms.crop}</Text>
          <Text
            variant={owed || hasAmount ? 'strong' : 'body'}
            color={owed ? 'action' : hasAmount ? 'ink' : 'inkSoft'}
          >
            {next === 'decide' ? t('pools.decide') : hasAmount ? text : title}
          </Text>
        </View>
        <Icon name="next" size={18} color="inkSoft" />
      </View>
      {deadlineMs !== null && isOpenStage(stage) && (
        <StepMarks step={OPEN_STAGES.indexOf(stage) + 1} steps={OPEN_STAGES.length} style={styles.stages} />
      )}
      <View>
        {deadlineMs !== null && (
          <Inline style={styles.spread}>
            <Text variant="label">{t(`stages.${stage}`)}</Text>
            <Countdown variant="label" untilMs={deadlineMs} />
          </Inline>
        )}
        <Inline style={styles.spread}>
          {deadlineMs !== null ? (
            <Text variant="note">{t('pools.closes', { when: format.dateTime(deadlineMs) })}</Text>
          ) : (
            pool.view && (
              <Text variant="label">{`${t(`stages.${stage}`)} · ${poolDate(format, pool.view)}`}</Text>
            )
          )}
          <SyncBadge {...props} />
        </Inline>
      </View>
    </Pressable>
  );
}

function SyncBadge({ pool, outbox, nowMs }: PoolProps): ReactElement {
  const { t, format } = useTexts();
  const link = useFarmerState((state) => state.link);
  const waiting = waitingActions(outbox).length;
  const refused = refusedActions(outbox).length;
  if (refused || waiting) {
    return (
      <Inline style={{ flexShrink: 1 }}>
        {waiting > 0 && <Stamp kind="pencil" label={t('outbox.waitingCount', { count: waiting })} />}
        {refused > 0 && <Stamp kind="refused" label={t('outbox.refusedCount', { count: refused })} />}
      </Inline>
    );
  }
  const freshness = freshnessOf(pool, link, nowMs);
  return (
    <Inline gap="xs" style={{ flexShrink: 1, flexWrap: 'nowrap' }}>
      <Icon name={FRESHNESS_ICONS[freshness]} size={18} color="inkSoft" />
      <Text variant="note" style={{ flexShrink: 1 }}>
        {freshness === 'unconfirmed' && pool.checkedAtMs
          ? t('common.age.unconfirmed', { ago: format.ago(nowMs - pool.checkedAtMs) })
          : t(`pools.sync.${freshness}`)}
      </Text>
    </Inline>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { gap: space.sm, padding: space.lg, borderBottomWidth: 1, borderColor: colors.rule },
  tinted: { backgroundColor: colors.tint },
  head: sideBySide(space.md),
  words: { flex: 1 },
  spread: { justifyContent: 'space-between', rowGap: space.xs, paddingVertical: 2 },
  stages: { gap: space.xs, paddingTop: space.xs },
}));
