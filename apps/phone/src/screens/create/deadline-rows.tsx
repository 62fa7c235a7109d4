import { OPEN_STAGES, scheduleFault, type DeadlinesMs, type OpenStage } from '@crop-pool/core';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useTexts } from '../../hooks';
import { problemText } from '../../i18n';
import { FieldError, Row, STAGE_ICONS } from '../../ui';
import { DeadlineDialog } from './deadline-dialog';

interface DeadlineRowsProps {
  deadlinesMs: DeadlinesMs;
  nowMs: number;
  onChange(deadlinesMs: DeadlinesMs): void;
}

export function DeadlineRows({ deadlinesMs, nowMs, onChange }: DeadlineRowsProps): ReactElement {
  const { t, format } = useTexts();
  const [editing, setEditing] = useState<OpenStage | null>(null);
  const fault = scheduleFault(deadlinesMs, nowMs);
  const edit = (stage: OpenStage): void => {
    Keyboard.dismiss();
    setEditing(stage);
  };
  return (
    <View>
      {OPEN_STAGES.map((stage) => (
        <Row
          key={stage}
          icon={STAGE_ICONS[stage]}
          label={t(`stages.${stage}`)}
          note={t('pools.closes', { when: format.dateTime(deadlinesMs[stage]) })}
          onPress={() => edit(stage)}
        >
          {fault?.stage === stage && <FieldError error={problemText(t, fault.code)} />}
        </Row>
      ))}
      {editing && (
        <DeadlineDialog
          stage={editing}
          deadlinesMs={deadlinesMs}
          nowMs={nowMs}
          onSave={onChange}
          onClose={() => setEditing(null)}
        />
      )}
    </View>
  );
}
