import { formatFileSize, getFileName } from './documents';

test.each([
  ['Carta d’identità', 'Salpa-Carta-d-identita.pdf'],
  ['../Voucher [1|2]', 'Salpa-Voucher-1-2.pdf'],
  ['تأشيرة', 'Salpa.pdf'],
])('the document name %s becomes the file name %s', (name, expectedFileName) => {
  expect(getFileName({ name, contentType: 'application/pdf' })).toBe(expectedFileName);
});

test.each([
  [12, '1\u00A0kB'],
  [240_000, '240\u00A0kB'],
  [999_500, '1,0\u00A0MB'],
])('%i bytes read as %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes, 'it')).toBe(expectedText);
});
