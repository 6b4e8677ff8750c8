import { screen } from '@testing-library/react-native';

import { TextField } from '.';
import { renderApp } from '../../testing/renderApp';

test.each([
  ['next', 'Avanti'],
  ['done', 'Fine'],
])('the "%s" button above an iOS number pad reads "%s"', async (returnKeyType, expectedLabel) => {
  await renderApp({
    element: <TextField label="Prezzo" inputMode="decimal" returnKeyType={returnKeyType} />,
  });

  expect(screen.getByLabelText('Prezzo')).toHaveProp(
    'inputAccessoryViewButtonLabel',
    expectedLabel,
  );
});
