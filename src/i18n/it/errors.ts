import type { ApiErrorCode } from '../../../api/errors';

export const errors: Record<ApiErrorCode, string> = {
  timeout: 'Il server non ha risposto in tempo. Riprova tra un momento.',
  network_error: 'Non riusciamo a raggiungere Salpa. Controlla la connessione e riprova.',
  unauthorized: 'La sessione è scaduta. Accedi di nuovo per continuare.',
  invalid_code: 'Codice non valido. Controllalo o richiedine uno nuovo.',
  invalid_signature: 'Non siamo riusciti a verificare la richiesta.',
  forbidden: 'Questo account non può eseguire l’operazione.',
  not_found: 'Quello che cerchi non è più disponibile.',
  method_not_allowed: 'Operazione non disponibile. Aggiorna l’app e riprova.',
  payload_too_large: 'Il contenuto è troppo grande per essere inviato.',
  unsupported_file_type: 'Questo tipo di file non è supportato.',
  validation_failed: 'Alcuni dati non sono validi. Controllali e riprova.',
  invalid_email: 'Controlla l’indirizzo email: non sembra valido.',
  invalid_date: 'Una delle date non esiste o è già passata. Controlla giorno, mese e anno.',
  invalid_party:
    'Si viaggia da 1 a 9 persone, con almeno un adulto e al massimo un neonato per adulto.',
  text_not_understood:
    'Non ho capito che vacanza cerchi. Prova a indicare una meta, un periodo o chi parte.',
  rate_limited: 'Troppe richieste in poco tempo. Aspetta qualche minuto e riprova.',
  internal_error: 'Si è verificato un problema da parte nostra. Riprova tra poco.',
  service_unavailable: 'Salpa non è disponibile in questo momento. Riprova tra poco.',
  mail_unavailable: 'Non riusciamo a inviare l’email in questo momento. Riprova tra poco.',
  gateway_unavailable:
    'Il pagamento con carta non risponde. La prenotazione è salva: riprova o scegli il bonifico.',
  flight_sold_out: 'Il volo è al completo per questa partenza. Prova un’altra data.',
  hotel_sold_out: 'L’hotel è al completo per questa partenza. Prova un’altra data.',
  party_too_large: 'Nessuna camera ospita tutto il gruppo. Puoi dividerlo in due prenotazioni.',
  sales_closed: 'Le vendite per questa partenza sono chiuse. Prova un’altra data.',
  withdrawn: 'Questa partenza non è più in vendita. Prova un’altra data.',
  option_unavailable: 'La camera, il trattamento o un extra che hai scelto non è più disponibile.',
  price_changed: 'Il prezzo è cambiato. Controlla il nuovo totale prima di continuare.',
  plan_changed: 'Le scadenze di pagamento sono cambiate. Scegli di nuovo come pagare.',
  terms_changed: 'Le condizioni di viaggio sono state aggiornate. Leggile e accettale di nuovo.',
  terms_unavailable: 'Le prenotazioni non sono ancora aperte. Riprova più tardi.',
  idempotency_conflict: 'Una richiesta precedente è già arrivata. Controlla le tue prenotazioni.',
  unpaid_booking_limit_reached:
    'Hai già tre prenotazioni in attesa di pagamento. Pagane o annullane una per continuare.',
  booking_cancelled: 'Questa prenotazione è stata annullata.',
  booking_already_paid: 'Questa prenotazione è già saldata.',
  cancellation_requires_support:
    'Per annullare una prenotazione con dei pagamenti, scrivi all’assistenza.',
  invalid_payment_amount: 'L’importo da pagare è cambiato. Controllalo e riprova.',
  card_unavailable: 'Il pagamento con carta non è disponibile. Puoi pagare con bonifico.',
  account_has_open_booking:
    'Hai una prenotazione in corso. Potrai eliminare l’account dopo il rientro o l’annullamento.',
  account_has_refund_due:
    'Ti dobbiamo ancora un rimborso. Potrai eliminare l’account appena lo ricevi.',
  traveller_limit_reached:
    'Puoi salvare fino a 20 viaggiatori. Rimuovine uno per aggiungerne un altro.',
  state_conflict: 'Nel frattempo qualcosa è cambiato. Aggiorna la pagina e riprova.',
};
