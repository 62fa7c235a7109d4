import type { ReactElement } from 'react';
import { useFarmerState, useFormat, useServerNow, useT } from '../hooks';
import { Banner } from './banner';

interface LinkBannerProps {
  /** When what the screen shows was last known to be current. */
  checkedAtMs?: number | null;
}

/** Says that the phone has no signal, as a `Screen`'s banner. It draws nothing while the server answers. */
export function LinkBanner(props: LinkBannerProps): ReactElement | null {
  return useFarmerState((state) => state.link === 'offline') ? <Offline {...props} /> : null;
}

function Offline({ checkedAtMs }: LinkBannerProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const nowMs = useServerNow();
  const text = checkedAtMs
    ? t('common.offlineSince', { ago: format.ago(nowMs - checkedAtMs) })
    : t('common.offline');
  return <Banner icon="offline" text={text} />;
}
