from tests.contract.operations import OPENAPI, OPERATIONS, parametrize_operations
from tests.fixtures.payments import get_error

PUBLIC_OPERATIONS = {
    "GET /airports",
    "GET /departures",
    "GET /departures/calendar",
    "GET /departures/options",
    "GET /departures/{departureId}",
    "GET /destinations",
    "GET /destinations/{destinationId}",
    "GET /experiences",
    "GET /experiences/{experienceId}",
    "GET /health",
    "GET /home",
    "GET /live",
    "GET /media/{pictureId}/{size}.webp",
    "GET /payment-methods",
    "GET /properties/{propertyId}",
    "GET /properties/{propertyId}/departures",
    "GET /properties/{propertyId}/reviews",
    "GET /regions/{region}",
    "GET /support/contacts",
    "GET /terms",
    "GET /tours",
    "GET /tours/{tourId}",
    "POST /assistant",
    "POST /assistant/suggestion",
    "POST /auth/request",
    "POST /auth/verify",
    "POST /favourites/prices",
    "POST /payments/card-callback",
    "POST /quotes",
}


def test_only_the_listed_operations_declare_no_security():
    unsecured = {str(item) for item in OPERATIONS if "security" not in item.definition}

    assert unsecured == PUBLIC_OPERATIONS


def test_security_scheme_is_a_bearer_token():
    assert OPENAPI["components"]["securitySchemes"]["SessionToken"]["scheme"] == "bearer"


@parametrize_operations(lambda operation: str(operation) not in PUBLIC_OPERATIONS)
async def test_private_route_refuses_a_guest(client, operation):
    response = await client.request(operation.method, operation.sample_path)

    assert get_error(response) == (401, "unauthorized")


@parametrize_operations(lambda operation: operation.path.startswith("/staff"))
async def test_staff_route_refuses_a_traveller(user_client, operation):
    response = await user_client.request(operation.method, operation.sample_path)

    assert get_error(response) == (403, "forbidden")
