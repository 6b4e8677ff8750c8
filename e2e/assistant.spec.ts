import { submitDescription } from './support/assistant';
import { expect, test } from './support/fixtures';

const LANGUAGES = [
  {
    locale: 'it-IT',
    description: 'mare a settembre, una settimana, con bambini',
    buttons: {
      assistant: 'Raccontaci la vacanza che sogni',
      submit: 'Trova la mia vacanza',
      results: 'Vedi i risultati',
    },
    expectedSummary: /settembre \d{4} · 7\snotti · 2\sadulti, 1\sbambino/,
    expectedChildrenField: /1 bambino · 8 anni.*Età ipotizzata/,
    expectedCard: /\d set( \d{4})? · .*7 notti/s,
  },
  {
    locale: 'en-GB',
    description: 'seaside in September, one week, with kids',
    buttons: {
      assistant: 'Describe your dream holiday',
      submit: 'Find my holiday',
      results: 'See results',
    },
    expectedSummary: /September \d{4} · 7\snights · 2\sadults, 1\schild/,
    expectedChildrenField: /1 child · 8 years.*Assumed age/,
    expectedCard: /\d Sep( \d{4})? · .*7 nights/s,
  },
];

for (const { locale, description, buttons, ...texts } of LANGUAGES) {
  test.describe(locale, () => {
    test.use({ locale });

    test('acceptance 12: a description opens Results with September, 7 nights and a child', async ({
      page,
    }) => {
      await page.goto('/');
      await page.getByRole('button', { name: buttons.assistant }).click();
      await page.getByRole('textbox').fill(description);
      await page.getByRole('button', { name: buttons.submit }).click();
      await page.getByRole('button', { name: buttons.results }).click();

      await expect(page.getByRole('button', { name: texts.expectedChildrenField })).toBeVisible();
      await expect(page.getByText(texts.expectedSummary).filter({ visible: true })).toBeVisible();
      const cards = page.getByTestId('offer-card').filter({ visible: true });
      await expect(cards.first()).toBeVisible();
      await expect(cards.filter({ hasNotText: texts.expectedCard })).toHaveCount(0);
    });
  });
}

test('a budget without a match is raised in one tap', async ({ page }) => {
  await page.goto('/assistant');
  await submitDescription(page, 'Maldive, massimo 500 euro a testa');
  await expect(page.getByText(/Alzare il budget a/)).toBeVisible();

  await page.getByRole('button', { name: 'Applica la modifica' }).click();

  await expect(page.getByRole('heading', { name: 'Le prime proposte' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Vedi i risultati' })).toBeEnabled();
});
