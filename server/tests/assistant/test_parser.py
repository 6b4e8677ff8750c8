from datetime import date

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from salpa.assistant.parser import parse_description
from salpa.core.errors import ApiError, ErrorCode
from salpa.search.filters import create_search_filter
from tests.assistant.phrase_files import load_phrases
from tests.fixtures.application import TODAY

KNOWN_WORDS = sorted({word for phrase in load_phrases("*") for word in phrase.text.split()})


@pytest.mark.parametrize(
    ("text", "expected_fields"),
    [
        ("2 adulti, bimbo di 4 anni, 900 a testa, al mare, 4 stelle", []),
        ("a luglio", ["adultCount"]),
        ("2 adults with kids", ["childAges"]),
        ("in 2, max 900", ["maxPricePerPersonCents"]),
        ("in 2, 100 euro a notte a testa", ["maxPricePerPersonCents"]),
        ("in 2, almeno 900", ["minPricePerPersonCents"]),
        ("in 2 al caldo", ["isSeaside"]),
        ("in 2, di lusso", ["minStars"]),
        ("in 2, buone recensioni", ["minRating"]),
        ("in 2, ponte del 2 giugno", ["nights"]),
        ("in 2, Grecia o Egitto", ["destinationId"]),
        ("in 2, Maldive o Zanzibar", ["region"]),
        ("in 2, prima settimana di settembre", ["nights"]),
        ("in 2, dal 10 al 17 agosto", []),
        ("in 2, primo weekend di giugno", []),
        ("in 2 in Spagna", []),
        ("in 2 a capodanno al caldo", ["excludedDestinationIds", "isSeaside"]),
    ],
)
def test_only_undetermined_fields_are_marked_as_assumed(gazetteer, text, expected_fields):
    assert parse_description(text, gazetteer, TODAY).assumed_fields == expected_fields


@pytest.mark.parametrize(
    ("text", "expected_sort"), [("qualcosa di economico", "price"), ("best rated", "rating")]
)
def test_preference_for_price_or_reviews_sets_the_sort(gazetteer, text, expected_sort):
    assert parse_description(text, gazetteer, TODAY).criteria.sort == expected_sort


@pytest.mark.parametrize(
    ("text", "expected_codes"),
    [
        ("thailandia a febbraio", ["TH"]),
        ("Tailandia", ["TH"]),
        ("Sri Lanka or the Maldives", ["LK"]),
        ("l’Albania o il Perù, meglio l'Albania", ["AL", "PE"]),
        ("a week in Jordan", ["JO"]),
        ("a week with my son Jordan", []),
        ("we want to go in May", []),
        ("isole Canarie", []),
        ("a febbraio, ma non in Thailandia", []),
        ("dalla Svizzera a luglio", []),
    ],
)
def test_only_requested_countries_are_listed_as_unoffered(gazetteer, text, expected_codes):
    assert parse_description(text, gazetteer, TODAY).unoffered_country_codes == expected_codes


@pytest.mark.parametrize(
    "text",
    [
        "",
        "ciao, come stai?",
        "asdf qwerty",
        "🙂",
        "tu chi sei?",
        "I may need help",
        "chiamatemi al 347 1234567",
        "ho perso la valigia, pratica n. 48213",
    ],
)
def test_text_without_criteria_is_not_understood(gazetteer, text):
    with pytest.raises(ApiError) as error:
        parse_description(text, gazetteer, TODAY)

    assert error.value.code is ErrorCode.TEXT_NOT_UNDERSTOOD


@pytest.mark.parametrize("text", ["siamo in 12", "da sola con 2 neonati"])
def test_party_that_cannot_book_is_refused(gazetteer, text):
    with pytest.raises(ApiError) as error:
        parse_description(text, gazetteer, TODAY)

    assert error.value.code is ErrorCode.INVALID_PARTY


def get_refusal_code(text, gazetteer, today):
    try:
        create_search_filter(parse_description(text, gazetteer, today).criteria, today)
    except ApiError as error:
        return error.code
    return None


@pytest.mark.parametrize(
    "text",
    [
        "31 febbraio",
        "in Grecia il 31 giugno",
        "a febbraio il 31",
        "dal 24 al 31 giugno",
        "dal 31 al 7 luglio",
        "September 31 for a week",
        "partenza 32/08",
        "29 febbraio 2029",
        "Sharm il 10 agosto 2026",
    ],
)
def test_nonexistent_or_past_date_is_refused(gazetteer, text):
    assert get_refusal_code(text, gazetteer, TODAY) is ErrorCode.INVALID_DATE


def test_range_does_not_extend_to_the_next_leap_day(gazetteer):
    code = get_refusal_code("dal 22 al 29 febbraio", gazetteer, date(2027, 1, 8))

    assert code is ErrorCode.INVALID_DATE


@settings(deadline=None)
@given(
    text=st.text() | st.lists(st.sampled_from(KNOWN_WORDS)).map(" ".join),
    today=st.dates(TODAY, TODAY.replace(year=TODAY.year + 4)),
)
def test_any_text_gives_searchable_criteria_or_a_documented_refusal(gazetteer, text, today):
    expected_codes = (
        None,
        ErrorCode.TEXT_NOT_UNDERSTOOD,
        ErrorCode.INVALID_PARTY,
        ErrorCode.INVALID_DATE,
    )

    assert get_refusal_code(text, gazetteer, today) in expected_codes
