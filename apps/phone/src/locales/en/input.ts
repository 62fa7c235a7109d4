import type { InputCause } from '@crop-pool/core';

export const input = {
  empty: 'Please fill this in.',
  too_long: 'Too long. Use {{detail}} letters at most.',
  not_a_number: 'Type a number, using digits.',
  negative: 'This cannot be less than zero.',
  unclear_number: '“{{detail}}” is unclear. Type it with no marks between the thousands.',
  too_many_decimals: 'Too many digits after the decimal mark. The most is {{detail}}.',
  not_whole: 'Type a whole number.',
  shorthand: 'Write the number in full, without “{{detail}}”.',
  wrong_unit: '“{{detail}}” does not belong here. Type only the number.',
  too_small: 'Too small. The least is {{detail}}.',
  too_large: 'Too large. The most is {{detail}}.',
  not_a_code: 'A code has 6 letters or digits.',
  several_codes: 'There is more than one code here. Type just one.',
  unknown_word: '“{{detail}}” is not in the word list. Check its spelling.',
  phrase_length: 'There must be 12 words. You typed {{detail}}.',
  phrase_checksum: 'A word is wrong or out of order. Check them against your paper.',
  not_a_pin: 'A PIN has 4 to 6 digits.',
  not_a_receipt: 'This is not a receipt.',
} as const satisfies Record<InputCause | 'too_long', string>;
