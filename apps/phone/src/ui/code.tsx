import type { ReactElement } from 'react';
import { View } from 'react-native';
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
      <CodeText code={code} secret={secret} large />
    </View>
  );
}

/** The code alone. Unless `large`, it fits the end of a `Row`. */
export function CodeText({
  code,
  secret,
  large,
}: Omit<CodeProps, 'label'> & { large?: boolean }): ReactElement {
  return (
    <Text
      variant={large ? 'lead' : 'heading'}
      center
      selectable={large}
      spoken={secret ? null : [...code].join(', ')}
      style={{ letterSpacing: large ? space.sm : 2, writingDirection: 'ltr' }}
    >
      {code}
    </Text>
  );
}
