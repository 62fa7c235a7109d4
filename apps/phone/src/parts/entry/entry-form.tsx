import type { ReactElement, ReactNode } from 'react';
import { useDraft, useTexts } from '../../hooks';
import { Loading, Screen, type ButtonProps, type ScreenProps } from '../../ui';
import { CameraPage } from './camera-page';
import { ReviewPage } from './review-page';
import type { CompleteEntry, EntryDraft } from './use-entry-draft';
import { WeightAndGradePage } from './weight-and-grade-page';

interface EntryFormProps extends Pick<ScreenProps, 'subtitle' | 'onBack'> {
  draft: EntryDraft;
  /** From the pool's terms. */
  bagKg: number | null;
  /** Shown above the first question. */
  notice?: ReactNode;
  submit: Pick<ButtonProps, 'icon' | 'label'>;
  onSubmit(entry: CompleteEntry): Promise<void>;
}

/** Three pages: the weight and grade, the camera, and "Is this right?". */
export function EntryForm({ draft, submit, onSubmit, ...firstPage }: EntryFormProps): ReactElement {
  const { t } = useTexts();
  const [page, setPage] = useDraft<'weight' | 'camera' | 'review'>('entryPage', 'weight');
  const { complete, photoUri, typed } = draft;
  const bagKg = typed.bagKg ?? firstPage.bagKg;

  if (page === 'camera') {
    return (
      <CameraPage
        onPhoto={(uri) => draft.keepPhoto(uri).then(() => setPage('review'))}
        onBack={() => setPage(complete ? 'review' : 'weight')}
      />
    );
  }
  if (page === 'review' && photoUri === undefined) {
    return (
      <Screen title={t('seal.review.title')}>
        <Loading />
      </Screen>
    );
  }
  if (page === 'review' && complete) {
    return (
      <ReviewPage
        entry={complete}
        bagKg={bagKg}
        submit={{ ...submit, onPress: () => onSubmit(complete) }}
        onAutoReveal={(autoReveal) => draft.change({ autoReveal })}
        onRetake={() => setPage('camera')}
        onBack={() => setPage('weight')}
      />
    );
  }
  return (
    <WeightAndGradePage
      {...firstPage}
      draft={draft}
      bagKg={bagKg}
      onDone={() => setPage(photoUri ? 'review' : 'camera')}
    />
  );
}
