import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FieldError, FieldLabel } from './field';
import { Icon } from './icon';
import { Pressable, TEXT_INSIDE } from './pressable';
import { ruledRow } from './row';
import { Text } from './text';
import { centred, disc, makeStyles, size, space } from './theme';

interface ChoiceOption<Value> {
  value: Value;
  label: string;
  /** Shown only when `segmented`. */
  note?: string;
  /** Said by screen readers and read aloud in place of the label and note, where those say too little. */
  spokenLabel?: string;
}

export interface ChoiceProps<Value> {
  label: string;
  /** Leaves the label to screen readers. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  options: readonly ChoiceOption<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
  /** Side by side, for a few short options. Otherwise each is a ruled row. */
  segmented?: boolean;
}

export function Choice<Value extends string | number>(props: ChoiceProps<Value>): ReactElement {
  const { label, hideLabel, hint, error, options, value, onChange, segmented } = props;
  const styles = useStyles();
  return (
    <View style={styles.choice}>
      {!hideLabel && <FieldLabel label={label} hint={hint} />}
      <View role="radiogroup" aria-label={label} style={segmented && styles.segments}>
        {options.map((option) => (
          <Option
            key={option.value}
            {...option}
            segmented={segmented}
            checked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
      <FieldError error={error} />
    </View>
  );
}

interface OptionProps extends ChoiceOption<unknown> {
  segmented?: boolean;
  checked: boolean;
  onPress(): void;
}

function Option({ label, note, spokenLabel, segmented, checked, onPress }: OptionProps): ReactElement {
  const styles = useStyles();
  const fill = checked ? styles.filled : undefined;
  const radio = {
    role: 'radio',
    'aria-checked': checked,
    label: spokenLabel ?? TEXT_INSIDE,
    onPress,
  } as const;
  if (!segmented) {
    return (
      <Pressable {...radio} style={styles.line}>
        <Text variant={checked ? 'strong' : 'body'} spoken={spokenLabel} style={styles.words}>
          {label}
        </Text>
        <View style={[styles.dot, fill]}>{checked && <Icon name="check" size={16} color="onAction" />}</View>
      </Pressable>
    );
  }
  const color = checked ? 'onAction' : undefined;
  return (
    <Pressable {...radio} style={[styles.segment, fill]} pressedStyle={fill}>
      <Text variant={label.length <= 2 ? 'heading' : 'strong'} color={color} center spoken={spokenLabel}>
        {label}
      </Text>
      {note ? (
        <Text variant="note" color={color} center spoken={spokenLabel ? null : note}>
          {note}
        </Text>
      ) : null}
    </Pressable>
  );
}

const useStyles = makeStyles((colors) => ({
  choice: { gap: 6 },
  segments: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  segment: {
    ...centred,
    flexGrow: 1,
    minWidth: size.target,
    maxWidth: '100%',
    minHeight: size.target + space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    backgroundColor: colors.slip,
    borderWidth: 1,
    borderColor: colors.inkSoft,
    borderRadius: size.corner,
  },
  line: ruledRow(colors),
  words: { flex: 1 },
  dot: { ...disc(28), borderWidth: 2, borderColor: colors.inkSoft },
  filled: { backgroundColor: colors.action, borderColor: colors.action },
}));
