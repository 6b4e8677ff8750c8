export const bookings = {
  statuses: {
    pending_payment: 'In attesa di pagamento',
    confirmed: 'Confermata',
    paid: 'Saldata',
    documents_ready: 'Documenti pronti',
    cancelled: 'Annullata',
    overdue: 'Pagamento scaduto',
  },
  countdown: {
    upcoming: 'si parte tra {{dayCount}} giorni',
    tomorrow: 'si parte domani',
    today: 'si parte oggi',
    inProgress: 'buona vacanza!',
  },
};
