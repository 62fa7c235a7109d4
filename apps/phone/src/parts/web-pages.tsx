// The ways from the app to the server's own web pages. The home page is where a newer app is offered.
import { SITE_PAGES, type SitePage } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAction, useFarmerState, usePorts, useTexts } from '../hooks';
import { Button, FieldError, Row, space, useColors, type ButtonProps, type IconName } from '../ui';

const ICONS: Record<SitePage, IconName> = {
  home: 'refresh',
  privacy: 'eye',
  terms: 'file',
  deletion: 'info',
};

interface WebPageLink {
  icon: IconName;
  label: string;
  onPress(): void;
  error: string | null;
}

function useWebPageLink(page: SitePage): WebPageLink {
  const { t, language } = useTexts();
  const open = useAction(usePorts().openWebPage);
  return {
    icon: ICONS[page],
    label: t(`web.pages.${page}`),
    onPress: () => open.run(`${SITE_PAGES[page]}?lang=${language}`),
    error: open.error && t('web.noBrowser'),
  };
}

export function WebPageButton({
  page,
  variant,
}: { page: SitePage } & Pick<ButtonProps, 'variant'>): ReactElement {
  const { error, ...link } = useWebPageLink(page);
  return (
    <>
      <FieldError error={error} />
      <Button {...link} variant={variant} />
    </>
  );
}

export function WebPageRow({ page, note }: { page: SitePage; note?: string }): ReactElement {
  const { error, ...link } = useWebPageLink(page);
  return (
    <>
      <Row {...link} note={note} />
      <FieldError error={error} />
    </>
  );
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
