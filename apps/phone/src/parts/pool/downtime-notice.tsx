import { DAY_MS, isOpenStage, type PoolView } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { useServerNow, useT } from '../../hooks';
import { Notice } from '../../ui';

/** Long enough to be seen by a farmer who has a signal only on market day. */
const SHOWN_AFTER_DEADLINE_MS = 7 * DAY_MS;

export function DowntimeNotice({ view }: { view: PoolView }): ReactElement | null {
  const t = useT();
  const nowMs = useServerNow();
  const { stage, downtimeDeadlineMs } = view;
  if (!isOpenStage(stage) || downtimeDeadlineMs === null) return null;
  if (nowMs > downtimeDeadlineMs + SHOWN_AFTER_DEADLINE_MS) return null;
  return <Notice icon="clock" text={t('pool.downtime')} />;
}
