import { render, screen, userEvent } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { translator } from '../i18n';
import { Fold } from './fold';
import { Text } from './text';

test('a fold shows its content only while it is open, and tells screen readers which it is', async () => {
  render(
    <I18nextProvider i18n={translator('en')}>
      <Fold label="Terms">
        <Text>Transport</Text>
      </Fold>
    </I18nextProvider>,
  );
  expect(screen.queryByText('Transport')).toBeNull();
  await userEvent.press(screen.getByRole('button', { name: 'Terms', expanded: false }));
  expect(screen.getByText('Transport')).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: 'Terms', expanded: true }));
  expect(screen.queryByText('Transport')).toBeNull();
});
