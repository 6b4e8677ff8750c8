export const payments = {
  method: 'Metodo di pagamento',
  methods: {
    card: { title: 'Carta di credito o debito', subtitle: 'Esito immediato, su una pagina sicura' },
    transfer: { title: 'Bonifico bancario', subtitle: 'Ricevi subito IBAN e causale' },
  },
  entries: {
    full: 'Pagamento unico',
    deposit: 'Acconto',
    balance: 'Saldo',
    firstInstalment: 'Prima rata',
    secondInstalment: 'Seconda rata',
    thirdInstalment: 'Terza rata',
  },
  today: 'Oggi',
  dateWithTime: '{{date}} alle {{time}}',
  paid: 'Pagato',
  remaining: 'Da pagare',
  progress: 'Quota già pagata',
  nextDue: '{{entry}}: {{amount}} entro {{date}}',
  nextOverdue: '{{entry}}: {{amount}}, scadeva {{date}}',
  refundDue: 'Rimborso in arrivo: {{amount}}',
  timeline: {
    paid: { card: 'Pagato con carta {{date}}', transfer: 'Pagato con bonifico {{date}}' },
    due: 'Entro {{date}}',
    overdue: 'Scadeva {{date}}',
    payment: 'Versamento',
    remainder: 'mancano {{amount}}',
  },
  pay: {
    full: 'Paga ora · {{amount}}',
    deposit: 'Paga l’acconto · {{amount}}',
    balance: 'Paga il saldo · {{amount}}',
    instalment: 'Paga la rata · {{amount}}',
    shortfall: 'Paga la differenza · {{amount}}',
  },
  changePayment: 'Paga in un altro modo',
  signInToPay: 'Accedi per pagare',
  sheet: {
    title: 'Come vuoi pagare?',
    amount: 'Importo',
    everything: 'Tutto il residuo',
    everythingSubtitle: 'In un’unica soluzione',
    submit: { card: 'Paga {{amount}} con carta', transfer: 'Paga {{amount}} con bonifico' },
    transferPending:
      'Se hai già inviato il bonifico, non pagare di nuovo: lo registriamo appena arriva.',
  },
  states: {
    transfer: {
      title: 'Manca solo il bonifico',
      message:
        'Confermiamo la prenotazione appena arriva. Trovi questi dati anche nella tua email.',
    },
    notStarted: {
      title: 'Manca solo il pagamento',
      message: 'La prenotazione è registrata. Per confermarla, scegli come pagare.',
    },
    incomplete: {
      title: 'Pagamento non completato',
      message: 'Non risulta nessun addebito. Riprendi con la carta oppure scegli il bonifico.',
    },
    unknown: {
      title: 'Pagamento da verificare',
      message: 'Non conosciamo ancora l’esito. Se hai già pagato, non serve farlo di nuovo.',
    },
    shortfall: {
      title: 'Manca una parte dell’importo',
      message: 'Il bonifico è arrivato, ma non copre tutto. Versa la differenza per confermare.',
    },
    gatewayDown: {
      title: 'Il circuito delle carte non risponde',
      message:
        'La prenotazione è registrata e non c’è stato nessun addebito. Riprova o scegli il bonifico.',
    },
  },
  heldUntil: 'Scade {{date}}',
  heldUntilMessage: 'Se non riceviamo {{amount}} in tempo, la prenotazione viene annullata.',
  checkAgain: 'Verifica di nuovo',
  checking: 'Verifica in corso…',
  received: 'Abbiamo ricevuto {{amount}}. Grazie!',
  checkFailed: 'Non riusciamo ancora a verificare. Riprova tra poco.',
  nothingReceived: 'Il pagamento non risulta ancora completato.',
  resume: 'Riprendi il pagamento',
  payBy: { card: 'Paga con carta', transfer: 'Paga con bonifico' },
  notices: {
    overdue: {
      title: 'Pagamento di {{amount}} in ritardo',
      message:
        'La prenotazione è ancora valida. Paga appena puoi, o scrivici se ti serve più tempo.',
    },
    shortfall: {
      title: 'Mancano ancora {{amount}}',
      message:
        'Abbiamo ricevuto meno dell’importo dovuto. La scadenza per la differenza resta {{date}}.',
    },
    declined: {
      title: 'L’ultimo pagamento è stato rifiutato',
      message:
        'Nessun addebito, e la prenotazione resta valida. Prova con un’altra carta o con un bonifico.',
    },
    reversed: {
      title: 'Un bonifico è stato stornato',
      message: 'Lo avevamo registrato per errore. Se lo hai inviato davvero, scrivici.',
    },
  },
  transfer: {
    title: 'Dati per il bonifico',
    subtitle: 'Lo hai già inviato? Ti avvisiamo appena arriva.',
    accountHolder: 'Intestatario',
    iban: 'IBAN',
    amount: 'Importo',
    reference: 'Causale',
    referenceHint: 'Scrivi solo questo codice',
    deadline: 'Deve arrivare entro',
    expiryHint: 'Altrimenti la prenotazione scade',
    copy: 'Copia: {{label}}',
    copied: 'Copiato: {{value}}',
    instantTitle: 'Serve un bonifico istantaneo',
    instantMessage: 'La partenza è vicina: un bonifico ordinario non arriverebbe in tempo.',
  },
  settlement: {
    fee: 'Penale di annullamento',
    refunded: 'Rimborsato',
    refundDue: 'Da rimborsare',
    feeOutstanding: 'Penale ancora da versare',
    feeOutstandingMessage: 'Scrivi all’assistenza per concordare il pagamento.',
    refundDueMessage: 'Ce ne occupiamo noi. Qui vedrai quando è stato eseguito.',
    refundedTitle: 'Ti abbiamo rimborsato {{amount}}',
  },
};
