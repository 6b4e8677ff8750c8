import pytest
from httpx import ASGITransport, AsyncClient

from salpa.core.body_limits import MEGABYTE
from tests.contract.mutations import build_inputs, generate_mutations, send_request
from tests.contract.operations import parametrize_operations
from tests.fixtures import catalogue
from tests.fixtures.payments import PDF_CONTENT, get_error

INVALID_JSON_BODIES = [b"", b"{", b"\xff\xfe\xfd", b"[" * 100_000, b"9" * 5000]
STAFF_INPUTS = [
    catalogue.build_airport_input(),
    catalogue.build_departure_input(),
    catalogue.build_destination_input(),
    catalogue.build_extra_input(),
    catalogue.build_property_input(),
    catalogue.build_review_input(),
    catalogue.build_terms_input(),
]


@pytest.fixture
async def api_client(app, staff_client):
    """A staff client that receives a 500 response instead of the server's exception."""
    async with AsyncClient(
        transport=ASGITransport(app, raise_app_exceptions=False),
        base_url=staff_client.base_url,
        headers=staff_client.headers,
    ) as client:
        yield client


@pytest.fixture
async def examples_by_name(staff_client, create_booking, booking_request):
    """Values by field or schema name that refer to existing rows, so requests get past lookups."""
    booking = await create_booking(staff_client)
    return {
        **{type(item).__name__: catalogue.build_batch(item)["items"][0] for item in STAFF_INPUTS},
        **booking_request,
        "Idempotency-Key": "0123456789abcdef",
        "adultCount": 2,
        "airports": ["MXP"],
        "amountCents": 40_000,
        "birthDates": None,
        "bookingId": booking.id,
        "contactPhone": "+39 347 1234567",
        "countryCode": "EG",
        "destinationId": "egypt",
        "email": "marco@example.com",
        "file": PDF_CONTENT,
        "id": booking.id,
        "photoIds": [],
        "pictureId": None,
        "propertyId": "coral-bay",
        "reference": booking.code,
        "returnUrl": "salpa://payment-return",
        "userId": str(staff_client.user.id),
    }


@parametrize_operations(
    lambda operation: operation.parameters or operation.json_schema or operation.form_schema
)
async def test_malformed_value_gives_no_server_error(api_client, operation, examples_by_name):
    required_inputs, optional_inputs = build_inputs(operation, examples_by_name)
    failures = []

    for name, value in (required_inputs | optional_inputs).items():
        for mutation in generate_mutations(value):
            response = await send_request(api_client, operation, required_inputs | {name: mutation})
            if response.is_server_error:
                failures.append(f"{name}={mutation!a:.2000}")

    assert failures == []


@parametrize_operations(lambda operation: operation.json_schema)
async def test_invalid_json_is_refused(api_client, operation):
    api_client.headers["Content-Type"] = "application/json"

    errors = {
        get_error(await api_client.request(operation.method, operation.sample_path, content=body))
        for body in INVALID_JSON_BODIES
    }

    assert errors == {(422, "validation_failed")}


@parametrize_operations(lambda operation: operation.form_schema)
async def test_invalid_multipart_body_is_refused(api_client, operation):
    api_client.headers["Content-Type"] = "multipart/form-data; boundary=part"

    response = await api_client.request(operation.method, operation.sample_path, content=b"--other")

    assert get_error(response) == (422, "validation_failed")


@parametrize_operations(lambda operation: operation.json_schema or "callback" in operation.path)
async def test_oversized_json_is_refused(api_client, operation):
    body = {"text": "a" * 10 * MEGABYTE}

    response = await api_client.request(operation.method, operation.sample_path, json=body)

    assert get_error(response) == (413, "payload_too_large")


@parametrize_operations(lambda operation: operation.form_schema)
async def test_oversized_upload_is_refused(api_client, operation):
    files = {"file": PDF_CONTENT.ljust(21 * MEGABYTE)}

    response = await api_client.request(operation.method, operation.sample_path, files=files)

    assert get_error(response) == (413, "payload_too_large")
