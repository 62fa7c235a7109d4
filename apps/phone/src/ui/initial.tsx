import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { initialLook } from './initial-look';
import { Text } from './text';
import { disc, useColors, useScheme } from './theme';

interface InitialProps {
  /** The alias alone, with no "(you)" added. Null for a farmer who has deleted their data. */
  name: string | null;
  size?: number;
  onCover?: boolean;
}

/** A person's first letter on a disc of their own colour. It is a picture, so show the name beside it. */
export function Initial({ name, size = 40, onCover }: InitialProps): ReactElement {
  const colors = useColors();
  const { letter, hue } = initialLook(name ?? '');
  const [ground, color] = useScheme() === 'dark' || onCover ? [hue.pale, hue.deep] : [hue.deep, hue.pale];
  const backgroundColor = letter ? ground : colors.tint;
  return (
    <View aria-hidden style={[disc(size), { backgroundColor }]}>
      {letter ? (
        <Text
          variant="heading"
          allowFontScaling={false}
          spoken={null}
          style={{ color, fontSize: size / 2, lineHeight: 0.8 * size }}
        >
          {letter}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color="inkSoft" />
      )}
    </View>
  );
}
