import { screen } from '@testing-library/react-native';

import { createTerms } from '../../testing/fixtures/quotes';
import { mockApi, renderApp } from '../../testing/renderApp';

test.each([
  { line: '• 10% fino a 60 giorni', expectedText: '10% fino a 60 giorni' },
  { line: '  - 10% fino a 60 giorni', expectedText: '10% fino a 60 giorni' },
  { line: '-10% per i soci', expectedText: '-10% per i soci' },
])('shows the line $line as the paragraph $expectedText', async ({ line, expectedText }) => {
  mockApi.onGet(/^\/terms/).reply(200, createTerms({ cancellationFees: `Penali:\r\n${line}` }));

  await renderApp({ routes: [{ name: 'Terms', params: { version: 1, countryCode: 'EG' } }] });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
