"""Each line of phrases/*.txt is `text => name=value ...` and lists every criterion of the text."""

from pathlib import Path

import pytest

from salpa.assistant.parser import parse_description
from salpa.assistant.schemas import AssumedField
from tests.fixtures.application import TODAY

PHRASE_DIRECTORY = Path(__file__).parent / "phrases"


def load_cases(pattern):
    for path in sorted(PHRASE_DIRECTORY.glob(pattern)):
        for line in path.read_text(encoding="utf-8").splitlines():
            text, summary = line.split(" => ")
            expected = dict(field.split("=") for field in summary.split())
            yield pytest.param(text, expected, id=f"{path.stem}: {text}")


def format_euros(cents):
    return cents and f"{cents / 100:g}"


def summarize_criteria(parsed):
    criteria = parsed.criteria
    dates = dict.fromkeys(str(day) for day in (criteria.date_from, criteria.date_to) if day)
    summary = {
        "destination": criteria.destination_id,
        "region": criteria.region,
        "excluded": ",".join(criteria.excluded_destination_ids),
        "airports": ",".join(criteria.airports),
        "dates": "..".join(dates),
        "nights": ",".join(map(str, criteria.nights)),
        "adults": AssumedField.ADULT_COUNT not in parsed.assumed_fields and criteria.adult_count,
        "children": ",".join(map(str, criteria.child_ages)),
        "min": format_euros(criteria.min_price_per_person_cents),
        "max": format_euros(criteria.max_price_per_person_cents),
        "boards": ",".join(criteria.boards),
        "amenities": ",".join(criteria.amenities),
        "tags": ",".join(criteria.tags),
        "stars": criteria.min_stars,
        "rating": criteria.min_rating and f"{criteria.min_rating:g}",
        "italian": criteria.italian_resort and "true",
        "seaside": criteria.is_seaside and "true",
    }
    return {name: str(value) for name, value in summary.items() if value}


@pytest.mark.parametrize(("text", "expected"), list(load_cases("*.txt")))
def test_phrase_gives_exactly_its_criteria(gazetteer, text, expected):
    assert summarize_criteria(parse_description(text, gazetteer, TODAY)) == expected
