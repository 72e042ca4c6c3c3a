import { screen } from '@testing-library/react-native';
import { renderApp } from '../../dev/testing/renderApp';
import { enterText, pressButton, pressElement } from '../../dev/testing/userActions';

test('check 2: Save without a registration shows an error and saves nothing', async () => {
  const { storage } = await renderApp({});
  await pressButton('Create helicopter');
  await enterText('Basic empty weight', '1200');
  await enterText('Empty longitudinal arm', '3.56');
  await pressElement('radio', 'Standard intake');

  await pressButton('Save');

  expect(screen.getByText('Enter the registration')).toBeOnTheScreen();
  expect(storage.writtenKeys).toEqual([]);
});
