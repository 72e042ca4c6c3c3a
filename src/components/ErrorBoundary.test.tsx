import { fireEvent, render, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { Button, Text } from 'react-native';
import { ErrorBoundary } from './ErrorBoundary';

test('restart mounts the children again after an error', () => {
  jest.spyOn(console, 'error').mockImplementation(noop);
  const Content = jest.fn(() => {
    throw new Error('Render failed');
  });
  render(
    <ErrorBoundary renderFallback={restart => <Button title="Restart" onPress={restart} />}>
      <Content />
    </ErrorBoundary>,
  );
  Content.mockReturnValue(<Text>Recovered</Text>);

  fireEvent.press(screen.getByRole('button'));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
