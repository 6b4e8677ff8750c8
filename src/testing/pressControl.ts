import { screen, userEvent } from '@testing-library/react-native';

import { flushResponses } from './renderApp';

/** Waits for the control, presses it, and lets the requests that it starts settle. */
export async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
  await flushResponses();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}
