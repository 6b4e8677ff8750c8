import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { setFontScale, setSystemLanguage } from './phone';

const OUTPUT_DIRECTORY = 'output/screenshots';
const RENDER_DELAY_MS = 250;
const REFETCH_DELAY_MS = 900;
const NARROW_VIEWPORT = { width: 320, height: 640 };

async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}.png`, animations: 'disabled' });
}

async function checkAccessibility(page: Page, stateName: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // A phone scrolls by touch or by screen reader gesture, not by keyboard focus.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '')}`),
    );
  expect.soft(findings, `axe findings in ${stateName}`).toEqual([]);
}

/** Saves what `page` shows in light and dark, and checks it with axe. */
export async function captureState(page: Page, stateName: string): Promise<void> {
  await checkAccessibility(page, stateName);
  await saveScreenshot(page, `${stateName}.1-light`);
  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot(page, `${stateName}.2-dark`);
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
