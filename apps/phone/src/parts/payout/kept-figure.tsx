import type { ReactElement } from 'react';
import { useFarmerState, useFormat, useServerNow, useT } from '../../hooks';
import { Column, Inline, LeadFigure, Stamp, Text } from '../../ui';
import type { PayoutProps } from './payout-route';
import { statusOf } from './share-lines';

/** What the farmer keeps, whether that can still change, and how old the figure is. */
export function KeptFigure({ pool, view, own }: PayoutProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { mine, agreed } = own;
  const status = statusOf(own);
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
      {status !== 'final' && (
        <Text
          variant={mine.heldBack ? 'strong' : 'note'}
          color={mine.heldBack ? 'caution' : undefined}
          center
        >
          {t(`share.${status}Note`)}
        </Text>
      )}
      {pool.checkedAtMs !== null && <Age checkedAtMs={pool.checkedAtMs} />}
    </Column>
  );
}

/** A link that hangs looks connected, so the age is always given. With no signal, the banner gives it. */
function Age({ checkedAtMs }: { checkedAtMs: number }): ReactElement | null {
  const t = useT();
  const ago = useFormat().ago(useServerNow() - checkedAtMs);
  if (useFarmerState(({ link }) => link === 'offline')) return null;
  return (
    <Text variant="note" center>
      {t('share.updated', { ago })}
    </Text>
  );
}
