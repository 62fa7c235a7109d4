import { NEAR_DEADLINE_MS, type Standing } from '@crop-pool/client';
import { isBefore, OPEN_STAGES } from '@crop-pool/core';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { useServerNow, useTexts } from '../../hooks';
import { Column, Countdown, disc, Icon, Inline, makeStyles, sideBySide, STAGE_ICONS, Text } from '../../ui';

const SHOWN_STAGES = [...OPEN_STAGES, 'settled'] as const;

/** For the cover: where the sale stands, and how long the stage has left by the server's clock. */
export function StageTrack({ standing: { stage, deadlineMs } }: { standing: Standing }): ReactElement {
  const { t } = useTexts();
  const styles = useStyles();
  const nowMs = useServerNow();
  const name = t(`stages.${stage}`);
  const number = SHOWN_STAGES.findIndex((each) => each === stage) + 1;
  return (
    <Column gap="sm">
      <View
        accessible
        role="img"
        aria-label={t('pool.stepper', { number, total: SHOWN_STAGES.length, stage: name })}
        style={styles.track}
      >
        {SHOWN_STAGES.map((each, index) => {
          const ahead = isBefore(stage, each);
          return (
            <Fragment key={each}>
              {index > 0 && <View style={[styles.line, ahead && styles.lineAhead]} />}
              <View style={[styles.disc, ahead && styles.discAhead, each === stage && styles.current]}>
                <Icon
                  name={isBefore(each, stage) ? 'check' : STAGE_ICONS[each]}
                  size={each === stage ? 22 : 17}
                  color={each === stage ? 'cover' : ahead ? 'onCoverSoft' : 'gilt'}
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
  track: sideBySide(),
  disc: { ...disc(32), borderWidth: 1.5, borderColor: colors.gilt },
  discAhead: { borderWidth: 1, borderColor: colors.onCoverSoft, opacity: 0.75 },
  current: { ...disc(40), backgroundColor: colors.gilt },
  line: { flex: 1, height: 2, backgroundColor: colors.gilt },
  lineAhead: { height: 1, backgroundColor: colors.onCoverSoft, opacity: 0.5 },
  words: { justifyContent: 'space-between', rowGap: 0 },
  time: { flexShrink: 1, flexWrap: 'nowrap' },
}));
