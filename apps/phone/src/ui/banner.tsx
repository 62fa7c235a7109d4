import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { makeStyles, sideBySide, space } from './theme';

/** A line of caution that stays under the cover, as a `Screen`'s banner. */
export function Banner({ icon, text }: { icon: IconName; text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View role="status" style={styles.banner}>
      <Icon name={icon} size={20} color="caution" />
      <Text variant="label" color="caution" style={styles.words}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  banner: {
    ...sideBySide(space.sm),
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.cautionGround,
  },
  words: { flex: 1 },
}));
