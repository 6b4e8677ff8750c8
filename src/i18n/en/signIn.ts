import type { Translations } from '../it';

export const signIn: Translations['signIn'] = {
  title: 'Sign in',
  purposes: {
    account: {
      heading: 'Come aboard',
      message: 'All it takes is your email: we send you a code, with no password to remember.',
    },
    booking: {
      heading: 'Sign in to book',
      message:
        'We need your email to send your confirmation and travel documents. You then carry on with the holiday you chose.',
    },
  },
  benefits: {
    bookings: 'Bookings and due dates',
    documents: 'Documents, even offline',
    support: 'Support in Italian, by chat',
  },
  emailLabel: 'Email',
  emailPlaceholder: 'name@example.com',
  emailHint: 'First time here? We create your account for you.',
  emailMissing: 'Enter your email address.',
  sendCode: 'Send the code',
  codeHeading: 'Check your inbox',
  codeMessage: 'We sent a 6-digit code to',
  codeLabel: '6-digit code',
  codeHint: 'It lasts {{minutes}} minutes. Can’t find it? Check your spam.',
  resend: 'Send a new code',
  resendCountdown: 'New code in {{seconds}} s',
  resending: 'Sending…',
  resent: 'New code sent. The previous one no longer works.',
  changeEmail: 'Change address',
  expiredTitle: 'Your session has expired',
  expiredMessage:
    'You can still see your bookings and documents. Sign in to update them and to pay.',
  signInAgain: 'Sign in again',
};
