"""Production entry point of the API: `python -m salpa.main`."""

from typing import Annotated

import typer
import uvicorn
from asgi_correlation_id import CorrelationIdMiddleware
from starlette.types import ASGIApp

from salpa.app import create_app
from salpa.core.logs import configure_logging
from salpa.core.settings import ProductionSettings, load_settings
from salpa.services import create_services

MAX_WEBSOCKET_MESSAGE_BYTES = 4096
SHUTDOWN_TIMEOUT_SECONDS = 20
# Uvicorn's default of 5 seconds kills workers that are still importing on a loaded host.
WORKER_HEALTH_CHECK_TIMEOUT_SECONDS = 60


def create_production_app() -> ASGIApp:
    """Build the application of one worker process."""
    configure_logging()
    settings = load_settings(ProductionSettings)
    # Outermost, so that the response to an unhandled exception also has its request id.
    return CorrelationIdMiddleware(create_app(settings, create_services(settings)))


def serve_api(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65_535)] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="Number of processes.")] = 2,
) -> None:
    """Serve the Salpa API, with the settings of the environment."""
    # Checked before the workers start, so that a problem is reported once.
    load_settings(ProductionSettings)
    configure_logging()
    uvicorn.run(
        "salpa.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=None,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        timeout_worker_healthcheck=WORKER_HEALTH_CHECK_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


if __name__ == "__main__":
    typer.run(serve_api)
