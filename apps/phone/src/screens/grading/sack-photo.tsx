import type { AssignedSack } from '@crop-pool/client';
import { useState, type ReactElement } from 'react';
import { Animated, Image, ScrollView, View } from 'react-native';
import { useTexts, type Loaded } from '../../hooks';
import { useSackPhoto } from '../../parts/pool/sack-thumbnail';
import { Button, centred, Icon, IconButton, Loading, makeStyles, size, space, Text } from '../../ui';
import { useZoom } from './use-zoom';

interface SackPhotoProps {
  sack: AssignedSack;
  photo: Loaded<string | undefined>;
}

/** Fills its parent. */
export function SackPhoto({ sack, photo }: SackPhotoProps): ReactElement {
  const { t } = useTexts();
  const styles = useStyles();
  if (sack.photoHidden) {
    return (
      <View style={styles.noPhoto}>
        <Icon name="flag" size={40} color="inkSoft" />
        <Text center>{t('grading.photoHidden')}</Text>
      </View>
    );
  }
  if (photo.value) return <Zoomable sack={sack} uri={photo.value} />;
  if (!photo.error) return <Loading />;
  return (
    <ScrollView contentContainerStyle={styles.noPhoto}>
      <Text role="alert" center>
        {photo.code === 'offline' ? t('grading.photoOffline') : photo.error}
      </Text>
      <Button icon="refresh" label={t('common.tryAgain')} onPress={photo.reload} />
    </ScrollView>
  );
}

function Zoomable({ sack, uri }: { sack: AssignedSack; uri: string }): ReactElement {
  const { t } = useTexts();
  const styles = useStyles();
  // The full photo costs many times the data, so it waits until the farmer looks closer.
  const [closer, setCloser] = useState(false);
  const full = useSackPhoto(sack, closer ? 'full' : null);
  const zoom = useZoom(uri, () => (full.error ? full.reload() : setCloser(true)));
  return (
    <>
      <View {...zoom.frameProps} accessible role="img" aria-label={t('grading.photo')} style={styles.frame}>
        <Animated.View aria-hidden style={[styles.photo, zoom.photoStyle]}>
          <Image source={{ uri }} resizeMode="contain" style={styles.image} />
          {full.value ? (
            <Image source={{ uri: full.value }} resizeMode="contain" style={styles.image} />
          ) : null}
        </Animated.View>
      </View>
      {closer && zoom.isZoomed && !full.value && (
        <Text role="status" variant="note" style={[styles.chip, styles.status]}>
          {t(full.error ? 'grading.notSharper' : 'grading.sharpening')}
        </Text>
      )}
      <View style={[styles.chip, styles.buttons]}>
        <IconButton
          repeatable
          icon="zoomOut"
          label={t('grading.zoomOut')}
          disabled={!zoom.isZoomed}
          onPress={() => zoom.zoomBy(1 / 2)}
        />
        <IconButton
          repeatable
          icon="zoomIn"
          label={t('grading.zoomIn')}
          disabled={zoom.isLargest}
          onPress={() => zoom.zoomBy(2)}
        />
      </View>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  noPhoto: { ...centred, flexGrow: 1, gap: space.sm, padding: space.lg },
  frame: { flex: 1, overflow: 'hidden', touchAction: 'none', userSelect: 'none' },
  photo: { flex: 1, pointerEvents: 'none' },
  // Phones decode a photo at its view's size, so the view is four times the frame and drawn at a quarter.
  image: {
    position: 'absolute',
    top: '-150%',
    start: '-150%',
    width: '400%',
    height: '400%',
    transform: [{ scale: 0.25 }],
  },
  chip: { position: 'absolute', backgroundColor: colors.slip, borderRadius: size.corner },
  status: {
    top: space.sm,
    start: space.sm,
    maxWidth: '90%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  buttons: { bottom: space.sm, end: space.sm, flexDirection: 'column-reverse' },
}));
