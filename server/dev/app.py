"""The API with its stand-ins: mail, card provider, clock, faults and a timer for the jobs."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev.card_provider.app import create_card_gateway, mount_card_provider
from dev.card_provider.provider import CardProvider
from dev.clock import AdjustableClock
from dev.faults import FaultList, FaultMiddleware
from dev.mailer import ConsoleMailer
from dev.router import create_dev_router
from salpa.app import create_app
from salpa.context import ServerContext, Services
from salpa.core.settings import Settings
from salpa.core.tasks import run_in_background
from salpa.integrations.file_storage import DirectoryFileStorage
from salpa.jobs import JOBS

logger = logging.getLogger(__name__)

JOB_INTERVAL_SECONDS = 1
# Browser tests sign in many times, from one client and with the same addresses.
RELAXED_RATE_LIMITS = {
    "sign_in_resend_delay_seconds": 0,
    "sign_in_hourly_limit_per_email": 10_000,
    "sign_in_hourly_limit_per_client": 10_000,
}


async def run_jobs_forever(context: ServerContext) -> None:
    """Run every job often, whatever its interval, so that a moved clock takes effect at once."""
    while True:
        for job in JOBS:
            try:
                await job.function(context)
            except Exception:
                logger.exception("Job %s failed", job.name)
        await asyncio.sleep(JOB_INTERVAL_SECONDS)


@asynccontextmanager
async def run_job_timer(app: FastAPI) -> AsyncIterator[None]:
    async with run_in_background(run_jobs_forever(app.state.context)):
        yield


def create_dev_app(settings: Settings) -> ASGIApp:
    clock = AdjustableClock()
    mailer = ConsoleMailer()
    faults = FaultList(items=[])
    card_provider = CardProvider(clock)
    services = Services(
        clock=clock,
        mailer=mailer,
        file_storage=DirectoryFileStorage(settings.storage_directory),
        payment_gateway=create_card_gateway(card_provider),
    )
    app = create_app(settings.model_copy(update=RELAXED_RATE_LIMITS), services)
    app.include_router(create_dev_router(clock, mailer, faults))
    app.include_router(APIRouter(lifespan=run_job_timer))
    mount_card_provider(app, card_provider)
    # CORS is outermost, so that the browser preview can also read errors and faults.
    return CORSMiddleware(
        FaultMiddleware(app, faults), allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
