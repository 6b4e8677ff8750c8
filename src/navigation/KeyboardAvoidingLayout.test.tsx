import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform } from 'react-native';

import { mockApi, renderApp, TEST_USER } from '../testing/renderApp';

const SCREEN_HEIGHT = 844;
const KEYBOARD_HEIGHT = 300;

function getLayoutView() {
  return screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
}

async function showKeyboard() {
  const layout = { y: 0, height: SCREEN_HEIGHT };
  fireEvent(getLayoutView(), 'layout', { nativeEvent: { layout }, persist: jest.fn() });
  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  const endCoordinates = { screenY: SCREEN_HEIGHT - KEYBOARD_HEIGHT };
  await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));
}

test('the code step avoids a keyboard that the email step opened', async () => {
  mockApi.onPost('/auth/request').reply(200, { resendDelaySeconds: 30, expiresInSeconds: 600 });
  await renderApp({ routes: [{ name: 'SignIn' }] });
  await showKeyboard();

  fireEvent.changeText(screen.getByLabelText('Email'), TEST_USER.email);
  fireEvent.press(screen.getByRole('button', { name: 'Invia il codice' }));
  await screen.findByLabelText('Codice di 6 cifre');

  expect(getLayoutView()).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});
