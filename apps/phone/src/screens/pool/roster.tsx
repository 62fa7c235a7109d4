import { isBefore, type MemberView, type PoolView } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { useFormat, useT } from '../../hooks';
import { nameOf } from '../../parts/pool/names';
import { openPage, PoolPage } from '../../parts/pool/pool-page';
import { poolRoute } from '../../parts/pool/pool-route';
import {
  Column,
  Footnote,
  Initial,
  List,
  Notice,
  Row,
  Section,
  space,
  Stamp,
  Text,
  WideNote,
  type RowProps,
} from '../../ui';

const SHOWN_ON_POOL = 8;

function MemberRow({ member, view }: { member: MemberView; view: PoolView }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { entryStatus, revealedKg } = member;

  function rowEnd(): Partial<RowProps> {
    if (entryStatus === 'sealed') return { end: <Stamp icon="lock" label={t('pool.stamps.sealed')} /> };
    if (entryStatus !== 'revealed') {
      const awaited = view.stage === 'seal' && entryStatus === null;
      return {
        end: <Text variant="note">{t(awaited ? 'pool.roster.notSealed' : 'pool.roster.watching')}</Text>,
      };
    }
    // Promised kg matter for the vote. After it they are hidden, so that nobody can work out who delivered short.
    return revealedKg !== null && isBefore(view.stage, 'delivery') ? { figure: format.kg(revealedKg) } : {};
  }

  const joined = t('pool.roster.joined', { time: format.dateTime(member.joinedAtMs) });
  return (
    <Row start={<Initial name={member.alias} />} label={nameOf(t, member, view.mySeat)} {...rowEnd()}>
      <WideNote text={joined} />
    </Row>
  );
}

export function Roster({ view }: { view: PoolView }): ReactElement {
  const t = useT();
  const { members } = view;
  return (
    <Section title={t('pool.roster.title')} end={<Text variant="heading">{members.length}</Text>}>
      {members.slice(0, SHOWN_ON_POOL).map((member) => (
        <MemberRow key={member.seat} member={member} view={view} />
      ))}
      {members.length > SHOWN_ON_POOL && (
        <Row icon="people" label={t('pool.roster.all')} onPress={() => openPage(view.id, 'farmers')} />
      )}
      <Footnote text={t('pool.roster.note')} />
    </Section>
  );
}

export const RosterScreen = poolRoute(function RosterPage({ pool }) {
  const t = useT();
  const { view } = pool;
  return (
    <PoolPage pool={pool} title={t('pool.roster.title')} scroll={false}>
      <List
        data={view?.members ?? []}
        keyExtractor={({ seat }) => String(seat)}
        renderItem={({ item }) => view && <MemberRow member={item} view={view} />}
        ListHeaderComponent={
          <Column style={{ paddingTop: space.lg }}>
            <Notice text={t(view ? 'pool.roster.note' : 'pool.unread')} />
          </Column>
        }
      />
    </PoolPage>
  );
});
