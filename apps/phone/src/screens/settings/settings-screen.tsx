import { LANGUAGE_NAMES } from '@crop-pool/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { lockFor, useDevice, useFarmerState, useIsShared, useTexts } from '../../hooks';
import { ShareLogRow } from '../../parts/error-log';
import { RemindersSwitch } from '../../parts/reminders-switch';
import { RemoveFarmer } from '../../parts/remove-farmer';
import { WebPageRow } from '../../parts/web-pages';
import { Button, Row, Screen, Section } from '../../ui';

const open = (path: string) => (): void => router.navigate(path);

export function SettingsScreen(): ReactElement {
  const { t, language } = useTexts();
  const device = useDevice();
  const { farmerId, alias } = useFarmerState(({ profile }) => profile);
  const shared = useIsShared();
  return (
    <Screen title={t('settings.title')} subtitle={shared ? undefined : alias}>
      <Section title={t('settings.thisPhone')}>
        <Row
          icon="globe"
          label={t('onboarding.language')}
          value={LANGUAGE_NAMES[language]}
          onPress={open('/settings/language')}
        />
        <RemindersSwitch />
        <Row
          icon="addPerson"
          label={t('lock.addFarmer')}
          onPress={() => lockFor(device, { addsFarmer: true })}
        />
        <Row icon="pencil" label={t('outbox.title')} onPress={open('/outbox')} />
        <ShareLogRow />
      </Section>
      <Section title={t('settings.safety')}>
        <Row icon="key" label={t('settings.showWords')} onPress={open('/settings/words')} />
        <Row icon="lock" label={t('settings.changePin')} onPress={open('/settings/pin')} />
        <Row icon="block" label={t('settings.blocked.title')} onPress={open('/settings/blocked')} />
        <WebPageRow page="privacy" />
        <WebPageRow page="terms" />
        {shared && (
          <RemoveFarmer
            farmerId={farmerId}
            asRow
            opener={{ icon: 'leave', label: t('settings.leavePhone') }}
          />
        )}
        <Row
          icon="trash"
          tone="danger"
          label={t('settings.delete.title')}
          onPress={open('/settings/delete')}
        />
      </Section>
      {!shared && <Button icon="lock" label={t('settings.lockNow')} onPress={device.lock} />}
    </Screen>
  );
}
