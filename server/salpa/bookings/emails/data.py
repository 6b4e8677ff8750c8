"""The input of every booking email."""

from dataclasses import dataclass
from datetime import date

from salpa.bookings.emails import english, italian
from salpa.bookings.schemas import BookingDetail
from salpa.core.language import Language
from salpa.notifications import formatting

TEXTS_BY_LANGUAGE = {Language.IT: italian.TEXTS, Language.EN: english.TEXTS}


@dataclass(frozen=True)
class EmailData:
    """A booking, with the texts and formats of the recipient's language."""

    booking: BookingDetail
    language: Language

    def get_text(self, key: str, **values: object) -> str:
        return TEXTS_BY_LANGUAGE[self.language][key].format(**values)

    def format_money(self, amount_cents: int) -> str:
        return formatting.format_money(amount_cents, self.language)

    def format_date_with_article(self, value: date) -> str:
        return formatting.format_date_with_article(value, self.language)
