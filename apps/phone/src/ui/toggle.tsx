import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { Row, type RowProps } from './row';
import { disc, makeStyles } from './theme';

interface ToggleProps extends Pick<RowProps, 'label' | 'note' | 'icon'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, and a tick says "on" without colour. */
export function Toggle({ value, onChange, ...row }: ToggleProps): ReactElement {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.thumb, value && styles.thumbOn]}>{value && <Icon name="check" size={14} />}</View>
    </View>
  );
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      label={row.label}
      accessibilityHint={row.note}
      onPress={() => onChange(!value)}
    >
      <Row {...row} end={track} />
    </Pressable>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { width: 52, padding: 3, borderWidth: 2, borderColor: colors.inkSoft, borderRadius: 16 },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.action, borderColor: colors.action },
  thumb: { ...disc(22), backgroundColor: colors.inkSoft },
  thumbOn: { backgroundColor: colors.onAction },
}));
