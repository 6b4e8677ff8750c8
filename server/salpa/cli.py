"""Operator commands: `python -m salpa.cli --help`. They need only DATABASE_URL."""

import asyncio
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager

import typer
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.accounts.users import grant_staff_role, revoke_staff_role
from salpa.core.clock import SystemClock
from salpa.core.database import create_engine
from salpa.core.errors import ApiError
from salpa.core.migrations import upgrade_database
from salpa.core.settings import DatabaseSettings, load_settings

app = typer.Typer(help="Salpa operator commands.", no_args_is_help=True, add_completion=False)


@contextmanager
def exit_on_error() -> Iterator[None]:
    """Report a refusal or a database failure as one line instead of a traceback."""
    try:
        yield
    except ApiError as exception:
        raise SystemExit(str(exception)) from None
    except DBAPIError as exception:
        raise SystemExit(f"Database error: {exception.orig}") from None
    except OSError as exception:
        raise SystemExit(f"Cannot connect to DATABASE_URL: {exception}") from None


async def run_transaction(operation: Callable[[AsyncSession], Awaitable[None]]) -> None:
    engine = create_engine(load_settings(DatabaseSettings))
    try:
        async with AsyncSession(engine) as session, session.begin():
            await operation(session)
    finally:
        await engine.dispose()


@app.command("migrate")
def migrate_database() -> None:
    """Apply the pending database migrations."""
    with exit_on_error():
        upgrade_database(load_settings(DatabaseSettings).database_url)
    typer.echo("The database is up to date.")


@app.command()
def grant_staff(email: str) -> None:
    """Give the staff role to EMAIL, creating its account if there is none."""
    now = SystemClock().get_now()
    with exit_on_error():
        asyncio.run(run_transaction(lambda session: grant_staff_role(session, email, now)))
    typer.echo(f"{email} has the staff role.")


@app.command()
def revoke_staff(email: str) -> None:
    """Remove the staff role from EMAIL, with effect from its next request."""
    with exit_on_error():
        asyncio.run(run_transaction(lambda session: revoke_staff_role(session, email)))
    typer.echo(f"{email} no longer has the staff role.")


if __name__ == "__main__":
    app()
