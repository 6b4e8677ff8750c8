import { fireEvent, render, renderAsync, screen } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { AccessibilityInfo, Platform, Text } from 'react-native';

import { isGoogleMapsAvailable, MapView } from './MapView';
import { ThemeProvider } from '../../theme';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));

const PIN = { id: 'baia', label: 'Baia', latitude: 25, longitude: 34, content: <Text>800 €</Text> };

test('Expo Go has a map on Android only', () => {
  isRunningInExpoGo.mockReturnValue(true);

  expect(isGoogleMapsAvailable()).toBe(Platform.OS === 'android');
});

test.each([true, false])('a build has a map only with the key of its platform: %s', (hasKey) => {
  isRunningInExpoGo.mockReturnValue(false);
  Constants.expoConfig.extra.hasGoogleMapsKey = {
    ios: !hasKey,
    android: !hasKey,
    [Platform.OS]: hasKey,
  };

  expect(isGoogleMapsAvailable()).toBe(hasKey);
});

test('the map uses the Google provider', () => {
  render(<MapView pins={[PIN]} onTilesLoaded={jest.fn()} />);

  expect(screen.root).toHaveProp('provider', 'google');
});

test('a pressed marker reports its pin', () => {
  const onPinPress = jest.fn();
  render(<MapView pins={[PIN]} onPinPress={onPinPress} onTilesLoaded={jest.fn()} />);

  fireEvent.press(screen.getByText('800 €'));

  expect(onPinPress).toHaveBeenCalledWith('baia');
});

test('a new price replaces the marker, whose bitmap Android would keep', () => {
  render(<MapView pins={[PIN]} onTilesLoaded={jest.fn()} />);
  const oldContent = screen.getByText('800 €');

  screen.rerender(<MapView pins={[{ ...PIN, label: 'Baia, 900 €' }]} onTilesLoaded={jest.fn()} />);

  expect(screen.getByText('800 €') === oldContent).toBe(false);
});

test('a new theme replaces the map, whose colours Android would keep', () => {
  const createMap = (isDark) => (
    <ThemeProvider isDark={isDark} fontScale={1}>
      <MapView pins={[PIN]} onTilesLoaded={jest.fn()} />
    </ThemeProvider>
  );
  render(createMap(false));
  const oldMap = screen.root;

  screen.rerender(createMap(true));

  expect(screen.root === oldMap).toBe(false);
});

test.each([
  [true, 'Baia'],
  [false, undefined],
])('a marker has a title only with a screen reader: %s', async (isEnabled, expectedTitle) => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(isEnabled);

  await renderAsync(<MapView pins={[PIN]} onTilesLoaded={jest.fn()} />);

  expect(screen.root.findByType('Marker').props.title).toBe(expectedTitle);
});
