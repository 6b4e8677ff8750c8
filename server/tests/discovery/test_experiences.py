import pytest

from tests.fixtures.catalogue import build_text, get_error_fields


def build_day(date, adult_price_cents, available=True):
    return {"date": date, "adultPriceCents": adult_price_cents, "available": available}


EXPERIENCE = {
    "id": "reef",
    "countryCode": "EG",
    "name": build_text("Barriera in barca", "Reef by boat"),
    "description": build_text("Un giorno in mare.", "A day at sea."),
    "durationMinutes": 420,
    "dates": [
        build_day("2027-02-28", 1_000),
        build_day("2027-03-02", 5_500),
        build_day("2027-03-03", 2_000, available=False),
        build_day("2028-02-29", 4_500),
        build_day("2028-03-01", 1_000),
    ],
}


@pytest.fixture
def publish_experience(staff_client, catalogue):
    return lambda **overrides: staff_client.put(
        "/staff/experiences", json={"items": [EXPERIENCE | overrides]}
    )


async def test_calendar_covers_twelve_months_from_today(client, publish_experience):
    await publish_experience()

    detail = (await client.get("/experiences/reef")).json()

    dates = [day["date"] for day in detail["dates"]]
    assert (dates[0], dates[-1], len(dates)) == (detail["today"], "2028-02-29", 366)


async def test_unlisted_and_sold_out_dates_are_unavailable(client, publish_experience):
    await publish_experience()

    assert (await client.get("/experiences/reef")).json()["dates"][:3] == [
        build_day("2027-03-01", None, available=False),
        build_day("2027-03-02", 5_500),
        build_day("2027-03-03", 2_000, available=False),
    ]


async def test_from_price_is_the_lowest_available_one_in_the_calendar(client, publish_experience):
    await publish_experience()

    [item] = (await client.get("/experiences", params={"countryCode": "EG"})).json()["items"]

    assert item["priceFromCents"] == 4_500


async def test_republishing_replaces_the_calendar(client, publish_experience):
    await publish_experience()

    await publish_experience(dates=[])

    assert (await client.get("/experiences/reef")).json()["priceFromCents"] is None


@pytest.mark.parametrize(
    ("overrides", "field"),
    [
        ({"countryCode": "GR"}, "items.0.countryCode"),
        ({"pictureId": "0" * 32}, "items.0.pictureId"),
        ({"dates": [build_day("2027-03-02", 5_500)] * 2}, "items.0.dates.1.date"),
    ],
)
async def test_invalid_experience_names_the_field(publish_experience, overrides, field):
    assert get_error_fields(await publish_experience(**overrides)) == [field]


async def test_deleted_experience_is_not_found(client, staff_client, publish_experience):
    await publish_experience()

    await staff_client.delete("/staff/experiences/reef")

    assert (await client.get("/experiences/reef")).status_code == 404
