import { Linking } from 'react-native';
import { dial } from './dial';

test('opens the dialler with the number, and fails on a device that has none', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await dial('+00 111 222 3333');
  expect(openURL).toHaveBeenLastCalledWith('tel:+001112223333');

  openURL.mockRejectedValue(new Error('No Activity found to handle Intent'));
  await expect(dial('000 111 222')).rejects.toThrow();
});
