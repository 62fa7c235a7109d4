import { myMember, myWeight, neighboursOnPhone, type NeighbourOnPhone } from '@crop-pool/client';
import type { PoolView } from '@crop-pool/core';
import { useState, type ReactElement } from 'react';
import { useDevice, useDeviceState, useFormat, useT } from '../../hooks';
import { PinCheck } from '../../parts/pin/pin-check';
import { entryOf } from '../../parts/pool/entry-rows';
import { nameOf } from '../../parts/pool/names';
import { PoolPage } from '../../parts/pool/pool-page';
import { Initial, Row, Screen, Section, Stamp } from '../../ui';
import { ConfirmDialog, type SeenWeight } from './confirm-dialog';
import { backToDelivery, weighingRoute } from './weighing-route';

export function useNeighboursOnPhone(view: PoolView): NeighbourOnPhone[] {
  const farmers = useDeviceState((state) => state.farmers);
  return neighboursOnPhone(farmers, view);
}

/** What neighbours have confirmed of the farmer's weight on this phone, until the pool has it. */
export function UnsentConfirmations({ view }: { view: PoolView }): ReactElement {
  const t = useT();
  const format = useFormat();
  return (
    <>
      {useNeighboursOnPhone(view).map(
        ({ member, unsentKg }) =>
          unsentKg !== undefined && (
            <Row
              key={member.seat}
              start={<Initial name={member.alias} size={24} />}
              label={t('delivery.mine.seen', { alias: nameOf(t, member) })}
              figure={format.kg(unsentKg)}
            >
              <Stamp kind="pencil" label={t('common.savedOnPhone')} />
            </Row>
          ),
      )}
    </>
  );
}

/**
 * A neighbour who shares this phone confirms the owner's weight. Their PIN comes last and covers that one figure, so
 * nothing else of theirs is ever open, and the owner stays unlocked.
 */
export const SamePhoneScreen = weighingRoute(function SamePhone({ pool, outbox, view }) {
  const t = useT();
  const format = useFormat();
  const device = useDevice();
  const neighbours = useNeighboursOnPhone(view);
  const [asked, setAsked] = useState<NeighbourOnPhone>();
  const [answer, setAnswer] = useState<NeighbourOnPhone & { seen: SeenWeight }>();
  const me = myMember(pool);
  const owner = me && { ...me, ...myWeight(pool, outbox), revealedKg: entryOf(pool)?.qtyKg ?? null };

  if (answer) {
    const farmer = device.farmer(answer.farmerId);
    const confirmation = { ...answer.seen, poolId: pool.id, round: view.round };
    return (
      <Screen
        title={nameOf(t, answer.member)}
        subtitle={t('delivery.samePhone.pinFor', { kg: format.kg(confirmation.deliveredKg) })}
        onBack={() => setAnswer(undefined)}
      >
        <PinCheck
          farmer={farmer}
          icon="scale"
          hint={t('delivery.samePhone.handBack')}
          submitLabel={t('delivery.neighbours.save')}
          check={(pin) => farmer.confirmWithPin(pin, confirmation).then(() => backToDelivery(pool.id))}
        />
      </Screen>
    );
  }
  return (
    <PoolPage pool={pool} title={t('delivery.samePhone.title')}>
      <Section title={t('delivery.samePhone.who')}>
        {neighbours.map((neighbour) => (
          <Row
            key={neighbour.farmerId}
            start={<Initial name={neighbour.member.alias} />}
            label={nameOf(t, neighbour.member)}
            onPress={() => setAsked(neighbour)}
          />
        ))}
      </Section>
      {asked && owner && (
        <ConfirmDialog
          member={owner}
          bagKg={view.bagKg}
          save={async (seen) => setAnswer({ ...asked, seen })}
          onClose={() => setAsked(undefined)}
        />
      )}
    </PoolPage>
  );
});
