export const signIn = {
  title: 'Accedi',
  purposes: {
    account: {
      heading: 'Sali a bordo',
      message: 'Basta la tua email: ti mandiamo un codice, senza password da ricordare.',
    },
    booking: {
      heading: 'Accedi per prenotare',
      message:
        'Ci serve la tua email per mandarti conferma e documenti di viaggio. Subito dopo riprendi dalla vacanza che hai scelto.',
    },
  },
  benefits: {
    bookings: 'Prenotazioni e scadenze',
    documents: 'Documenti anche offline',
    support: 'Assistenza in italiano, in chat',
  },
  emailLabel: 'Email',
  emailPlaceholder: 'nome@esempio.it',
  emailHint: 'È la prima volta? Creiamo noi il tuo account.',
  emailMissing: 'Inserisci il tuo indirizzo email.',
  sendCode: 'Invia il codice',
  codeHeading: 'Controlla la posta',
  codeMessage: 'Abbiamo inviato un codice di 6 cifre a',
  codeLabel: 'Codice di 6 cifre',
  codeHint: 'Vale {{minutes}} minuti. Non lo trovi? Guarda nello spam.',
  resend: 'Invia un nuovo codice',
  resendCountdown: 'Nuovo codice tra {{seconds}} s',
  resending: 'Invio in corso…',
  resent: 'Nuovo codice inviato. Il precedente non vale più.',
  changeEmail: 'Cambia indirizzo',
  expiredTitle: 'La sessione è scaduta',
  expiredMessage:
    'Puoi ancora consultare prenotazioni e documenti. Accedi per aggiornarli e per pagare.',
  signInAgain: 'Accedi di nuovo',
};
