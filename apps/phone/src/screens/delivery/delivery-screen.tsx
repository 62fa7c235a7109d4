import {
  awaitingMyConfirmation,
  isWaiting,
  myConfirmations,
  myWeight,
  pendingActions,
} from '@crop-pool/client';
import { awaitsConfirmation, type MemberView } from '@crop-pool/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useFarmer, useT } from '../../hooks';
import { Refusals } from '../../parts/outbox/action-status';
import { GraceNotice } from '../../parts/pool/grace-notice';
import { nameOf } from '../../parts/pool/names';
import { openPage, PoolPage } from '../../parts/pool/pool-page';
import { saleRoute, type SaleProps } from '../../parts/pool/pool-route';
import { Button, Column, Footnote, List, Section, space } from '../../ui';
import { ConfirmDialog } from './confirm-dialog';
import { Handover } from './handover';
import { MyWeight } from './my-weight';
import { NeighbourRow } from './neighbour-row';
import { WeightDialog } from './weight-dialog';

/** Those who wait for a confirmation, then those still to be weighed, then the confirmed. */
const listRankOf = (member: MemberView): number =>
  awaitsConfirmation(member) ? 0 : member.confirmedKg === null ? 1 : 2;

function Delivery(sale: SaleProps): ReactElement {
  const { pool, outbox, view } = sale;
  const t = useT();
  const farmer = useFarmer();
  const [recording, setRecording] = useState(false);
  const [confirming, setConfirming] = useState<MemberView | null>(null);
  const { members, mySeat } = view;
  const neighbours = useMemo(
    () =>
      members
        .filter(({ seat, entryStatus }) => seat !== mySeat && entryStatus === 'revealed')
        .sort((a, b) => listRankOf(a) - listRankOf(b) || a.seat - b.seat),
    [members, mySeat],
  );
  const sawKg = myConfirmations(pool, outbox);
  const unsentSeats = pendingActions(outbox, pool.id, 'confirm')
    .filter(isWaiting)
    .map(({ input }) => input.seat);
  const [awaiting] = awaitingMyConfirmation(pool, outbox);
  const running = view.stage === 'delivery';
  const record = running && view.graceEndsAtMs === null ? () => setRecording(true) : null;
  const recorded = myWeight(pool, outbox).recordedKg !== null;

  const action =
    record && !recorded ? (
      <Button icon="scale" label={t('delivery.mine.record')} onPress={record} />
    ) : awaiting ? (
      <Button
        icon="people"
        label={t('delivery.neighbours.next', { alias: nameOf(t, awaiting) })}
        onPress={() => setConfirming(awaiting)}
      />
    ) : (
      <Button icon="coins" label={t('pool.go.share')} onPress={() => openPage(pool.id, 'share')} />
    );
  return (
    <PoolPage pool={pool} title={t('stages.delivery')} scroll={false} action={action}>
      <List
        data={neighbours}
        keyExtractor={({ seat }) => String(seat)}
        renderItem={({ item }) => (
          <NeighbourRow
            member={item}
            sawKg={sawKg.get(item.seat)?.kg}
            waiting={unsentSeats.includes(item.seat)}
            onConfirm={running ? setConfirming : null}
          />
        )}
        ListHeaderComponent={
          <Column gap="lg" style={{ paddingTop: space.lg }}>
            <GraceNotice view={view} />
            <Refusals outbox={outbox} kinds={['delivery', 'confirm']} />
            <Handover {...sale} />
            <MyWeight {...sale} onCorrect={record} />
            <Section title={t('delivery.neighbours.title')}>
              {running && <Footnote text={t('delivery.neighbours.hint')} />}
            </Section>
          </Column>
        }
      />
      {recording && (
        <WeightDialog
          whose="mine"
          title={t(recorded ? 'delivery.mine.correct' : 'delivery.mine.record')}
          text={t('delivery.mine.hint')}
          revealedKg={view.myEntry?.qtyKg ?? 0}
          save={(deliveredKg) => farmer.queue('delivery', { poolId: pool.id, deliveredKg })}
          onClose={() => setRecording(false)}
        />
      )}
      {confirming && (
        <ConfirmDialog poolId={pool.id} member={confirming} onClose={() => setConfirming(null)} />
      )}
    </PoolPage>
  );
}

export const DeliveryScreen = saleRoute(Delivery, { title: 'stages.delivery', notYet: 'delivery.notOpen' });
