import { isWaiting, refusedActions, waitingActions } from '@crop-pool/client';
import { useState, type ReactElement } from 'react';
import { useAction, useDeviceState, useFarmer, useFarmerState, useT } from '../../hooks';
import { ShareLogRow } from '../../parts/error-log';
import { ActionRow, UnreadableRow } from '../../parts/outbox/action-row';
import { Button, Empty, FieldError, goBack, LinkBanner, List, Screen, space, Text } from '../../ui';

export function OutboxScreen(): ReactElement {
  const t = useT();
  const farmer = useFarmer();
  const actions = useFarmerState(({ outbox, unreadableActions }) => [
    ...unreadableActions,
    ...refusedActions(outbox),
    ...waitingActions(outbox),
  ]);
  const offline = useFarmerState(({ link }) => link === 'offline');
  const [tried, setTried] = useState(false);
  const send = useAction(() => farmer.sync().then(() => setTried(true)));
  const waiting = useFarmerState(({ outbox }) => outbox.some(isWaiting));
  const hasAppError = useDeviceState((state) => state.hasAppError);
  const empty = actions.length === 0;

  return (
    <Screen
      title={t('outbox.title')}
      banner={<LinkBanner />}
      scroll={empty}
      action={
        waiting ? (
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
          data={actions}
          keyExtractor={(action) => ('requestId' in action ? action.requestId : action.id)}
          renderItem={({ item }) =>
            'requestId' in item ? <ActionRow action={item} showPool /> : <UnreadableRow action={item} />
          }
          ListFooterComponent={hasAppError ? <ShareLogRow /> : null}
          ListHeaderComponent={
            waiting ? (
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
