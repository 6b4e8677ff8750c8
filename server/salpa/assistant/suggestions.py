"""Finds the smallest change that gives a match to criteria that have none."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import date

from sqlalchemy.ext.asyncio import AsyncSession

from salpa.assistant import adjustments
from salpa.assistant.adjustments import Adjustment
from salpa.assistant.match_probe import MatchProbe
from salpa.assistant.place_catalogue import label_criteria, load_place_catalogue
from salpa.assistant.schemas import ChangedField, CriteriaSuggestion
from salpa.catalogue.models import Property
from salpa.core.language import Language
from salpa.search.criteria import SearchCriteria

Adjuster = Callable[[MatchProbe, SearchCriteria, SearchCriteria], Awaitable[Adjustment | None]]

UNRESTRICTED = SearchCriteria()


@dataclass(frozen=True)
class Criterion:
    changed_field: ChangedField
    attribute_names: list[str]
    find_adjustment: Adjuster = adjustments.remove_criterion

    def copy_values(self, source: SearchCriteria, target: SearchCriteria) -> SearchCriteria:
        """Return `target` with this criterion as it is in `source`."""
        values = {name: getattr(source, name) for name in self.attribute_names}
        return target.model_copy(update=values)


# From what a traveller most readily changes to the least. The party is never changed.
CRITERIA = (
    Criterion(ChangedField.TAGS, ["tags"]),
    Criterion(ChangedField.MIN_PRICE, ["min_price_per_person_cents"]),
    Criterion(ChangedField.NIGHTS, ["nights"], adjustments.adjust_nights),
    Criterion(ChangedField.MAX_PRICE, ["max_price_per_person_cents"], adjustments.raise_max_price),
    Criterion(ChangedField.AREA, ["area"]),
    Criterion(ChangedField.MIN_RATING, ["min_rating"], adjustments.lower_min_rating),
    Criterion(ChangedField.AMENITIES, ["amenities"], adjustments.reduce_amenities),
    Criterion(ChangedField.MIN_STARS, ["min_stars"], adjustments.lower_min_stars),
    Criterion(ChangedField.ITALIAN_RESORT, ["italian_resort"]),
    Criterion(ChangedField.BOARDS, ["boards"]),
    Criterion(ChangedField.DATES, ["date_from", "date_to"], adjustments.shift_dates),
    Criterion(ChangedField.AIRPORTS, ["airports"], adjustments.replace_airports),
    Criterion(ChangedField.IS_SEASIDE, ["is_seaside"]),
    Criterion(
        ChangedField.DESTINATION, ["destination_id", "region"], adjustments.widen_destination
    ),
    Criterion(
        ChangedField.EXCLUDED_DESTINATION_IDS,
        ["excluded_destination_ids"],
        adjustments.remove_exclusions,
    ),
)


@dataclass(frozen=True)
class Change:
    criteria: SearchCriteria
    changed_fields: list[ChangedField]


def list_stated_criteria(criteria: SearchCriteria) -> list[Criterion]:
    return [item for item in CRITERIA if item.copy_values(UNRESTRICTED, criteria) != criteria]


async def find_single_change(probe: MatchProbe, criteria: SearchCriteria) -> Change | None:
    """Return the first minor change of one criterion, or else the first major one."""
    major_change = None
    for criterion in list_stated_criteria(criteria):
        others = criterion.copy_values(UNRESTRICTED, criteria)
        if adjustment := await criterion.find_adjustment(probe, criteria, others):
            change = Change(others.model_copy(update=adjustment.values), [criterion.changed_field])
            if adjustment.is_minor:
                return change
            major_change = major_change or change
    return major_change


async def find_combined_change(probe: MatchProbe, criteria: SearchCriteria) -> Change | None:
    """Start from the party and add the criteria by importance, adjusting each that conflicts."""
    accepted = SearchCriteria(**criteria.model_dump(include={"adult_count", "child_ages", "sort"}))
    if not await probe.has_match(accepted):
        return None
    changed_fields = []
    for criterion in reversed(list_stated_criteria(criteria)):
        candidate = criterion.copy_values(criteria, accepted)
        if await probe.has_match(candidate):
            accepted = candidate
        elif adjustment := await criterion.find_adjustment(probe, candidate, accepted):
            accepted = accepted.model_copy(update=adjustment.values)
            changed_fields.append(criterion.changed_field)
    return Change(accepted, changed_fields)


async def find_suggestion(
    session: AsyncSession, criteria: SearchCriteria, today: date, language: Language
) -> CriteriaSuggestion | None:
    catalogue = await load_place_catalogue(session)
    await catalogue.load_resorts(session, criteria)
    probe = MatchProbe(session, catalogue, today)
    if await probe.has_match(criteria):
        return None
    change = await find_single_change(probe, criteria) or await find_combined_change(
        probe, criteria
    )
    if not change:
        return None
    return CriteriaSuggestion(
        **dict(label_criteria(change.criteria, catalogue, language)),
        changed_fields=change.changed_fields,
        match_count=len(await probe.list_property_values(Property.key, change.criteria)),
    )
