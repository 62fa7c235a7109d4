import { assignedSacks, listedBlocks, waitingActions, type ListedBlock } from '@crop-pool/client';
import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFarmer, useFarmerState, useFetched, useTexts } from '../../hooks';
import { SentStamp } from '../../parts/outbox/action-status';
import { OutboxRow } from '../../parts/outbox/outbox-row';
import { SackThumbnail } from '../../parts/pool/sack-thumbnail';
import { ActionButton, Empty, Failed, LinkBanner, Loading, Row, Screen, Text, Thumbnail } from '../../ui';

export function BlockedScreen(): ReactElement {
  const { t } = useTexts();
  const farmer = useFarmer();
  const fetched = useFetched(useCallback(() => farmer.blocks(), [farmer]));
  const state = useFarmerState(({ blocks, outbox, pools }) => ({ blocks, outbox, pools }));
  const blocks = listedBlocks(state);
  const unblocks = waitingActions(state.outbox).filter(({ kind }) => kind === 'unblock');

  function withNoBlocks(): ReactElement {
    if (state.blocks) {
      return (
        <Empty
          icon="people"
          title={t('settings.blocked.emptyTitle')}
          text={t('settings.blocked.emptyText')}
        />
      );
    }
    return fetched.error ? <Failed text={fetched.error} onRetry={fetched.reload} /> : <Loading />;
  }

  return (
    <Screen title={t('settings.blocked.title')} banner={<LinkBanner />}>
      {blocks.length > 0 ? (
        <View>
          <Text>{t('settings.blocked.intro')}</Text>
          {blocks.map((block) => (
            <BlockRow key={block.id ?? block.sackId} block={block} />
          ))}
        </View>
      ) : (
        withNoBlocks()
      )}
      {unblocks.map((action) => (
        <OutboxRow key={action.requestId} action={action} />
      ))}
    </Screen>
  );
}

/** Sacks are graded unnamed, so a block is known by its photo and its time. */
function BlockRow({
  block: { id, poolId, sackId, crop, blockedAtMs },
}: {
  block: ListedBlock;
}): ReactElement {
  const { t, format } = useTexts();
  const farmer = useFarmer();
  const { pool, outbox } = useFarmerState(({ pools, outbox }) => ({ pool: pools[poolId ?? ''], outbox }));
  const sacks = pool ? assignedSacks(pool, outbox) : [];
  const sack = sacks.find((each) => each.sackId === sackId);
  const notes = [
    sack && t('grading.position', { number: sack.number, total: sacks.length }),
    format.dateTime(blockedAtMs),
  ];
  return (
    <Row
      start={sack ? <SackThumbnail sack={sack} /> : <Thumbnail icon="person" />}
      label={t('settings.blocked.farmerIn', { crop })}
      note={notes.filter(Boolean).join(' · ')}
    >
      {id ? (
        <ActionButton
          label={t('settings.blocked.undo')}
          onPress={() => farmer.queue('unblock', { blockId: id })}
        />
      ) : (
        <SentStamp waiting />
      )}
    </Row>
  );
}
