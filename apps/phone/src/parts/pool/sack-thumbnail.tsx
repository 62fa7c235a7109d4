import type { AssignedSack } from '@crop-pool/client';
import type { PhotoSize } from '@crop-pool/core';
import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFarmer, useFetched, type Loaded } from '../../hooks';
import { Icon, makeStyles, size, Thumbnail, THUMBNAIL_SIZE, type IconName } from '../../ui';

/** With no size, or once the photo is hidden, nothing is fetched. */
export function useSackPhoto(sack: AssignedSack, photoSize: PhotoSize | null): Loaded<string | undefined> {
  const { poolId, sackId, photoHidden } = sack;
  const farmer = useFarmer();
  return useFetched(
    useCallback(
      async () => (photoSize && !photoHidden ? farmer.photo(poolId, sackId, photoSize) : undefined),
      [farmer, poolId, sackId, photoHidden, photoSize],
    ),
  );
}

export function SackThumbnail({ sack }: { sack: AssignedSack }): ReactElement {
  const { value: uri, code } = useSackPhoto(sack, 'list');
  if (uri) return <Thumbnail uri={uri} />;
  return <NoThumbnail icon={sack.photoHidden ? 'flag' : code === 'offline' ? 'offline' : 'sack'} />;
}

export function NoThumbnail({ icon }: { icon: IconName }): ReactElement {
  return (
    <View style={useStyles().frame}>
      <Icon name={icon} size={32} color="inkSoft" />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tint,
    borderRadius: size.corner,
  },
}));
