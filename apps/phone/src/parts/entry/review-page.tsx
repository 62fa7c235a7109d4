import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { useAction, useTexts } from '../../hooks';
import {
  Button,
  Inline,
  LeadFigure,
  makeStyles,
  Notice,
  Screen,
  size,
  space,
  Text,
  Toggle,
  type ButtonProps,
} from '../../ui';
import { BagsPicture } from './bags-picture';
import type { CompleteEntry } from './use-entry-draft';

interface ReviewPageProps {
  entry: CompleteEntry;
  bagKg: number | null;
  submit: Pick<ButtonProps, 'icon' | 'label'>;
  onSubmit(): Promise<void>;
  onAutoReveal(autoReveal: boolean): void;
  onRetake(): void;
  onBack(): void;
}

/** Draws the weight as bags beside the photo, so that a farmer who reads no figures still sees a digit too many. */
export function ReviewPage({
  entry,
  bagKg,
  submit,
  onSubmit,
  onAutoReveal,
  onRetake,
  onBack,
}: ReviewPageProps): ReactElement {
  const { t, format } = useTexts();
  const styles = useStyles();
  const submission = useAction(onSubmit);
  const { qtyKg, grade, photoUri, autoReveal } = entry;
  const action = (
    <>
      <Notice tone="danger" text={submission.error} />
      <Button {...submit} busy={submission.busy} onPress={submission.run} />
    </>
  );
  return (
    <Screen title={t('seal.review.title')} onBack={onBack} action={action}>
      <View style={styles.pictures}>
        <Image
          accessible
          aria-label={t('seal.photo.title')}
          source={{ uri: photoUri }}
          resizeMode="contain"
          resizeMethod="resize"
          style={[styles.picture, styles.photo]}
        />
        {bagKg && (
          <View style={[styles.picture, styles.bags]}>
            <BagsPicture weightKg={qtyKg} bagKg={bagKg} />
            <Text variant="strong" center>
              {format.bags(qtyKg, bagKg)}
            </Text>
          </View>
        )}
      </View>
      <View>
        <LeadFigure figure={format.kg(qtyKg)} />
        <Text center>{t('seal.spokenGrade', { grade, meaning: t(`seal.grades.${grade}`) })}</Text>
      </View>
      <View>
        <Inline>
          <Button
            variant="outline"
            icon="camera"
            label={t('seal.review.retake')}
            style={styles.half}
            onPress={onRetake}
          />
          <Button
            variant="outline"
            icon="pencil"
            label={t('seal.review.change')}
            style={styles.half}
            onPress={onBack}
          />
        </Inline>
        <Toggle
          icon="unlock"
          label={t('seal.autoReveal')}
          note={autoReveal ? undefined : t('seal.autoRevealOff')}
          value={autoReveal}
          onChange={onAutoReveal}
        />
      </View>
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  pictures: { flexDirection: 'row', flexGrow: 1, gap: space.sm, minHeight: 180, maxHeight: 360 },
  picture: { flex: 1, borderRadius: size.corner },
  photo: { backgroundColor: colors.cover },
  bags: { paddingVertical: space.sm, backgroundColor: colors.tint },
  half: { flexGrow: 1, minWidth: '45%', paddingHorizontal: space.sm },
}));
