import { screen } from '@testing-library/react-native';

import { PaymentTimeline } from './PaymentTimeline';
import { renderApp } from '../../testing/renderApp';

test('an entry is not inside a disabled control', async () => {
  const entry = {
    title: 'Acconto',
    description: 'Oggi',
    amountCents: 40_000,
    state: 'due',
  } as const;

  await renderApp({ element: <PaymentTimeline entries={[entry]} /> });

  expect(screen.getByText('Acconto')).toBeEnabled();
});
