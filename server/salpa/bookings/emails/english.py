"""The English text of the booking emails."""

TEXTS = {
    "transfer.heading": "Bank transfer instructions",
    "transfer.introduction": (
        "Use only the code below as the reference: we need it to recognise your payment."
    ),
    "transfer.instant": "Your departure is close: please send an instant transfer.",
    "transfer.expiry": "If the transfer does not arrive in time, the booking will be cancelled.",
    "confirmation.heading": "Booking confirmed",
    "confirmation.introduction": (
        "We have received your payment: you’re off! Keep this email as your confirmation and "
        "receipt."
    ),
    "receipt.heading": "Payment received",
    "receipt.introduction": "Thank you! Keep this email as your receipt.",
    "late_receipt.heading": "Payment received after cancellation",
    "late_receipt.introduction": (
        "Your payment arrived after the booking was cancelled. Still want to travel? Write to us: "
        "if there is room, we will reinstate it."
    ),
    "reminder.heading": "Payment due soon",
    "reminder.introduction": (
        "Nothing is charged automatically: you can pay in the app, by card or bank transfer."
    ),
    "overdue.heading": "Payment overdue",
    "overdue.introduction": (
        "We have not received this amount yet. Your booking is still valid: pay in the app as soon "
        "as you can, or write to us if you need more time."
    ),
    "due_notice.transfer_sent": (
        "If you have already sent a transfer, don’t pay again: we will record it when it arrives."
    ),
    "cancellation.heading": "Booking cancelled",
    "cancellation.introduction": "Your booking was cancelled {reason}.",
    "reason.card_declined": "because the card payment was declined",
    "reason.expired": "because the amount due did not arrive in time",
    "reason.by_traveller": "at your request",
    "reason.by_staff": "by our support team",
    "fee_correction.heading": "Cancellation fee updated",
    "fee_correction.introduction": "We have corrected your cancellation fee: it is now {amount}.",
    "reinstatement.heading": "Booking reinstated",
    "reinstatement.introduction": "We have reinstated your booking, at the same price.",
    "reversal.heading": "Payment correction",
    "reversal.introduction": (
        "We recorded a transfer of {amount} by mistake and have reversed the entry. We are sorry "
        "for the confusion."
    ),
    "refund.heading": "Refund sent",
    "refund.introduction": "Your refund is on its way. It may take a few days to reach you.",
    "flight_change.heading": "Your flights have changed",
    "flight_change.introduction": (
        "Here are your updated flights. The price of your holiday stays the same."
    ),
    "document.heading": "You have a new document",
    "document.introduction": (
        "“{document}” is in your booking in the app. Once downloaded, it opens offline too."
    ),
    "next.deadline": "To confirm the booking, pay {amount} in the app by {deadline}.",
    "next.due": "Next payment: {amount} by {date}. You can pay in the app.",
    "next.overdue": "{amount} was due on {date}: pay in the app as soon as you can.",
    "next.refund": "We will write to you as soon as we have sent the refund.",
    "next.fee": "Write to support to arrange payment of the fee.",
    "next.book_again": "If you still want to travel, you can book again in the app.",
    "next.paid": "Your holiday is paid in full.",
    "header.text": "{dates}\nBooking {code}",
    "title.stay": "Your stay",
    "title.flights": "Flights (local times)",
    "title.price": "Price",
    "title.schedule": "Payment plan",
    "title.balance": "Payment summary",
    "label.property": "Property",
    "label.room": "Room",
    "label.board": "Board",
    "label.transfers": "Transfers",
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
    "label.deadline": "Must arrive by",
    "stay.transfers_included": "Included, to and from the airport",
    "flight.out": "Outbound",
    "flight.back": "Return",
    "flight.direct": "Direct",
    "flight.one_stop": "1 stop",
    "flight.stops": "{count} stops",
    "rate.adult": "Adult rate",
    "rate.child": "Child rate",
    "rate.infant": "Infant rate",
    "board.RO": "Room only",
    "board.BB": "Bed and breakfast",
    "board.HB": "Half board",
    "board.FB": "Full board",
    "board.AI": "All inclusive",
    "entry.full": "Single payment",
    "entry.deposit": "Deposit",
    "entry.balance": "Balance",
    "entry.instalment_1": "First instalment",
    "entry.instalment_2": "Second instalment",
    "entry.instalment_3": "Third instalment",
    "entry.due": "By {date}",
    "entry.overdue": "Was due on {date}",
    "entry.paid_by_card": "Paid by card on {date}",
    "entry.paid_by_transfer": "Transfer received on {date}",
    "terms.accepted": "Booking terms",
    "terms.version": "Below are the terms that you accepted (version {version}).",
    "terms.payment_conditions": "Payment conditions",
    "terms.cancellation_fees": "Cancellation fees",
    "terms.package_travel_rights": "Your package travel rights",
    "terms.organiser_contacts": "Organiser’s contacts",
    "terms.entry_requirements": "Entry requirements",
}
