import { screen } from '@testing-library/react-native';

import { renderApp } from '../../testing/renderApp';
import { createTestServices } from '../../testing/services';

test('the offline banner appears when the connection is lost', async () => {
  const services = createTestServices();
  await renderApp({ routes: [{ name: 'SignIn' }], services });

  await services.connectivity.setIsOnline(false);

  expect(screen.getByText(/Ricerca e pagamenti sono in pausa/)).toBeOnTheScreen();
});
