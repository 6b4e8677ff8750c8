"""The content of each email about a booking."""

from collections.abc import Sequence
from datetime import datetime

from salpa.bookings.emails import payment_blocks, trip_blocks
from salpa.bookings.emails.data import EmailData
from salpa.bookings.enums import CancellationReason, PaymentMethod, ScheduleEntryState
from salpa.bookings.schemas import BankTransferInstructions, BookingScheduleEntry
from salpa.catalogue.schemas import TermsDetail
from salpa.notifications.content import Block, EmailContent, Highlight, Paragraph


def build_message(
    data: EmailData, message_key: str, blocks: Sequence[Block] = (), **values: str
) -> EmailContent:
    """Combine the heading of `message_key`, its introduction with `values`, and `blocks`."""
    heading = data.get_text(f"{message_key}.heading")
    introduction = Paragraph(data.get_text(f"{message_key}.introduction", **values))
    return EmailContent(
        subject=f"{heading} · {data.booking.code}",
        heading=heading,
        blocks=[introduction, *blocks],
        header=trip_blocks.build_header(data),
    )


def build_balance_message(
    data: EmailData, message_key: str, blocks: Sequence[Block] = (), **values: str
) -> EmailContent:
    balance_blocks = payment_blocks.build_balance_blocks(data)
    return build_message(data, message_key, [*blocks, *balance_blocks], **values)


def build_transfer_request(data: EmailData, instructions: BankTransferInstructions) -> EmailContent:
    blocks: list[Block] = [
        Highlight(data.format_money(instructions.amount_cents), data.get_text("label.amount")),
        payment_blocks.build_transfer_list(data, instructions),
    ]
    if instructions.requires_instant_transfer:
        blocks.insert(0, Paragraph(data.get_text("transfer.instant"), variant="warning"))
    if data.booking.payment_deadline:
        blocks.append(Paragraph(data.get_text("transfer.expiry"), variant="warning"))
    return build_message(data, "transfer", blocks)


def build_confirmation(data: EmailData, terms: TermsDetail) -> EmailContent:
    """Build the confirmation, which is also the receipt of the payment that confirmed."""
    blocks = [
        trip_blocks.build_flight_list(data),
        trip_blocks.build_stay_list(data),
        payment_blocks.build_price_table(data),
        payment_blocks.build_schedule_table(data),
        *payment_blocks.build_balance_blocks(data),
        *trip_blocks.build_terms_paragraphs(data, terms),
    ]
    return build_message(data, "confirmation", blocks)


def build_receipt(
    data: EmailData, amount_cents: int, method: PaymentMethod, paid_at: datetime
) -> EmailContent:
    # Money that only covers a cancellation fee was expected, so it gets the ordinary receipt.
    is_late = data.booking.cancelled_at and data.booking.refund_due_cents
    caption = payment_blocks.format_payment_caption(data, method, paid_at)
    highlight = Highlight(data.format_money(amount_cents), caption=caption)
    return build_balance_message(data, "late_receipt" if is_late else "receipt", [highlight])


def build_due_notice(data: EmailData, entry: BookingScheduleEntry) -> EmailContent:
    row = payment_blocks.build_schedule_row(data, entry)
    blocks: list[Block] = [
        Highlight(data.format_money(entry.remaining_cents), row.label, row.caption),
        Paragraph(data.get_text("due_notice.transfer_sent")),
    ]
    is_overdue = entry.state is ScheduleEntryState.OVERDUE
    return build_message(data, "overdue" if is_overdue else "reminder", blocks)


def build_cancellation_notice(data: EmailData, reason: CancellationReason) -> EmailContent:
    return build_balance_message(data, "cancellation", reason=data.get_text(f"reason.{reason}"))


def build_fee_correction_notice(data: EmailData) -> EmailContent:
    fee = data.format_money(data.booking.cancellation_fee_cents)
    return build_balance_message(data, "fee_correction", amount=fee)


def build_reinstatement_notice(data: EmailData) -> EmailContent:
    return build_balance_message(data, "reinstatement")


def build_reversal_notice(data: EmailData, amount_cents: int) -> EmailContent:
    return build_balance_message(data, "reversal", amount=data.format_money(amount_cents))


def build_refund_notice(data: EmailData, amount_cents: int) -> EmailContent:
    return build_balance_message(data, "refund", [Highlight(data.format_money(amount_cents))])


def build_flight_change_notice(data: EmailData) -> EmailContent:
    return build_message(data, "flight_change", [trip_blocks.build_flight_list(data)])


def build_document_notice(data: EmailData, document_name: str) -> EmailContent:
    return build_message(data, "document", document=document_name)
