"""Renders the payment page of the stand-in card provider."""

from pathlib import Path

from jinja2 import Environment, FileSystemLoader, StrictUndefined

from salpa.core.language import Language
from salpa.integrations.hosted_page_gateway import SessionCreation
from salpa.integrations.payment_gateway import CardSessionStatus
from salpa.notifications.formatting import format_money

TEXTS = {
    Language.IT: {
        "title": "Pagamento con carta",
        "environment": "Ambiente di prova",
        "amount": "Importo",
        "amount_due": "Paghi ora",
        "booking": "Prenotazione",
        "total": "Totale della vacanza",
        "card": "Carta di prova",
        "expiry": "Scadenza",
        "note": "Nessun addebito reale: scegli tu l’esito del pagamento.",
        "approve": "Approva il pagamento",
        "decline": "Rifiuta il pagamento",
        "return": "Torna a Salpa",
        "close_page": "Chiudi questa pagina per tornare a Salpa.",
        "succeeded": "Questo pagamento è già stato completato.",
        "declined": "Questo pagamento è stato rifiutato. Non ti è stato addebitato nulla.",
        "closed": "Questa pagina non è più valida. Non ti è stato addebitato nulla.",
    },
    Language.EN: {
        "title": "Card payment",
        "environment": "Test environment",
        "amount": "Amount",
        "amount_due": "You pay now",
        "booking": "Booking",
        "total": "Holiday total",
        "card": "Test card",
        "expiry": "Expires",
        "note": "No real charge is made: you choose the outcome.",
        "approve": "Approve payment",
        "decline": "Decline payment",
        "return": "Back to Salpa",
        "close_page": "Close this page to go back to Salpa.",
        "succeeded": "This payment has already been completed.",
        "declined": "This payment was declined. You have not been charged.",
        "closed": "This page is no longer valid. You have not been charged.",
    },
}

environment = Environment(
    loader=FileSystemLoader(Path(__file__).parent), autoescape=True, undefined=StrictUndefined
)


def render_page(
    creation: SessionCreation | None, status: CardSessionStatus, language: Language
) -> str:
    return environment.get_template("page.html").render(
        creation=creation,
        status=status,
        language=language,
        texts=TEXTS[language],
        format_money=format_money,
    )
