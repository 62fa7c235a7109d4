import type { ReactElement } from 'react';
import { Image, Pressable } from 'react-native';
import { useT } from '../hooks';
import { Column, FieldError, makeStyles, Medallion, size, space, Text } from '../ui';

const PICTURE_SIZE = 72;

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
        aria-label={label}
        onPress={onPress}
        style={({ pressed }) => [styles.slot, error !== null && styles.invalid, pressed && styles.pressed]}
      >
        {photoUri ? <Thumbnail uri={photoUri} /> : <Medallion icon="camera" size={PICTURE_SIZE} />}
        <Text variant="strong" color="action" style={styles.label}>
          {label}
        </Text>
      </Pressable>
      <FieldError error={error} />
    </Column>
  );
}

export function Thumbnail({ uri }: { uri: string | undefined }): ReactElement {
  return (
    <Image
      aria-hidden
      source={uri ? { uri } : undefined}
      resizeMethod="resize"
      style={useStyles().thumbnail}
    />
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
  thumbnail: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    backgroundColor: colors.tint,
    borderRadius: size.corner,
  },
}));
