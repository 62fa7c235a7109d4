import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from './frame';
import { Icon, type IconName } from './icon';
import { useIsPinned } from './pinned';
import { Text } from './text';
import { makeStyles, size, space, useColors } from './theme';

const TONES = {
  info: { ground: 'tint', mark: 'action', ink: 'ink', icon: 'info' },
  caution: { ground: 'cautionGround', mark: 'caution', ink: 'caution', icon: 'warning' },
  danger: { ground: 'dangerGround', mark: 'danger', ink: 'danger', icon: 'warning' },
} as const;

export interface NoticeProps {
  /** Without any, nothing is drawn, so an action's `error` can be passed as it is. */
  text: string | null | undefined;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  /** Buttons. */
  children?: ReactNode;
}

export function Notice({ text, title, tone = 'info', icon, children }: NoticeProps): ReactElement | null {
  const styles = useStyles();
  const colors = useColors();
  const pinned = useIsPinned();
  const stacked = useIsLargeText() && !pinned;
  if (!text) return null;
  const { ground, mark, ink, icon: usualIcon } = TONES[tone];
  return (
    <View
      {...(tone === 'danger' && { role: 'alert', 'aria-live': 'assertive' })}
      style={[styles.notice, !stacked && styles.beside, { backgroundColor: colors[ground] }]}
    >
      <Icon name={icon ?? usualIcon} color={mark} />
      <View style={[styles.words, !stacked && styles.rest]}>
        {title ? (
          <Text variant="strong" color={ink}>
            {title}
          </Text>
        ) : null}
        <Text color={ink}>{text}</Text>
        {children ? <View style={styles.buttons}>{children}</View> : null}
      </View>
    </View>
  );
}

const useStyles = makeStyles(() => ({
  notice: { gap: space.xs, padding: space.md, borderRadius: size.corner },
  beside: { flexDirection: 'row', gap: space.md },
  words: { gap: space.xs },
  rest: { flex: 1 },
  buttons: { paddingTop: space.sm },
}));
