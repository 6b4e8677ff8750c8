from fastapi import APIRouter

from salpa.accounts.dependencies import CurrentUser
from salpa.context import Context, ReadSession, WriteSession
from salpa.core.language import RequestLanguage
from salpa.favourites.prices import load_favourite_prices
from salpa.favourites.schemas import (
    FavouriteList,
    FavouritePrices,
    FavouritePricesRequest,
    FavouriteSyncRequest,
    FavouriteSyncResult,
)
from salpa.favourites.storage import load_favourites
from salpa.favourites.sync import apply_favourite_changes

router = APIRouter(tags=["favourites"])


@router.post("/favourites/prices")
async def price_favourites(
    body: FavouritePricesRequest, session: ReadSession, context: Context, language: RequestLanguage
) -> FavouritePrices:
    """Return the current price and availability of each item. It requires no account."""
    return await load_favourite_prices(session, body.items, context.get_now(), language)


@router.get("/me/favourites")
async def list_favourites(user: CurrentUser, session: ReadSession) -> FavouriteList:
    return FavouriteList(items=await load_favourites(session, user.id))


@router.post("/me/favourites/sync")
async def sync_favourites(
    body: FavouriteSyncRequest, user: CurrentUser, session: WriteSession
) -> FavouriteSyncResult:
    """Apply a device's changes and return the account's list. Repeating a request is safe."""
    return await apply_favourite_changes(session, user.id, body)
