import type { Colors } from '@crop-pool/core';
import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useIsLargeText } from './frame';
import { Icon, type IconName } from './icon';
import { Pressable, TEXT_INSIDE } from './pressable';
import { Text } from './text';
import { makeStyles, sideBySide, size, space } from './theme';

export interface RowProps {
  label: string;
  note?: string;
  icon?: IconName;
  /** Takes the icon's place: a photo, a swatch, a number. */
  start?: ReactNode;
  /** An amount, in serif. */
  figure?: string;
  /** Words at the end, where they are not an amount. */
  value?: string;
  /** A stamp, or on a row that cannot be pressed, a button. */
  end?: ReactNode;
  tone?: 'danger';
  /** Sets the label in bold. */
  strong?: boolean;
  onPress?(): void;
  /** Set by `Fold`, whose row opens in place. */
  expanded?: boolean;
  /** Sits under the label. */
  children?: ReactNode;
}

/** A label and a figure over a thin line. What does not fit beside the label wraps below it. */
export function Row({ icon, start, onPress, expanded, children, ...line }: RowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {start ??
        (icon && (
          <View style={Boolean(children) && styles.top}>
            <Icon name={icon} color={line.tone} />
          </View>
        ))}
      <View style={styles.body}>
        <Line {...line} strong={line.strong || expanded} />
        {children}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      label={TEXT_INSIDE}
      aria-expanded={expanded}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      <Icon name={expanded === undefined ? 'next' : expanded ? 'up' : 'down'} size={18} color="inkSoft" />
    </Pressable>
  );
}

/** A sum: one line above it and two below. */
export function Total(line: Pick<RowProps, 'label' | 'note'> & { figure: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.secondRule}>
      <View style={styles.total}>
        <Line {...line} strong />
      </View>
    </View>
  );
}

function Line({ label, note, figure, value, end, tone, strong }: RowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.line, Boolean(value) && styles.fromStart]}>
      <View style={useIsLargeText() ? styles.largeWords : styles.words}>
        <Text variant={strong ? 'strong' : 'body'} color={tone}>
          {label}
        </Text>
        {note ? <Text variant="note">{note}</Text> : null}
      </View>
      {value ? (
        <Text variant="strong" style={styles.figure}>
          {value}
        </Text>
      ) : null}
      {figure ? (
        <Text variant="heading" style={styles.figure}>
          {figure}
        </Text>
      ) : null}
      {end}
    </View>
  );
}

export function ruledRow(colors: Colors): ViewStyle {
  return {
    ...sideBySide(space.md),
    minHeight: size.row,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  };
}

const useStyles = makeStyles((colors) => ({
  row: ruledRow(colors),
  top: { alignSelf: 'flex-start' },
  body: { flex: 1, gap: space.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.md,
    rowGap: space.xs,
  },
  // A `value` that wraps starts under the label, while a `figure` stays at the end of the line.
  fromStart: { justifyContent: 'flex-start', rowGap: 0 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: '38%' },
  largeWords: { flexGrow: 1, flexShrink: 1, flexBasis: '80%' },
  figure: { flexShrink: 1 },
  total: { paddingVertical: space.lg, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.ink },
  secondRule: { marginTop: -1, paddingBottom: 2, borderBottomWidth: 1, borderColor: colors.ink },
}));
