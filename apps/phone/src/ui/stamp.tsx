import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { makeStyles, sideBySide, size, space, useColors } from './theme';

const KINDS = {
  recorded: { ink: 'stamp', icon: 'check' },
  pencil: { ink: 'inkSoft', icon: 'pencil' },
  refused: { ink: 'danger', icon: 'cross' },
} as const;

export interface StampProps {
  label: string;
  /** `recorded`: the pool has it. `pencil`: only this phone has it. */
  kind?: keyof typeof KINDS;
  icon?: IconName;
  large?: boolean;
}

export function Stamp({ label, kind = 'recorded', icon, large }: StampProps): ReactElement {
  const styles = useStyles();
  const { ink, icon: usualIcon } = KINDS[kind];
  const borderColor = useColors()[ink];
  return (
    <View style={[styles.holder, large && styles.tilted]}>
      <View style={[styles.box, large && styles.large, kind === 'pencil' && styles.dashed, { borderColor }]}>
        <Icon name={icon ?? usualIcon} size={large ? 26 : 16} color={ink} />
        <Text variant={large ? 'heading' : 'label'} color={ink} style={styles.word}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(() => ({
  holder: { flexDirection: 'row', maxWidth: '100%' },
  tilted: { justifyContent: 'center', marginVertical: space.sm, transform: [{ rotate: '-3deg' }] },
  box: {
    ...sideBySide(6),
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderWidth: 1.5,
    borderRadius: size.corner,
  },
  large: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm, borderWidth: 3 },
  dashed: { borderStyle: 'dashed', borderWidth: 1.5 },
  word: { flexShrink: 1 },
}));
