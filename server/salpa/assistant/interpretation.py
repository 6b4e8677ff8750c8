"""Interprets a holiday description against the current catalogue."""

from datetime import date

from sqlalchemy.ext.asyncio import AsyncSession

from salpa.assistant.countries import get_country_name
from salpa.assistant.gazetteer_cache import get_gazetteer, load_country_latitudes
from salpa.assistant.parser import parse_description
from salpa.assistant.place_catalogue import label_criteria, load_place_catalogue
from salpa.assistant.schemas import Interpretation
from salpa.core.language import Language
from salpa.search.directory import load_resort_listing


async def interpret_text(
    session: AsyncSession, text: str, today: date, language: Language
) -> Interpretation:
    # In this order, a concurrent publication cannot list a resort without its locality, nor a
    # country without its latitude.
    resort_listing = await load_resort_listing(session)
    catalogue = await load_place_catalogue(session)
    gazetteer = get_gazetteer(catalogue, resort_listing, await load_country_latitudes(session))
    parsed = parse_description(text, gazetteer, today)
    await catalogue.load_resorts(session, parsed.criteria)
    return Interpretation(
        **dict(label_criteria(parsed.criteria, catalogue, language)),
        assumed_fields=parsed.assumed_fields,
        unoffered_countries=[
            get_country_name(code, language) for code in parsed.unoffered_country_codes
        ],
    )
