import { isWaiting, type Outbox } from '@crop-pool/client';
import { fields, REPORT_KINDS } from '@crop-pool/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAction, useFarmer, useT } from '../../hooks';
import { problemText, textFault } from '../../i18n';
import { SentStamp } from '../../parts/outbox/action-status';
import { Dialog, Field, Notice, Row, space, Text, type IconName } from '../../ui';
import type { Sack } from './sack-photo';

const CONCERNS = [...REPORT_KINDS, 'block'] as const;
type Concern = (typeof CONCERNS)[number];

const ICONS: Record<Concern, IconName> = { unsafe: 'flag', child_safety: 'warning', block: 'block' };

interface SafetyDialogProps {
  sack: Sack;
  outbox: Outbox;
  onClose(): void;
}

export function SafetyDialog({ sack, outbox, onClose }: SafetyDialogProps): ReactElement {
  const t = useT();
  const farmer = useFarmer();
  const [concern, setConcern] = useState<Concern>();
  const [note, setNote] = useState('');
  const [requestId, setRequestId] = useState<string>();
  const noteFault = textFault(t, fields.note, note);
  const send = useAction(async (kind: Concern) => {
    if (kind === 'block') setRequestId(await farmer.queue('block', sack));
    else if (!noteFault)
      setRequestId(await farmer.queue('report', { ...sack, kind, note: fields.note.parse(note) }));
  });

  if (!concern) {
    return (
      <Dialog open title={t('grading.safety.open')} text={t('grading.safety.private')} onClose={onClose}>
        {/* Lays the last row's line over the one above the dialog's buttons, so that only one shows. */}
        <View style={{ marginBottom: -space.lg - 1 }}>
          {CONCERNS.map((kind) => (
            <Row
              key={kind}
              icon={ICONS[kind]}
              label={t(`grading.safety.${kind}.title`)}
              onPress={() => setConcern(kind)}
            />
          ))}
        </View>
      </Dialog>
    );
  }
  const title = t(`grading.safety.${concern}.title`);
  const danger = concern === 'child_safety' && (
    <Notice tone="caution" icon="phone" text={t('grading.safety.danger')} />
  );
  if (requestId) {
    const action = outbox.find((queued) => queued.requestId === requestId);
    return (
      <Dialog open title={title} onClose={onClose}>
        {action?.status === 'refused' ? (
          <Notice tone="danger" text={problemText(t, action.lastError ?? 'unexpected')} />
        ) : (
          <>
            <SentStamp
              large
              waiting={action !== undefined && isWaiting(action)}
              label={t('common.receivedByPool')}
            />
            <Text>{t(`grading.safety.${concern}.done`)}</Text>
          </>
        )}
        {danger}
      </Dialog>
    );
  }
  return (
    <Dialog
      open
      title={title}
      text={t(`grading.safety.${concern}.text`)}
      confirm={{
        tone: 'danger',
        icon: ICONS[concern],
        label: t(`grading.safety.${concern}.confirm`),
        busy: send.busy,
        onPress: () => send.run(concern),
      }}
      onClose={onClose}
    >
      {danger}
      {concern !== 'block' && (
        <Field
          multiline
          label={t('grading.safety.note')}
          value={note}
          onChangeText={setNote}
          error={noteFault}
        />
      )}
      <Notice tone="danger" text={send.error} />
    </Dialog>
  );
}
