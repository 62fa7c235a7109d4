import { waitingActions } from '@crop-pool/client';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAction, useFarmer, useFarmerState, useFormat, useLoad, useT } from '../../hooks';
import { ActionRow } from '../../parts/outbox/action-row';
import { Button, Empty, Failed, Loading, Notice, Row, Screen, Text } from '../../ui';

export function BlockedScreen(): ReactElement {
  const t = useT();
  const unsent = useFarmerState(({ outbox }) =>
    waitingActions(outbox).filter(({ kind }) => kind === 'block' || kind === 'unblock'),
  );
  return (
    <Screen title={t('settings.blocked.title')}>
      {unsent.map((action) => (
        <ActionRow key={action.requestId} action={action} showPool />
      ))}
      {/* The list is read again when a block reaches the server. */}
      <Blocks key={unsent.filter(({ kind }) => kind === 'block').length} />
    </Screen>
  );
}

function Blocks(): ReactElement {
  const t = useT();
  const format = useFormat();
  const farmer = useFarmer();
  const list = useLoad(useCallback(() => farmer.blocks(), [farmer]));
  const [undone, setUndone] = useState(() =>
    waitingActions(farmer.store.getState().outbox).flatMap(({ kind, input }) =>
      kind === 'unblock' ? input.blockId : [],
    ),
  );
  const unblock = useAction(async (blockId: string) => {
    await farmer.queue('unblock', { blockId });
    setUndone([...undone, blockId]);
  });

  if (list.error) return <Failed text={list.error} onRetry={list.reload} />;
  if (!list.value) return <Loading />;
  const blocks = list.value.filter(({ id }) => !undone.includes(id));
  if (blocks.length === 0) {
    return (
      <Empty icon="people" title={t('settings.blocked.emptyTitle')} text={t('settings.blocked.emptyText')} />
    );
  }
  return (
    <>
      <Text>{t('settings.blocked.intro')}</Text>
      <Notice tone="danger" text={unblock.error} />
      <View>
        {blocks.map(({ id, crop, blockedAtMs }) => (
          <Row
            key={id}
            label={t('settings.blocked.farmerIn', { crop })}
            note={t('settings.blocked.since', { date: format.date(blockedAtMs) })}
            end={
              <Button variant="outline" label={t('settings.blocked.undo')} onPress={() => unblock.run(id)} />
            }
          />
        ))}
      </View>
    </>
  );
}
