import { DAY_MS, HOUR_MS, MINUTE_MS, scheduleFault, type DeadlinesMs, type OpenStage } from '@crop-pool/core';
import { useState, type ReactElement } from 'react';
import { useTexts } from '../../hooks';
import { problemText } from '../../i18n';
import { Column, Dialog, FieldError, Stepper, Text } from '../../ui';
import { addDays, moveDeadline } from './schedule';

const STEPS_MS = [7 * DAY_MS, DAY_MS, HOUR_MS, 10 * MINUTE_MS];

export interface DeadlinesProps {
  deadlinesMs: DeadlinesMs;
  nowMs: number;
  onChange(deadlinesMs: DeadlinesMs): void;
}

export function DeadlineDialog(props: DeadlinesProps & { stage: OpenStage; onClose(): void }): ReactElement {
  const { stage, deadlinesMs, nowMs, onChange, onClose } = props;
  const { t, format } = useTexts();
  const [atMs, setAtMs] = useState(deadlinesMs[stage]);
  const moved = moveDeadline(deadlinesMs, stage, atMs);
  const fault = scheduleFault(moved, nowMs);
  const step = (byMs: number): void => setAtMs(byMs % DAY_MS ? atMs + byMs : addDays(atMs, byMs / DAY_MS));
  const save = (): void => {
    onChange(moved);
    onClose();
  };
  return (
    <Dialog
      title={t(`stages.${stage}`)}
      text={t(`create.stages.${stage}`)}
      confirm={{ label: t('create.setTime'), disabled: fault !== null, onPress: save }}
      onClose={onClose}
    >
      <Column gap="xs" style={{ alignItems: 'center' }}>
        <Text variant="title" center aria-live="polite">
          {format.dateTime(atMs)}
        </Text>
        {fault ? (
          <FieldError error={problemText(t, fault.code)} />
        ) : (
          <Text variant="note" center>
            {t('create.closesIn', { duration: format.duration(atMs - nowMs) })}
          </Text>
        )}
      </Column>
      <Column gap="sm">
        {STEPS_MS.map((stepMs) => {
          const duration = format.duration(stepMs);
          return (
            <Stepper
              key={stepMs}
              variant="strong"
              minus={{ label: t('create.earlier', { duration }), onPress: () => step(-stepMs) }}
              plus={{ label: t('create.later', { duration }), onPress: () => step(stepMs) }}
            >
              {duration}
            </Stepper>
          );
        })}
      </Column>
    </Dialog>
  );
}
