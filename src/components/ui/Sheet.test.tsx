import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Button, Sheet, Text } from '.';
import { useDisclosure } from '../../hooks/common/useDisclosure';
import { advanceTime, renderApp } from '../../testing/renderApp';

function SheetWithButton({ label = 'Apri', content = 'Contenuto', ...sheetProps }) {
  const { isOpen, onOpen, onClose } = useDisclosure();
  return (
    <>
      <Button label={label} onPress={onOpen} />
      <Sheet {...sheetProps} isOpen={isOpen} onClose={onClose} title="Filtri">
        <Text>{content}</Text>
      </Sheet>
    </>
  );
}

async function openSheet(sheetProps = {}) {
  const user = await renderApp({ element: <SheetWithButton {...sheetProps} /> });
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

test('the escape gesture of VoiceOver dismisses the sheet', async () => {
  await openSheet();

  fireEvent(screen.getByText('Contenuto'), 'accessibilityEscape');

  expect(screen.queryByText('Contenuto')).toBeNull();
});

test('a second sheet waits until the first has faded out', async () => {
  const user = await renderApp({
    element: (
      <>
        <SheetWithButton />
        <SheetWithButton label="Apri il secondo" content="Secondo" />
      </>
    ),
  });
  await user.press(screen.getByRole('button', { name: 'Apri' }));
  fireEvent(screen.getByText('Contenuto'), 'show');
  await user.press(screen.getByRole('button', { name: 'Apri il secondo' }));

  fireEvent(screen.getByText('Contenuto'), 'requestClose');

  expect(screen.queryByText('Secondo')).toBeNull();
  expect(await screen.findByText('Secondo')).toBeOnTheScreen();
});

test('initialFocusRef is focused once the sheet is shown', async () => {
  const input = { focus: jest.fn() };
  await openSheet({ initialFocusRef: { current: input } });

  fireEvent(screen.getByText('Contenuto'), 'show');

  expect(input.focus).toHaveBeenCalledTimes(1);
});

test('a screen reader starts on the title', async () => {
  await openSheet();

  fireEvent(screen.getByText('Contenuto'), 'show');

  expect(jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.calls).toMatchObject([
    [{ props: { children: 'Filtri' } }, 'focus'],
  ]);
});
