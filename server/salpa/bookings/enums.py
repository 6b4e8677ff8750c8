"""Enums of the bookings domain."""

from enum import StrEnum, auto


class BookingStatus(StrEnum):
    PENDING_PAYMENT = auto()
    CONFIRMED = auto()
    PAID = auto()
    DOCUMENTS_READY = auto()
    CANCELLED = auto()


class CancellationReason(StrEnum):
    CARD_DECLINED = auto()
    EXPIRED = auto()
    BY_TRAVELLER = auto()
    BY_STAFF = auto()


class ScheduleEntryKind(StrEnum):
    FULL = auto()
    DEPOSIT = auto()
    BALANCE = auto()
    INSTALMENT = auto()


class ScheduleEntryState(StrEnum):
    PAID = auto()
    DUE = auto()
    OVERDUE = auto()
    CANCELLED = auto()


class PaymentMethod(StrEnum):
    CARD = auto()
    TRANSFER = auto()


class PaymentStatus(StrEnum):
    PENDING = auto()
    SUCCEEDED = auto()
    FAILED = auto()


class PaymentFailureReason(StrEnum):
    DECLINED = auto()
    EXPIRED = auto()
    REPLACED = auto()
    BOOKING_CANCELLED = auto()
    REVERSED = auto()


class DocumentKind(StrEnum):
    TRAVEL = auto()
    CONTRACT = auto()


class ActorRole(StrEnum):
    TRAVELLER = auto()
    STAFF = auto()
    GATEWAY = auto()
    SYSTEM = auto()


class BookingAction(StrEnum):
    CREATED = auto()
    CANCELLED = auto()
    FEE_CORRECTED = auto()
    REINSTATED = auto()
    DEADLINE_CHANGED = auto()
    PAYMENT_STARTED = auto()
    PAYMENT_SUCCEEDED = auto()
    PAYMENT_FAILED = auto()
    REFUND_RECORDED = auto()
    NAME_CORRECTED = auto()
    FLIGHTS_CHANGED = auto()
    DOCUMENT_ADDED = auto()
    DOCUMENT_REMOVED = auto()
    ANONYMIZED = auto()
