import type { Translations } from '../it';

export const property: Translations['property'] = {
  price: {
    totalWithTaxes: 'Total, taxes included',
    newTotal: 'New total: {{total}}',
    breakdown: 'Price details',
    breakdownHint: 'Shows the items that make up the total',
    inclusionNote:
      'Rates include flights, hotel and transfers. There are no booking fees or payment charges.',
    rates: {
      adult: 'Adult rate (age 12 and over)',
      child: 'Child rate (ages 2–11)',
      infant: 'Infant rate (ages 0–1)',
    },
    per: { person: '{{price}} per person', booking: '{{price}} per booking' },
  },
  flights: {
    directions: { out: 'Outbound', back: 'Return' },
    direct: 'Direct',
    stopCount_one: '{{count}} stop',
    stopCount_other: '{{count}} stops',
    dateTime: 'on {{date}} at {{time}}',
    legDescription:
      '{{direction}}: leaves {{fromAirport}} {{departure}}, arrives at {{toAirport}} {{arrival}}. {{stops}}, {{duration}}, with {{carrier}}.',
  },
};
