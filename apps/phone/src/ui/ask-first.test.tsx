import { FarmerError } from '@crop-pool/client';
import { render, screen, userEvent } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { PortsContext } from '../hooks';
import { translator } from '../i18n';
import { AskFirst } from './ask-first';
import { Pinned, PINNED_TEXT_SCALE } from './pinned';

jest.mock('expo-router', () => ({ useFocusEffect() {} }));

const press = (name: string) => userEvent.press(screen.getByRole('button', { name }));

async function ask(onPress: () => unknown) {
  render(
    <PortsContext value={{} as never}>
      <I18nextProvider i18n={translator('en')}>
        <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
          <Pinned>
            <AskFirst
              opener={{ label: 'Leave' }}
              title="Leave?"
              text="For good."
              confirm={{ label: 'Yes', onPress }}
            />
          </Pinned>
        </SafeAreaInsetsContext>
      </I18nextProvider>
    </PortsContext>,
  );
  await press('Leave');
}

test('a question stays open and says why when its work fails, and closes when it succeeds', async () => {
  await ask(jest.fn().mockRejectedValueOnce(new FarmerError('unavailable')));
  await press('Yes');
  expect(screen.getByText(translator('en').t('problems.unavailable'))).toBeOnTheScreen();
  await press('Yes');
  expect(screen.queryByText('Leave?')).toBeNull();
});

test("a dialog's text follows the phone's text size, even when a pinned button opened it", async () => {
  await ask(jest.fn());
  expect(screen.getByText('For good.').props.maxFontSizeMultiplier).toBeUndefined();
  expect(screen.getByText('Yes').props.maxFontSizeMultiplier).toBe(PINNED_TEXT_SCALE);
});
