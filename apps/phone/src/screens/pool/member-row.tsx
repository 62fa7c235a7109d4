import { mayPropose } from '@crop-pool/client';
import { isBefore, UNKNOWN, type MemberView, type PoolView } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../hooks';
import { nameOf } from '../../parts/pool/names';
import { usePool } from '../../parts/pool/use-pool';
import { ProposeButton } from '../../parts/proposals/propose';
import { Initial, Row, Stamp, Text, WideNote, type RowProps } from '../../ui';

interface MemberRowProps {
  view: PoolView;
  member: MemberView;
  holdsMost: boolean;
  /** The farmer is choosing whom to propose for removal. */
  choosing: boolean;
}

export function MemberRow({ view, member, holdsMost, choosing }: MemberRowProps): ReactElement {
  const { t, format } = useTexts();
  const { pool, nowMs } = usePool();
  const { seat, entryStatus, revealedKg, removed } = member;
  const removal = { kind: 'remove', seat } as const;
  const offersRemoval = (holdsMost || choosing) && mayPropose(pool, removal, nowMs);

  function rowEnd(): Partial<RowProps> {
    const note = (text: string): Partial<RowProps> => ({ end: <Text variant="note">{text}</Text> });
    if (entryStatus === UNKNOWN) return note(t('stages.unknown'));
    if (entryStatus === 'sealed') return { end: <Stamp icon="lock" label={t('pool.stamps.sealed')} /> };
    if (entryStatus !== 'revealed') {
      return note(t(view.stage === 'seal' && !removed ? 'pool.roster.notSealed' : 'pool.roster.watching'));
    }
    // Promised kg matter for the vote. After it they are hidden, so that nobody can work out who delivered short.
    const showsKg = revealedKg !== null && isBefore(view.stage, 'delivery');
    return showsKg ? { figure: format.kg(revealedKg) } : note(t('pool.roster.selling'));
  }

  const initial = (
    <View style={offersRemoval && { alignSelf: 'flex-start' }}>
      <Initial name={member.alias} />
    </View>
  );
  return (
    <Row start={initial} label={nameOf(t, member, view.mySeat)} {...rowEnd()}>
      <WideNote text={t('pool.roster.joined', { time: format.dateTime(member.joinedAtMs) })} />
      {offersRemoval && holdsMost && (
        <Text variant="label" color="caution">
          {t('pool.roster.holdsMost')}
        </Text>
      )}
      {offersRemoval && (
        <ProposeButton proposal={removal} label={choosing ? undefined : t('proposals.remove.stranger')} />
      )}
    </Row>
  );
}
