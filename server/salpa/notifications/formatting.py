"""Formats amounts and dates for emails, as the app shows them."""

from datetime import date, datetime
from decimal import Decimal

from babel import dates, numbers

from salpa.core.clock import BUSINESS_TIME_ZONE
from salpa.core.language import Language

# Explicit patterns keep the output independent of Babel's CLDR version.
MONEY_PATTERNS = {Language.IT: "#,##0.00\u00a0¤", Language.EN: "¤#,##0.00"}
DEADLINE_TEMPLATES = {
    Language.IT: "{date} alle {time:%H:%M} (ora\u00a0italiana)",
    Language.EN: "{date} at {time:%H:%M} (Italian\u00a0time)",
}
DAYS_WITH_ELIDED_ARTICLE = {1, 8, 11}


def format_money(amount_cents: int, language: Language) -> str:
    """Return `1.680,00 €`, with a no-break space, or `€1,680.00`."""
    return numbers.format_currency(
        Decimal(amount_cents) / 100, "EUR", MONEY_PATTERNS[language], locale=language.value
    )


def format_date(value: date, language: Language, pattern: str = "d MMMM y") -> str:
    return dates.format_date(value, pattern, locale=language.value)


def format_date_with_article(value: date, language: Language) -> str:
    """Return `il 13 maggio 2027`, `l’8 gennaio 2027` or `8 January 2027`."""
    text = format_date(value, language)
    if language is not Language.IT:
        return text
    return f"l’{text}" if value.day in DAYS_WITH_ELIDED_ARTICLE else f"il {text}"


def format_date_range(start_date: date, end_date: date, language: Language) -> str:
    """Return `12 – 19 giugno 2027`, or `28 giugno – 5 luglio 2027` across months."""
    start_pattern = "d" if start_date.month == end_date.month else "d MMMM"
    return f"{format_date(start_date, language, start_pattern)} – {format_date(end_date, language)}"


def format_deadline(deadline: datetime, language: Language) -> str:
    """Format the aware `deadline` in Europe/Rome, to follow "entro" or "by"."""
    local_time = deadline.astimezone(BUSINESS_TIME_ZONE)
    local_date = format_date_with_article(local_time.date(), language)
    return DEADLINE_TEMPLATES[language].format(date=local_date, time=local_time)
