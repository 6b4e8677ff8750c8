"""The demo catalogue's files and generators, without a database."""

from collections import Counter
from datetime import timedelta

import pytest

from dev.demo.current_offers import is_last_minute
from dev.demo.loading import load_demo_catalogue
from dev.demo.regular_offers import build_regular_offer, compute_room_allotment
from dev.demo.schedule import generate_trips
from salpa.search.home import SECTION_SIZE
from tests.fixtures.application import TODAY

CATALOGUE = load_demo_catalogue()


@pytest.fixture(scope="module")
def trips():
    return list(generate_trips(CATALOGUE, TODAY))


@pytest.fixture(scope="module")
def offers(trips):
    return [build_regular_offer(CATALOGUE, trip) for trip in trips]


def list_duplicates(values):
    return [value for value, count in Counter(values).items() if count > 1]


def test_no_two_properties_share_a_cover():
    assert list_duplicates(hotel.pictures[0] for hotel in CATALOGUE.properties) == []


@pytest.mark.parametrize("list_name", ["destinations", "experiences", "tours"])
def test_no_two_items_of_a_list_share_a_picture(list_name):
    assert list_duplicates(item.picture for item in getattr(CATALOGUE, list_name)) == []


def test_covers_in_one_locality_show_different_scenes():
    scenes = [
        (hotel.locality_id, hotel.pictures[0].rpartition("-")[0]) for hotel in CATALOGUE.properties
    ]

    assert list_duplicates(scenes) == []


def test_each_gallery_has_five_different_pictures():
    assert {len(set(hotel.pictures)) for hotel in CATALOGUE.properties} == {5}


def test_each_country_has_an_experience_and_a_tour():
    def get_country_codes(records):
        return {record.staff_fields["country_code"] for record in records}

    expected_codes = get_country_codes(CATALOGUE.destinations)

    assert get_country_codes(CATALOGUE.experiences) == expected_codes
    assert get_country_codes(CATALOGUE.tours) == expected_codes


def test_summer_locality_has_no_winter_departures(trips):
    months = {trip.departure_date.month for trip in trips if trip.hotel.locality_id == "crete"}

    assert months == {5, 6, 7, 8, 9, 10}


def test_some_flights_are_sold_out(offers):
    assert any(offer.seat_allotment == 0 for offer in offers)


def test_some_hotels_are_sold_out_or_have_one_or_two_rooms(offers):
    assert {max(room.allotment for room in offer.rooms) for offer in offers} >= {0, 1, 2}


def test_long_haul_return_flight_arrives_on_the_next_day(offers):
    flight = next(offer.flights[1] for offer in offers if offer.arrival_airport_iata == "CUN")

    assert flight.arrive.date() == flight.depart.date() + timedelta(days=1)


def test_last_minute_offers_fill_a_home_section_all_year(trips):
    bookable_trips = [
        trip
        for trip in trips
        if trip.hotel.staff_fields["is_seaside"]
        and trip.flight.airport_iata == "MXP"
        and compute_room_allotment(trip)
    ]

    for day_offset in range(0, 345, 3):
        today = TODAY + timedelta(days=day_offset)
        property_ids = {
            trip.hotel.id
            for trip in bookable_trips
            if trip.departure_date > today and is_last_minute(trip, today)
        }
        assert len(property_ids) >= SECTION_SIZE, today
