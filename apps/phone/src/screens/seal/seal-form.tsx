import { refusedActions, type SealInput } from '@crop-pool/client';
import { GRADES, type Grade } from '@crop-pool/core';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import { useAction, useDraft, useFarmer, useT } from '../../hooks';
import { problemText } from '../../i18n';
import { EntryRows } from '../../parts/pool/entry-rows';
import { PoolPage } from '../../parts/pool/pool-page';
import type { PoolProps } from '../../parts/pool/pool-route';
import {
  Button,
  Choice,
  Column,
  Dialog,
  Field,
  Inline,
  Notice,
  Toggle,
  useLeaveGuard,
  useKgField,
} from '../../ui';
import { BagsDialog } from './bags-dialog';
import { CameraPage } from './camera-page';
import { PhotoField } from './photo-field';

export function SealForm({ pool, outbox }: PoolProps): ReactElement {
  const t = useT();
  const farmer = useFarmer();
  const page = useRef<ScrollView>(null);
  // After a refusal the phone still holds what was typed, so only the photo is taken again.
  const refusal = refusedActions(outbox).findLast(({ kind }) => kind === 'seal');
  const earlier = pool.opening?.status === 'stored' ? pool.opening : null;

  const qtyKg = useKgField('qtyKg', { initialKg: earlier?.qtyKg });
  const [grade, setGrade] = useDraft<Grade | null>('grade', earlier?.grade ?? null);
  const [photoUri, setPhotoUri] = useDraft<string | null>('photoUri', null);
  const [autoReveal, setAutoReveal] = useDraft('autoReveal', earlier?.autoReveal ?? true);
  const [openTool, setOpenTool] = useState<'bags' | 'camera' | null>(null);
  const [submitted, setSubmitted] = useState(false);
  const [toConfirm, setToConfirm] = useState<SealInput | null>(null);
  const guard = useLeaveGuard(Boolean(photoUri || (!earlier && (qtyKg.field.value || grade))));
  const seal = useAction(async (entry: SealInput) => {
    await farmer.seal(entry);
    if (refusal) await farmer.dismiss(refusal.requestId);
  });
  const closeTool = (): void => setOpenTool(null);

  function review(): void {
    const kg = qtyKg.submit();
    setSubmitted(true);
    Keyboard.dismiss();
    if (kg === null || !grade) page.current?.scrollTo({ y: 0 });
    else if (!photoUri) page.current?.scrollToEnd();
    else setToConfirm({ poolId: pool.id, qtyKg: kg, grade, photoUri, autoReveal });
  }

  function keepPhoto(uri: string): void {
    setPhotoUri(uri);
    closeTool();
  }

  if (openTool === 'camera') {
    return (
      <>
        <CameraPage onPhoto={keepPhoto} onBack={closeTool} />
        {guard.dialog}
      </>
    );
  }
  return (
    <PoolPage
      pool={pool}
      title={t('pool.myEntry')}
      scrollRef={page}
      action={<Button icon="lock" label={t('seal.action')} onPress={review} />}
    >
      {refusal && (
        <Notice
          tone="danger"
          title={t('seal.refused')}
          text={problemText(t, refusal.lastError ?? 'unexpected')}
        />
      )}
      <Column gap="sm">
        <Field {...qtyKg.field} label={t('seal.quantity')} />
        <Inline>
          <Button
            variant="outline"
            icon="sack"
            label={t('seal.bags.open')}
            onPress={() => setOpenTool('bags')}
          />
        </Inline>
      </Column>
      <Choice<Grade>
        segmented
        label={t('seal.grade')}
        options={GRADES.map((value) => {
          const meaning = t(`seal.grades.${value}`);
          return {
            value,
            label: value,
            note: meaning,
            spokenLabel: t('seal.spokenGrade', { grade: value, meaning }),
          };
        })}
        value={grade}
        onChange={setGrade}
        error={submitted && !grade ? t('seal.gradeMissing') : null}
      />
      <PhotoField
        photoUri={photoUri}
        error={submitted && !photoUri ? t('seal.photo.missing') : null}
        onPress={() => setOpenTool('camera')}
      />
      <Toggle
        label={t('seal.autoReveal')}
        note={t(autoReveal ? 'seal.autoRevealOn' : 'seal.autoRevealOff')}
        value={autoReveal}
        onChange={setAutoReveal}
      />

      {openTool === 'bags' && <BagsDialog onTotal={(kg) => qtyKg.setText(String(kg))} onClose={closeTool} />}
      {toConfirm && (
        <Dialog
          open
          title={t('seal.confirm.title')}
          confirm={{
            icon: 'lock',
            label: t('seal.confirm.yes'),
            busy: seal.busy,
            onPress: () => seal.run(toConfirm),
          }}
          closeLabel={t('seal.confirm.no')}
          onClose={() => setToConfirm(null)}
        >
          <EntryRows entry={toConfirm} />
          <Notice tone="caution" icon="lock" text={t('seal.confirm.text')} />
          <Notice tone="danger" text={seal.error} />
        </Dialog>
      )}
      {guard.dialog}
    </PoolPage>
  );
}
