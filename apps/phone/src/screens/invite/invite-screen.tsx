import type { PoolState } from '@crop-pool/client';
import type { PoolView } from '@crop-pool/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { lockFor, useDevice, useFarmerState, useIsShared, useTexts } from '../../hooks';
import { NotFoundScreen } from '../../parts/not-found-screen';
import { AwaitingPools } from '../../parts/pool/awaiting-pools';
import { CopyCodeAndLink, InviteFarmers, SendToBuyer } from '../../parts/pool/share-buttons';
import { usePoolProps } from '../../parts/pool/use-pool';
import { Button, Code, Column, Empty, LinkBanner, Screen, Text } from '../../ui';
import { QrCode } from './qr-code';

export function InviteScreen(): ReactElement {
  const { t } = useTexts();
  const { id } = useLocalSearchParams<{ id: string }>();
  const pool = useFarmerState(({ pools }) => (Object.hasOwn(pools, id) ? pools[id] : undefined));
  const known = useFarmerState(({ poolsKnown }) => poolsKnown);
  if (pool?.view) return <Invite pool={pool} view={pool.view} />;
  if (!pool && known) return <NotFoundScreen />;
  return (
    <Screen title={t('invite.title')} subtitle={pool?.terms.crop} banner={<LinkBanner />}>
      {pool ? (
        <Empty icon="pencil" title={t('invite.noCodeTitle')} text={t('invite.noCodeText')} />
      ) : (
        <AwaitingPools />
      )}
    </Screen>
  );
}

function Invite({ pool, view }: { pool: PoolState; view: PoolView }): ReactElement {
  const { t } = useTexts();
  const device = useDevice();
  const shared = useIsShared();
  const inviteOnPhone = (): void => lockFor(device, { joinCode: view.code });
  const { inviteFarmers: joinable, findBuyers: forSale } = usePoolProps(pool).standing.may;
  return (
    <Screen
      title={t('invite.title')}
      subtitle={view.crop}
      banner={<LinkBanner pool={pool} />}
      action={joinable ? <InviteFarmers view={view} /> : forSale && <SendToBuyer view={view} />}
    >
      {joinable ? (
        <>
          <Code code={view.code} label={t('invite.code')} />
          <QrCode text={view.joinUrl} label={t('invite.qr')} />
          {shared && <Button icon="swap" label={t('invite.onThisPhone')} onPress={inviteOnPhone} />}
        </>
      ) : (
        <Empty
          icon={forSale ? 'tag' : 'lock'}
          title={t(forSale ? 'invite.findBuyers' : 'invite.over')}
          text={t('invite.closed')}
        />
      )}
      {forSale && (
        <Column gap="sm">
          <CopyCodeAndLink view={view} />
          {joinable && <SendToBuyer view={view} />}
          <Text variant="note" center>
            {t('invite.buyerNote')}
          </Text>
        </Column>
      )}
    </Screen>
  );
}
