import { LATIN_KEYBOARD } from './latin-keyboard';

jest.mock('react-native', () => ({ Platform: { select: ({ android }: { android: string }) => android } }));

test('Android is asked for a Latin keyboard by a name that it knows', () => {
  expect(LATIN_KEYBOARD).toBe('visible-password');
});
