import type { ReactElement } from 'react';
import { useTexts } from '../../hooks';
import type { CompleteEntry } from '../../parts/entry/use-entry-draft';
import { Row, Thumbnail } from '../../ui';

interface PreparedEntryRowProps {
  entry: CompleteEntry;
  bagKg?: number | null;
  onPress(): void;
}

export function PreparedEntryRow({
  entry: { qtyKg, grade, photoUri },
  bagKg,
  onPress,
}: PreparedEntryRowProps): ReactElement {
  const { t, format } = useTexts();
  return (
    <Row
      start={<Thumbnail uri={photoUri} />}
      label={t('pool.entrySummary', { kg: format.kg(qtyKg), grade })}
      note={bagKg ? format.bags(qtyKg, bagKg) : undefined}
      onPress={onPress}
    />
  );
}
