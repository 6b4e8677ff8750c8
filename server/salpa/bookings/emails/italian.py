"""The Italian text of the booking emails. `{date}` and `{deadline}` include their article."""

TEXTS = {
    "transfer.heading": "Istruzioni per il bonifico",
    "transfer.introduction": (
        "Nella causale scrivi solo il codice che trovi qui sotto: ci serve per riconoscere il tuo "
        "pagamento."
    ),
    "transfer.instant": "La partenza è vicina: serve un bonifico istantaneo.",
    "transfer.expiry": "Se il bonifico non arriva in tempo, la prenotazione viene annullata.",
    "confirmation.heading": "Prenotazione confermata",
    "confirmation.introduction": (
        "Abbiamo ricevuto il tuo pagamento: si salpa! Conserva questa email, che vale come "
        "conferma e come ricevuta."
    ),
    "receipt.heading": "Pagamento ricevuto",
    "receipt.introduction": "Grazie! Conserva questa email come ricevuta.",
    "late_receipt.heading": "Pagamento ricevuto dopo l’annullamento",
    "late_receipt.introduction": (
        "Il tuo pagamento è arrivato quando la prenotazione era già annullata. Vuoi ancora "
        "partire? Scrivici: se c’è posto, la ripristiniamo."
    ),
    "reminder.heading": "Pagamento in scadenza",
    "reminder.introduction": (
        "Non addebitiamo nulla in automatico: puoi pagare dall’app, con carta o bonifico."
    ),
    "overdue.heading": "Pagamento scaduto",
    "overdue.introduction": (
        "Non abbiamo ancora ricevuto questo importo. La prenotazione resta valida: paga dall’app "
        "appena puoi, o scrivici se ti serve più tempo."
    ),
    "due_notice.transfer_sent": (
        "Se hai già inviato il bonifico, non pagare di nuovo: lo registriamo appena arriva."
    ),
    "cancellation.heading": "Prenotazione annullata",
    "cancellation.introduction": "La tua prenotazione è stata annullata {reason}.",
    "reason.card_declined": "perché il pagamento con carta è stato rifiutato",
    "reason.expired": "perché l’importo dovuto non è arrivato in tempo",
    "reason.by_traveller": "su tua richiesta",
    "reason.by_staff": "dalla nostra assistenza",
    "fee_correction.heading": "Penale aggiornata",
    "fee_correction.introduction": "Abbiamo corretto la penale di annullamento: ora è di {amount}.",
    "reinstatement.heading": "Prenotazione ripristinata",
    "reinstatement.introduction": "Abbiamo ripristinato la tua prenotazione, allo stesso prezzo.",
    "reversal.heading": "Rettifica di un pagamento",
    "reversal.introduction": (
        "Avevamo registrato per errore un bonifico di {amount} e lo abbiamo stornato. Ci scusiamo "
        "per il disguido."
    ),
    "refund.heading": "Rimborso effettuato",
    "refund.introduction": (
        "Abbiamo disposto il tuo rimborso. L’accredito può richiedere qualche giorno."
    ),
    "flight_change.heading": "I tuoi voli sono cambiati",
    "flight_change.introduction": "Ecco i voli aggiornati. Il prezzo della tua vacanza non cambia.",
    "document.heading": "Hai un nuovo documento",
    "document.introduction": (
        "Trovi «{document}» nell’app, nella tua prenotazione. Una volta scaricato, il documento si "
        "apre anche offline."
    ),
    "next.deadline": "Per confermare la prenotazione, paga {amount} dall’app entro {deadline}.",
    "next.due": "Prossimo pagamento: {amount} entro {date}. Puoi pagare dall’app.",
    "next.overdue": "Il pagamento di {amount} scadeva {date}: paga dall’app appena puoi.",
    "next.refund": "Al rimborso pensiamo noi: ti scriveremo appena lo avremo effettuato.",
    "next.fee": "Scrivi all’assistenza per concordare il pagamento della penale.",
    "next.book_again": "Se vuoi ancora partire, puoi prenotare di nuovo dall’app.",
    "next.paid": "La vacanza è saldata: non c’è altro da pagare.",
    "header.text": "{dates}\nPrenotazione {code}",
    "title.stay": "Il soggiorno",
    "title.flights": "I voli (orari locali)",
    "title.price": "Il prezzo",
    "title.schedule": "Piano di pagamento",
    "title.balance": "Riepilogo dei pagamenti",
    "label.property": "Struttura",
    "label.room": "Camera",
    "label.board": "Trattamento",
    "label.transfers": "Trasferimenti",
    "label.travellers": "Viaggiatori",
    "label.total": "Totale, tasse incluse",
    "label.paid": "Pagato",
    "label.fee": "Penale di annullamento",
    "label.refunded": "Rimborsato",
    "label.remaining": "Da pagare",
    "label.refund_due": "Da rimborsare",
    "label.account_holder": "Intestatario",
    "label.iban": "IBAN",
    "label.amount": "Importo",
    "label.reference": "Causale",
    "label.deadline": "Deve arrivare entro",
    "stay.transfers_included": "Inclusi, da e per l’aeroporto",
    "flight.out": "Andata",
    "flight.back": "Ritorno",
    "flight.direct": "Diretto",
    "flight.one_stop": "1 scalo",
    "flight.stops": "{count} scali",
    "rate.adult": "Quota adulto",
    "rate.child": "Quota bambino",
    "rate.infant": "Quota neonato",
    "board.RO": "Solo pernottamento",
    "board.BB": "Pernottamento e colazione",
    "board.HB": "Mezza pensione",
    "board.FB": "Pensione completa",
    "board.AI": "All inclusive",
    "entry.full": "Pagamento unico",
    "entry.deposit": "Acconto",
    "entry.balance": "Saldo",
    "entry.instalment_1": "Prima rata",
    "entry.instalment_2": "Seconda rata",
    "entry.instalment_3": "Terza rata",
    "entry.due": "Entro {date}",
    "entry.overdue": "Scadeva {date}",
    "entry.paid_by_card": "Pagato con carta {date}",
    "entry.paid_by_transfer": "Bonifico ricevuto {date}",
    "terms.accepted": "Condizioni di viaggio",
    "terms.version": "Ecco le condizioni che hai accettato (versione {version}).",
    "terms.payment_conditions": "Condizioni di pagamento",
    "terms.cancellation_fees": "Penali di annullamento",
    "terms.package_travel_rights": "I tuoi diritti di viaggiatore",
    "terms.organiser_contacts": "Contatti dell’organizzatore",
    "terms.entry_requirements": "Requisiti di ingresso",
}
