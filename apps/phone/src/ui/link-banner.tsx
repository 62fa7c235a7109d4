import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFarmerState, useFormat, useServerNow, useT } from '../hooks';
import { Icon } from './icon';
import { Text } from './text';
import { makeStyles, space } from './theme';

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
  const styles = useStyles();
  const format = useFormat();
  const nowMs = useServerNow();
  return (
    <View role="status" style={styles.banner}>
      <Icon name="offline" size={20} color="caution" />
      <Text variant="label" color="caution" style={styles.words}>
        {checkedAtMs
          ? t('common.offlineSince', { ago: format.ago(nowMs - checkedAtMs) })
          : t('common.offline')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.cautionGround,
  },
  words: { flex: 1 },
}));
