import { directionOf } from '@crop-pool/core';
import { ExpoRoot } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';
import { PortsContext } from './hooks';
import { closestLanguage, translator } from './i18n';
import type { PhonePorts } from './ports';
import { DirectionContext } from './ui';

// One element for good: drawn again, as on a change of language, ExpoRoot would remount every screen.
const routes = <ExpoRoot context={require.context('./app', true)} />;

export function Root({ ports }: { ports: PhonePorts }): ReactElement {
  const chosen = useStore(ports.device.store, (state) => state.preferences.language);
  const language = chosen ?? closestLanguage(ports.deviceLanguages());

  useEffect(() => {
    void ports.device.start();
  }, [ports]);
  useEffect(() => ports.announceLanguage(language), [ports, language]);

  return (
    <PortsContext value={ports}>
      <I18nextProvider i18n={translator(language)}>
        <DirectionContext value={directionOf(language)}>{routes}</DirectionContext>
      </I18nextProvider>
    </PortsContext>
  );
}
