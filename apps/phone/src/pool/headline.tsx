import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Medallion, space, Text, type IconName } from '../ui';

/** One idea in a picture and a sentence, short enough to leave room for what follows. */
export function Headline({
  icon,
  title,
  text,
}: {
  icon: IconName;
  title: string;
  text: string;
}): ReactElement {
  return (
    <View aria-live="polite" style={styles.headline}>
      <Medallion icon={icon} size={84} />
      <Column gap="xs" style={styles.words}>
        <Text variant="heading" level={2} maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        <Text>{text}</Text>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
