import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { space } from './theme';

interface CodeProps {
  code: string;
  label: string;
  /** Keeps the code from being read aloud. */
  secret?: boolean;
}

/** A code in large, spaced type. It is read aloud one character at a time. */
export function Code({ code, label, secret }: CodeProps): ReactElement {
  return (
    <View>
      <Text color="inkSoft" center>
        {label}
      </Text>
      <Text
        variant="lead"
        center
        selectable
        spoken={secret ? null : [...code].join(', ')}
        style={styles.code}
      >
        {code}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: space.sm, writingDirection: 'ltr' } });
