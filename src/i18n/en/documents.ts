import type { Translations } from '../it';

export const documents: Translations['documents'] = {
  title: 'Documents',
  availableOffline: 'Available offline',
  downloading: 'Downloading',
  notDownloaded: 'Not downloaded',
  downloadFailed: 'The download failed. Try again in a moment.',
  downloadOffline: 'You’re offline. We’ll download it as soon as you’re connected.',
  downloadSignedOut: 'Your session has expired. Sign in again to download it.',
  awaitedTitle: 'Tickets and vouchers',
  afterBalance: 'Issued once you’ve paid in full',
  inPreparation: 'Being prepared: we’ll email you',
  share: 'Share',
  shareFailed: 'We couldn’t share the document.',
  noViewerTitle: 'You need another app to open it',
  noViewerMessage:
    'The document is saved on your phone. Install a PDF and image viewer, or send it to another app.',
  sendToApp: 'Send to another app',
  withdrawnTitle: 'Document no longer available',
  withdrawnMessage: 'It was replaced or withdrawn. Your booking has the current ones.',
  backToBooking: 'Back to the booking',
};
