// The ways from the app to the server's own web pages. The home page is where a newer app is offered.
import { SITE_PAGES, type SitePage } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFarmerState, usePorts, useTexts } from '../hooks';
import { ActionButton, ActionRow, space, useColors, type IconName, type Work } from '../ui';

const ICONS: Record<SitePage, IconName> = {
  home: 'refresh',
  privacy: 'eye',
  terms: 'file',
  deletion: 'info',
};

function useWebPageLink(page: SitePage): Work & { icon: IconName; label: string } {
  const { t, language } = useTexts();
  const { openWebPage } = usePorts();
  return {
    icon: ICONS[page],
    label: t(`web.pages.${page}`),
    onPress: () => openWebPage(`${SITE_PAGES[page]}?lang=${language}`),
    errorText: t('web.noBrowser'),
  };
}

export function WebPageButton({ page, variant }: { page: SitePage; variant?: 'text' }): ReactElement {
  return <ActionButton {...useWebPageLink(page)} variant={variant} />;
}

export function WebPageRow({ page, note }: { page: SitePage; note?: string }): ReactElement {
  return <ActionRow {...useWebPageLink(page)} note={note} />;
}

export function NewerAppBar(): ReactElement | null {
  const { t } = useTexts();
  const { tint } = useColors();
  if (!useFarmerState(({ isNewerAppOffered }) => isNewerAppOffered)) return null;
  return (
    <View style={{ paddingHorizontal: space.lg, backgroundColor: tint }}>
      <WebPageRow page="home" note={t('web.newerApp')} />
    </View>
  );
}
