import { OPEN_STAGES, scheduleFault, type OpenStage } from '@crop-pool/core';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useTexts } from '../../hooks';
import { problemText } from '../../i18n';
import { FieldError, Row, STAGE_ICONS } from '../../ui';
import { DeadlineDialog, type DeadlinesProps } from './deadline-dialog';

export function DeadlineRows(props: DeadlinesProps): ReactElement {
  const { deadlinesMs, nowMs } = props;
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
      {editing && <DeadlineDialog {...props} stage={editing} onClose={() => setEditing(null)} />}
    </View>
  );
}
