import type { Translations } from '../it';

export const payments: Translations['payments'] = {
  method: 'Payment method',
  methods: {
    card: { title: 'Credit or debit card', subtitle: 'Instant result, on a secure page' },
    transfer: { title: 'Bank transfer', subtitle: 'Get the IBAN and reference straight away' },
  },
  entries: {
    full: 'Single payment',
    deposit: 'Deposit',
    balance: 'Balance',
    firstInstalment: 'First instalment',
    secondInstalment: 'Second instalment',
    thirdInstalment: 'Third instalment',
  },
  today: 'Today',
  dateWithTime: '{{date}} at {{time}}',
  paid: 'Paid',
  remaining: 'Left to pay',
  progress: 'Share already paid',
  nextDue: '{{entry}}: {{amount}} by {{date}}',
  nextOverdue: '{{entry}}: {{amount}}, was due on {{date}}',
  refundDue: 'Refund on its way: {{amount}}',
  timeline: {
    paid: { card: 'Paid by card on {{date}}', transfer: 'Paid by transfer on {{date}}' },
    due: 'By {{date}}',
    overdue: 'Was due on {{date}}',
    payment: 'Payment',
    remainder: '{{amount}} left',
  },
  pay: {
    full: 'Pay now · {{amount}}',
    deposit: 'Pay deposit · {{amount}}',
    balance: 'Pay balance · {{amount}}',
    instalment: 'Pay instalment · {{amount}}',
    shortfall: 'Pay the difference · {{amount}}',
  },
  changePayment: 'Pay another way',
  signInToPay: 'Sign in to pay',
  sheet: {
    title: 'How would you like to pay?',
    amount: 'Amount',
    everything: 'Everything left',
    everythingSubtitle: 'Settle the holiday in one go',
    submit: { card: 'Pay {{amount}} by card', transfer: 'Pay {{amount}} by transfer' },
    transferPending:
      'If you’ve already sent the transfer, don’t pay again: we’ll record it when it arrives.',
  },
  states: {
    transfer: {
      title: 'Just the transfer to go',
      message:
        'We’ll confirm the booking as soon as it arrives. These details are in your email too.',
    },
    notStarted: {
      title: 'Just the payment to go',
      message: 'Your booking is saved. To confirm it, choose how to pay.',
    },
    incomplete: {
      title: 'Payment not completed',
      message: 'Nothing has been charged. Carry on by card, or choose a bank transfer.',
    },
    unknown: {
      title: 'Payment to be checked',
      message:
        'We don’t know the result yet. If you’ve already paid, there’s no need to pay again.',
    },
    shortfall: {
      title: 'Part of the amount is missing',
      message: 'Your transfer arrived but doesn’t cover it all. Pay the difference to confirm.',
    },
    gatewayDown: {
      title: 'The card service isn’t responding',
      message:
        'Your booking is saved and nothing was charged. Try again, or choose a bank transfer.',
    },
  },
  heldUntil: 'Expires on {{date}}',
  heldUntilMessage: 'If we don’t receive {{amount}} in time, the booking is cancelled.',
  checkAgain: 'Check again',
  checking: 'Checking…',
  received: 'We’ve received {{amount}}. Thank you!',
  checkFailed: 'We still can’t check it. Try again shortly.',
  nothingReceived: 'The payment hasn’t been completed yet.',
  resume: 'Resume payment',
  payBy: { card: 'Pay by card', transfer: 'Pay by bank transfer' },
  notices: {
    overdue: {
      title: '{{amount}} is overdue',
      message:
        'Your booking still stands. Pay as soon as you can, or write to us if you need more time.',
    },
    shortfall: {
      title: '{{amount}} is still missing',
      message:
        'We received less than the amount due. The deadline for the difference is still {{date}}.',
    },
    declined: {
      title: 'Your last payment was declined',
      message:
        'Nothing was charged and your booking still stands. Try another card or a bank transfer.',
    },
    reversed: {
      title: 'A transfer was reversed',
      message: 'We had recorded it by mistake. If you did send it, write to us.',
    },
  },
  transfer: {
    title: 'Transfer details',
    subtitle: 'Already sent it? We’ll tell you when it arrives.',
    accountHolder: 'Account holder',
    iban: 'IBAN',
    amount: 'Amount',
    reference: 'Reference',
    referenceHint: 'Write only this code',
    deadline: 'Must arrive by',
    expiryHint: 'After that the booking is cancelled',
    copy: 'Copy: {{label}}',
    copied: 'Copied: {{value}}',
    instantTitle: 'Send an instant transfer',
    instantMessage: 'You leave soon, and an ordinary transfer wouldn’t arrive in time.',
  },
  settlement: {
    fee: 'Cancellation fee',
    refunded: 'Refunded',
    refundDue: 'To be refunded',
    feeOutstanding: 'Fee still to pay',
    feeOutstandingMessage: 'Write to support to arrange the payment.',
    refundDueMessage: 'We’re taking care of it. You’ll see here when it has been sent.',
    refundedTitle: 'We’ve refunded {{amount}}',
  },
};
