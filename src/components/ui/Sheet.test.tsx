import { fireEvent, screen } from '@testing-library/react-native';

import { Button, Sheet, Text } from '.';
import { useDisclosure } from '../../hooks/common/useDisclosure';
import { advanceTime, renderApp } from '../../testing/renderApp';

function SheetWithButton() {
  const { isOpen, onOpen, onClose } = useDisclosure();
  return (
    <>
      <Button label="Apri" onPress={onOpen} />
      <Sheet isOpen={isOpen} onClose={onClose} title="Filtri">
        <Text>Contenuto</Text>
      </Sheet>
    </>
  );
}

async function openSheet() {
  const user = await renderApp({ element: <SheetWithButton /> });
  await user.press(screen.getByRole('button', { name: 'Apri' }));
  return user;
}

test('the close button dismisses the sheet', async () => {
  const user = await openSheet();

  await user.press(screen.getByRole('button', { name: 'Chiudi' }));
  await advanceTime(0);

  expect(screen.queryByText('Contenuto')).toBeNull();
});

test('Android Back dismisses the sheet', async () => {
  await openSheet();

  fireEvent(screen.getByText('Contenuto'), 'requestClose');

  expect(screen.queryByText('Contenuto')).toBeNull();
});

test('a dismissed sheet opens again', async () => {
  const user = await openSheet();
  fireEvent(screen.getByText('Contenuto'), 'requestClose');

  await user.press(screen.getByRole('button', { name: 'Apri' }));

  expect(screen.getByText('Contenuto')).toBeOnTheScreen();
});
