import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { square, useColors } from './theme';

/** A small photo or, until there is one, an icon in its place. */
export function Thumbnail({ uri, icon = 'sack' }: { uri?: string; icon?: IconName }): ReactElement {
  return (
    <View aria-hidden style={[square(72), { overflow: 'hidden', backgroundColor: useColors().tint }]}>
      {uri ? (
        <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={icon} size={32} color="inkSoft" />
      )}
    </View>
  );
}
