"""An index from the names of regions, destinations, resorts and airports to what they denote."""

import re
from collections.abc import Container, Iterable, Mapping
from dataclasses import dataclass, field

from salpa.assistant.countries import get_country_name, list_country_codes
from salpa.assistant.normalization import normalize_description
from salpa.assistant.spelling import SpellingIndex
from salpa.assistant.vocabulary import places as terms
from salpa.catalogue.enums import Region
from salpa.core.language import Language
from salpa.search.criteria import DestinationCriteria

MIN_CORRECTED_NAME_LENGTH = 5

HOMONYMS = re.compile(terms.HOMONYMS)
PROPERTY_TYPE = re.compile(rf"\b(?:{terms.PROPERTY_TYPE})\b")


@dataclass(frozen=True)
class Place:
    region: Region
    path: tuple[str, ...] = ()
    """Destination ids from the country down to this place. Empty for a whole region."""

    def get_criteria(self) -> DestinationCriteria:
        if self.path:
            return DestinationCriteria(destination_id=self.path[-1])
        return DestinationCriteria(region=self.region)


def find_common_ancestor(places: list[Place]) -> Place | None:
    """Return the smallest place that contains all `places`, or None if their regions differ."""
    shared_path = tuple(
        destination_id
        for destination_id in places[0].path
        if all(destination_id in place.path for place in places)
    )
    regions = {place.region for place in places}
    return Place(places[0].region, shared_path) if shared_path or len(regions) == 1 else None


@dataclass
class Entry:
    """The meanings of one name: "Catania" may be a destination and an airport."""

    requires_cue: bool
    """The name could be ordinary language, so it counts only after a preposition."""
    places: list[Place] = field(default_factory=list)
    """Several destinations may share a name: "Spagna" is both the Canaries and the Balearics."""
    airport_codes: list[str] = field(default_factory=list)
    unoffered_country_code: str | None = None


class Gazetteer:
    """Keys omit spaces, so "capoverde" finds "Capo Verde"."""

    def __init__(self, latitude_by_country_id: Mapping[str, float]) -> None:
        self.latitude_by_country_id = latitude_by_country_id
        self.destinations: list[Place] = []
        self.airport_codes: list[str] = []
        self.entry_by_key: dict[str, Entry] = {}
        # These names keep their spaces and tolerate no typo: "to go" is not Togo.
        self.unoffered_entry_by_name: dict[str, Entry] = {}
        self.spelling_index = SpellingIndex(terms.NEAR_HOMONYMS)

    def add_entries(self, normalized_name: str, *, requires_cue: bool = False) -> list[Entry]:
        keys = [key for name in list_name_variants(normalized_name) if (key := create_key(name))]
        for key in keys:
            if key not in self.entry_by_key:
                self.entry_by_key[key] = Entry(requires_cue or bool(HOMONYMS.fullmatch(key)))
                if (
                    len(key) >= MIN_CORRECTED_NAME_LENGTH
                    and not self.entry_by_key[key].requires_cue
                ):
                    self.spelling_index.add_word(key)
        return [self.entry_by_key[key] for key in keys]

    def add_fallback_place(
        self, place: Place, normalized_name: str, *, requires_cue: bool = False
    ) -> None:
        """Index `place` under `normalized_name`, unless another place already has that name."""
        for entry in self.add_entries(normalized_name, requires_cue=requires_cue):
            entry.places = entry.places or [place]

    def add_destination(self, place: Place, names: Iterable[str]) -> None:
        self.destinations.append(place)
        for name in names:
            for entry in self.add_entries(normalize_description(name)):
                if place not in entry.places:
                    entry.places.append(place)

    def add_regions(self) -> None:
        for region, names in terms.NAMES_BY_REGION.items():
            for name in names:
                self.add_fallback_place(Place(region), name)

    def add_resort(self, place: Place, name: str) -> None:
        full_name = normalize_description(name)
        self.add_fallback_place(place, full_name, requires_cue=" " not in full_name)
        short_name = " ".join(PROPERTY_TYPE.sub("", full_name).split())
        if " " in short_name:
            self.add_fallback_place(place, short_name, requires_cue=True)

    def add_airport(self, iata: str, names: Iterable[str]) -> None:
        self.airport_codes.append(iata)
        for name in (iata, *names):
            for entry in self.add_entries(normalize_description(name)):
                if iata not in entry.airport_codes:
                    entry.airport_codes.append(iata)

    def add_unoffered_countries(self, offered_country_codes: Container[str]) -> None:
        code_by_name = {
            name: code
            for code in list_country_codes()
            if code not in offered_country_codes
            for language in Language
            for name in list_name_variants(normalize_description(get_country_name(code, language)))
        }
        self.unoffered_entry_by_name = {
            name: Entry(requires_cue=bool(HOMONYMS.fullmatch(name)), unoffered_country_code=code)
            for name, code in code_by_name.items()
        }

    def find_misspelled_entry(self, key: str) -> Entry | None:
        corrected_key = self.spelling_index.find_correction(key)
        return self.entry_by_key[corrected_key] if corrected_key else None

    def list_destination_ids(self, place: Place) -> list[str]:
        """Return the fewest destination ids that cover `place`, which may be a whole region."""
        if place.path:
            return [place.path[-1]]
        shared_country_ids = {
            other.path[0] for other in self.destinations if other.region != place.region
        }
        return [
            other.path[-1]
            for other in self.destinations
            if other.region == place.region
            and len(other.path) == (2 if other.path[0] in shared_country_ids else 1)
        ]

    def list_country_ids(self, region: Region | None) -> list[str]:
        """Return the countries of `region`, or every country if it is None."""
        return sorted(
            {place.path[0] for place in self.destinations if region in (None, place.region)}
        )


def list_name_variants(normalized_name: str) -> list[str]:
    return [normalized_name, *terms.SYNONYMS_BY_NAME.get(normalized_name.replace(" - ", " "), ())]


def create_key(normalized_name: str) -> str:
    return "".join(filter(str.isalnum, normalized_name.split()))
