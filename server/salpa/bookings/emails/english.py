"""The English text of the booking emails."""

TEXTS = {
    "transfer.heading": "Bank transfer instructions",
    "transfer.opening": (
        "Here are the details for your transfer. Copy the reference exactly: we need it to "
        "recognise your payment."
    ),
    "transfer.instant": "Your departure is close: please send an instant transfer.",
    "transfer.expiry": "If the transfer does not arrive by the deadline, the booking is cancelled.",
    "confirmation.heading": "Booking confirmed",
    "confirmation.opening": (
        "We have received your payment: you’re off! Keep this email as your confirmation and "
        "receipt."
    ),
    "receipt.heading": "Payment received",
    "receipt.opening": "We have received {amount} {method}. Thank you!",
    "late_receipt.heading": "Payment received after cancellation",
    "late_receipt.opening": (
        "We have received {amount} {method}, but the booking was already cancelled. If you still "
        "want to travel, write to us: we will reinstate it if there is room."
    ),
    "reminder.heading": "Payment due soon",
    "reminder.opening": (
        "A payment of {amount} is due by {date}. Nothing is charged automatically: you can pay in"
        " the app, by card or bank transfer."
    ),
    "overdue.heading": "Payment overdue",
    "overdue.opening": (
        "We have not yet received {amount}, which was due by {date}. Your booking is still valid:"
        " pay in the app as soon as you can, or write to us."
    ),
    "cancellation.heading": "Booking cancelled",
    "cancellation.opening": "Your booking was cancelled {reason}.",
    "reason.card_declined": "because the card payment was declined",
    "reason.expired": "because the first amount did not arrive in time",
    "reason.by_traveller": "at your request",
    "reason.by_staff": "by our support team",
    "reinstatement.heading": "Booking reinstated",
    "reinstatement.opening": "We have reinstated your booking, at the same price.",
    "reversal.heading": "Payment correction",
    "reversal.opening": (
        "We recorded a transfer of {amount} by mistake and have reversed the entry. We are sorry "
        "for the confusion."
    ),
    "refund.heading": "Refund sent",
    "refund.opening": "We have refunded {amount}. It may take a few days to reach you.",
    "flight_change.heading": "Your flights have changed",
    "flight_change.opening": (
        "Here are your updated flights. The price of your holiday stays the same."
    ),
    "document.heading": "A document is ready",
    "document.opening": (
        "“{document}” is now in your booking. Open the app before you leave, and you will have it"
        " offline too."
    ),
    "next.deadline": "To confirm the booking, {amount} must arrive by {deadline}.",
    "next.due": "Next payment: {amount}, due by {date}. You can pay in the app.",
    "next.refund": "We will write to you as soon as we have sent the refund.",
    "title.booking": "Booking {code}",
    "title.stay": "Your stay",
    "title.flights": "Flights (local times)",
    "title.price": "Price",
    "title.schedule": "Payment plan",
    "title.balance": "Payment summary",
    "label.property": "Property",
    "label.address": "Address",
    "label.dates": "Dates",
    "label.room": "Room",
    "label.board": "Board",
    "label.travellers": "Travellers",
    "label.total": "Total, taxes included",
    "label.paid": "Paid",
    "label.fee": "Cancellation fee",
    "label.refunded": "Refunded",
    "label.remaining": "Left to pay",
    "label.refund_due": "Refund due",
    "label.account_holder": "Account holder",
    "label.iban": "IBAN",
    "label.amount": "Amount",
    "label.reference": "Reference",
    "label.deadline": "Deadline",
    "flight.out": "Outbound",
    "flight.back": "Return",
    "rate.adult": "Adult rate",
    "rate.child": "Child rate",
    "rate.infant": "Infant rate",
    "board.RO": "Room only",
    "board.BB": "Bed and breakfast",
    "board.HB": "Half board",
    "board.FB": "Full board",
    "board.AI": "All inclusive",
    "method.card": "by card",
    "method.transfer": "by bank transfer",
    "entry.full": "Full payment",
    "entry.deposit": "Deposit",
    "entry.balance": "Balance",
    "entry.instalment": "Instalment",
    "entry.due": "due by {date}",
    "entry.paid_by_card": "paid by card on {date}",
    "entry.paid_by_transfer": "paid by bank transfer on {date}",
    "terms.accepted": "These are the terms that you accepted (version {version}).",
    "terms.payment_conditions": "Payment conditions",
    "terms.cancellation_fees": "Cancellation fees",
    "terms.package_travel_rights": "Your package travel rights",
    "terms.organiser_contacts": "Organiser’s contacts",
    "terms.entry_requirements": "Entry requirements",
}
