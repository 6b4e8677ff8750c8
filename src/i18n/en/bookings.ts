import type { Translations } from '../it';

export const bookings: Translations['bookings'] = {
  statuses: {
    pending_payment: 'Awaiting payment',
    confirmed: 'Confirmed',
    paid: 'Paid in full',
    documents_ready: 'Documents ready',
    cancelled: 'Cancelled',
    overdue: 'Payment overdue',
    completed: 'Trip completed',
  },
  countdown: {
    upcoming: '{{dayCount}} days to go',
    tomorrow: 'you leave tomorrow',
    today: 'you leave today',
    inProgress: 'enjoy your holiday!',
  },
  title: 'Your booking',
  code: 'Booking code',
  signInTitle: 'Sign in to see this booking',
  signInMessage: 'Use the email address that you booked with.',
  notFoundTitle: 'Booking not found',
  notFoundMessage: 'It doesn’t belong to this account. You may have booked with another email.',
  seeAll: 'See your bookings',
  itinerary: 'Your trip',
  room: 'Room',
  board: 'Board',
  transfers: 'Transfers',
  transfersIncluded: 'Included, to and from the airport',
  travellers: 'Travellers',
  documentNumber: 'Document {{number}}',
  contactPhone: 'Contact phone',
  price: 'Price',
  help: 'Need a hand?',
  support: 'Write to support',
  supportSubtitle: 'Before, during and after your trip',
  terms: 'Travel terms',
  termsAccepted: 'Accepted on {{date}}',
  cancel: {
    action: 'Cancel the booking',
    free: 'Free until you have paid',
    title: 'Cancel this booking?',
    message:
      'We’ll release the flight and the room at once, at no cost. If you book again, the price and availability may differ.',
    confirm: 'Yes, cancel it',
    keep: 'Keep the booking',
    request: 'Ask to cancel',
    requestSubtitle: 'We’ll tell you about any fee first',
    requestText: 'I’d like to cancel booking {{code}}. Could you tell me if there is a fee?',
  },
  cancellations: {
    card_declined: {
      title: 'Card declined',
      message:
        'Nothing was charged and the booking is cancelled. You can book again with another card or a bank transfer.',
    },
    expired: {
      title: 'Booking expired',
      message: 'The payment didn’t arrive in time, so we released your places.',
    },
    by_traveller: {
      title: 'You cancelled this booking',
      message: 'We released your places on {{date}}, at no cost.',
    },
    by_staff: {
      title: 'Cancelled by our team',
      message: 'We cancelled it on {{date}}. Write to us with any questions.',
    },
  },
  bookAgain: 'Book again',
  confirmation: {
    title: 'Booking confirmed!',
    message: 'Time to set sail! We’re sending the summary to\n{{email}}.',
    openBooking: 'See your booking',
    close: 'Back to Home',
  },
};
