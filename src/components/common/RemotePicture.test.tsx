import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { RemotePicture } from './RemotePicture';
import { renderApp } from '../../testing/renderApp';
import { createTestServices } from '../../testing/services';
import { Icon } from '../ui';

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

test('an image has no fallback icon below it', async () => {
  await renderApp({ element: <RemotePicture picture={PICTURE} /> });

  expect(screen.UNSAFE_queryAllByType(Icon)).toHaveLength(0);
});

test('the fallback icon replaces an image whose last size failed to load', async () => {
  await renderApp({ element: <RemotePicture picture={PICTURE} /> });

  act(() => screen.UNSAFE_getByType(Image).props.onError());

  expect(screen.UNSAFE_getByType(Icon).props.name).toBe('image-outline');
});
