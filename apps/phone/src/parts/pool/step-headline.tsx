import type { PoolState } from '@crop-pool/client';
import type { ReactElement } from 'react';
import { useTexts } from '../../hooks';
import { Headline } from '../../ui';
import { stepWords } from './steps';
import { useStanding } from './use-standing';

/** Where the farmer stands, in a picture and one sentence. */
export function StepHeadline({ pool }: { pool: PoolState }): ReactElement {
  return <Headline {...stepWords(useTexts(), pool, useStanding(pool))} />;
}
