import { captureContent } from '../support/capture';
import { expect, test } from '../support/fixtures';

test('crash screen', async ({ page, backend }) => {
  // Home cannot render a page without its regions.
  await page.route(`${backend.url}/home?*`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), regions: null } });
  });
  await page.goto('/');
  await expect(page.getByRole('button')).toHaveText(['Riprova']);
  await captureContent(page, 'crash');
});
