"""Log format of the production processes."""

import logging
import re

from asgi_correlation_id import CorrelationIdFilter

LOG_FORMAT = "%(asctime)s %(levelname)s [%(correlation_id)s] %(name)s: %(message)s"
DATABASE_DETAIL_PATTERN = re.compile(r"DETAIL: .*")


class RedactingFormatter(logging.Formatter):
    """Omits the DETAIL line of PostgreSQL errors, which quotes the failing row's values."""

    def format(self, record: logging.LogRecord) -> str:
        return DATABASE_DETAIL_PATTERN.sub("DETAIL: [redacted]", super().format(record))


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.addFilter(CorrelationIdFilter(default_value="-"))
    handler.setFormatter(RedactingFormatter(LOG_FORMAT))
    logging.basicConfig(level=logging.INFO, handlers=[handler])
