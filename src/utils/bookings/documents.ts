import type { BookingDocument } from '../../../api/generated';
import type { Language } from '../language';
import { formatNumber } from '../numbers';

const BYTES_PER_KILOBYTE = 1000;
const KILOBYTES_PER_MEGABYTE = 1000;

/** Returns the subtype of `contentType`, which is the extension of every accepted format. */
export function getFileExtension(contentType: string): string {
  return contentType.slice(contentType.indexOf('/') + 1);
}

/** Returns the name that viewers and recipients see. Android refuses a URI with `[` or `|`. */
export function getFileName({
  name,
  contentType,
}: Pick<BookingDocument, 'name' | 'contentType'>): string {
  const words =
    name
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      .match(/\w+/g) ?? [];
  return `${['Salpa', ...words].join('-')}.${getFileExtension(contentType)}`;
}

export function formatFileSize(sizeBytes: number, language: Language): string {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  return kilobytes < KILOBYTES_PER_MEGABYTE
    ? `${kilobytes}\u00A0kB`
    : `${formatNumber(kilobytes / KILOBYTES_PER_MEGABYTE, 1, language)}\u00A0MB`;
}
