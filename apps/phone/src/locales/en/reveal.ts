export const reveal = {
  action: 'Open my entry',
  notOpen: 'Entries are opened once sealing ends.',
  ready: 'Opening shows your weight to the other farmers. The pool checks that it is what you sealed.',
  status: {
    revealed: 'The pool checked your entry, and it matches what you sealed.',
    rejected:
      'Your entry did not match what you sealed, so your crop is not in this sale. There is no penalty.',
    unrevealed: 'Your entry was not opened in time, so your crop is not in this sale. There is no penalty.',
    withdrawn: 'Your entry was withdrawn, so your crop is not in this sale. There is no penalty.',
  },
  restoring: {
    text: 'This phone does not have the weight that you sealed, so it is trying each weight in turn.',
    progress: 'Tried up to {{kg}}',
    quantity: 'Do you remember the weight?',
    hint: 'Type it to skip the wait. A wrong try does no harm.',
    action: 'Try this weight',
    wrong: 'That is not the weight you sealed.',
  },
} as const;
