"""The Italian text of the booking emails."""

TEXTS = {
    "transfer.heading": "Istruzioni per il bonifico",
    "transfer.opening": (
        "Ecco i dati per il bonifico. Copia la causale così com’è: ci serve per riconoscere il "
        "tuo pagamento."
    ),
    "transfer.instant": "La partenza è vicina: scegli un bonifico istantaneo.",
    "transfer.expiry": (
        "Se il bonifico non arriva entro la scadenza, la prenotazione viene annullata."
    ),
    "confirmation.heading": "Prenotazione confermata",
    "confirmation.opening": (
        "Abbiamo ricevuto il tuo pagamento: si parte! Conserva questa email come conferma e "
        "ricevuta."
    ),
    "receipt.heading": "Pagamento ricevuto",
    "receipt.opening": "Abbiamo ricevuto {amount} {method}. Grazie!",
    "late_receipt.heading": "Pagamento ricevuto dopo l’annullamento",
    "late_receipt.opening": (
        "Abbiamo ricevuto {amount} {method}, ma la prenotazione era già annullata. Se vuoi ancora"
        " partire, scrivici: se c’è posto la ripristiniamo."
    ),
    "reminder.heading": "Pagamento in scadenza",
    "reminder.opening": (
        "Ti ricordiamo il pagamento di {amount}, con scadenza {date}. Non addebitiamo nulla in "
        "automatico: puoi pagare dall’app, con carta o bonifico."
    ),
    "overdue.heading": "Pagamento scaduto",
    "overdue.opening": (
        "Non abbiamo ancora ricevuto il pagamento di {amount}, con scadenza {date}. La "
        "prenotazione è ancora valida: paga dall’app appena puoi, oppure scrivici."
    ),
    "cancellation.heading": "Prenotazione annullata",
    "cancellation.opening": "La tua prenotazione è stata annullata {reason}.",
    "reason.card_declined": "perché il pagamento con carta è stato rifiutato",
    "reason.expired": "perché il primo importo non è arrivato in tempo",
    "reason.by_traveller": "su tua richiesta",
    "reason.by_staff": "dal nostro servizio di assistenza",
    "reinstatement.heading": "Prenotazione ripristinata",
    "reinstatement.opening": "Abbiamo ripristinato la tua prenotazione, allo stesso prezzo.",
    "reversal.heading": "Rettifica di un pagamento",
    "reversal.opening": (
        "Avevamo registrato per errore un bonifico di {amount} e lo abbiamo stornato. Ci scusiamo"
        " per il disguido."
    ),
    "refund.heading": "Rimborso effettuato",
    "refund.opening": "Ti abbiamo rimborsato {amount}. L’accredito può richiedere qualche giorno.",
    "flight_change.heading": "I tuoi voli sono cambiati",
    "flight_change.opening": "Qui trovi i voli aggiornati. Il prezzo della tua vacanza non cambia.",
    "document.heading": "Un documento è pronto",
    "document.opening": (
        "Trovi «{document}» nella tua prenotazione. Apri l’app prima di partire: lo avrai anche "
        "offline."
    ),
    "next.deadline": "Per confermare la prenotazione mancano {amount}. Scadenza: {deadline}.",
    "next.due": "Prossimo pagamento: {amount}, con scadenza {date}. Puoi pagare dall’app.",
    "next.refund": "Ti scriveremo appena avremo effettuato il rimborso.",
    "title.booking": "Prenotazione {code}",
    "title.stay": "Il soggiorno",
    "title.flights": "I voli (orari locali)",
    "title.price": "Il prezzo",
    "title.schedule": "Piano di pagamento",
    "title.balance": "Riepilogo dei pagamenti",
    "label.property": "Struttura",
    "label.address": "Indirizzo",
    "label.dates": "Date",
    "label.room": "Camera",
    "label.board": "Trattamento",
    "label.travellers": "Viaggiatori",
    "label.total": "Totale, tasse incluse",
    "label.paid": "Pagato",
    "label.fee": "Penale di annullamento",
    "label.refunded": "Rimborsato",
    "label.remaining": "Da pagare",
    "label.refund_due": "Da rimborsare",
    "label.account_holder": "Beneficiario",
    "label.iban": "IBAN",
    "label.amount": "Importo",
    "label.reference": "Causale",
    "label.deadline": "Scadenza",
    "flight.out": "Andata",
    "flight.back": "Ritorno",
    "rate.adult": "Quota adulto",
    "rate.child": "Quota bambino",
    "rate.infant": "Quota neonato",
    "board.RO": "Solo pernottamento",
    "board.BB": "Pernottamento e colazione",
    "board.HB": "Mezza pensione",
    "board.FB": "Pensione completa",
    "board.AI": "All inclusive",
    "method.card": "con carta",
    "method.transfer": "con bonifico",
    "entry.full": "Pagamento unico",
    "entry.deposit": "Acconto",
    "entry.balance": "Saldo",
    "entry.instalment": "Rata",
    "entry.due": "scadenza {date}",
    "entry.paid_by_card": "pagamento con carta, {date}",
    "entry.paid_by_transfer": "bonifico ricevuto, {date}",
    "terms.accepted": "Queste sono le condizioni che hai accettato (versione {version}).",
    "terms.payment_conditions": "Condizioni di pagamento",
    "terms.cancellation_fees": "Penali di annullamento",
    "terms.package_travel_rights": "I tuoi diritti di viaggiatore",
    "terms.organiser_contacts": "Contatti dell’organizzatore",
    "terms.entry_requirements": "Requisiti di ingresso",
}
