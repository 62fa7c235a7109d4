import type { ReactElement } from 'react';
import { useT } from '../../hooks';
import { Column, Inline, LeadFigure, Stamp, Text } from '../../ui';

interface KeptFigureProps {
  amount: string;
  provisional: boolean;
  /** An amount worked out on this phone only. It gets no stamp. */
  whatIf?: boolean;
}

/** What the farmer keeps, and whether that can still change. */
export function KeptFigure({ amount, provisional, whatIf }: KeptFigureProps): ReactElement {
  const t = useT();
  return (
    <Column gap="xs">
      <Text variant="heading" level={2} color="inkSoft" center>
        {t(whatIf ? 'bids.preview.kept' : 'share.kept')}
      </Text>
      <LeadFigure figure={amount} />
      {!whatIf && (
        <Inline style={{ justifyContent: 'center' }}>
          <Stamp
            icon={provisional ? 'clock' : 'check'}
            label={t(provisional ? 'share.provisional' : 'share.final')}
          />
        </Inline>
      )}
      {provisional && (
        <Text variant="note" center>
          {t('share.provisionalNote')}
        </Text>
      )}
    </Column>
  );
}
