"""Formats amounts and dates for emails, as the app shows them."""

from datetime import date, datetime
from decimal import Decimal

from babel import dates, numbers

from salpa.core.clock import BUSINESS_TIME_ZONE
from salpa.core.language import Language

# Explicit patterns keep the output independent of Babel's CLDR version.
MONEY_PATTERNS = {Language.IT: "#,##0.00\u00a0¤", Language.EN: "¤#,##0.00"}
BUSINESS_TIME_LABELS = {Language.IT: "ora italiana", Language.EN: "Italian time"}


def format_money(amount_cents: int, language: Language) -> str:
    """Return `1.680,00 €`, with a no-break space, or `€1,680.00`."""
    return numbers.format_currency(
        Decimal(amount_cents) / 100, "EUR", MONEY_PATTERNS[language], locale=language.value
    )


def format_date(value: date, language: Language) -> str:
    return dates.format_date(value, "d MMMM y", locale=language.value)


def format_local_time(value: datetime, language: Language) -> str:
    """Format a wall-clock time, such as a flight's, without converting its zone."""
    return f"{format_date(value.date(), language)}, {value:%H:%M}"


def format_instant(instant: datetime, language: Language) -> str:
    """Format an aware `instant`, such as a deadline, in Europe/Rome."""
    local_time = format_local_time(instant.astimezone(BUSINESS_TIME_ZONE), language)
    return f"{local_time} ({BUSINESS_TIME_LABELS[language]})"
