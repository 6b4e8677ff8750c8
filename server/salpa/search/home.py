"""The offers and region tiles of the Home screen."""

import asyncio
from datetime import date, timedelta

from salpa.catalogue.enums import Board, Tag
from salpa.context import ServerContext
from salpa.core.language import Language
from salpa.quotes.schemas import PartyCriteria
from salpa.search.criteria import OfferSort, SearchCriteria
from salpa.search.directory import build_destination_summary, list_regions, load_directory
from salpa.search.offers import list_first_offers
from salpa.search.schemas import HomePage, HomeSection, HomeSectionKind

SECTION_SIZE = 8
RESORT_NIGHT_COUNT = 7
RESORT_PERIOD = timedelta(days=90)


def build_section_criteria(
    party: PartyCriteria, today: date
) -> dict[HomeSectionKind, SearchCriteria]:
    best_resorts = SearchCriteria(
        date_from=today + timedelta(days=1),
        date_to=today + RESORT_PERIOD,
        nights=[RESORT_NIGHT_COUNT],
        sort=OfferSort.RATING,
    )
    criteria_by_kind = {
        HomeSectionKind.DEALS: SearchCriteria(tags=[Tag.DEAL]),
        HomeSectionKind.LAST_MINUTE: SearchCriteria(tags=[Tag.LASTMINUTE], is_seaside=True),
        HomeSectionKind.FESTIVE: SearchCriteria(tags=[Tag.FESTIVE]),
        HomeSectionKind.ALL_INCLUSIVE: best_resorts.model_copy(update={"boards": [Board.AI]}),
        HomeSectionKind.ITALIAN_RESORTS: best_resorts.model_copy(update={"italian_resort": True}),
    }
    return {
        kind: criteria.model_copy(update=party.model_dump())
        for kind, criteria in criteria_by_kind.items()
    }


async def load_section(
    context: ServerContext, kind: HomeSectionKind, criteria: SearchCriteria, language: Language
) -> HomeSection:
    today = context.get_today()
    async with context.read_session_factory() as session:
        offers = await list_first_offers(session, criteria, today, language, SECTION_SIZE)
    return HomeSection(kind=kind, criteria=criteria, items=offers)


async def load_home_page(
    context: ServerContext, party: PartyCriteria, language: Language
) -> HomePage:
    today = context.get_today()
    # Each section has its own connection, so PostgreSQL computes them in parallel.
    sections = await asyncio.gather(
        *(
            load_section(context, kind, criteria, language)
            for kind, criteria in build_section_criteria(party, today).items()
        )
    )
    async with context.read_session_factory() as session:
        regions = list_regions(await load_directory(session))
    return HomePage(
        today=today,
        sections=[section for section in sections if section.items],
        regions=[build_destination_summary(region, language) for region in regions],
    )
