"""Log format of the production processes."""

import logging
import re

from asgi_correlation_id import CorrelationIdFilter

LOG_FORMAT = "%(asctime)s %(levelname)s [%(correlation_id)s] %(name)s: %(message)s"
PERSONAL_DATA_PATTERN = re.compile(
    r"""
    (?<=DETAIL:\ ).*                              # PostgreSQL quotes the failing row's values.
    | (?:(?<=[?&]name=)|(?<=[?&]email=))[^&\s]+   # The access log quotes staff searches.
    | [\w.'+-]{1,64}(?=@)                         # A mail server quotes the refused address.
    """,
    re.VERBOSE,
)


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        return PERSONAL_DATA_PATTERN.sub("[redacted]", super().format(record))


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.addFilter(CorrelationIdFilter(default_value="-"))
    handler.setFormatter(RedactingFormatter(LOG_FORMAT))
    logging.basicConfig(level=logging.INFO, handlers=[handler])
