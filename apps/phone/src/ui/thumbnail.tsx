import type { ReactElement } from 'react';
import { Image } from 'react-native';
import { makeStyles, size } from './theme';

export const THUMBNAIL_SIZE = 72;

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
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    backgroundColor: colors.tint,
    borderRadius: size.corner,
  },
}));
