import { NEAR_DEADLINE_MS, type Standing } from '@crop-pool/client';
import { isBefore, OPEN_STAGES } from '@crop-pool/core';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { useServerNow, useTexts } from '../../hooks';
import { Column, Countdown, disc, Icon, Inline, makeStyles, sideBySide, STAGE_ICONS, Text } from '../../ui';

const STOPS = [...OPEN_STAGES, 'settled'] as const;

/** For the cover: where the sale stands, and how long the stage has left by the server's clock. */
export function StageTrack({ standing: { stage, deadlineMs } }: { standing: Standing }): ReactElement {
  const { t } = useTexts();
  const styles = useStyles();
  const nowMs = useServerNow();
  const name = t(`stages.${stage}`);
  const number = STOPS.findIndex((stop) => stop === stage) + 1;
  return (
    <Column gap="sm">
      <View
        accessible
        role="img"
        aria-label={t('pool.stepper', { number, total: STOPS.length, stage: name })}
        style={styles.stops}
      >
        {STOPS.map((stop, index) => {
          const ahead = isBefore(stage, stop);
          return (
            <Fragment key={stop}>
              {index > 0 && <View style={[styles.path, ahead && styles.pathAhead]} />}
              <View style={[styles.stop, ahead && styles.stopAhead, stop === stage && styles.here]}>
                <Icon
                  name={isBefore(stop, stage) ? 'check' : STAGE_ICONS[stop]}
                  size={stop === stage ? 22 : 17}
                  color={stop === stage ? 'cover' : ahead ? 'onCoverSoft' : 'gilt'}
                />
              </View>
            </Fragment>
          );
        })}
      </View>
      <Inline style={styles.words}>
        <Text variant="strong" color="onCover">
          {name}
        </Text>
        {deadlineMs !== null && (
          <Inline gap="xs" style={styles.time}>
            <Icon name={deadlineMs - nowMs < NEAR_DEADLINE_MS ? 'warning' : 'clock'} size={18} color="gilt" />
            <Countdown
              maxFontSizeMultiplier={1.25}
              untilMs={deadlineMs}
              color="onCover"
              style={styles.time}
            />
          </Inline>
        )}
      </Inline>
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  stops: { ...sideBySide() },
  stop: { ...disc(32), borderWidth: 1.5, borderColor: colors.gilt },
  stopAhead: { borderWidth: 1, borderColor: colors.onCoverSoft, opacity: 0.75 },
  here: { ...disc(40), backgroundColor: colors.gilt },
  path: { flex: 1, height: 2, backgroundColor: colors.gilt },
  pathAhead: { height: 1, backgroundColor: colors.onCoverSoft, opacity: 0.5 },
  words: { justifyContent: 'space-between', rowGap: 0 },
  time: { flexShrink: 1, flexWrap: 'nowrap' },
}));
