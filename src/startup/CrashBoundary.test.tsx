import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { CrashBoundary } from './CrashBoundary';
import { renderApp } from '../testing/renderApp';

test('retry mounts the app again after a rendering error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) {
      throw new Error('Rendering failed');
    }
    return <Text>Contenuto</Text>;
  }
  const user = await renderApp({
    element: (
      <CrashBoundary>
        <Content />
      </CrashBoundary>
    ),
  });

  shouldThrow = false;
  await user.press(screen.getByRole('button', { name: 'Riprova' }));

  expect(screen.getByText('Contenuto')).toBeOnTheScreen();
});
