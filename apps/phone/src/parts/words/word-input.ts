import { Platform } from 'react-native';
import type { FieldProps } from '../../ui';

/** Latin letters whatever the language, from a keyboard that neither corrects nor remembers them. */
export const WORD_INPUT = {
  secret: true,
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  importantForAutofill: 'no',
  keyboardType: Platform.select({ android: 'visible-password', ios: 'ascii-capable' } as const),
  style: { writingDirection: 'ltr' },
} as const satisfies Partial<FieldProps>;
