import { DAY_MS, OPEN_STAGES, scheduleFault, type OpenStage } from '@crop-pool/core';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useFormat, useT } from '../../hooks';
import { problemText } from '../../i18n';
import { Choice, FieldError, Row, Section, space, STAGE_ICONS } from '../../ui';
import { DeadlineDialog } from './deadline-dialog';
import { deadlinesOf, SALE_DAYS, type SaleDays, type Schedule } from './schedule';

interface ScheduleEditorProps {
  schedule: Schedule;
  nowMs: number;
  onChange(schedule: Schedule): void;
}

export function ScheduleEditor({ schedule, nowMs, onChange }: ScheduleEditorProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const [editing, setEditing] = useState<OpenStage | null>(null);
  const deadlinesMs = deadlinesOf(schedule, nowMs);
  const fault = scheduleFault(deadlinesMs, nowMs);
  const edit = (stage: OpenStage): void => {
    Keyboard.dismiss();
    setEditing(stage);
  };
  return (
    <Section title={t('terms.schedule')}>
      <View style={{ paddingVertical: space.md }}>
        <Choice<SaleDays>
          segmented
          label={t('create.length')}
          hint={t('create.lengthHint')}
          options={SALE_DAYS.map((days) => ({ value: days, label: format.duration(days * DAY_MS) }))}
          value={typeof schedule === 'number' ? schedule : null}
          onChange={onChange}
        />
      </View>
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
    </Section>
  );
}
