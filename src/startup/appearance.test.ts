import { usePreferencesStore } from '../store/preferences';
import { renderApp } from '../testing/renderApp';
import { createTestServices } from '../testing/services';

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the %s preference sets the native color scheme to %s', async (appearance, expectedScheme) => {
  const services = createTestServices();

  await renderApp({ services, prepareState: () => usePreferencesStore.setState({ appearance }) });

  expect(services.setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
