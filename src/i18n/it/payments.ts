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
};
