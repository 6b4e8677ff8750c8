export const checkout = {
  step: 'Passo {{stepNumber}} di {{stepCount}}',
  titles: {
    CheckoutTravellers: 'Chi parte?',
    CheckoutExtras: 'Vuoi qualche extra?',
    CheckoutPlan: 'Come vuoi pagare?',
    CheckoutMethod: 'Controlla e prenota',
  },
  seeOtherDates: 'Vedi altre date',
  reviewOffer: 'Rivedi l’offerta',
  seeBookings: 'Vai alle tue prenotazioni',
  travellersKept: 'I dati che hai già inserito restano salvati.',
  ages: {
    adult: '18 anni o più',
    underOne: 'meno di 1 anno',
    years_one: '{{count}} anno',
    years_other: '{{count}} anni',
  },
  travellers: {
    introduction:
      'Scrivi nomi e date come sul documento di viaggio. Li salviamo per la prossima volta.',
    adult: 'Adulto {{slotNumber}}',
    child: 'Bambino {{slotNumber}}',
    ageOnReturn: 'Al rientro: {{age}}',
    choose: 'Scegli',
    chooseFor: 'Scegli un viaggiatore salvato per {{slotTitle}}',
    saved: 'Viaggiatori salvati',
    someoneElse: 'Un’altra persona',
    checkBirthDates: 'Controlla le date di nascita',
    contacts: 'Contatti',
    emailNote: 'Ti scriviamo a {{email}}',
    phone: 'Telefono (facoltativo)',
    phoneHint: 'Per avvisarti in caso di variazioni.',
  },
  extras: {
    introduction:
      'Voli, hotel e trasferimenti sono già nel prezzo. Gli extra sono tutti facoltativi.',
    empty:
      'Voli, hotel e trasferimenti sono già nel prezzo. Per questa partenza non ci sono extra.',
  },
  plan: {
    title: 'Piano di pagamento',
    names: { full: 'Tutto subito', deposit: 'Acconto e saldo', instalments: '3 rate uguali' },
    summaries: {
      full: 'Un solo pagamento',
      deposit: '{{secondAmount}} entro {{secondDate}}',
      instalments: 'Poi {{secondDate}} e {{thirdDate}}',
    },
    noExtraCost: 'Senza costi aggiuntivi',
    amountToday: '{{amount}} oggi',
    totalTooLow: '{{plan}}: solo per un totale di almeno {{minTotal}}.',
    departureTooSoon_one:
      '{{plan}}: servono almeno {{minDayCount}} giorni alla partenza, ne manca {{count}}.',
    departureTooSoon_other:
      '{{plan}}: servono almeno {{minDayCount}} giorni alla partenza, ne mancano {{count}}.',
    readTerms: 'Leggi tutte le condizioni',
    accept: 'Ho letto e accetto le condizioni',
    acceptScope: 'Comprese penali e requisiti d’ingresso',
    acceptanceMissing: 'Per continuare, accetta le condizioni.',
    planMissing: 'Scegli un piano di pagamento, poi accetta le condizioni.',
  },
  method: {
    dueToday: 'Da pagare oggi',
    totalLabel: 'Totale (oggi {{amount}})',
    schedule: 'Scadenze',
    termsScope: 'Penali, diritti e requisiti d’ingresso',
    edit: 'Modifica',
    editStep: {
      CheckoutTravellers: 'Modifica i viaggiatori',
      CheckoutExtras: 'Modifica gli extra',
      CheckoutPlan: 'Modifica il piano di pagamento',
    },
    submit: 'Prenota con obbligo di pagamento',
    signInToBook: 'Accedi per completare la prenotazione. I tuoi dati restano qui.',
    earlierBooking:
      'La richiesta precedente era già arrivata: ecco la prenotazione, senza le ultime modifiche.',
  },
  unanswered: {
    title: 'Non sappiamo se la richiesta è arrivata',
    retry: 'Riprova pure.',
    noSecondBooking: 'Non creeremo una seconda prenotazione.',
    checkBookings: 'La tua prenotazione potrebbe esistere già. Controlla prima di cambiare data.',
  },
  change: {
    titles: {
      increase: 'Il prezzo è aumentato',
      decrease: 'Il prezzo è sceso',
      plan: 'Piano non più disponibile',
      schedule: 'Le scadenze sono cambiate',
      terms: 'Le condizioni sono cambiate',
    },
    oldValue: 'Prima',
    newValue: 'Ora',
    increase: '{{amount}} in più',
    decrease: '{{amount}} in meno',
    rateReason: 'Le tariffe di questa partenza sono state aggiornate dopo che l’hai scelta.',
    ageReason:
      'Al rientro {{firstName}} avrà {{newAge}}, mentre il prezzo era calcolato per {{oldAge}}.',
    scheduleFollowsTotal: 'Con il totale cambiano anche gli importi da pagare.',
    scheduleFollowsDate:
      'Le scadenze partono dal giorno in cui prenoti: le abbiamo ricalcolate da oggi.',
    planRemoved:
      'Con il totale e la data di oggi il piano «{{plan}}» non è più disponibile. Scegline un altro.',
    planUnavailable: 'Non disponibile',
    termsReason:
      'L’organizzatore ha aggiornato le condizioni di viaggio. Leggile e accettale di nuovo.',
    acceptTotal: 'Accetta il nuovo totale',
    reviewPlan: 'Rivedi piano e condizioni',
    correctBirthDates: 'Correggi le date di nascita',
  },
  terms: {
    title: 'Condizioni di viaggio',
    version: 'Versione {{version}}',
    sections: {
      paymentConditions: 'Condizioni di pagamento',
      cancellationFees: 'Penali di annullamento',
      entryRequirements: 'Requisiti d’ingresso',
      packageTravelRights: 'I tuoi diritti',
      organiserContacts: 'Contatti dell’organizzatore',
    },
  },
  resume: {
    title: 'Completa la prenotazione',
    payment: 'Completa il pagamento',
    discard: 'Elimina la bozza di prenotazione',
    discarded: 'Bozza eliminata',
    undo: 'Ripristina',
  },
  replaceDraft: {
    title: 'Sostituire la bozza?',
    message:
      'Stavi già prenotando {{property}} ({{dates}}). Se continui, perdi i dati inseriti in quella bozza.',
    confirm: 'Sostituisci e continua',
    cancel: 'Tieni la bozza',
  },
  missingDraft: {
    screenTitle: 'Prenotazione',
    title: 'Nessuna prenotazione in corso',
    message:
      'La bozza apparteneva a un altro account. Scegli di nuovo l’offerta per prenotare con questo.',
    action: 'Torna alle offerte',
  },
};
