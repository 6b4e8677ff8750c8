import { act, screen } from '@testing-library/react-native';

import { showToast } from '../../store/toast';
import { listAnnouncements } from '../../testing/announcements';
import { advanceTime, navigationRef, renderApp } from '../../testing/renderApp';

describe('a toast that has followed the user to another screen', () => {
  beforeEach(async () => {
    await renderApp({ routes: [{ name: 'Assistant' }, { name: 'SignIn' }] });
    act(() => showToast({ message: 'Salvato' }));
    await advanceTime(2000);
    act(() => navigationRef.goBack());
  });

  test('disappears at its original time', async () => {
    expect(screen.getByText('Salvato')).toBeOnTheScreen();

    await advanceTime(1000);

    expect(screen.queryByText('Salvato')).toBeNull();
  });

  test('is announced once', () => {
    expect(listAnnouncements()).toEqual(['Salvato']);
  });
});
