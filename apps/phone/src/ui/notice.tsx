import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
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
  if (!text) return null;
  const { ground, mark, ink, icon: usualIcon } = TONES[tone];
  return (
    <View
      {...(tone === 'danger' && { role: 'alert', 'aria-live': 'assertive' })}
      style={[styles.notice, { backgroundColor: colors[ground] }]}
    >
      <Icon name={icon ?? usualIcon} color={mark} />
      <View style={styles.words}>
        {title ? (
          <Text variant="strong" color={ink}>
            {title}
          </Text>
        ) : null}
        <Text color={ink}>{text}</Text>
        {children}
      </View>
    </View>
  );
}

const useStyles = makeStyles(() => ({
  notice: { flexDirection: 'row', gap: space.md, padding: space.md, borderRadius: size.corner },
  words: { flex: 1, gap: space.xs },
}));
