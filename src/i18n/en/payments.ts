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
};
