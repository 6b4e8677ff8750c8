import logging

import pytest
from sqlalchemy import insert
from sqlalchemy.exc import IntegrityError

from salpa.accounts.models import User
from salpa.core.error_handlers import convert_exception
from salpa.core.logs import RedactingFormatter

DOCUMENT_NUMBER = "YA1234567"


async def test_logged_database_error_omits_the_row_values(session, caplog):
    with pytest.raises(IntegrityError) as exception_info:
        await session.execute(insert(User).values(saved_travellers=[DOCUMENT_NUMBER]))

    convert_exception(exception_info.value)

    log_entry = RedactingFormatter().format(caplog.records[-1])
    assert "violates not-null constraint" in log_entry
    assert DOCUMENT_NUMBER not in log_entry


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        (
            "GET /staff/bookings?name=De+Rossi&limit=5&email=a%40b.it HTTP/1.1",
            "GET /staff/bookings?name=[redacted]&limit=5&email=[redacted] HTTP/1.1",
        ),
        ("550 <d'angelo@example.com>: unknown user", "550 <[redacted]@example.com>: unknown user"),
    ],
)
def test_names_and_email_addresses_are_redacted(message, expected):
    assert RedactingFormatter().format(logging.makeLogRecord({"msg": message})) == expected
