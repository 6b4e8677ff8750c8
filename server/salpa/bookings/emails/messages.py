"""The content of each email about a booking."""

from collections.abc import Sequence
from typing import Literal

from stdnum import iban

from salpa.bookings.emails import sections
from salpa.bookings.emails.delivery import EmailData
from salpa.bookings.enums import CancellationReason
from salpa.bookings.models import Payment
from salpa.bookings.schemas import BankTransferInstructions, BookingScheduleEntry
from salpa.notifications.content import Block, EmailContent, Paragraph, Table
from salpa.notifications.formatting import format_instant


def build_message(
    data: EmailData, name: str, blocks: Sequence[Block], **values: str
) -> EmailContent:
    """Combine the heading and the opening of the message `name`, the booking, and `blocks`."""
    booking = data.booking
    heading = data.get_text(f"{name}.heading")
    opening = Paragraph(data.get_text(f"{name}.opening", **values))
    summary = Paragraph(
        f"{booking.property.name} · {data.format_date(booking.date)}",
        data.get_text("title.booking", code=booking.code),
    )
    return EmailContent(f"{heading} · {booking.code}", heading, [opening, summary, *blocks])


def build_balance_message(data: EmailData, name: str, **values: str) -> EmailContent:
    blocks = [*sections.build_balance_blocks(data), *sections.build_next_step(data)]
    return build_message(data, name, blocks, **values)


def build_transfer_request(data: EmailData, instructions: BankTransferInstructions) -> EmailContent:
    values = {
        "account_holder": instructions.account_holder,
        "iban": iban.format(instructions.iban),
        "amount": data.format_money(instructions.amount_cents),
        "reference": instructions.reference,
        "deadline": format_instant(instructions.deadline, data.language),
    }
    blocks: list[Block] = [Table(sections.build_labelled_rows(data, values))]
    if instructions.requires_instant_transfer:
        blocks.append(Paragraph(data.get_text("transfer.instant")))
    if data.booking.payment_deadline:
        blocks.append(Paragraph(data.get_text("transfer.expiry")))
    return build_message(data, "transfer", blocks)


def build_confirmation(data: EmailData) -> EmailContent:
    """Build the confirmation, which is also the receipt of the payment that confirmed."""
    blocks = [
        sections.build_stay_table(data),
        sections.build_flight_table(data),
        sections.build_price_table(data),
        sections.build_schedule_table(data),
        *sections.build_balance_blocks(data),
        *sections.build_next_step(data),
        *sections.build_terms_blocks(data),
    ]
    return build_message(data, "confirmation", blocks)


def build_receipt(data: EmailData, payment: Payment) -> EmailContent:
    return build_balance_message(
        data,
        "late_receipt" if data.booking.cancelled_at else "receipt",
        amount=data.format_money(payment.amount_cents),
        method=data.get_text(f"method.{payment.method}"),
    )


def build_due_notice(
    data: EmailData, name: Literal["reminder", "overdue"], entry: BookingScheduleEntry
) -> EmailContent:
    amount, due_date = data.format_money(entry.remaining_cents), data.format_date(entry.due_date)
    blocks = sections.build_balance_blocks(data)
    return build_message(data, name, blocks, amount=amount, date=due_date)


def build_cancellation_notice(data: EmailData, reason: CancellationReason) -> EmailContent:
    return build_balance_message(data, "cancellation", reason=data.get_text(f"reason.{reason}"))


def build_reinstatement_notice(data: EmailData) -> EmailContent:
    return build_balance_message(data, "reinstatement")


def build_reversal_notice(data: EmailData, amount_cents: int) -> EmailContent:
    return build_balance_message(data, "reversal", amount=data.format_money(amount_cents))


def build_refund_notice(data: EmailData, amount_cents: int) -> EmailContent:
    return build_balance_message(data, "refund", amount=data.format_money(amount_cents))


def build_flight_change_notice(data: EmailData) -> EmailContent:
    return build_message(data, "flight_change", [sections.build_flight_table(data)])


def build_document_notice(data: EmailData, document_name: str) -> EmailContent:
    return build_message(data, "document", [], document=document_name)
