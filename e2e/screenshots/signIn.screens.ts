import { createEmailAddress } from '../support/backend';
import { captureContent, captureState } from '../support/capture';
import { findReferenceOffer } from '../support/catalogue';
import { expect, test } from '../support/fixtures';
import { failRequests, setOffline, stallRequests } from '../support/phone';
import { pressButton } from '../support/search';
import { getCodeInput, submitEmail } from '../support/signIn';

test('sign-in email', async ({ page }) => {
  await page.goto('/account');
  await pressButton(page, 'Accedi o registrati');
  await captureContent(page, 'sign-in-email');

  await page.getByRole('textbox', { name: 'Email' }).fill('giulia@example');
  await pressButton(page, 'Invia il codice');
  await captureState(page, 'sign-in-email-invalid');

  await page.getByRole('textbox', { name: 'Email' }).fill('giulia@example.com');
  await setOffline(page, true);
  await pressButton(page, 'Invia il codice');
  await expect(page.getByRole('button', { name: 'Riprova' })).toBeVisible();
  await captureState(page, 'sign-in-email-offline');
});

test('sign-in code, from Book', async ({ page, backend }) => {
  const { departureId } = await findReferenceOffer(backend, 90);
  await page.goto(`/departures/${departureId}`);
  await pressButton(page, /^Prenota/);
  await captureState(page, 'sign-in-booking');

  await page.route(
    `${backend.url}/auth/request`,
    async (route) => {
      // The dev server has no resend delay.
      const response = await route.fetch();
      await route.fulfill({
        response,
        json: { ...(await response.json()), resendDelaySeconds: 30 },
      });
    },
    { times: 1 },
  );
  await submitEmail(page, createEmailAddress());
  await getCodeInput(page).fill('481');
  await captureContent(page, 'sign-in-code');

  await getCodeInput(page).fill('000000');
  await expect(page.getByText('Codice non valido')).toBeVisible();
  await captureState(page, 'sign-in-code-invalid');

  await page.getByRole('button', { name: 'Invia un nuovo codice' }).click({ timeout: 40_000 });
  await expect(page.getByText('Nuovo codice inviato')).toBeVisible();
  await captureState(page, 'sign-in-code-resent');

  await failRequests(page, '/auth/verify');
  await getCodeInput(page).fill('481516');
  await expect(page.getByRole('button', { name: 'Riprova' })).toBeVisible();
  await captureState(page, 'sign-in-code-error');

  await stallRequests(page, '/auth/verify');
  await pressButton(page, 'Riprova');
  await captureState(page, 'sign-in-code-pending');
});
