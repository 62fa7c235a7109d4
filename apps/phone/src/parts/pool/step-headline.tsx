import type { ReactElement } from 'react';
import { useTexts } from '../../hooks';
import { Headline } from '../../ui';
import { stepWords } from './steps';
import { usePool } from './use-pool';

/** Where the farmer stands, in a picture and one sentence. */
export function StepHeadline(): ReactElement {
  const { pool, standing } = usePool();
  return <Headline {...stepWords(useTexts(), pool, standing)} />;
}
