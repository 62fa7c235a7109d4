import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './icon';
import { useIsPinned } from './pinned';
import { Pressable } from './pressable';
import { Text } from './text';
import { makeStyles, sideBySide, size, space, square, useColors } from './theme';

export interface ButtonProps {
  label: string;
  onPress(): void;
  /** Unless given, a pinned button is solid and any other is outlined. A screen has one solid button. */
  variant?: 'solid' | 'outline' | 'text';
  tone?: 'action' | 'danger';
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** For screen readers, where several buttons share a label. It should contain the label. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, tone = 'action', icon, busy = false, disabled = false } = props;
  const styles = useStyles();
  const colors = useColors();
  const isPinned = useIsPinned();
  const variant = props.variant ?? (isPinned ? 'solid' : 'outline');
  const solid = variant === 'solid';
  const ink = disabled ? 'inkSoft' : solid ? 'onAction' : tone;
  const paint = disabled ? colors.rule : colors[tone];
  return (
    <Pressable
      role="button"
      label={props.spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[
        styles.button,
        solid && { minHeight: size.row, backgroundColor: paint },
        variant === 'outline' && { borderWidth: 1.5, borderColor: paint },
        props.style,
      ]}
      pressedStyle={solid ? styles.dimmed : undefined}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={22} color={ink} />
      )}
      <Text variant="strong" color={ink} center style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

export interface IconButtonProps {
  icon: IconName;
  /** For screen readers. */
  label: string;
  onPress(): void;
  onCover?: boolean;
  outlined?: boolean;
  /** Every tap counts, however quick: for steppers. */
  repeatable?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, onCover, outlined, ...pressable }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...pressable}
      style={[styles.square, outlined && styles.outlined, pressable.disabled && styles.faded]}
      pressedStyle={onCover ? styles.coverPressed : undefined}
    >
      <Icon name={icon} color={onCover ? 'onCover' : 'action'} />
    </Pressable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    ...sideBySide(space.sm),
    justifyContent: 'center',
    minHeight: size.target,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: size.corner,
  },
  label: { flexShrink: 1, minWidth: 0 },
  square: square(size.target),
  outlined: { borderWidth: 1.5, borderColor: colors.action },
  dimmed: { opacity: 0.8 },
  faded: { opacity: 0.35 },
  coverPressed: { backgroundColor: colors.coverPressed },
}));
