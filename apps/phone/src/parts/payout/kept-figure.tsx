import type { ReactElement } from 'react';
import { Column, Inline, LeadFigure, Stamp, Text } from '../../ui';
import type { Payout } from './payout';
import { shareStatus, statusNote } from './status';

/** What the farmer keeps, and whether that can still change. */
export function KeptFigure(payout: Payout): ReactElement {
  const { t, format, money, own } = payout;
  const { mine, agreed } = own;
  const status = shareStatus(payout);
  const note = statusNote(payout, status);
  return (
    <Column gap="xs">
      <Text variant="heading" level={2} color="inkSoft" center>
        {mine.heldBack ? t('share.keptIfConfirmed', { kg: format.kg(mine.deliveredKg) }) : t('share.kept')}
      </Text>
      <LeadFigure figure={money(mine.toPayMinor)} />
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
