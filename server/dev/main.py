"""Development entry point of the API: `python -m dev.main`."""

import asyncio
import socket
import sys
from pathlib import Path
from typing import Annotated

import typer
import uvicorn

from dev.app import create_dev_app
from dev.databases import ensure_database_exists, get_database_url
from dev.demo.seed import seed_demo_catalogue
from dev.mailer import MemoryMailer
from dev.settings import create_dev_settings
from salpa.accounts.users import get_or_create_user, grant_staff_role
from salpa.context import ServerContext, Services
from salpa.core.clock import SystemClock
from salpa.core.language import Language
from salpa.core.migrations import upgrade_database
from salpa.core.settings import Settings
from salpa.integrations.file_storage import DirectoryFileStorage

DEFAULT_STORAGE_DIRECTORY = Path(__file__).parents[1] / ".storage"
TRAVELLER_EMAIL = "viaggiatore@salpa.example"
STAFF_EMAIL = "staff@salpa.example"
SHUTDOWN_TIMEOUT_SECONDS = 2


def check_port_is_free(host: str, port: int) -> None:
    family = socket.AF_INET6 if ":" in host else socket.AF_INET
    try:
        socket.create_server((host, port), family=family).close()
    except OSError as exception:
        sys.exit(f"Port {port} is not available for the API: {exception.strerror}")


async def insert_dev_data(settings: Settings, *, with_catalogue: bool) -> None:
    file_storage = DirectoryFileStorage(settings.storage_directory)
    services = Services(SystemClock(), MemoryMailer(), file_storage, payment_gateway=None)
    context = ServerContext(settings, services)
    try:
        async with context.session_factory.begin() as session:
            await get_or_create_user(session, TRAVELLER_EMAIL, Language.IT, context.get_now())
            await grant_staff_role(session, STAFF_EMAIL, context.get_now())
        if with_catalogue:
            await seed_demo_catalogue(context)
    finally:
        await context.engine.dispose()


def serve_dev_api(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65_535)] = 8000,
    storage_directory: Path = DEFAULT_STORAGE_DIRECTORY,
    prepare_only: Annotated[
        bool, typer.Option("--prepare-only", help="Create, migrate and seed the database; exit.")
    ] = False,
    seed: Annotated[bool, typer.Option(help="Add the missing demo catalogue.")] = True,
) -> None:
    """Serve the Salpa API with stand-ins for mail, card payments and the job scheduler."""
    if not prepare_only:
        check_port_is_free(host, port)
    settings = create_dev_settings(get_database_url(), storage_directory)
    ensure_database_exists()
    typer.echo("Preparing the database. The first start also resizes the demo pictures.")
    upgrade_database(settings.database_url)
    asyncio.run(insert_dev_data(settings, with_catalogue=seed))
    if prepare_only:
        return
    typer.echo(f"Salpa API: http://{host}:{port}")
    typer.echo(f"Test logins: {TRAVELLER_EMAIL} (traveller), {STAFF_EMAIL} (staff)")
    typer.echo("Sign-in codes are printed here, and listed at /dev/mailbox?email=")
    uvicorn.run(
        create_dev_app(settings),
        host=host,
        port=port,
        log_level="warning",
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


if __name__ == "__main__":
    typer.run(serve_dev_api)
