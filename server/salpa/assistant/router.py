from fastapi import APIRouter

from salpa.assistant.interpretation import interpret_text
from salpa.assistant.schemas import HolidayDescription, Interpretation, SuggestionResponse
from salpa.assistant.suggestions import find_suggestion
from salpa.context import Context, ReadSession
from salpa.core.language import RequestLanguage
from salpa.search.criteria import SearchCriteria

router = APIRouter(tags=["assistant"])


@router.post("/assistant")
async def interpret_description(
    description: HolidayDescription,
    session: ReadSession,
    context: Context,
    language: RequestLanguage,
) -> Interpretation:
    """Return the search criteria that an Italian or English holiday description states."""
    return await interpret_text(session, description.text, context.get_today(), language)


@router.post("/assistant/suggestion")
async def suggest_criteria(
    criteria: SearchCriteria, session: ReadSession, context: Context, language: RequestLanguage
) -> SuggestionResponse:
    """Return the smallest change that gives a match to criteria that have none."""
    suggestion = await find_suggestion(session, criteria, context.get_today(), language)
    return SuggestionResponse(suggestion=suggestion)
