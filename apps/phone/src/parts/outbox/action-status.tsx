import { refusedActions, waitingActions, type Outbox } from '@crop-pool/client';
import type { FarmerCommandName } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../hooks';
import { Stamp, type StampProps } from '../../ui';
import { usePool } from '../pool/use-pool';
import { OutboxRow } from './outbox-row';

/** The actions that the pool does not have: those on their way, and those that it refused. */
export function UnreceivedActions({ outbox }: { outbox: Outbox }): ReactElement | null {
  const actions = [...refusedActions(outbox), ...waitingActions(outbox)];
  if (actions.length === 0) return null;
  return (
    <View>
      {actions.map((action) => (
        <OutboxRow key={action.requestId} action={action} />
      ))}
    </View>
  );
}

export function Refusals({ kinds }: { kinds: FarmerCommandName[] }): ReactElement {
  const refused = refusedActions(usePool().outbox);
  return <UnreceivedActions outbox={refused.filter(({ kind }) => kinds.includes(kind))} />;
}

/** Shows "Saved on this phone" until the pool has the action, and then the given stamp, or else "Received". */
export function SentStamp({ waiting, ...stamp }: Partial<StampProps> & { waiting: boolean }): ReactElement {
  const { t } = useTexts();
  if (waiting) return <Stamp kind="pencil" label={t('common.savedOnPhone')} large={stamp.large} />;
  return <Stamp label={t('common.receivedByPool')} {...stamp} />;
}
