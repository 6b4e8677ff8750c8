from datetime import timedelta

from tests.fixtures.catalogue import DEPARTURE_DATE, build_departure_input


def format_time(minute):
    return f"2027-03-01T09:{minute:02}:00Z"


def build_removal(departure_id, minute=0):
    return {"departureId": departure_id, "changedAt": format_time(minute)}


def build_favourite(departure_id, minute=0, **overrides):
    return {
        "departureId": departure_id,
        "adultCount": 2,
        "childAges": [],
        "roomCode": "standard",
        "board": "HB",
        "savedTotalCents": 160_000,
        "savedAt": format_time(minute),
        "changedAt": format_time(minute),
    } | overrides


async def add_departures(catalogue, count):
    dates = [DEPARTURE_DATE + timedelta(days=index) for index in range(count)]
    return await catalogue.add_departures([build_departure_input(date) for date in dates])
