import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useDirection } from './direction';
import { Icon } from './icon';
import { Unspoken, useSpoken } from './spoken';
import { Text } from './text';
import { makeStyles, sideBySide, size, space, type, useColors } from './theme';

/** Any larger, and the first digits of a long amount would slide out of the box. */
const MAX_FIGURE_SCALE = 1.5;

export interface FieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur' | 'secureTextEntry'> {
  label: string;
  hint?: string;
  /** What was typed, as the app reads it. */
  echo?: string | null;
  error?: string | null;
  /** Shown inside the box: kg, a currency. */
  unit?: string;
  /** Sets the text as a serif figure. */
  figure?: boolean;
  /** What is typed is never read aloud. Nor are the error and the echo, which may quote it. */
  secret?: boolean;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hint,
  echo,
  error,
  unit,
  figure,
  secret,
  style,
  ...input
}: FieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const writingDirection = useDirection();
  const [focused, setFocused] = useState(false);
  // An echo says the same as the box, and more clearly.
  const box = useSpoken<View>(
    secret || (echo && !error) ? null : input.value && `${input.value} ${unit ?? ''}`,
  );
  const remark = error ? <FieldError error={error} /> : <Echo text={echo} />;
  return (
    <View style={styles.field}>
      <FieldLabel label={label} hint={hint} />
      <View ref={box} style={[styles.box, focused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.inkSoft}
          cursorColor={colors.action}
          maxFontSizeMultiplier={figure ? MAX_FIGURE_SCALE : undefined}
          {...input}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[
            styles.input,
            figure && styles.figure,
            input.multiline && styles.lines,
            { writingDirection },
            style,
          ]}
        />
        {unit ? (
          <Text
            variant="strong"
            color="inkSoft"
            maxFontSizeMultiplier={MAX_FIGURE_SCALE}
            spoken={null}
            style={styles.unit}
          >
            {unit}
          </Text>
        ) : null}
      </View>
      {secret ? <Unspoken>{remark}</Unspoken> : remark}
    </View>
  );
}

export function FieldLabel({ label, hint }: Pick<FieldProps, 'label' | 'hint'>): ReactElement {
  return (
    <View>
      <Text variant="strong">{label}</Text>
      {hint ? <Text variant="note">{hint}</Text> : null}
    </View>
  );
}

function Echo({ text }: { text: FieldProps['echo'] }): ReactElement | null {
  const styles = useStyles();
  if (!text) return null;
  return (
    <View aria-live="polite" style={styles.remark}>
      <Icon name="check" size={18} />
      <Text variant="strong" color="action" style={styles.words}>
        {text}
      </Text>
    </View>
  );
}

export function FieldError({ error }: { error?: string | null }): ReactElement | null {
  const styles = useStyles();
  if (!error) return null;
  return (
    <View role="alert" aria-live="assertive" style={styles.remark}>
      <Icon name="warning" size={18} color="danger" />
      <Text variant="label" color="danger" style={styles.words}>
        {error}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  field: { gap: 6 },
  box: {
    ...sideBySide(),
    padding: 1,
    backgroundColor: colors.slip,
    borderWidth: 1,
    borderColor: colors.inkSoft,
    borderRadius: size.corner,
  },
  focused: { padding: 0, borderWidth: 2, borderColor: colors.action },
  invalid: { padding: 0, borderWidth: 2, borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    color: colors.ink,
    fontSize: type.body.fontSize,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  figure: { ...type.heading, lineHeight: undefined },
  lines: { minHeight: 2 * size.row, textAlignVertical: 'top' },
  unit: { paddingEnd: space.md },
  remark: sideBySide(6),
  words: { flexShrink: 1 },
}));
