import { expect, type Page } from '@playwright/test';

import { setFontScale, setSystemLanguage } from './phone';
import { findAxeViolations, findClippedText, findSmallTargets } from './screenChecks';

const OUTPUT_DIRECTORY = 'output/screenshots';
const RENDER_DELAY_MS = 250;
const REFETCH_DELAY_MS = 900;
const NARROW_VIEWPORT = { width: 320, height: 640 };

/** Saves what `page` shows, and checks it for clipped text. */
async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}.png`, animations: 'disabled' });
  expect.soft(await findClippedText(page), `text in ${fileName}`).toEqual([]);
}

/** Saves what `page` shows in light and dark, and checks its accessibility. */
export async function captureState(page: Page, stateName: string): Promise<void> {
  await saveScreenshot(page, `${stateName}.1-light`);
  expect.soft(await findSmallTargets(page), `touch targets in ${stateName}`).toEqual([]);
  expect.soft(await findAxeViolations(page), `axe in ${stateName}`).toEqual([]);

  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot(page, `${stateName}.2-dark`);
  const contrastViolations = await findAxeViolations(page, ['color-contrast']);
  expect.soft(contrastViolations, `dark contrast in ${stateName}`).toEqual([]);

  await page.emulateMedia({ colorScheme: 'light' });
  await page.waitForTimeout(RENDER_DELAY_MS);
}

/** As `captureState`, and also in English, at 320 wide and at 200% text. */
export async function captureContent(page: Page, stateName: string): Promise<void> {
  await captureState(page, stateName);

  await setSystemLanguage(page, 'en-GB');
  await page.waitForTimeout(REFETCH_DELAY_MS);
  await saveScreenshot(page, `${stateName}.3-english`);
  await setSystemLanguage(page, 'it-IT');
  await page.waitForTimeout(REFETCH_DELAY_MS);

  const viewport = page.viewportSize()!;
  await page.setViewportSize(NARROW_VIEWPORT);
  await saveScreenshot(page, `${stateName}.4-narrow`);
  await page.setViewportSize(viewport);

  await setFontScale(page, 2);
  await saveScreenshot(page, `${stateName}.5-large-text`);
  await setFontScale(page, 1);
}

export async function scrollToHeading(
  page: Page,
  name: string,
  block: ScrollLogicalPosition = 'start',
): Promise<void> {
  const heading = page.getByRole('heading', { name, exact: true });
  await heading.evaluate((element, options) => element.scrollIntoView(options), { block });
}
