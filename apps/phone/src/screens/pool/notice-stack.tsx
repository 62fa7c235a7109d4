import { proposalKey } from '@crop-pool/core';
import { useState, type ReactElement } from 'react';
import { useTexts } from '../../hooks';
import { useAfterBacking } from '../../parts/proposals/use-after-backing';
import { Column, Fold, space } from '../../ui';
import type { Notices } from './notices';

/** Shows the most pressing notice, and folds the others. The fold opens if the farmer's own proposal lands in it. */
export function NoticeStack({ pressing, skipped }: Notices): ReactElement | null {
  const { t, format } = useTexts();
  const [first] = pressing;
  const others = [...pressing.slice(1), ...skipped];
  const [unfoldedFor, setUnfoldedFor] = useState<string>();
  useAfterBacking(({ requestId, input }) => {
    if (others.some(({ key }) => key === proposalKey(input.proposal))) setUnfoldedFor(requestId);
  });
  if (!first && others.length === 0) return null;
  return (
    <Column gap="xs" aria-live="polite">
      {first}
      {others.length > 0 && (
        <Fold
          key={unfoldedFor}
          startsOpen={unfoldedFor !== undefined}
          icon="bell"
          label={t('pool.moreNews')}
          figure={format.count(others.length)}
        >
          <Column style={{ paddingTop: space.md }}>{others}</Column>
        </Fold>
      )}
    </Column>
  );
}
