import type { SealInput } from '@crop-pool/client';
import { fields, parseKg, type Reading } from '@crop-pool/core';
import { useCallback } from 'react';
import * as z from 'zod';
import { useFarmer, useLoad, useSavedDraft, useTexts } from '../../hooks';

const typedEntry = z.object({
  kgText: z.string(),
  /** The weight of one bag, if the farmer counted in bags. */
  bagKg: fields.qtyKg.nullable(),
  grade: fields.grade.nullable(),
  autoReveal: z.boolean(),
});
type TypedEntry = z.output<typeof typedEntry>;

export type CompleteEntry = Pick<SealInput, 'qtyKg' | 'grade' | 'photoUri' | 'autoReveal'>;

export interface EntryDraft {
  typed: TypedEntry;
  weight: Reading<number>;
  /** Undefined while it is looked up. */
  photoUri: string | null | undefined;
  complete: CompleteEntry | null;
  change(changes: Partial<TypedEntry>): void;
  keepPhoto(photoUri: string): Promise<void>;
  /** Makes it the draft of a pool that the farmer has just joined. */
  moveTo(poolId: string): Promise<void>;
  discard(): Promise<void>;
}

/** An entry that was sealed before, from which a new one starts. */
type EarlierEntry = Omit<CompleteEntry, 'photoUri'> & { isPhotoUsable: boolean };

const draftName = (poolId: string | null): string => (poolId ? `entry:${poolId}` : 'entry');

/** An entry in the making, which survives the app being killed. `poolId` is null before the farmer has joined. */
export function useEntryDraft(poolId: string | null, earlier?: EarlierEntry): EntryDraft {
  const { language } = useTexts();
  const farmer = useFarmer();
  const saved = useSavedDraft(draftName(poolId), typedEntry, {
    kgText: earlier?.qtyKg.toString() ?? '',
    bagKg: null,
    grade: earlier?.grade ?? null,
    autoReveal: earlier?.autoReveal ?? true,
  });
  const isPhotoUsable = earlier?.isPhotoUsable;
  const photo = useLoad(
    useCallback(
      async () =>
        (await farmer.draftPhoto(poolId)) ?? (poolId && isPhotoUsable ? farmer.ownPhoto(poolId) : null),
      [farmer, poolId, isPhotoUsable],
    ),
  );
  const { value: typed } = saved;
  const { grade, autoReveal } = typed;
  const photoUri = photo.error ? null : photo.value;
  const weight = parseKg(typed.kgText, language);

  async function discard(): Promise<void> {
    saved.discard();
    await farmer.setDraftPhoto(poolId, null);
  }

  return {
    typed,
    weight,
    photoUri,
    complete: weight.ok && grade && photoUri ? { qtyKg: weight.value, grade, photoUri, autoReveal } : null,
    change: (changes) => saved.set({ ...typed, ...changes }),
    keepPhoto: (uri) => farmer.setDraftPhoto(poolId, uri).then(photo.reload),
    async moveTo(joinedPoolId) {
      farmer.drafts.save(draftName(joinedPoolId), typed);
      await farmer.setDraftPhoto(joinedPoolId, await farmer.draftPhoto(poolId));
      await discard();
    },
    discard,
  };
}
