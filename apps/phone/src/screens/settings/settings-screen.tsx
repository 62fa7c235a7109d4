import { LANGUAGE_NAMES } from '@crop-pool/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useDevice, useFarmerState, useLanguage, useT } from '../../hooks';
import { ShareLogRow } from '../../parts/error-log';
import { RemindersSwitch } from '../../parts/reminders-switch';
import { Button, Row, Screen, Section } from '../../ui';

const open = (path: string) => (): void => router.navigate(path);

export function SettingsScreen(): ReactElement {
  const t = useT();
  const device = useDevice();
  const language = useLanguage();
  const alias = useFarmerState(({ profile }) => profile.alias);
  return (
    <Screen title={t('settings.title')} subtitle={alias}>
      <Section title={t('settings.thisPhone')}>
        <Row
          icon="globe"
          label={t('onboarding.language')}
          value={LANGUAGE_NAMES[language]}
          onPress={open('/settings/language')}
        />
        <RemindersSwitch />
        <Row icon="pencil" label={t('outbox.title')} onPress={open('/outbox')} />
        <ShareLogRow />
      </Section>
      <Section title={t('settings.safety')}>
        <Row icon="key" label={t('settings.showWords')} onPress={open('/settings/words')} />
        <Row icon="lock" label={t('settings.changePin')} onPress={open('/settings/pin')} />
        <Row icon="block" label={t('settings.blocked.title')} onPress={open('/settings/blocked')} />
        <Row
          icon="trash"
          tone="danger"
          label={t('settings.delete.title')}
          onPress={open('/settings/delete')}
        />
      </Section>
      <Button variant="outline" icon="lock" label={t('settings.lockNow')} onPress={() => device.lock()} />
    </Screen>
  );
}
