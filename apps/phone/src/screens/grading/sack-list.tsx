import type { AssignedSack } from '@crop-pool/client';
import type { ReactElement } from 'react';
import { useTexts } from '../../hooks';
import { SackThumbnail } from '../../parts/pool/sack-thumbnail';
import { Fold, Row } from '../../ui';

interface SackListProps {
  sacks: AssignedSack[];
  startsOpen: boolean;
  onReport(sackId: string): void;
}

/** Sacks can be reported and blocked after grading too, which is when buyers get their photos. */
export function SackList({ sacks, startsOpen, onReport }: SackListProps): ReactElement | null {
  const { t } = useTexts();
  if (sacks.length === 0) return null;
  return (
    <Fold icon="flag" label={t('grading.safety.open')} startsOpen={startsOpen}>
      {sacks.map((sack) => (
        <Row
          key={sack.sackId}
          start={<SackThumbnail sack={sack} />}
          label={t('grading.position', { number: sack.number, total: sacks.length })}
          note={sack.photoHidden ? t('grading.photoHidden') : undefined}
          onPress={() => onReport(sack.sackId)}
        />
      ))}
    </Fold>
  );
}
