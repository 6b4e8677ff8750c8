"""What a request or a job runs with: settings, external services and the database."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import date, datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from salpa.core.clock import Clock, get_business_date
from salpa.core.database import create_engine
from salpa.core.settings import Settings
from salpa.integrations.file_storage import FileStorage
from salpa.integrations.mailer import Mailer
from salpa.integrations.payment_gateway import PaymentGateway


@dataclass(frozen=True)
class Services:
    """The external services that an entry point passes in."""

    clock: Clock
    mailer: Mailer
    file_storage: FileStorage
    payment_gateway: PaymentGateway | None
    """None when no card provider is configured."""


class ServerContext:
    def __init__(self, settings: Settings, services: Services) -> None:
        self.settings = settings
        self.services = services
        self.engine = create_engine(settings)
        self.session_factory = async_sessionmaker(self.engine, expire_on_commit=False)
        # Autocommit saves the BEGIN and ROLLBACK round trips of a request that only reads.
        self.read_session_factory = async_sessionmaker(
            self.engine.execution_options(isolation_level="AUTOCOMMIT")
        )

    def get_now(self) -> datetime:
        return self.services.clock.get_now()

    def get_today(self) -> date:
        """Return the current date in Europe/Rome."""
        return get_business_date(self.get_now())


async def get_context(connection: HTTPConnection) -> ServerContext:
    context: ServerContext = connection.app.state.context
    return context


Context = Annotated[ServerContext, Depends(get_context)]


async def open_write_session(context: Context) -> AsyncIterator[AsyncSession]:
    """Yield a session that commits when the endpoint returns and rolls back when it raises."""
    async with context.session_factory() as session:
        yield session
        await session.commit()


async def open_read_session(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.read_session_factory() as session:
        yield session


# The "function" scope commits before the response is sent, so an acknowledged write is durable.
WriteSession = Annotated[AsyncSession, Depends(open_write_session, scope="function")]
ReadSession = Annotated[AsyncSession, Depends(open_read_session, scope="function")]
