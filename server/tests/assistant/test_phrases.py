import pytest

from salpa.assistant.parser import parse_description
from salpa.assistant.schemas import AssumedField
from tests.assistant.phrase_files import load_phrases
from tests.fixtures.application import TODAY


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


@pytest.mark.parametrize("phrase", load_phrases("*"), ids=str)
def test_phrase_gives_exactly_its_criteria(gazetteer, phrase):
    assert summarize_criteria(parse_description(phrase.text, gazetteer, TODAY)) == phrase.expected
