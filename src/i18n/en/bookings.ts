import type { Translations } from '../it';

export const bookings: Translations['bookings'] = {
  statuses: {
    pending_payment: 'Awaiting payment',
    confirmed: 'Confirmed',
    paid: 'Paid in full',
    documents_ready: 'Documents ready',
    cancelled: 'Cancelled',
    overdue: 'Payment overdue',
  },
  countdown: {
    upcoming: '{{dayCount}} days to go',
    tomorrow: 'you leave tomorrow',
    today: 'you leave today',
    inProgress: 'enjoy your holiday!',
  },
};
