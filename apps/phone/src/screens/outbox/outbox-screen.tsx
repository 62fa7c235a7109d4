import { refusedActions, waitingActions } from '@crop-pool/client';
import { useState, type ReactElement } from 'react';
import { useAction, useDeviceState, useFarmer, useFarmerState, useTexts } from '../../hooks';
import { ShareLogRow } from '../../parts/error-log';
import { OutboxRow, UnreadableRow } from '../../parts/outbox/outbox-row';
import {
  Button,
  Column,
  Empty,
  FieldError,
  goBack,
  LinkBanner,
  List,
  Screen,
  Section,
  space,
  Text,
} from '../../ui';

export function OutboxScreen(): ReactElement {
  const { t } = useTexts();
  const farmer = useFarmer();
  const waiting = useFarmerState(({ outbox }) => waitingActions(outbox));
  const refused = useFarmerState(({ outbox }) => refusedActions(outbox));
  const unreadable = useFarmerState(({ unreadableActions }) => unreadableActions);
  const offline = useFarmerState(({ link }) => link === 'offline');
  const [tried, setTried] = useState(false);
  const send = useAction(() => farmer.sync().then(() => setTried(true)));
  const hasAppError = useDeviceState((state) => state.hasAppError);
  const hasFailures = refused.length + unreadable.length > 0;
  const isAnyWaiting = waiting.length > 0;
  const empty = !isAnyWaiting && !hasFailures;

  return (
    <Screen
      title={t(hasFailures && !isAnyWaiting ? 'outbox.unreadable.title' : 'outbox.title')}
      banner={<LinkBanner />}
      scroll={empty}
      action={
        isAnyWaiting ? (
          <>
            <FieldError error={tried && offline && !send.busy ? t('outbox.stillOffline') : null} />
            <Button icon="refresh" label={t('outbox.tryNow')} busy={send.busy} onPress={send.run} />
          </>
        ) : (
          <Button label={t('common.done')} onPress={goBack} />
        )
      }
    >
      {empty ? (
        <Empty icon="synced" title={t('outbox.emptyTitle')} text={t('outbox.emptyText')} />
      ) : (
        <List
          data={waiting}
          keyExtractor={({ requestId }) => requestId}
          renderItem={({ item }) => <OutboxRow action={item} showPool />}
          ListFooterComponent={
            <>
              {hasFailures && isAnyWaiting && (
                <Column style={{ paddingTop: space.xl }}>
                  <Section title={t('outbox.unreadable.title')} />
                </Column>
              )}
              {unreadable.map((action) => (
                <UnreadableRow key={action.id} action={action} />
              ))}
              {refused.map((action) => (
                <OutboxRow key={action.requestId} action={action} showPool />
              ))}
              {hasAppError && <ShareLogRow />}
            </>
          }
          ListHeaderComponent={
            isAnyWaiting ? (
              <Text color="inkSoft" style={{ paddingVertical: space.lg }}>
                {t('outbox.intro')}
              </Text>
            ) : null
          }
        />
      )}
    </Screen>
  );
}
