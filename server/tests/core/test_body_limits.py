import pytest

from salpa.core.body_limits import MEGABYTE
from tests.fixtures.payments import PDF_CONTENT

JSON_HEADERS = {"Content-Type": "application/json"}
CHUNK = b" " * (MEGABYTE // 4)


class EndlessBody:
    def __init__(self):
        self.chunk_count = 0

    async def __aiter__(self):
        while True:
            self.chunk_count += 1
            yield CHUNK


@pytest.mark.parametrize(("byte_count", "expected_status"), [(MEGABYTE, 200), (MEGABYTE + 1, 413)])
async def test_json_limit_is_one_megabyte(user_client, byte_count, expected_status):
    response = await user_client.patch("/me", content=b"{}".ljust(byte_count), headers=JSON_HEADERS)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(10 * MEGABYTE, 201), (10 * MEGABYTE + 1, 413)]
)
async def test_staff_json_limit_is_ten_megabytes(staff_client, byte_count, expected_status):
    response = await staff_client.post(
        f"/staff/support/threads/{staff_client.user.id}/messages",
        content=b'{"text": "Ciao"}'.ljust(byte_count),
        headers=JSON_HEADERS,
    )

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("length_header", "expected_chunk_count"), [({}, 5), ({"Content-Length": str(10**12)}, 1)]
)
async def test_oversized_body_is_not_read_to_its_end(client, length_header, expected_chunk_count):
    body = EndlessBody()

    response = await client.post(
        "/auth/request", content=body, headers=JSON_HEADERS | length_header
    )

    assert response.json() == {
        "code": "payload_too_large",
        "message": "The request body exceeds 1 MB",
    }
    assert body.chunk_count == expected_chunk_count


async def test_upload_of_twenty_megabytes_is_accepted(booking):
    response = await booking.upload_document(PDF_CONTENT.ljust(20 * MEGABYTE))

    assert response.status_code == 201
