import { isDeadlineNear, isWaiting, type QueuedAction, type UnreadableAction } from '@crop-pool/client';
import type { ReactElement } from 'react';
import { useFarmer, useFarmerState, useServerNow, useTexts } from '../../hooks';
import { problemText, type Texts } from '../../i18n';
import { ActionButton, Notice, Progress, Row, Stamp, Text, type IconName, type StampProps } from '../../ui';

const ICONS: Record<QueuedAction['kind'], IconName> = {
  create: 'sack',
  join: 'people',
  leave: 'leave',
  seal: 'lock',
  attachPhoto: 'camera',
  setAutoReveal: 'unlock',
  reveal: 'unlock',
  grade: 'star',
  phonedBid: 'phone',
  vote: 'vote',
  delivery: 'scale',
  confirm: 'scale',
  lateWeight: 'scale',
  lateConfirm: 'scale',
  allocate: 'coins',
  markReceived: 'coins',
  withdrawEntry: 'leave',
  back: 'people',
  extend: 'clock',
  report: 'flag',
  block: 'block',
  unblock: 'person',
  notify: 'bell',
  erase: 'trash',
  rejoin: 'people',
  caughtUp: 'check',
};

function describe({ t, format }: Texts, { kind, input }: QueuedAction): string {
  if (kind === 'delivery' || kind === 'confirm' || kind === 'lateWeight' || kind === 'lateConfirm') {
    return t(`outbox.actions.${kind}`, { kg: format.kg(input.deliveredKg) });
  }
  if (kind === 'phonedBid' && !input.offer) return t('bids.phoned.withdraw');
  if (kind === 'markReceived' && input.receivedMinor === null) return t('payday.received.undo');
  if (kind === 'vote' && input.bidId === null) return t('outbox.actions.unvote');
  if (kind === 'back' && !input.backed) return t('outbox.actions.takeBack');
  if (kind === 'extend' && !input.wanted) return t('outbox.actions.unextend');
  return t(`outbox.actions.${kind}`);
}

function stampOf({ t }: Texts, { status }: QueuedAction): StampProps {
  if (status === 'refused') return { kind: 'refused', label: t('outbox.refused') };
  if (status === 'received') return { label: t('common.receivedByPool') };
  if (status === 'sending') return { kind: 'pencil', icon: 'send', label: t('outbox.sending') };
  return { kind: 'pencil', label: t('common.savedOnPhone') };
}

interface OutboxRowProps {
  action: QueuedAction;
  /** Names the pool, for a list that mixes several. */
  showPool?: boolean;
}

export function OutboxRow({ action, showPool }: OutboxRowProps): ReactElement {
  const texts = useTexts();
  const { t } = texts;
  const savedCrop = useFarmerState(({ pools }) => pools[action.poolId ?? '']?.terms.crop);
  const crop = action.kind === 'create' ? action.input.crop : savedCrop;
  return (
    <Row icon={ICONS[action.kind]} label={describe(texts, action)} note={showPool ? crop : undefined}>
      <Stamp {...stampOf(texts, action)} />
      {isWaiting(action) && <Waiting action={action} />}
      {action.status === 'refused' && (
        <Failure
          key={action.requestId}
          id={action.requestId}
          reason={problemText(t, action.lastError ?? 'unexpected')}
          remedy={action.sentOn && t('outbox.sentOn')}
        />
      )}
    </Row>
  );
}

/** A saved action that this app cannot read. It shows as much as is known, so that the farmer can do it again. */
export function UnreadableRow({ action: { id, kind, poolId } }: { action: UnreadableAction }): ReactElement {
  const { t } = useTexts();
  const crop = useFarmerState(({ pools }) => pools[poolId ?? '']?.terms.crop);
  const label = kind ? t(`outbox.actions.${kind}`, { kg: '?' }) : t('outbox.unreadable.something');
  return (
    <Row icon="warning" label={label} note={crop}>
      <Stamp kind="refused" label={t('outbox.unreadable.title')} />
      <Failure key={id} id={id} reason={t('outbox.unreadable.text')} />
    </Row>
  );
}

export function UploadProgress({ upload }: { upload: NonNullable<QueuedAction['upload']> }): ReactElement {
  const { t, format } = useTexts();
  const sent = upload.totalBytes ? upload.sentBytes / upload.totalBytes : 0;
  return (
    <Progress
      value={sent}
      label={t('outbox.upload', { percent: format.percentBp(Math.floor(sent * 100) * 100) })}
    />
  );
}

function Waiting({ action }: { action: QueuedAction }): ReactElement {
  const { t, format } = useTexts();
  const nowMs = useServerNow();
  const { upload, lastError, deadlineMs } = action;
  const leftMs = (deadlineMs ?? 0) - nowMs;
  return (
    <>
      {upload && <UploadProgress upload={upload} />}
      {lastError && lastError !== 'offline' ? <Text variant="note">{problemText(t, lastError)}</Text> : null}
      {isDeadlineNear(action, nowMs) && (
        <Notice
          tone="caution"
          icon="clock"
          text={
            leftMs > 0
              ? t('outbox.deadlineNear', { duration: format.duration(leftMs) })
              : t('outbox.deadlinePassed')
          }
        />
      )}
    </>
  );
}

function Failure({ id, reason, remedy }: { id: string; reason: string; remedy?: string }): ReactElement {
  const { t } = useTexts();
  const farmer = useFarmer();
  return (
    <>
      <Text role="alert" color="danger">
        {reason}
      </Text>
      <Notice icon="send" text={remedy} />
      <ActionButton label={t('outbox.dismiss')} onPress={() => farmer.dismiss(id)} />
    </>
  );
}
