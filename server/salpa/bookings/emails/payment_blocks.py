"""The email blocks that describe a booking's price and payments."""

from datetime import datetime

from stdnum import iban

from salpa.bookings.emails.data import EmailData
from salpa.bookings.enums import PaymentMethod, ScheduleEntryKind, ScheduleEntryState
from salpa.bookings.schemas import BankTransferInstructions, BookingScheduleEntry
from salpa.core.clock import get_business_date
from salpa.notifications.content import Block, FieldList, Paragraph, Row, Table
from salpa.notifications.formatting import format_deadline
from salpa.pricing.price_lines import PriceLine
from salpa.pricing.totals import PriceLineKind


def build_price_row(data: EmailData, line: PriceLine) -> Row:
    key = f"board.{line.code}" if line.kind is PriceLineKind.BOARD else f"rate.{line.kind}"
    unit_price = data.format_money(line.unit_cents)
    return Row(
        label=line.name or data.get_text(key),
        value=data.format_money(line.amount_cents),
        caption=f"{line.quantity} × {unit_price}" if line.quantity > 1 else None,
    )


def build_price_table(data: EmailData) -> Table:
    rows = [build_price_row(data, line) for line in data.booking.price_lines]
    total = data.format_money(data.booking.total_cents)
    total_row = Row(data.get_text("label.total"), total, is_total=True)
    return Table([*rows, total_row], data.get_text("title.price"))


def format_payment_caption(data: EmailData, method: PaymentMethod, paid_at: datetime) -> str:
    paid_date = data.format_date_with_article(get_business_date(paid_at))
    return data.get_text(f"entry.paid_by_{method}", date=paid_date)


def build_schedule_row(data: EmailData, entry: BookingScheduleEntry) -> Row:
    name_key = f"entry.{entry.kind}"
    if entry.kind is ScheduleEntryKind.INSTALMENT:
        due_dates = [item.due_date for item in data.booking.schedule]
        name_key = f"{name_key}_{due_dates.index(entry.due_date) + 1}"
    if entry.payment_method and entry.paid_at:
        caption = format_payment_caption(data, entry.payment_method, entry.paid_at)
    else:
        caption_key = "entry.overdue" if entry.state is ScheduleEntryState.OVERDUE else "entry.due"
        caption = data.get_text(caption_key, date=data.format_date_with_article(entry.due_date))
    return Row(data.get_text(name_key), data.format_money(entry.amount_cents), caption)


def build_schedule_table(data: EmailData) -> Table:
    rows = [build_schedule_row(data, entry) for entry in data.booking.schedule]
    return Table(rows, data.get_text("title.schedule"))


def build_transfer_list(data: EmailData, instructions: BankTransferInstructions) -> FieldList:
    deadline = format_deadline(instructions.deadline, data.language)
    rows = [
        Row(data.get_text("label.account_holder"), instructions.account_holder),
        Row(data.get_text("label.iban"), iban.format(instructions.iban)),
        Row(data.get_text("label.reference"), instructions.reference),
        Row(data.get_text("label.deadline"), deadline),
    ]
    return FieldList(rows)


def format_next_step(data: EmailData) -> str | None:
    booking = data.booking
    amount = data.format_money(booking.next_due_cents)
    if booking.payment_deadline:
        deadline = format_deadline(booking.payment_deadline, data.language)
        return data.get_text("next.deadline", amount=amount, deadline=deadline)
    if booking.due_date:
        key = "next.overdue" if booking.is_overdue else "next.due"
        due_date = data.format_date_with_article(booking.due_date)
        return data.get_text(key, amount=amount, date=due_date)
    if booking.refund_due_cents:
        return data.get_text("next.refund")
    if booking.remaining_cents:
        return data.get_text("next.fee")
    if booking.cancelled_at is None:
        return data.get_text("next.paid")
    return None if booking.paid_cents else data.get_text("next.book_again")


def build_balance_blocks(data: EmailData) -> list[Block]:
    """Return a table of the non-zero amounts and the next step. Either may be absent."""
    booking = data.booking
    cents_by_label = {
        "label.paid": booking.paid_cents,
        "label.fee": booking.cancellation_fee_cents,
        "label.refunded": booking.refunded_cents,
        "label.remaining": booking.remaining_cents,
        "label.refund_due": booking.refund_due_cents,
    }
    rows = [
        Row(data.get_text(label), data.format_money(cents))
        for label, cents in cents_by_label.items()
        if cents
    ]
    blocks: list[Block] = []
    if rows:
        blocks.append(Table(rows, data.get_text("title.balance")))
    if next_step := format_next_step(data):
        is_urgent = booking.payment_deadline or booking.is_overdue
        blocks.append(Paragraph(next_step, variant="warning" if is_urgent else "body"))
    return blocks
