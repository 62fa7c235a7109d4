import { LATIN_KEYBOARD, type FieldProps } from '../../ui';

/** Latin letters whatever the language, from a keyboard that neither corrects nor remembers them. */
export const WORD_INPUT = {
  secret: true,
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  importantForAutofill: 'no',
  keyboardType: LATIN_KEYBOARD,
  style: { writingDirection: 'ltr' },
} as const satisfies Partial<FieldProps>;
