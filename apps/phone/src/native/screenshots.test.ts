import { blockScreenshots } from './screenshots';

// The library blocks for as long as it holds any key.
const mockKeys = new Set<string>();

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: async (key = 'default') => mockKeys.add(key),
  allowScreenCaptureAsync: async (key = 'default') => mockKeys.delete(key),
}));

test('blocks until the last screen that asked has left', () => {
  const leaveWords = blockScreenshots();
  const leaveConfirmation = blockScreenshots();
  leaveWords();
  expect(mockKeys.size).toBe(1);
  leaveConfirmation();
  expect(mockKeys.size).toBe(0);
});
