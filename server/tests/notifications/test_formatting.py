from datetime import UTC, date, datetime

import pytest

from salpa.core.language import Language
from salpa.notifications.formatting import (
    format_date_range,
    format_date_with_article,
    format_deadline,
    format_money,
)


@pytest.mark.parametrize(
    ("language", "expected"), [(Language.IT, "1.680,05\u00a0€"), (Language.EN, "€1,680.05")]
)
def test_money_follows_the_language(language, expected):
    assert format_money(168_005, language) == expected


@pytest.mark.parametrize(
    ("day", "language", "expected"),
    [
        (13, Language.IT, "il 13 maggio 2027"),
        (8, Language.IT, "l’8 maggio 2027"),
        (8, Language.EN, "8 May 2027"),
    ],
)
def test_article_follows_the_day_and_the_language(day, language, expected):
    assert format_date_with_article(date(2027, 5, day), language) == expected


@pytest.mark.parametrize(
    ("start_date", "expected"),
    [(date(2027, 7, 2), "2 – 5 luglio 2027"), (date(2027, 6, 28), "28 giugno – 5 luglio 2027")],
)
def test_date_range_names_each_month_once(start_date, expected):
    assert format_date_range(start_date, date(2027, 7, 5), Language.IT) == expected


def test_deadline_is_shown_in_italian_time():
    deadline = datetime(2027, 8, 1, 22, 30, tzinfo=UTC)

    assert format_deadline(deadline, Language.IT).startswith("il 2 agosto 2027 alle 00:30")
