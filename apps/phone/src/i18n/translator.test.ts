import { translator } from './translator';
import { problemText } from './wording';

const { t } = translator('en');

test.each(['<b>&', '{{code}}', '{{when}}', '$t(common.back)', "$& $' $$"])(
  'a crop named %s stays text',
  (crop) => {
    expect(t('invite.farmerMessage', { crop, code: 'K7MQO2', when: 'Friday' })).toBe(
      `Let us sell our ${crop} together. Join with the code K7MQO2 before Friday.`,
    );
  },
);

test('a language is loaded only once it is asked for', () => {
  const load = jest.fn(() => ({ back: 'Rudi' }));
  jest.doMock('../locales/sw/common.json', load);
  translator('fr');
  expect(load).not.toHaveBeenCalled();
  expect(translator('sw').t('common.back')).toBe('Rudi');
  expect(load).toHaveBeenCalledTimes(1);
});

test('a name that runs the other way is isolated, and a link never is', () => {
  expect(t('onboarding.restore.found', { alias: 'أمينة' })).toBe('Welcome back, \u2068أمينة\u2069');
  const message = translator('ar').t('invite.copyMessage', {
    code: 'K7MQO2',
    link: 'https://example.org/b',
  });
  expect(message).toContain('\u2068K7MQO2\u2069');
  expect(message).toMatch(/\shttps:\/\/example\.org\/b$/);
});

test.each(['quota_exceeded', 'constructor'])('the unknown refusal %s is still put into words', (code) => {
  expect(problemText(t, code)).toBe(`The pool refused this (${code}). Updating the app may help.`);
});
