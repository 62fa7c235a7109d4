import type { PoolView } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { useFormat, useT } from '../../hooks';
import { Notice } from '../../ui';

export function GraceNotice({ view: { stage, graceEndsAtMs } }: { view: PoolView }): ReactElement | null {
  const t = useT();
  const format = useFormat();
  if (stage !== 'delivery' || graceEndsAtMs === null) return null;
  return (
    <Notice tone="caution" icon="clock" text={t('pool.grace', { time: format.dateTime(graceEndsAtMs) })} />
  );
}
