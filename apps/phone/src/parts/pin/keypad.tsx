import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTexts } from '../../hooks';
import {
  centred,
  Directed,
  Icon,
  makeStyles,
  Pressable,
  size,
  space,
  Text,
  useColors,
  useIsShort,
} from '../../ui';

export interface KeypadState {
  tone?: 'action' | 'danger';
  submitLabel: string;
  busy?: boolean;
  disabled?: boolean;
}

interface KeypadProps extends KeypadState {
  onDigit(digit: string): void;
  onErase(): void;
  onSubmit(): void;
  canSubmit: boolean;
}

/** Laid out as a telephone's, in every language. */
export function Keypad({ onDigit, onErase, onSubmit, canSubmit, ...state }: KeypadProps): ReactElement {
  const { tone = 'action', submitLabel, busy, disabled } = state;
  const { t } = useTexts();
  const styles = useStyles();
  const colors = useColors();
  const digitKey = (digit: string): ReactElement => (
    <Key key={digit} label={digit} face="digit" repeatable disabled={disabled} onPress={() => onDigit(digit)}>
      <Text variant="title" color={disabled ? 'rule' : 'ink'} spoken={null}>
        {digit}
      </Text>
    </Key>
  );
  return (
    <Directed dir="ltr" style={styles.keypad}>
      {['123', '456', '789'].map((digits) => (
        <View key={digits} style={styles.keys}>
          {[...digits].map(digitKey)}
        </View>
      ))}
      <View style={styles.keys}>
        <Key label={t('lock.eraseDigit')} face="bare" repeatable disabled={disabled} onPress={onErase}>
          <Icon name="backspace" size={28} color="inkSoft" />
        </Key>
        {digitKey('0')}
        <Key
          label={submitLabel}
          face={canSubmit || busy ? tone : 'bare'}
          disabled={!canSubmit}
          onPress={onSubmit}
        >
          {busy ? (
            <ActivityIndicator aria-hidden color={colors.onAction} />
          ) : (
            <Icon name="check" size={28} color={canSubmit ? 'onAction' : 'inkSoft'} />
          )}
        </Key>
      </View>
    </Directed>
  );
}

interface KeyProps {
  label: string;
  face: 'digit' | 'bare' | 'action' | 'danger';
  disabled?: boolean;
  repeatable?: boolean;
  onPress(): void;
  children: ReactNode;
}

function Key({ face, ...props }: KeyProps): ReactElement {
  const minHeight = useIsShort() ? size.target : size.row;
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      style={[styles.key, { minHeight }, styles[face]]}
      pressedStyle={styles.pressed}
      {...props}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  keypad: { width: '100%', maxWidth: 400, alignSelf: 'center', gap: space.sm },
  keys: { flexDirection: 'row', gap: space.sm },
  key: { ...centred, flex: 1, borderWidth: 1, borderRadius: size.corner },
  digit: { backgroundColor: colors.slip, borderColor: colors.rule },
  bare: { backgroundColor: colors.tint, borderColor: colors.tint },
  danger: { backgroundColor: colors.danger, borderColor: colors.danger },
  action: { backgroundColor: colors.action, borderColor: colors.action },
  pressed: { backgroundColor: colors.rule },
}));
