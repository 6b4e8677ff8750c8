import { screen } from '@testing-library/react-native';

import { mockApi, renderApp } from '../../testing/renderApp';

test.each([
  ['Destination', { region: 'atlantis' }, 422, 'validation_failed'],
  ['Tour', { tourId: 'unknown' }, 404, 'not_found'],
  ['Experience', { experienceId: 'unknown' }, 404, 'not_found'],
])(
  'an invalid link to %s offers a search instead of a retry',
  async (name, params, status, code) => {
    mockApi.onGet().reply(status, { code, message: code });

    await renderApp({ routes: [{ name, params }] });

    expect(await screen.findByRole('button', { name: 'Cerca un’altra vacanza' })).toBeOnTheScreen();
  },
);
