import {
  isSackBlocked,
  isWaiting,
  type AssignedSack,
  type Outbox,
  type QueuedAction,
} from '@crop-pool/client';
import { fields, REPORT_KINDS } from '@crop-pool/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFarmer, useFarmerState, useTexts } from '../../hooks';
import { problemText, textFault } from '../../i18n';
import { SentStamp } from '../../parts/outbox/action-status';
import { usePool } from '../../parts/pool/use-pool';
import { Dialog, Field, FieldError, Notice, Row, space, type IconName } from '../../ui';

const CONCERNS = [...REPORT_KINDS, 'block'] as const;
type Concern = (typeof CONCERNS)[number];

const ICONS: Record<Concern, IconName> = { unsafe: 'flag', child_safety: 'warning', block: 'block' };

interface SafetyDialogProps {
  sack: AssignedSack;
  onClose(): void;
}

function lastAction(outbox: Outbox, sackId: string, concern: Concern): QueuedAction | undefined {
  return outbox.findLast(({ kind, input }) => {
    if (kind !== 'report' && kind !== 'block') return false;
    return input.sackId === sackId && (kind === 'report' ? input.kind : kind) === concern;
  });
}

/** Everything that can be done about one sack. After each, the farmer is back here with the others still on offer. */
export function SafetyDialog({ sack, onClose }: SafetyDialogProps): ReactElement {
  const { t } = useTexts();
  const { outbox } = usePool();
  const [raising, setRaising] = useState<Concern | null>(null);
  const isBlocked = useFarmerState((state) => isSackBlocked(state, sack));
  if (raising) return <ConcernDialog sack={sack} concern={raising} onClose={() => setRaising(null)} />;

  const concernRow = (concern: Concern): ReactElement => {
    const action = lastAction(outbox, sack.sackId, concern);
    const row = { icon: ICONS[concern], label: t(`grading.safety.${concern}.title`) };
    const isDone = concern === 'block' ? isBlocked : sack.myReports.includes(concern);
    return isDone ? (
      <Row key={concern} {...row} note={t(`grading.safety.${concern}.done`)}>
        <SentStamp waiting={action !== undefined && isWaiting(action)} />
      </Row>
    ) : (
      <Row key={concern} {...row} onPress={() => setRaising(concern)}>
        {action?.status === 'refused' && (
          <FieldError error={problemText(t, action.lastError ?? 'unexpected')} />
        )}
      </Row>
    );
  };
  return (
    <Dialog title={t('grading.safety.open')} text={t('grading.safety.private')} onClose={onClose}>
      {sack.myReports.includes('child_safety') && <DangerNotice />}
      {/* Lays the last row's line over the one above the dialog's buttons, so that only one shows. */}
      <View style={{ marginBottom: -space.lg - 1 }}>{CONCERNS.map(concernRow)}</View>
    </Dialog>
  );
}

function DangerNotice(): ReactElement {
  const { t } = useTexts();
  return <Notice tone="caution" icon="phone" text={t('grading.safety.danger')} />;
}

interface ConcernDialogProps extends SafetyDialogProps {
  concern: Concern;
}

function ConcernDialog({ sack: { poolId, sackId }, concern, onClose }: ConcernDialogProps): ReactElement {
  const { t } = useTexts();
  const farmer = useFarmer();
  const [note, setNote] = useState('');
  const noteFault = textFault(t, fields.note, note);
  async function send(): Promise<void> {
    if (noteFault) return;
    if (concern === 'block') await farmer.queue('block', { poolId, sackId });
    else await farmer.queue('report', { poolId, sackId, kind: concern, note });
    onClose();
  }
  return (
    <Dialog
      title={t(`grading.safety.${concern}.title`)}
      text={t(`grading.safety.${concern}.text`)}
      confirm={{
        tone: 'danger',
        icon: ICONS[concern],
        label: t(`grading.safety.${concern}.confirm`),
        onPress: send,
      }}
      onClose={onClose}
    >
      {concern === 'child_safety' && <DangerNotice />}
      {concern !== 'block' && (
        <Field
          multiline
          label={t('grading.safety.note')}
          value={note}
          onChangeText={setNote}
          error={noteFault}
        />
      )}
    </Dialog>
  );
}
