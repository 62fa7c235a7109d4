import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FieldError } from './field';
import { Icon, type IconName } from './icon';
import { Pressable, TEXT_INSIDE } from './pressable';
import { Text } from './text';
import { makeStyles, size, space } from './theme';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  note?: string;
  icon?: IconName;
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
  const Face = segmented ? SegmentFace : LineFace;
  return (
    <View style={styles.choice}>
      {!hideLabel && (
        <View>
          <Text variant="strong">{label}</Text>
          {hint ? <Text variant="note">{hint}</Text> : null}
        </View>
      )}
      <View role="radiogroup" aria-label={label} style={segmented && styles.segments}>
        {options.map((option) => {
          const checked = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-checked={checked}
              label={option.spokenLabel ?? TEXT_INSIDE}
              onPress={() => onChange(option.value)}
              style={({ pressed }) => [
                segmented ? styles.segment : styles.line,
                pressed && styles.pressed,
                segmented && checked && styles.filled,
              ]}
            >
              <Face option={option} checked={checked} />
            </Pressable>
          );
        })}
      </View>
      <FieldError error={error} />
    </View>
  );
}

interface FaceProps {
  option: ChoiceOption<unknown>;
  checked: boolean;
}

function SegmentFace({ option: { label, note, icon, spokenLabel }, checked }: FaceProps): ReactElement {
  const color = checked ? 'onAction' : undefined;
  return (
    <>
      {icon && <Icon name={icon} color={color} />}
      <Text variant={label.length <= 2 ? 'heading' : 'strong'} color={color} center spoken={spokenLabel}>
        {label}
      </Text>
      {note ? (
        <Text variant="note" color={color} center spoken={spokenLabel ? null : note}>
          {note}
        </Text>
      ) : null}
    </>
  );
}

function LineFace({ option: { label, note, icon, spokenLabel }, checked }: FaceProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      {icon && <Icon name={icon} />}
      <View style={styles.words}>
        <Text variant={checked ? 'strong' : 'body'} spoken={spokenLabel}>
          {label}
        </Text>
        {note ? (
          <Text variant="note" spoken={spokenLabel ? null : note}>
            {note}
          </Text>
        ) : null}
      </View>
      <View style={[styles.dot, checked && styles.filled]}>
        {checked && <Icon name="check" size={16} color="onAction" />}
      </View>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  choice: { gap: 6 },
  segments: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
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
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.row,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  words: { flex: 1 },
  dot: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.inkSoft,
    borderRadius: 14,
  },
  pressed: { backgroundColor: colors.tint },
  filled: { backgroundColor: colors.action, borderColor: colors.action },
}));
