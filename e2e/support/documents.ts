import type { Browser } from '@playwright/test';

import type { Backend } from './backend';
import { uploadDocument, type BookingDetail, type BookingDocument } from '../../api/generated';
import { formatDateRange } from '../../src/utils/dates';
import { formatFullName } from '../../src/utils/travellers/travellers';

function renderDocumentHtml(booking: BookingDetail, title: string): string {
  const rows = Object.entries({
    Prenotazione: booking.code,
    Struttura: booking.property.name,
    Soggiorno: formatDateRange(booking.date, booking.returnDate, 'it'),
    Camera: booking.roomName,
    Viaggiatori: booking.travellers.map(formatFullName).join(', '),
  }).map(([label, value]) => `<p><small>${label}</small><br><b>${value}</b></p>`);
  return `<body style="font: 28px/1.4 sans-serif; margin: 64px">
    <h1 style="color: royalblue">${title}</h1>${rows.join('<hr>')}
  </body>`;
}

/** Prints a one-page PDF titled `name`, and has staff attach it to `booking`. */
export async function uploadPdf(
  browser: Browser,
  backend: Backend,
  booking: BookingDetail,
  name: string,
): Promise<BookingDocument> {
  const page = await browser.newPage();
  await page.setContent(renderDocumentHtml(booking, name));
  const file = new File([new Uint8Array(await page.pdf())], 'document.pdf');
  await page.close();
  const client = await backend.getStaffClient();
  return (await uploadDocument({ client, path: { id: booking.id }, body: { file, name } })).data;
}
