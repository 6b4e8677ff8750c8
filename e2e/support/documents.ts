import type { Browser } from '@playwright/test';

import type { Backend } from './backend';
import { uploadDocument, type BookingDetail } from '../../api/generated';

/** Prints a one-page PDF titled `name`, and has staff attach it to `booking`. */
export async function uploadPdf(
  browser: Browser,
  backend: Backend,
  booking: BookingDetail,
  name: string,
): Promise<void> {
  const page = await browser.newPage();
  await page.setContent(
    `<body style="font: 28px sans-serif; margin: 64px">
      <h1>${name}</h1><p>${booking.property.name}</p><p>${booking.code}</p>
    </body>`,
  );
  const file = new File([new Uint8Array(await page.pdf())], 'document.pdf');
  await page.close();
  const client = await backend.getStaffClient();
  await uploadDocument({ client, path: { id: booking.id }, body: { file, name } });
}
