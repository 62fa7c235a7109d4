import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { useTexts } from '../../hooks';
import {
  ActionButton,
  Button,
  Inline,
  LeadFigure,
  makeStyles,
  Screen,
  size,
  space,
  Text,
  Toggle,
  type ActionButtonProps,
} from '../../ui';
import { BagsPicture } from './bags-picture';
import type { CompleteEntry } from './use-entry-draft';

interface ReviewPageProps {
  entry: CompleteEntry;
  bagKg: number | null;
  submit: ActionButtonProps;
  onAutoReveal(autoReveal: boolean): void;
  onRetake(): void;
  onBack(): void;
}

/** Draws the weight as bags beside the photo, so that a farmer who reads no figures still sees a digit too many. */
export function ReviewPage({
  entry,
  bagKg,
  submit,
  onAutoReveal,
  onRetake,
  onBack,
}: ReviewPageProps): ReactElement {
  const { t, format } = useTexts();
  const styles = useStyles();
  const { qtyKg, grade, photoUri, autoReveal } = entry;
  return (
    <Screen title={t('seal.review.title')} onBack={onBack} action={<ActionButton {...submit} />}>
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
          <Button icon="camera" label={t('seal.review.retake')} style={styles.half} onPress={onRetake} />
          <Button icon="pencil" label={t('seal.review.change')} style={styles.half} onPress={onBack} />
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
