import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from './frame';
import type { IconName } from './icon';
import { Column } from './layout';
import { Medallion } from './medallion';
import { Text } from './text';
import { sideBySide, space } from './theme';

interface HeadlineProps {
  icon: IconName;
  title: string;
  text: string;
}

/** One idea in a picture and a sentence, short enough to leave room for what follows. */
export function Headline({ icon, title, text }: HeadlineProps): ReactElement {
  const large = useIsLargeText();
  const sentence = <Text>{text}</Text>;
  return (
    <Column gap="xs" aria-live="polite">
      <View style={styles.headline}>
        <Medallion icon={icon} size={large ? 56 : 84} />
        <Column gap="xs" style={styles.words}>
          <Text variant="heading" level={2} maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          {!large && sentence}
        </Column>
      </View>
      {large && sentence}
    </Column>
  );
}

const styles = StyleSheet.create({
  headline: sideBySide(space.md),
  words: { flex: 1 },
});
