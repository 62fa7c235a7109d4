import type { ReactElement } from 'react';
import { useT } from '../../hooks';
import {
  Column,
  FieldError,
  makeStyles,
  Medallion,
  Pressable,
  size,
  space,
  Text,
  Thumbnail,
  THUMBNAIL_SIZE,
} from '../../ui';

interface PhotoFieldProps {
  photoUri: string | null;
  error: string | null;
  onPress(): void;
}

export function PhotoField({ photoUri, error, onPress }: PhotoFieldProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  const label = t(photoUri ? 'seal.photo.retake' : 'seal.photo.take');
  return (
    <Column gap="xs">
      <Text variant="strong">{t('seal.photo.title')}</Text>
      <Pressable
        role="button"
        label={label}
        onPress={onPress}
        style={({ pressed }) => [styles.slot, error !== null && styles.invalid, pressed && styles.pressed]}
      >
        {photoUri ? <Thumbnail uri={photoUri} /> : <Medallion icon="camera" size={THUMBNAIL_SIZE} />}
        <Text variant="strong" color="action" style={styles.label}>
          {label}
        </Text>
      </Pressable>
      <FieldError error={error} />
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  slot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    padding: space.sm,
    backgroundColor: colors.slip,
    borderWidth: 1,
    borderColor: colors.inkSoft,
    borderRadius: size.corner,
  },
  invalid: { borderColor: colors.danger },
  pressed: { backgroundColor: colors.tint },
  label: { flex: 1 },
}));
