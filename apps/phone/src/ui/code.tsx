import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { space } from './theme';

/** A code to be read out across a yard. */
export function Code({ code, label }: { code: string; label: string }): ReactElement {
  return (
    <View>
      <Text color="inkSoft" center>
        {label}
      </Text>
      <Text variant="lead" center selectable style={styles.code}>
        {code}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: space.sm, writingDirection: 'ltr' } });
