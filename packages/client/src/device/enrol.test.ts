import { offlinePhone, PHRASE, PIN } from '../testing/phone';

test('a phone that locks while the key is being made keeps the farmer, and asks for their PIN', async () => {
  const phone = offlinePhone();
  await phone.device.start();
  const creating = phone.device.createIdentity({ phrase: PHRASE, alias: 'Farmer 1', pin: PIN });
  phone.device.lock();
  await creating;
  expect(phone.state()).toMatchObject({ phase: 'locked', profile: { alias: 'Farmer 1' } });
});
