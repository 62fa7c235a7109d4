import { offlinePhone, OTHER_PHRASE, PHRASE, PIN, type Phone } from '../testing/phone';

let phone: Phone;
beforeEach(async () => {
  phone = offlinePhone();
  await phone.device.start();
  await phone.device.saveNewcomer({ alias: 'Amna', phrase: PHRASE });
  await phone.device.saveNewcomer({ alias: 'Amina', phrase: PHRASE });
  await phone.device.saveNewcomer({ alias: 'Baraka', phrase: OTHER_PHRASE });
  await phone.restart();
});

test('half-copied words survive a kill, and go only to whoever has the first', async () => {
  expect(phone.state()).toMatchObject({ phase: 'new', newcomers: ['Amina', 'Baraka'] });
  expect(JSON.stringify(phone.state())).not.toContain('legal');
  await expect(phone.device.resumeNewcomer('Amina', 'letter')).rejects.toThrow('other_identity');
  expect(await phone.device.resumeNewcomer('Amina', '1020')).toBe(PHRASE);
  expect(await phone.device.resumeNewcomer('Baraka', '1. Letter')).toBe(OTHER_PHRASE);
});

test('ten wrong words close them for good, however often the app is restarted', async () => {
  for (let tries = 0; tries < 10; tries++) {
    await expect(phone.device.resumeNewcomer('Amina', `000${tries}`)).rejects.toThrow('other_identity');
    await phone.restart();
  }
  await expect(phone.device.resumeNewcomer('Amina', 'legal')).rejects.toThrow('locked_out');
});

test("a farmer who finishes and then leaves takes their own words along, and not a newcomer's", async () => {
  const { farmerId } = await phone.device.createIdentity({ phrase: PHRASE, alias: 'Amina', pin: PIN });
  await phone.device.removeFarmer(farmerId);
  expect(phone.state()).toMatchObject({ phase: 'new', newcomers: ['Baraka'] });
  expect([...phone.storage.values].join()).not.toContain('legal');
});
