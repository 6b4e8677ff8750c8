export const property = {
  book: 'Prenota',
  fallbackTitle: 'La tua vacanza',
  departureFrom: 'Partenza da {{airport}}',
  travellers: 'Viaggiatori',
  notFoundTitle: 'Partenza non trovata',
  gallery: {
    title: 'Foto',
    photo: 'Foto {{number}} di {{total}}',
    openPhoto: 'Ingrandisci la foto {{number}} di {{total}}',
  },
  dates: {
    title: 'Date e aeroporti',
    sameAirport: 'Solo da {{airport}}',
    sameNights: 'Solo {{nights}}',
    priceNote: 'Prezzi minimi a persona',
    selectDay: 'Scegli un giorno per vedere aeroporti e durate.',
    dayDepartures: 'Partenze di {{date}}',
    dayNote: 'Totali per {{party}}, con camera e trattamento base.',
    dayEmpty: 'Nessuna partenza in questo giorno. Scegline un altro.',
    noDepartures: 'Al momento non ci sono altre partenze per questa struttura.',
    noFilteredDepartures: 'Nessuna partenza con questi filtri. Toglili per vedere tutte le date.',
    selectionSupplement: 'Include {{amount}} per le opzioni scelte',
  },
  rooms: {
    title: 'Camera',
    occupancy_one: 'Per {{count}} persona',
    occupancy_other: 'Fino a {{count}} persone',
    included: 'Inclusa',
    tooSmall: 'Troppo piccola per il gruppo',
    soldOut: 'Esaurita',
  },
  boards: {
    title: 'Trattamento',
    subtitle: 'Prezzi per tutto il gruppo e l’intero soggiorno.',
    included: 'Incluso',
    descriptions: {
      RO: 'Pasti esclusi',
      BB: 'Colazione ogni mattina',
      HB: 'Colazione e cena',
      FB: 'Colazione, pranzo e cena',
      AI: 'Pasti, snack e bevande',
    },
  },
  extras: { title: 'Extra', subtitle: 'Facoltativi: puoi aggiungerli anche mentre prenoti.' },
  substitutions: {
    roomTooSmall:
      'La camera che avevi scelto è troppo piccola per il gruppo: abbiamo selezionato {{room}}.',
    roomUnavailable:
      'La camera che avevi scelto non è disponibile per questa partenza: abbiamo selezionato {{room}}.',
    board:
      'Il trattamento che avevi scelto non è previsto per questa partenza: abbiamo selezionato {{board}}.',
    extras: 'Abbiamo tolto dal totale gli extra non più disponibili.',
  },
  unbookable: {
    nextStep: 'Questa partenza non si può prenotare. Scegli un’altra data o un altro aeroporto.',
    otherDates: 'Vedi altre date',
    changeParty: 'Modifica i viaggiatori',
    largestRoom_one:
      'Le camere ospitano {{count}} persona. Dividi il gruppo e fai una prenotazione per camera.',
    largestRoom_other:
      'La camera più grande ospita {{count}} persone. Puoi dividere il gruppo in due prenotazioni sulla stessa partenza.',
    remainingSeats_one:
      'Sul volo resta un solo posto, che non basta per tutti. Prova un’altra data.',
    remainingSeats_other:
      'Sul volo restano {{count}} posti, che non bastano per tutti. Prova un’altra data.',
  },
  overview: {
    title: 'La struttura',
    beach: 'Spiaggia',
    pools: 'Piscine',
    restaurants: 'Ristoranti',
    amenities: 'Servizi',
  },
  inclusions: {
    title: 'Il prezzo comprende',
    flights: 'Voli di andata e ritorno',
    stay: 'Soggiorno con il trattamento scelto',
    transfers: 'Trasferimenti tra aeroporto e hotel',
    taxes: 'Tasse e supplementi obbligatori',
  },
  location: {
    title: 'Dove si trova',
    discover: 'Scopri {{destination}}',
    discoverHint: 'Altre strutture, esperienze e tour',
  },
  reviews: {
    title: 'Recensioni',
    readAll: 'Leggi tutti i commenti',
    commentCount_one: '{{count}} commento',
    commentCount_other: '{{count}} commenti, dal più recente',
    emptyTitle: 'Ancora nessun commento',
    emptyMessage: 'Nessun viaggiatore ha ancora raccontato il suo soggiorno qui.',
    backToProperty: 'Torna alla struttura',
  },
  price: {
    total: 'Totale',
    totalFor: 'Totale per {{party}}',
    perPerson: '{{price}} a persona, extra esclusi',
    increased: 'Il prezzo è aumentato: il totale senza extra passa da {{oldTotal}} a {{newTotal}}.',
    decreased: 'Il prezzo è sceso: il totale senza extra passa da {{oldTotal}} a {{newTotal}}.',
    totalWithTaxes: 'Totale, tasse incluse',
    newTotal: 'Nuovo totale: {{total}}',
    breakdown: 'Dettaglio prezzo',
    breakdownHint: 'Mostra le voci che compongono il totale',
    inclusionNote:
      'Le quote comprendono volo, hotel e trasferimenti. Non ci sono spese di pratica né commissioni sul pagamento.',
    rates: {
      adult: 'Quota adulto (dai 12 anni)',
      child: 'Quota bambino (2–11 anni)',
      infant: 'Quota neonato (sotto i 2 anni)',
    },
    per: { person: '{{price}} a persona', booking: 'Per prenotazione' },
  },
  flights: {
    localTimes: 'Gli orari sono quelli locali di ogni aeroporto.',
    directions: { out: 'Andata', back: 'Ritorno' },
    direct: 'Diretto',
    stopCount_one: '{{count}} scalo',
    stopCount_other: '{{count}} scali',
    dateTime: '{{date}} alle {{time}}',
    legDescription:
      '{{direction}}: partenza da {{fromAirport}} {{departure}}, arrivo a {{toAirport}} {{arrival}}. {{stops}}, {{duration}}, con {{carrier}}.',
  },
};
