import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { RemotePicture } from './RemotePicture';
import { renderApp } from '../../testing/renderApp';
import { createTestServices } from '../../testing/services';

const PICTURE = { cardPath: '/media/card.webp', galleryPath: '/media/gallery.webp' };

async function failGallerySizeOffline() {
  const services = createTestServices({ isOnline: false });
  await renderApp({ element: <RemotePicture picture={PICTURE} size="gallery" />, services });
  act(() => screen.UNSAFE_getByType(Image).props.onError());
  return services;
}

test('the card size replaces a gallery size that failed to load', async () => {
  await failGallerySizeOffline();

  expect(screen.UNSAFE_getByType(Image).props.source).toBe(PICTURE.cardPath);
});

test('a failed size is requested again when the connection returns', async () => {
  const services = await failGallerySizeOffline();

  await services.connectivity.setIsOnline(true);

  expect(screen.UNSAFE_getByType(Image).props.source).toBe(PICTURE.galleryPath);
});
