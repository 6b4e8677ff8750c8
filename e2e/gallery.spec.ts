import type { Page } from '@playwright/test';

import { findReferenceOffer } from './support/catalogue';
import { expect, test } from './support/fixtures';
import { openProperty } from './support/property';

const PINCH_CENTER = { x: 200, y: 400 };

function getPhotoBox(page: Page) {
  return page.getByRole('img', { name: 'Foto 1 di 5' }).last().boundingBox();
}

/** Doubles the distance between two touches. Returns the function that ends them. */
async function startPinch(page: Page) {
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type: 'touchStart' | 'touchMove' | 'touchEnd', offsets: number[]) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset) => ({ ...PINCH_CENTER, x: PINCH_CENTER.x + offset })),
    });
  await sendTouches('touchStart', [-40, 40]);
  await sendTouches('touchMove', [-80, 80]);
  return () => sendTouches('touchEnd', []);
}

test.beforeEach(async ({ page, backend }) => {
  await openProperty(page, (await findReferenceOffer(backend, 90)).departureId);
  await page.getByRole('button', { name: 'Ingrandisci la foto 1 di 5' }).click();
  await expect(page.getByRole('img', { name: 'Foto 1 di 5' }).last()).toBeVisible();
});

test('a pinch enlarges the photo around its centre', async ({ page }) => {
  const initialBox = (await getPhotoBox(page))!;

  await startPinch(page);

  await expect
    .poll(() => getPhotoBox(page))
    .toEqual({
      x: 2 * initialBox.x - PINCH_CENTER.x,
      y: 2 * initialBox.y - PINCH_CENTER.y,
      width: 2 * initialBox.width,
      height: 2 * initialBox.height,
    });
});

test('the photo returns to its size when the pinch ends', async ({ page }) => {
  const initialBox = await getPhotoBox(page);
  const endPinch = await startPinch(page);
  await expect.poll(() => getPhotoBox(page)).not.toEqual(initialBox);

  await endPinch();

  await expect.poll(() => getPhotoBox(page)).toEqual(initialBox);
});
