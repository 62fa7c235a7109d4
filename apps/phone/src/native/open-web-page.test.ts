import { Linking } from 'react-native';
import { createWebPageOpener } from './open-web-page';

test("opens a page of the app's own server, and fails on a phone with no browser", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const open = createWebPageOpener('https://pool.example');
  await open('/terms?lang=sw');
  expect(openURL).toHaveBeenLastCalledWith('https://pool.example/terms?lang=sw');

  openURL.mockRejectedValue(new Error('No Activity found to handle Intent'));
  await expect(open('/')).rejects.toThrow();
});
