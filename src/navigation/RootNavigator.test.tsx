import { screen } from '@testing-library/react-native';
import { buildHelicopter } from '../../dev/samples/buildRecords';
import { relaunchApp, renderApp } from '../../dev/testing/renderApp';
import { pressButton } from '../../dev/testing/userActions';

const helicopters = [buildHelicopter()];

test('an accepted disclaimer is not shown again', async () => {
  const services = await renderApp(null);
  await pressButton('Accept');

  await relaunchApp(services);

  expect(screen.getByText('Create a helicopter to begin')).toBeOnTheScreen();
});

test('the disclaimer is shown again after an update', async () => {
  await renderApp({ helicopters, settings: { disclaimerAcceptedVersion: '0.9.0' } });

  expect(screen.getByText(/^Updated to version/)).toBeOnTheScreen();
});

describe('when storage cannot be read at launch', () => {
  test('Try again opens the records', async () => {
    const { storage } = await renderApp({ helicopters }, { storage: 'fail' });
    storage.behavior = 'succeed';

    await pressButton('Try again');

    expect(screen.getByText('LN-OZZ')).toBeOnTheScreen();
  });

  test('the app can continue with empty lists', async () => {
    await renderApp({ helicopters }, { storage: 'failKeyList' });

    await pressButton('Continue without them');
    await pressButton('Accept');

    expect(screen.getByText('Create a helicopter to begin')).toBeOnTheScreen();
  });
});
