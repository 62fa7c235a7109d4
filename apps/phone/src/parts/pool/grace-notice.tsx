import type { PoolView } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { useTexts } from '../../hooks';
import { Notice } from '../../ui';

export function GraceNotice({ view: { stage, graceEndsAtMs } }: { view: PoolView }): ReactElement | null {
  const { t, format } = useTexts();
  if (stage !== 'delivery' || graceEndsAtMs === null) return null;
  return (
    <Notice tone="caution" icon="clock" text={t('pool.grace', { time: format.dateTime(graceEndsAtMs) })} />
  );
}
