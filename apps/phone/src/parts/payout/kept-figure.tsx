import type { ReactElement } from 'react';
import { useFormat, useLanguage, useT } from '../../hooks';
import { Column, Inline, LeadFigure, Stamp, Text } from '../../ui';
import type { PayoutProps } from './payout-route';
import { shareStatus, statusNote } from './status';

/** What the farmer keeps, and whether that can still change. */
export function KeptFigure(sale: PayoutProps): ReactElement {
  const { view, own } = sale;
  const t = useT();
  const format = useFormat();
  const { mine, agreed } = own;
  const status = shareStatus(sale);
  const note = statusNote(sale, status, useLanguage());
  return (
    <Column gap="xs">
      <Text variant="heading" level={2} color="inkSoft" center>
        {mine.heldBack ? t('share.keptIfConfirmed', { kg: format.kg(mine.deliveredKg) }) : t('share.kept')}
      </Text>
      <LeadFigure figure={format.money(mine.toPayMinor, view)} />
      <Inline style={{ justifyContent: 'center' }}>
        {agreed && <Stamp icon="people" label={t('share.agreed')} />}
        <Stamp icon={status === 'final' ? 'check' : 'clock'} label={t(`share.${status}`)} />
      </Inline>
      {note !== '' && (
        <Text
          variant={mine.heldBack ? 'strong' : 'note'}
          color={mine.heldBack ? 'caution' : undefined}
          center
        >
          {note}
        </Text>
      )}
    </Column>
  );
}
