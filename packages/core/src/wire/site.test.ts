import { isNewerVersion } from './site';

test.each([
  ['0.2.1', '0.2.0', true],
  ['0.10.0', '0.9.9', true],
  ['1.0.0', '0.20.5', true],
  ['0.2.0', '0.2.0', false],
  ['0.1.9', '0.2.0', false],
  ['', '0.2.0', false],
  ['0.3.0', 'next', false],
])('is %p newer than %p: %p', (offered, installed, isNewer) => {
  expect(isNewerVersion(offered, installed)).toBe(isNewer);
});
