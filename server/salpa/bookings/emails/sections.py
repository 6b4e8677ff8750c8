"""The blocks that several booking emails share."""

from salpa.bookings.emails.delivery import EmailData
from salpa.bookings.schemas import BookingScheduleEntry
from salpa.catalogue.schemas import FlightLeg
from salpa.core.clock import get_business_date
from salpa.notifications.content import Block, Paragraph, Row, Table
from salpa.notifications.formatting import format_instant, format_local_time
from salpa.pricing.price_lines import PriceLine
from salpa.pricing.totals import PriceLineKind


def build_stay_table(data: EmailData) -> Table:
    booking = data.booking
    names = [f"{traveller.first_name} {traveller.last_name}" for traveller in booking.travellers]
    values = {
        "property": booking.property.name,
        "address": booking.property.address,
        "dates": f"{data.format_date(booking.date)} – {data.format_date(booking.return_date)}",
        "room": booking.room_name,
        "board": data.get_text(f"board.{booking.board}"),
        "travellers": ", ".join(names),
    }
    return Table(build_labelled_rows(data, values), data.get_text("title.stay"))


def build_labelled_rows(data: EmailData, value_by_label: dict[str, str]) -> list[Row]:
    return [Row(data.get_text(f"label.{label}"), value) for label, value in value_by_label.items()]


def build_flight_row(data: EmailData, flight: FlightLeg) -> Row:
    direction = data.get_text(f"flight.{flight.direction}")
    day_offset = f" {flight.arrival_day_offset:+}" if flight.arrival_day_offset else ""
    return Row(
        f"{direction} · {flight.from_airport.iata}–{flight.to_airport.iata} · {flight.carrier}",
        f"{format_local_time(flight.depart, data.language)} – {flight.arrive:%H:%M}{day_offset}",
    )


def build_flight_table(data: EmailData) -> Table:
    rows = [build_flight_row(data, flight) for flight in data.booking.flights]
    return Table(rows, data.get_text("title.flights"))


def build_price_row(data: EmailData, line: PriceLine) -> Row:
    key = f"board.{line.code}" if line.kind is PriceLineKind.BOARD else f"rate.{line.kind}"
    label = line.name or data.get_text(key)
    if line.quantity > 1:
        label = f"{label} ({line.quantity} × {data.format_money(line.unit_cents)})"
    return Row(label, data.format_money(line.amount_cents))


def build_price_table(data: EmailData) -> Table:
    rows = [build_price_row(data, line) for line in data.booking.price_lines]
    total = data.format_money(data.booking.total_cents)
    total_row = Row(data.get_text("label.total"), total, is_total=True)
    return Table([*rows, total_row], data.get_text("title.price"))


def build_schedule_row(data: EmailData, entry: BookingScheduleEntry) -> Row:
    if entry.paid_at:
        paid_date = data.format_date(get_business_date(entry.paid_at))
        state = data.get_text(f"entry.paid_by_{entry.payment_method}", date=paid_date)
    else:
        state = data.get_text("entry.due", date=data.format_date(entry.due_date))
    kind = data.get_text(f"entry.{entry.kind}")
    return Row(f"{kind} · {state}", data.format_money(entry.amount_cents))


def build_schedule_table(data: EmailData) -> Table:
    rows = [build_schedule_row(data, entry) for entry in data.booking.schedule]
    return Table(rows, data.get_text("title.schedule"))


def build_next_step(data: EmailData) -> list[Block]:
    booking = data.booking
    amount = data.format_money(booking.next_due_cents)
    if booking.payment_deadline:
        deadline = format_instant(booking.payment_deadline, data.language)
        return [Paragraph(data.get_text("next.deadline", amount=amount, deadline=deadline))]
    if booking.due_date:
        due_date = data.format_date(booking.due_date)
        return [Paragraph(data.get_text("next.due", amount=amount, date=due_date))]
    return [Paragraph(data.get_text("next.refund"))] if booking.refund_due_cents else []


def build_balance_blocks(data: EmailData) -> list[Block]:
    """Return a table of the amounts that are not zero, if there are any."""
    booking = data.booking
    amounts = {
        "paid": booking.paid_cents,
        "fee": booking.cancellation_fee_cents,
        "refunded": booking.refunded_cents,
        "remaining": booking.remaining_cents,
        "refund_due": booking.refund_due_cents,
    }
    values = {label: data.format_money(cents) for label, cents in amounts.items() if cents}
    rows = build_labelled_rows(data, values)
    return [Table(rows, data.get_text("title.balance"))] if rows else []


def build_terms_blocks(data: EmailData) -> list[Block]:
    sections = data.terms.model_dump(exclude={"version", "published_at"}, exclude_none=True)
    return [
        Paragraph(data.get_text("terms.accepted", version=data.terms.version)),
        *(Paragraph(text, data.get_text(f"terms.{name}")) for name, text in sections.items()),
    ]
