"""The seeded demo catalogue. The module's tests share one seeded database."""

from datetime import timedelta

import pytest
from sqlalchemy import literal_column, select

from dev.demo.current_offers import is_last_minute
from dev.demo.departures import load_departure_ids
from dev.demo.loading import load_demo_catalogue
from dev.demo.regular_offers import compute_room_allotment, compute_seat_allotment
from dev.demo.schedule import generate_trips
from dev.demo.seed import seed_demo_catalogue
from dev.mailer import MemoryMailer
from dev.settings import create_dev_settings
from salpa.catalogue.departure_management import change_prices, withdraw_departure
from salpa.catalogue.departure_schemas import PriceChangeInput
from salpa.catalogue.departures import load_departure
from salpa.catalogue.enums import Region, Tag
from salpa.catalogue.inventory import reserve_inventory
from salpa.context import ServerContext, Services
from salpa.core.database import Base
from salpa.discovery.models import ExperienceDate
from salpa.integrations.file_storage import DirectoryFileStorage
from salpa.search.home import SECTION_SIZE
from salpa.search.schemas import HomeSectionKind
from tests.assistant.phrase_files import load_phrases
from tests.fixtures.application import NOW, TODAY, delete_all_rows
from tests.fixtures.clock import ManualClock

# Puts the reference dates of the later run on Saturdays, which already have a regular departure.
ELAPSED_TIME = timedelta(days=27)
LATER_DATE = TODAY + ELAPSED_TIME
EXPERIENCE_ID = "ras-mohammed-in-barca"
STAFF_PRICE_CENTS = 123_456


@pytest.fixture(scope="module")
async def context(database_url, tmp_path_factory):
    settings = create_dev_settings(database_url, tmp_path_factory.mktemp("storage"))
    file_storage = DirectoryFileStorage(settings.storage_directory)
    clock = ManualClock(NOW)
    context = ServerContext(settings, Services(clock, MemoryMailer(), file_storage, None))
    await delete_all_rows(context.engine)
    await seed_demo_catalogue(context)
    yield context
    await context.engine.dispose()


@pytest.fixture(scope="module")
async def later_departure_ids(context):
    """Edit departures that become last-minute offers, seed on LATER_DATE and return their ids."""
    keys = (
        trip.key
        for trip in generate_trips(load_demo_catalogue(), LATER_DATE)
        if is_last_minute(trip, LATER_DATE)
        and compute_room_allotment(trip)
        and compute_seat_allotment(trip)
    )
    async with context.session_factory.begin() as session:
        stored_ids = await load_departure_ids(session, TODAY)
        ids = {name: stored_ids[next(keys)] for name in ("intact", "repriced", "withdrawn", "sold")}
        price_change = PriceChangeInput(adult_cents=STAFF_PRICE_CENTS)
        await change_prices(session, ids["repriced"], price_change)
        await withdraw_departure(session, ids["withdrawn"], "Hotel closed")
        room_code = (await load_departure(session, ids["sold"])).rooms[0].room_type.code
        await reserve_inventory(session, ids["sold"], room_code, seat_count=2)
        calendar_entry = await session.get_one(ExperienceDate, (EXPERIENCE_ID, LATER_DATE))
        calendar_entry.adult_price_cents = STAFF_PRICE_CENTS

    context.services.clock.advance_time(ELAPSED_TIME)
    await seed_demo_catalogue(context)
    context.services.clock.set_now(NOW)
    return ids


async def get_json(client, path, **params):
    return (await client.get(path, params=params)).raise_for_status().json()


async def find_reference_offer(client, departure_date, **params):
    page = await get_json(
        client,
        "/departures",
        destinationId="baia-dei-coralli-resort",
        airports="MXP",
        nights=7,
        dateFrom=departure_date,
        dateTo=departure_date,
        **params,
    )
    return page["items"][0]


async def load_row_versions(session):
    """Return, by table, the id of the transaction that last wrote each row."""
    statement = select(literal_column("xmin::text"))
    return {
        table.name: sorted(await session.scalars(statement.select_from(table)))
        for table in Base.metadata.sorted_tables
    }


