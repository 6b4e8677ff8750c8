export const property = {
  price: {
    totalWithTaxes: 'Totale, tasse incluse',
    newTotal: 'Nuovo totale: {{total}}',
    breakdown: 'Dettaglio prezzo',
    breakdownHint: 'Mostra le voci che compongono il totale',
    inclusionNote:
      'Le quote comprendono volo, hotel e trasferimenti. Non ci sono spese di pratica né commissioni sul pagamento.',
    rates: {
      adult: 'Quota adulto (dai 12 anni)',
      child: 'Quota bambino (2–11 anni)',
      infant: 'Quota neonato (0–1 anni)',
    },
    per: { person: '{{price}} a persona', booking: '{{price}} a prenotazione' },
  },
  flights: {
    directions: { out: 'Andata', back: 'Ritorno' },
    direct: 'Diretto',
    stopCount_one: '{{count}} scalo',
    stopCount_other: '{{count}} scali',
    dateTime: '{{date}} alle {{time}}',
    legDescription:
      '{{direction}}: partenza da {{fromAirport}} {{departure}}, arrivo a {{toAirport}} {{arrival}}. {{stops}}, {{duration}}, con {{carrier}}.',
  },
};
