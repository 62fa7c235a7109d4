import { useState, type ReactElement } from 'react';
import { lockReason, useDevice, useDeviceState, useIsShared, useTexts } from '../../hooks';
import { Restore } from '../../parts/words/restore';
import { FarmersScreen } from './farmers-screen';
import { PinScreen } from './pin-screen';
import { LostWords } from './start-over';

/** `onAdd` gets the alias of a newcomer who wants to finish, or nothing for a farmer who is new to the phone. */
export function LockScreen({ onAdd }: { onAdd(newcomer?: string): void }): ReactElement {
  const { t } = useTexts();
  const device = useDevice();
  const shared = useIsShared();
  const notifiedIds = lockReason(device).tapped?.farmerIds ?? [];
  const [chosenId, setChosenId] = useState(notifiedIds.length === 1 ? notifiedIds[0] : undefined);
  const farmerId = useDeviceState(({ currentFarmerId }) => (shared ? chosenId : currentFarmerId) ?? '');
  const isReadable = useDeviceState(({ farmers }) =>
    farmers.some(({ profile }) => profile.farmerId === farmerId),
  );
  const isDamaged = useDeviceState(({ damagedFarmers }) => farmerId in damagedFarmers);
  const toList = (): void => setChosenId(undefined);

  if (isReadable)
    return (
      <PinScreen key={farmerId} farmer={device.farmer(farmerId)} onBack={toList} onAdd={() => onAdd()} />
    );
  if (!isDamaged) return <FarmersScreen notifiedIds={notifiedIds} onChoose={setChosenId} onAdd={onAdd} />;
  return (
    <Restore intro={t('lock.damaged.intro')} onBack={toList}>
      <LostWords farmerId={farmerId} />
    </Restore>
  );
}
