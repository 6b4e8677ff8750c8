import { fireEvent, screen } from '@testing-library/react-native';

import { Touchable } from '.';
import { advanceTime, renderApp } from '../../testing/renderApp';

async function holdTouch(durationMs) {
  await renderApp({ element: <Touchable role="button" /> });
  fireEvent(screen.getByRole('button'), 'responderGrant', {
    nativeEvent: {},
    currentTarget: { measure: jest.fn() },
    persist: jest.fn(),
  });
  await advanceTime(durationMs);
}

test('a touch that may still become a scroll does not dim the control', async () => {
  await holdTouch(50);

  expect(screen.getByRole('button')).not.toHaveStyle({ opacity: 0.7 });
});

test('a held touch dims the control', async () => {
  await holdTouch(100);

  expect(screen.getByRole('button')).toHaveStyle({ opacity: 0.7 });
});
