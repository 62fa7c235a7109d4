import { currentDeadlineMs, unsentWork, type FarmerState } from '@crop-pool/client';
import type { ReactElement } from 'react';
import { useDevice, useDeviceState, useNameOnPhone, useTexts } from '../hooks';
import { AskFirst, Notice, Text, type AskFirstProps } from '../ui';

/** A farmer whose vault is damaged has no state, and may have unsent work all the same. */
function worstLoss(farmer: FarmerState | undefined): 'unknown' | 'unsent' | 'running' | null {
  if (!farmer) return 'unknown';
  if (unsentWork(farmer).length > 0) return 'unsent';
  return Object.values(farmer.pools).some(currentDeadlineMs) ? 'running' : null;
}

type RemoveFarmerProps = Pick<AskFirstProps, 'opener' | 'asRow'> & { farmerId: string };

/** Anyone who holds the phone can reach this, so it names the farmer and leads with what they would lose. */
export function RemoveFarmer({ farmerId, ...button }: RemoveFarmerProps): ReactElement {
  const { t } = useTexts();
  const device = useDevice();
  const damagedAlias = useDeviceState(({ damagedFarmers }) => damagedFarmers[farmerId]);
  const alias = useNameOnPhone(farmerId) || (damagedAlias ?? t('lock.damaged.noName'));
  const loss = useDeviceState(({ farmers }) =>
    worstLoss(farmers.find(({ profile }) => profile.farmerId === farmerId)),
  );
  return (
    <AskFirst
      {...button}
      title={t('lock.remove.title', { alias })}
      deliberate
      confirm={{
        label: t('lock.remove.confirm'),
        icon: 'trash',
        onPress: () => device.removeFarmer(farmerId),
      }}
    >
      <Notice tone="caution" text={loss && t(`lock.remove.loss.${loss}`, { alias })} />
      <Text>{t('lock.remove.wayBack')}</Text>
    </AskFirst>
  );
}
