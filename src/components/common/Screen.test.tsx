import { act, fireEvent, screen } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';

import { usePreferencesStore } from '../../store/preferences';
import { listAnnouncements } from '../../testing/announcements';
import { navigationRef, renderApp } from '../../testing/renderApp';
import { createTestServices } from '../../testing/services';

test('the offline banner appears when the connection is lost', async () => {
  const services = createTestServices();
  await renderApp({ routes: [{ name: 'SignIn' }], services });

  await services.connectivity.setIsOnline(false);

  expect(screen.getByText(/Ricerca e pagamenti sono in pausa/)).toBeOnTheScreen();
});

test('only the top screen announces a lost connection', async () => {
  const services = createTestServices();
  await renderApp({ routes: [{ name: 'PersonalArea' }, { name: 'SignIn' }], services });
  jest.clearAllMocks();

  await services.connectivity.setIsOnline(false);

  expect(listAnnouncements()).toEqual(['Sei offline. Ricerca e pagamenti sono in pausa.']);
});

test('the escape gesture of VoiceOver goes back', async () => {
  await renderApp({ routes: [{ name: 'PersonalArea' }, { name: 'SignIn' }] });

  fireEvent(screen.getByRole('button', { name: 'Indietro' }), 'accessibilityEscape');

  expect(navigationRef.getCurrentRoute().name).toBe('PersonalArea');
});

test('the navigation bar follows a change of the appearance preference', async () => {
  await renderApp({ routes: [{ name: 'SignIn' }] });

  await act(() => usePreferencesStore.setState({ appearance: 'dark' }));

  expect(screen.UNSAFE_getByType(NavigationBar).props.style).toBe('light');
});
