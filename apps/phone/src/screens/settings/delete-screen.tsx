import { currentDeadlineMs, unsentWork } from '@crop-pool/client';
import { useState, type ReactElement } from 'react';
import { useFarmer, useFarmerState, useTexts } from '../../hooks';
import { PinCheck } from '../../parts/pin/pin-check';
import { WebPageRow } from '../../parts/web-pages';
import { DeliberateButton, Notice, Row, Screen, Section } from '../../ui';

export function DeleteScreen(): ReactElement {
  const { t } = useTexts();
  const farmer = useFarmer();
  const [decided, setDecided] = useState(false);
  const { unsent, running, offline } = useFarmerState((state) => ({
    unsent: unsentWork(state).length,
    running: Object.values(state.pools).filter(currentDeadlineMs).length,
    offline: state.link === 'offline',
  }));

  if (decided) {
    return (
      <Screen title={t('settings.delete.title')} onBack={() => setDecided(false)}>
        <PinCheck
          icon="trash"
          tone="danger"
          hint={t('settings.delete.pinHint')}
          submitLabel={t('settings.delete.confirm')}
          check={(pin) => farmer.erase(pin)}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('settings.delete.title')} subtitle={t('settings.delete.final')}>
      {running > 0 && (
        <Notice
          tone="caution"
          title={t('settings.delete.running', { count: running })}
          text={t('settings.delete.runningText')}
        />
      )}
      {unsent > 0 && (
        <Notice tone="caution" icon="pencil" text={t('settings.delete.unsent', { count: unsent })} />
      )}
      <Section title={t('settings.delete.goes')}>
        <Row icon="person" label={t('settings.delete.goesServer')} />
        <Row icon="phone" label={t('settings.delete.goesPhone')} />
        <Row icon="key" label={t('settings.delete.goesWords')} />
      </Section>
      <Section title={t('settings.delete.stays')}>
        <Row icon="table" label={t('settings.delete.staysFigures')} />
        <Row icon="flag" label={t('settings.delete.staysPhoto')} />
        <WebPageRow page="deletion" />
      </Section>
      <Notice icon="offline" text={offline ? t('settings.delete.offline') : null} />
      {/* Not pinned: the farmer reaches it only past everything above. */}
      <DeliberateButton icon="trash" label={t('settings.delete.confirm')} onPress={() => setDecided(true)} />
    </Screen>
  );
}
