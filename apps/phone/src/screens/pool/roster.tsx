import { majorityHolder, mayPropose } from '@crop-pool/client';
import { membersInSale, type MemberView } from '@crop-pool/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTexts } from '../../hooks';
import { nameOf } from '../../parts/pool/names';
import { openPage, PoolPage } from '../../parts/pool/pool-page';
import { poolRoute } from '../../parts/pool/pool-route';
import { usePool } from '../../parts/pool/use-pool';
import { useAfterBacking } from '../../parts/proposals/use-after-backing';
import { Button, Column, Fold, Footnote, Initial, Inline, List, Notice, Row, space } from '../../ui';
import { MemberRow } from './member-row';

const SHOWN_FOLDED = 3;
const SHOWN_ON_POOL = 8;

interface RosterParts {
  /** Without those who were removed. One who holds most of the lot comes first, where they are seen. */
  members: MemberView[];
  rowOf(member: MemberView): ReactElement | null;
  /** Turns on each row's button for proposing its removal. */
  chooseButton: ReactElement | false;
}

function useRoster(): RosterParts {
  const { t } = useTexts();
  const { pool, nowMs } = usePool();
  const [choosing, setChoosing] = useState(false);
  const { view } = pool;
  if (!view) return { members: [], rowOf: () => null, chooseButton: false };

  const holderSeat = majorityHolder(view)?.seat;
  const seat =
    view.soleConfirmerSeat ?? membersInSale(view).find((other) => other.seat !== view.mySeat)?.seat;
  const mayChoose = seat !== undefined && mayPropose(pool, { kind: 'remove', seat }, nowMs);
  return {
    members: view.members
      .filter(({ removed }) => !removed)
      .sort((a, b) => Number(b.seat === holderSeat) - Number(a.seat === holderSeat) || a.seat - b.seat),
    rowOf: (member) => (
      <MemberRow key={member.seat} {...{ view, member, choosing }} holdsMost={member.seat === holderSeat} />
    ),
    chooseButton: mayChoose && (
      <Button
        variant="text"
        label={t(choosing ? 'common.done' : 'pool.roster.choose')}
        onPress={() => setChoosing(!choosing)}
      />
    ),
  };
}

export function Roster({ poolId }: { poolId: string }): ReactElement {
  const { t } = useTexts();
  const { members, rowOf, chooseButton } = useRoster();
  const first = members.slice(0, SHOWN_FOLDED);
  const names = first.map((member) => nameOf(t, member)).join(' · ');
  const initials = (
    <Inline gap="xs">
      {first.map(({ seat, alias }) => (
        <Initial key={seat} name={alias} size={28} />
      ))}
    </Inline>
  );
  return (
    <Fold
      icon="people"
      label={t('pool.roster.title')}
      note={members.length > SHOWN_FOLDED ? `${names} · +${members.length - SHOWN_FOLDED}` : names}
      end={initials}
    >
      {members.slice(0, SHOWN_ON_POOL).map(rowOf)}
      {members.length > SHOWN_ON_POOL && (
        <Row icon="people" label={t('pool.roster.all')} onPress={() => openPage(poolId, 'farmers')} />
      )}
      <Footnote text={t('pool.roster.note')} />
      {members.length <= SHOWN_ON_POOL && chooseButton}
    </Fold>
  );
}

export const RosterScreen = poolRoute(function RosterPage({ pool }) {
  const { t } = useTexts();
  const { members, rowOf, chooseButton } = useRoster();
  // The proposal's card is on the pool's page.
  useAfterBacking(() => router.dismissTo(`/pool/${pool.id}`));
  return (
    <PoolPage title={t('pool.roster.title')} scroll={false}>
      <List
        data={members}
        keyExtractor={({ seat }) => String(seat)}
        renderItem={({ item }) => rowOf(item)}
        ListHeaderComponent={
          <Column style={{ paddingTop: space.lg }}>
            <Notice text={t(pool.view ? 'pool.roster.note' : 'pool.unread')} />
            {chooseButton}
          </Column>
        }
      />
    </PoolPage>
  );
});
