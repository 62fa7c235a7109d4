import { parsePin, plainText } from '@crop-pool/core';
import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { useTexts } from '../../hooks';
import {
  Directed,
  Initial,
  Inline,
  makeStyles,
  Medallion,
  sideBySide,
  size,
  space,
  Text,
  useIsShort,
  type IconName,
} from '../../ui';
import { Keypad, type KeypadState } from './keypad';

/** One for each digit of the longest PIN. True where the digit may be left out. */
const SLOTS = [false, false, false, false, true, true];

export interface PinEntryProps extends KeypadState {
  icon: IconName;
  /** The name of the farmer whose PIN it is, where it could be another's. Their initial takes the icon's place. */
  initialOf?: string;
  prompt: string;
  hint?: string;
  /** Takes the hint's place. */
  error?: string | null;
  onSubmit(pin: string): void;
}

export function PinEntry(props: PinEntryProps): ReactElement {
  const { icon, initialOf, prompt, hint, error, onSubmit, ...keypad } = props;
  const { tone, busy, disabled } = keypad;
  const { t } = useTexts();
  const styles = useStyles();
  const short = useIsShort();
  const [pin, setPin] = useState('');
  const canSubmit = parsePin(pin).ok && !disabled && !busy;

  const type = (text: string): void => {
    if (!disabled && !busy) setPin(plainText(text).replace(/\D/g, '').slice(0, SLOTS.length));
  };
  const submit = (): void => {
    if (!canSubmit) return;
    setPin('');
    onSubmit(pin);
  };

  return (
    <View style={styles.entry}>
      <View style={styles.display}>
        {!short && (
          <View style={styles.picture}>
            {initialOf ? (
              <Initial name={initialOf} size={96} />
            ) : (
              <Medallion icon={icon} tone={tone} size={112} />
            )}
          </View>
        )}
        <Inline style={styles.prompt}>
          {short && initialOf && <Initial name={initialOf} size={32} />}
          <Text variant="heading" level={2} center style={styles.promptText}>
            {prompt}
          </Text>
        </Inline>
        <Directed dir="ltr" style={styles.slots}>
          {SLOTS.map((optional, index) => (
            <View
              key={index}
              style={[styles.slot, optional && styles.optional, index < pin.length && styles.filled]}
            />
          ))}
          {/* An invisible field, for hardware keyboards and screen readers. */}
          <TextInput
            aria-label={t('lock.pin')}
            autoFocus
            secureTextEntry
            caretHidden
            contextMenuHidden
            showSoftInputOnFocus={false}
            autoComplete="off"
            keyboardType="number-pad"
            submitBehavior="submit"
            blurOnSubmit={false}
            value={pin}
            onChangeText={type}
            onSubmitEditing={submit}
            style={styles.input}
          />
        </Directed>
        <View
          role={error && !disabled ? 'alert' : undefined}
          aria-live={disabled ? 'off' : 'polite'}
          style={styles.remark}
        >
          <Text variant={error ? 'label' : 'note'} color={error ? 'danger' : undefined} center>
            {error ?? hint}
          </Text>
        </View>
      </View>
      <Keypad
        {...keypad}
        onDigit={(digit) => type(pin + digit)}
        onErase={() => type(pin.slice(0, -1))}
        onSubmit={submit}
        canSubmit={canSubmit}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  entry: { flexGrow: 1, justifyContent: 'center' },
  display: { flexGrow: 1, justifyContent: 'center', gap: space.xs },
  slots: { ...sideBySide(space.lg), justifyContent: 'center', height: size.target },
  slot: { width: 20, height: 20, borderRadius: 10, borderWidth: 2, borderColor: colors.action },
  optional: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.inkSoft },
  filled: { borderStyle: 'solid', borderColor: colors.action, backgroundColor: colors.action },
  input: { position: 'absolute', width: '100%', height: '100%', opacity: 0 },
  prompt: { justifyContent: 'center' },
  promptText: { flexShrink: 1 },
  picture: { alignItems: 'center', marginBottom: space.sm },
  remark: { minHeight: size.target, paddingBottom: space.sm },
}));
