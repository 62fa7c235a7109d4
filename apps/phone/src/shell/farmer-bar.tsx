import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDevice, useFarmer, useNameOnPhone, useTexts } from '../hooks';
import { Icon, Initial, makeStyles, Pressable, sideBySide, size, space, Text } from '../ui';

/** Tops every cover of a shared phone: the current farmer, and the way to change to another. */
export function FarmerBar(): ReactElement {
  const { t } = useTexts();
  const styles = useStyles();
  const device = useDevice();
  const name = useNameOnPhone(useFarmer().farmerId);
  return (
    <View style={styles.bar}>
      <Initial name={name} size={30} onCover />
      <Text variant="strong" color="onCover" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
        {name}
      </Text>
      <Pressable
        role="button"
        label={t('lock.handOver')}
        onPress={device.lock}
        style={styles.button}
        pressedStyle={styles.pressed}
      >
        <Icon name="swap" size={20} color="onCover" />
        <Text variant="label" color="onCover" spoken={null}>
          {t('lock.handOver')}
        </Text>
      </Pressable>
    </View>
  );
}

/** Keeps the cover of a tablet's side list level with the one beside it. */
export function EmptyFarmerBar(): ReactElement {
  return <View style={useStyles().bar} />;
}

const useStyles = makeStyles((colors) => ({
  bar: {
    ...sideBySide(space.sm),
    height: size.target,
    paddingStart: space.lg,
    backgroundColor: colors.coverPressed,
  },
  name: { flex: 1 },
  button: { ...sideBySide(space.sm), alignSelf: 'stretch', paddingStart: space.sm, paddingEnd: space.lg },
  pressed: { backgroundColor: colors.cover },
}));
