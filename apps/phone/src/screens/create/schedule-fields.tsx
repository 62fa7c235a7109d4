import { DAY_MS, formatWeekday } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTexts } from '../../hooks';
import { Choice } from '../../ui';
import { DeadlineRows } from './deadline-rows';
import { FormFold } from './form-parts';
import type { PoolForm } from './pool-form';
import { deadlinesOf, SALE_DAYS, type Schedule } from './schedule';

const WEEK_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export function ScheduleFields({ nowMs }: { nowMs: number }): ReactElement {
  const { t, format, language } = useTexts();
  const {
    field: { value: schedule, onChange },
    fieldState: { error },
  } = useController<PoolForm, 'schedule'>({ name: 'schedule' });
  const change: (schedule: Schedule) => void = onChange;
  const deadlinesMs = deadlinesOf(schedule, nowMs);

  const lengths = SALE_DAYS.map((days) => ({ value: days, label: format.duration(days * DAY_MS) }));
  const weekdays = WEEK_FROM_MONDAY.map((value) => ({ value, label: formatWeekday(value, language) }));
  const length = lengths.find(({ value }) => schedule.kind === 'days' && schedule.days === value);
  const weekday = weekdays.find(({ value }) => schedule.kind === 'market' && schedule.marketDay === value);
  const until = deadlinesMs && t('create.until', { date: format.date(deadlinesMs.delivery) });
  return (
    <FormFold
      names={['schedule']}
      startsOpen={!deadlinesMs}
      icon="calendar"
      label={t('create.dates')}
      note={[(length ?? weekday)?.label, until ?? t('create.marketDayMissing')].filter(Boolean).join(' · ')}
    >
      <Choice
        segmented
        label={t('create.length')}
        options={[...lengths, { value: 'market' as const, label: t('create.byMarketDay') }]}
        value={schedule.kind === 'market' ? 'market' : length?.value}
        onChange={(days) =>
          change(days === 'market' ? { kind: 'market', marketDay: null } : { kind: 'days', days })
        }
      />
      {schedule.kind === 'market' && (
        <Choice
          segmented
          label={t('create.marketDay')}
          hint={t('create.marketDayHint')}
          error={deadlinesMs ? null : error?.message}
          options={weekdays}
          value={schedule.marketDay}
          onChange={(marketDay) => change({ kind: 'market', marketDay })}
        />
      )}
      {deadlinesMs && (
        <DeadlineRows
          deadlinesMs={deadlinesMs}
          nowMs={nowMs}
          onChange={(moved) => change({ kind: 'by_hand', deadlinesMs: moved })}
        />
      )}
    </FormFold>
  );
}
