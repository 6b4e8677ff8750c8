"""The email blocks that describe a booking's trip and terms."""

from salpa.bookings.emails.data import EmailData
from salpa.catalogue.schemas import FlightLeg, TermsDetail
from salpa.notifications.content import FieldList, Paragraph, Row
from salpa.notifications.formatting import format_date, format_date_range

TEXT_KEY_BY_STOP_COUNT = {0: "flight.direct", 1: "flight.one_stop"}


def build_header(data: EmailData) -> Paragraph:
    booking = data.booking
    dates = format_date_range(booking.date, booking.return_date, data.language)
    text = data.get_text("header.text", dates=dates, code=booking.code)
    return Paragraph(text, title=booking.property.name)


def build_stay_list(data: EmailData) -> FieldList:
    booking = data.booking
    names = [f"{traveller.first_name} {traveller.last_name}" for traveller in booking.travellers]
    rows = [
        Row(data.get_text("label.property"), booking.property.name, booking.property.address),
        Row(data.get_text("label.room"), booking.room_name),
        Row(data.get_text("label.board"), data.get_text(f"board.{booking.board}")),
        Row(data.get_text("label.transfers"), data.get_text("stay.transfers_included")),
        Row(data.get_text("label.travellers"), "\n".join(names)),
    ]
    return FieldList(rows, data.get_text("title.stay"))


def build_flight_row(data: EmailData, flight: FlightLeg) -> Row:
    direction = data.get_text(f"flight.{flight.direction}")
    departure_date = format_date(flight.depart.date(), data.language, "EEEE d MMMM y")
    day_offset = f" ({flight.arrival_day_offset:+})" if flight.arrival_day_offset else ""
    departure = f"{flight.depart:%H:%M} {flight.from_airport.name}"
    arrival = f"{flight.arrive:%H:%M}{day_offset} {flight.to_airport.name}"
    stops_key = TEXT_KEY_BY_STOP_COUNT.get(flight.stops, "flight.stops")
    return Row(
        label=f"{direction} · {departure_date}",
        value=f"{departure}\n{arrival}",
        caption=f"{flight.carrier} · {data.get_text(stops_key, count=flight.stops)}",
    )


def build_flight_list(data: EmailData) -> FieldList:
    rows = [build_flight_row(data, flight) for flight in data.booking.flights]
    return FieldList(rows, data.get_text("title.flights"))


def build_terms_paragraphs(data: EmailData, terms: TermsDetail) -> list[Paragraph]:
    text_by_section = {
        "accepted": data.get_text("terms.version", version=terms.version),
        **terms.model_dump(exclude={"version", "published_at"}, exclude_none=True),
    }
    return [
        Paragraph(text, data.get_text(f"terms.{section}"), variant="legal")
        for section, text in text_by_section.items()
    ]
