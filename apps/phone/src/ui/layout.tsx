import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './text';
import { makeStyles, space } from './theme';

interface GroupProps extends ViewProps {
  gap?: keyof typeof space;
}

export function Column({ gap = 'md', style, ...props }: GroupProps): ReactElement {
  return <View {...props} style={[{ gap: space[gap] }, style]} />;
}

/** Side by side, wrapping onto further lines when the text is long or large. */
export function Inline({ gap = 'sm', style, ...props }: GroupProps): ReactElement {
  return (
    <View {...props} style={[useStyles().inline, { rowGap: space[gap], columnGap: space[gap] }, style]} />
  );
}

/** A heading over a thick line. Its children follow with no gap, which suits `Row`s. */
export function Section({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <View>
      <Text variant="heading" level={2} style={useStyles().head}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  head: { paddingVertical: space.sm, borderBottomWidth: 2, borderColor: colors.action },
}));
