import { hasStepToDo, namesOnPhone } from '@crop-pool/client';
import { LIMITS } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDevice, useDeviceState, useTexts } from '../../hooks';
import { Button, Icon, Initial, Notice, Row, Screen, space, type IconName } from '../../ui';

interface FarmersScreenProps {
  /** Those whom a tapped notification was for. */
  notifiedIds: string[];
  onChoose(farmerId: string): void;
  onAdd(newcomer?: string): void;
}

/** Farmers keep their places in the list, so that one who cannot read finds theirs by colour and position. */
export function FarmersScreen({ notifiedIds, onChoose, onAdd }: FarmersScreenProps): ReactElement {
  const { t } = useTexts();
  const nowMs = useDevice().serverNowMs();
  const { farmers, damagedFarmers, newcomers } = useDeviceState((state) => state);
  const names = namesOnPhone(farmers);
  const damaged = Object.entries(damagedFarmers);
  const isFull = farmers.length + damaged.length >= LIMITS.farmersPerPhone;
  return (
    <Screen
      title={t('lock.who')}
      onBack={null}
      action={
        !isFull && (
          <Button variant="outline" icon="addPerson" label={t('lock.addFarmer')} onPress={() => onAdd()} />
        )
      }
    >
      <View style={{ marginTop: -space.lg }}>
        {farmers.map((farmer) => {
          const { farmerId } = farmer.profile;
          const hasStep = notifiedIds.includes(farmerId) || hasStepToDo(farmer, nowMs);
          const mark = hasStep ? ({ icon: 'bell', note: t('lock.hasStep') } as const) : undefined;
          return (
            <Person
              key={farmerId}
              name={names[farmerId] ?? null}
              mark={mark}
              onPress={() => onChoose(farmerId)}
            />
          );
        })}
        {damaged.map(([farmerId, alias]) => (
          <Person
            key={farmerId}
            name={alias}
            mark={{ icon: 'key', note: t('lock.damaged.note') }}
            onPress={() => onChoose(farmerId)}
          />
        ))}
        {newcomers.map((alias) => (
          <Person
            key={alias}
            name={alias}
            mark={{ icon: 'pencil', note: t('lock.notFinished') }}
            onPress={() => onAdd(alias)}
          />
        ))}
      </View>
      <Notice text={isFull ? t('problems.too_many_farmers') : null} />
    </Screen>
  );
}

interface PersonProps {
  name: string | null;
  mark: { icon: IconName; note: string } | undefined;
  onPress(): void;
}

function Person({ name, mark, onPress }: PersonProps): ReactElement {
  const { t } = useTexts();
  return (
    <Row
      strong
      start={<Initial name={name} size={48} />}
      label={name ?? t('lock.damaged.noName')}
      note={mark?.note}
      end={mark && <Icon name={mark.icon} size={22} color="caution" />}
      onPress={onPress}
    />
  );
}
