from salpa.catalogue.enums import Board
from salpa.pricing.party import create_party
from salpa.quotes.selections import Selection, price_selections
from tests.fixtures.application import TODAY


def build_selection(departure_id, room_code="family"):
    return Selection(departure_id, create_party(2, [11]), room_code, Board.HB)


async def test_selections_are_priced_in_request_order(catalogue, session):
    week_id = await catalogue.add_departure()
    fortnight_id = await catalogue.add_departure(nights=14, adult_cents=120_000)
    selections = [build_selection(fortnight_id), build_selection(week_id)]

    results = await price_selections(session, selections, TODAY)

    prices = [(result.total_cents, result.price_per_person_cents) for result in results]
    assert prices == [(294_000, 98_000), (214_000, 71_334)]


async def test_unbookable_selection_keeps_its_price(catalogue, session):
    selection = build_selection(await catalogue.add_departure(seat_allotment=2))

    [result] = await price_selections(session, [selection], TODAY)

    assert (result.unbookable_reason, result.total_cents) == ("flight_sold_out", 214_000)


async def test_room_that_is_no_longer_listed_has_no_price(catalogue, session):
    selection = build_selection(await catalogue.add_departure(), "suite")

    [result] = await price_selections(session, [selection], TODAY)

    assert (result.unbookable_reason, result.total_cents) == ("option_unavailable", None)


async def test_unknown_departure_has_no_result(session):
    assert await price_selections(session, [build_selection(1)], TODAY) == [None]
