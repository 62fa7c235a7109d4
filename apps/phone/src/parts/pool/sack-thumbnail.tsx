import type { AssignedSack } from '@crop-pool/client';
import type { PhotoSize } from '@crop-pool/core';
import { useCallback, type ReactElement } from 'react';
import { useFarmer, useFetched, type Loaded } from '../../hooks';
import { Thumbnail } from '../../ui';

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
  return <Thumbnail uri={uri} icon={sack.photoHidden ? 'flag' : code === 'offline' ? 'offline' : 'sack'} />;
}
