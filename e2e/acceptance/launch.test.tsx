import { screen } from '@testing-library/react-native';
import { renderApp } from '../../dev/testing/renderApp';
import { pressButton } from '../../dev/testing/userActions';

test('check 1: a fresh install opens the empty Home once the disclaimer is accepted', async () => {
  await renderApp(null);

  await pressButton('Accept');

  expect(screen.getByText('Create a helicopter to begin')).toBeOnTheScreen();
});