async def test_every_home_section_is_full(client):
    home = await get_json(client, "/home")

    item_counts = {section["kind"]: len(section["items"]) for section in home["sections"]}
    assert item_counts == dict.fromkeys(HomeSectionKind, SECTION_SIZE)


@pytest.mark.parametrize(
    ("path", "min_count"), [("/departures", 3), ("/experiences", 3), ("/tours", 2)]
)
async def test_every_region_has_several_results(client, path, min_count):
    for region in Region:
        assert (await get_json(client, path, region=region))["totalCount"] >= min_count, region


async def test_marsa_alam_offers_only_7_and_14_nights(client):
    options = await get_json(client, "/departures/options", destinationId="marsa-alam")

    assert options["nights"] == [7, 14]


@pytest.mark.parametrize("day_offset", [20, 90])
async def test_reference_departure_costs_800_euros_per_adult(client, day_offset):
    offer = await find_reference_offer(client, TODAY + timedelta(days=day_offset))

    assert offer["totalCents"] == 2 * 80_000


async def test_reference_departure_prices_a_child_an_infant_and_a_room_for_four(client):
    offer = await find_reference_offer(client, TODAY + timedelta(days=90), childAges=[1, 5])

    assert offer["totalCents"] == 2 * 80_000 + 40_000 + 9_000 + 14_000


async def test_insurance_adds_40_euros_per_person(client):
    offer = await find_reference_offer(client, TODAY + timedelta(days=90))
    selection = {name: offer[name] for name in ("departureId", "roomCode", "board")}

    response = await client.post(
        "/quotes", json={**selection, "adultCount": 2, "extraIds": ["travel-insurance"]}
    )

    assert response.json()["totalCents"] == 168_000


@pytest.mark.parametrize("phrase", load_phrases("specification"), ids=str)
async def test_assistant_phrase_finds_offers(client, phrase):
    criteria = (await client.post("/assistant", json={"text": phrase.text})).json()["criteria"]
    params = {name: value for name, value in criteria.items() if value is not None}

    assert (await get_json(client, "/departures", **params))["items"]


async def test_second_run_on_the_same_date_writes_no_rows(context, session):
    expected_versions = await load_row_versions(session)

    await seed_demo_catalogue(context)

    assert await load_row_versions(session) == expected_versions


async def test_later_run_tags_the_new_last_minute_offers(session, later_departure_ids):
    departure = await load_departure(session, later_departure_ids["intact"])

    assert Tag.LASTMINUTE in departure.tags


async def test_later_run_keeps_a_staff_price(session, later_departure_ids):
    departure = await load_departure(session, later_departure_ids["repriced"])

    assert departure.adult_cents == STAFF_PRICE_CENTS


async def test_later_run_keeps_a_withdrawal(session, later_departure_ids):
    departure = await load_departure(session, later_departure_ids["withdrawn"])

    assert departure.withdrawal_reason == "Hotel closed"


async def test_later_run_keeps_sold_inventory(session, later_departure_ids):
    departure = await load_departure(session, later_departure_ids["sold"])

    assert departure.sold_seat_count == 2
    assert sum(room.sold_count for room in departure.rooms) == 1


@pytest.mark.usefixtures("later_departure_ids")
@pytest.mark.parametrize("day_offset", [20, 90])
async def test_later_run_converts_a_regular_departure_to_a_reference_one(client, day_offset):
    offer = await find_reference_offer(client, LATER_DATE + timedelta(days=day_offset))

    assert offer["totalCents"] == 2 * 80_000


@pytest.mark.usefixtures("later_departure_ids")
async def test_later_run_extends_departures_to_twelve_months(session):
    keys = await load_departure_ids(session, TODAY)

    assert max(day for _, _, day, _ in keys) == LATER_DATE + timedelta(days=365)


@pytest.mark.usefixtures("later_departure_ids")
async def test_later_run_extends_experience_calendars(session):
    assert await session.get(ExperienceDate, (EXPERIENCE_ID, LATER_DATE + timedelta(days=365)))


@pytest.mark.usefixtures("later_departure_ids")
async def test_later_run_keeps_a_staff_experience_price(session):
    calendar_entry = await session.get_one(ExperienceDate, (EXPERIENCE_ID, LATER_DATE))

    assert calendar_entry.adult_price_cents == STAFF_PRICE_CENTS
