"""Collects the routers of every domain."""

from fastapi import APIRouter, Depends

from salpa.account_deletion.router import router as account_deletion_router
from salpa.accounts.dependencies import get_staff_user
from salpa.accounts.live_router import router as live_router
from salpa.accounts.router import router as accounts_router
from salpa.assistant.router import router as assistant_router
from salpa.bookings.router import router as bookings_router
from salpa.bookings.staff_router import router as bookings_staff_router
from salpa.catalogue.router import router as catalogue_router
from salpa.catalogue.staff_router import router as catalogue_staff_router
from salpa.discovery.router import router as discovery_router
from salpa.discovery.staff_router import router as discovery_staff_router
from salpa.documents.router import router as documents_router
from salpa.documents.staff_router import router as documents_staff_router
from salpa.favourites.router import router as favourites_router
from salpa.health import router as health_router
from salpa.payments.router import router as payments_router
from salpa.payments.staff_router import router as payments_staff_router
from salpa.quotes.router import router as quotes_router
from salpa.search.router import router as search_router
from salpa.support.router import router as support_router
from salpa.support.staff_router import router as support_staff_router

staff_router = APIRouter(prefix="/staff", dependencies=[Depends(get_staff_user)])
staff_router.include_router(catalogue_staff_router)
staff_router.include_router(discovery_staff_router)
staff_router.include_router(bookings_staff_router)
staff_router.include_router(payments_staff_router)
staff_router.include_router(documents_staff_router)
staff_router.include_router(support_staff_router)

# Order matters: /departures/calendar (search) precedes /departures/{id} (quotes).
ROUTERS = (
    search_router,
    quotes_router,
    catalogue_router,
    discovery_router,
    favourites_router,
    assistant_router,
    accounts_router,
    account_deletion_router,
    bookings_router,
    payments_router,
    documents_router,
    support_router,
    live_router,
    health_router,
    staff_router,
)
