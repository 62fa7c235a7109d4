import { myMember, myWeight, type NeighbourOnPhone } from '@crop-pool/client';
import { useState } from 'react';
import { useDevice, useTexts } from '../../hooks';
import { PinCheck } from '../../parts/pin/pin-check';
import { entryOf } from '../../parts/pool/entry-rows';
import { nameOf } from '../../parts/pool/names';
import { PoolPage } from '../../parts/pool/pool-page';
import { CoverTopContext, Initial, Row, Screen, Section } from '../../ui';
import { ConfirmDialog, type SeenWeight } from './confirm-dialog';
import { useNeighboursOnPhone } from './use-neighbours-on-phone';
import { backToDelivery, weighingRoute } from './weighing-route';

/**
 * A neighbour who shares this phone confirms the owner's weight. Their PIN comes last and covers that one figure, so
 * nothing else of theirs is ever open, and the owner stays unlocked.
 */
export const SamePhoneScreen = weighingRoute(function SamePhone({ pool, outbox, view }) {
  const { t, format } = useTexts();
  const device = useDevice();
  const neighbours = useNeighboursOnPhone(view);
  const [asked, setAsked] = useState<NeighbourOnPhone>();
  const [answer, setAnswer] = useState<NeighbourOnPhone & { seen: SeenWeight }>();
  const me = myMember(pool);
  const owner = me && { ...me, ...myWeight(pool, outbox), revealedKg: entryOf(pool)?.qtyKg ?? null };

  if (answer) {
    const farmer = device.farmer(answer.farmerId);
    const confirmation = { ...answer.seen, poolId: pool.id, round: view.round };
    // The owner's name is left off the cover, or they would type their own PIN and use up the neighbour's tries.
    return (
      <CoverTopContext value={null}>
        <Screen
          title={t('delivery.samePhone.pinFor', { kg: format.kg(confirmation.deliveredKg) })}
          subtitle={nameOf(t, answer.member)}
          onBack={() => setAnswer(undefined)}
        >
          <PinCheck
            farmer={farmer}
            initialOf={answer.member.alias ?? undefined}
            icon="scale"
            hint={t('delivery.samePhone.handBack')}
            submitLabel={t('delivery.neighbours.save')}
            check={(pin) => farmer.confirmWithPin(pin, confirmation).then(() => backToDelivery(pool.id))}
          />
        </Screen>
      </CoverTopContext>
    );
  }
  return (
    <PoolPage title={t('delivery.samePhone.title')}>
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
          save={async (seen) => setAnswer({ ...asked, seen })}
          onClose={() => setAsked(undefined)}
        />
      )}
    </PoolPage>
  );
});
