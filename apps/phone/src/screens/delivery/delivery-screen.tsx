import { myConfirmations, myWeight, weightCommands } from '@crop-pool/client';
import { awaitsConfirmation, isBefore, isTakingPart, takesDecisions, type MemberView } from '@crop-pool/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useFarmer, useTexts } from '../../hooks';
import { Refusals } from '../../parts/outbox/action-status';
import { GraceNotice } from '../../parts/pool/grace-notice';
import { PoolPage } from '../../parts/pool/pool-page';
import type { PoolViewProps } from '../../parts/pool/use-pool';
import { Proposals } from '../../parts/proposals/proposals';
import { Column, List, Notice, Progress, Section, space } from '../../ui';
import { ConfirmDialog } from './confirm-dialog';
import { Handover } from './handover';
import { MainAction } from './main-action';
import { MyWeight } from './my-weight';
import { NeighbourRow } from './neighbour-row';
import { RecordDialog } from './record-dialog';
import { weighingRoute } from './weighing-route';

/** Those who wait for a confirmation, then those still to be weighed, then the confirmed. */
const listRankOf = (member: MemberView): number =>
  awaitsConfirmation(member) ? 0 : member.confirmedKg === null ? 1 : 2;

function Delivery(props: PoolViewProps): ReactElement {
  const { pool, outbox, view, nowMs } = props;
  const { t, format } = useTexts();
  const farmer = useFarmer();
  const [recording, setRecording] = useState(false);
  const [confirming, setConfirming] = useState<MemberView | null>(null);
  const { members, mySeat, stage, bagKg, lot } = view;
  const neighbours = useMemo(
    () =>
      members
        .filter(({ seat, entryStatus }) => seat !== mySeat && isTakingPart(stage, entryStatus))
        .sort((a, b) => listRankOf(a) - listRankOf(b) || a.seat - b.seat),
    [members, mySeat, stage],
  );
  const saw = useMemo(() => myConfirmations(pool, outbox), [pool, outbox]);
  const settled = stage === 'settled';
  const mustRecord = !settled && myWeight(pool, outbox).recordedKg === null;
  const takesWeights = takesDecisions(view, nowMs);
  const confirmedKg = members.reduce((sum, member) => sum + (member.confirmedKg ?? 0), 0);
  const record = (): void => setRecording(true);

  const action = <MainAction {...props} onRecord={record} onConfirm={setConfirming} />;
  return (
    <PoolPage title={t('stages.delivery')} scroll={false} action={action}>
      <List
        data={neighbours}
        keyExtractor={({ seat }) => String(seat)}
        renderItem={({ item }) => (
          <NeighbourRow
            member={item}
            saw={saw.get(item.seat)}
            bagKg={bagKg}
            settled={settled}
            onConfirm={takesWeights ? setConfirming : null}
          />
        )}
        ListHeaderComponent={
          <Column gap="lg" style={{ paddingTop: space.lg }}>
            {isBefore(stage, 'delivery') && <Notice icon="offline" text={t('delivery.unheard')} />}
            <Refusals kinds={['delivery', 'lateWeight', 'confirm', 'lateConfirm']} />
            <Proposals kinds={['new_round', 'correction']} />
            <GraceNotice view={view} />
            {mustRecord && <Handover {...props} />}
            <MyWeight {...props} onCorrect={takesWeights && !mustRecord ? record : null} />
            {!mustRecord && <Handover {...props} />}
            <Section title={t('delivery.neighbours.title')} />
          </Column>
        }
        ListFooterComponent={
          <Column gap="xl" style={{ paddingTop: space.xl }}>
            {lot && view.sale && (
              <Progress
                value={confirmedKg / lot.totalKg}
                label={t('delivery.lot', {
                  delivered: format.kg(confirmedKg),
                  promised: format.kg(lot.totalKg),
                })}
              />
            )}
          </Column>
        }
      />
      {recording && <RecordDialog {...props} onClose={() => setRecording(false)} />}
      {confirming && (
        <ConfirmDialog
          member={confirming}
          save={(seen) => farmer.queue(weightCommands(view).confirm, { poolId: pool.id, ...seen })}
          onClose={() => setConfirming(null)}
        />
      )}
    </PoolPage>
  );
}

export const DeliveryScreen = weighingRoute(Delivery);
