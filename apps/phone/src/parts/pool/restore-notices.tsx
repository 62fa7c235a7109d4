import { hasEnded, restoreLosses } from '@crop-pool/client';
import type { BidView, PoolView } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFarmerState, useTexts } from '../../hooks';
import { Button, Column, Notice, Text } from '../../ui';
import { useBuyerLabel } from './buyer-name';
import { openPage } from './pool-page';

/** A board can hold 1,000. */
const BIDS_SHOWN = 5;

interface RestoreNotices {
  bids: ReactElement[];
  /** Cash may have been handed out by the earlier sheet, so every page that shows an amount points to it. */
  earlierSheet: ReactElement | null;
  progress: ReactElement | null;
}

/** What to say of a pool while a restore of the server has left it short of something. */
export function useRestoreNotices(view: PoolView | null): RestoreNotices {
  const { t, format } = useTexts();
  const before = useFarmerState(({ beforeRestore }) => beforeRestore[view?.id ?? '']);
  if (!view || !(before || view.resendUntilMs)) return { bids: [], earlierSheet: null, progress: null };

  const { id, resendUntilMs } = view;
  const losses = restoreLosses(before?.view ?? view, view);
  const title = t('restore.title');
  return {
    bids: (['lostBids', 'reopenedBids'] as const)
      .filter((kind) => losses[kind].length > 0)
      .map((kind) => (
        <Notice key={kind} tone="caution" title={title} text={t(`restore.${kind}`)}>
          <Column gap="sm">
            {mostVoted(losses[kind]).map((bid) => (
              <BidLines key={bid.id} bid={bid} view={view} />
            ))}
          </Column>
        </Notice>
      )),
    earlierSheet: losses.earlierSheet && (
      <Notice
        key="earlierSheet"
        tone="caution"
        icon="file"
        text={t('restore.earlierShare', { amount: format.money(losses.earlierSheet.mine.toPayMinor, view) })}
      >
        <Button label={t('restore.earlierSheet')} onPress={() => openPage(id, 'earlier')} />
      </Notice>
    ),
    progress: hasEnded(view) ? null : (
      <Notice
        key="resending"
        title={title}
        text={
          resendUntilMs
            ? t('restore.waiting', { when: format.dateTime(resendUntilMs) })
            : t('restore.resending')
        }
      />
    ),
  };
}

function mostVoted(bids: BidView[]): BidView[] {
  return [...bids]
    .sort((a, b) => b.votedKg - a.votedKg || Number(b.amountMinor - a.amountMinor))
    .slice(0, BIDS_SHOWN);
}

function BidLines({ bid, view }: { bid: BidView; view: PoolView }): ReactElement {
  const { format } = useTexts();
  const buyer = useBuyerLabel(bid.phone ? `${bid.label} · ${bid.phone}` : bid.label);
  return (
    <View>
      <Text variant="strong">{format.money(bid.amountMinor, view)}</Text>
      <Text>{buyer}</Text>
    </View>
  );
}
