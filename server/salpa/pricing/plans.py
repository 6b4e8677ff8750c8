"""The payment plans that a total and a departure date allow, and their schedules."""

from datetime import date, timedelta
from enum import StrEnum, auto

from salpa.core.schemas import ResponseSchema, Schema
from salpa.pricing.totals import divide_rounding_up

CENTS_PER_EURO = 100
DEPOSIT_PERCENT = 25
BALANCE_DAYS_BEFORE_DEPARTURE = 30
INSTALMENT_COUNT = 3
INSTALMENTS_MIN_TOTAL_CENTS = 100_000
INSTALMENTS_MIN_DAYS_TO_DEPARTURE = 61


class PaymentPlan(StrEnum):
    FULL = auto()
    DEPOSIT = auto()
    INSTALMENTS = auto()


class PlanUnavailableReason(StrEnum):
    DEPARTURE_TOO_SOON = auto()
    TOTAL_TOO_LOW = auto()


MIN_DAYS_TO_DEPARTURE_BY_PLAN = {
    PaymentPlan.DEPOSIT: BALANCE_DAYS_BEFORE_DEPARTURE,
    PaymentPlan.INSTALMENTS: INSTALMENTS_MIN_DAYS_TO_DEPARTURE,
}


class ScheduleEntry(Schema):
    amount_cents: int
    due_date: date


class PlanOffer(ResponseSchema):
    plan: PaymentPlan
    schedule: list[ScheduleEntry]


class UnavailablePlan(ResponseSchema):
    plan: PaymentPlan
    reason: PlanUnavailableReason
    threshold: int
    """The inclusive minimum: days for `departure_too_soon`, cents for `total_too_low`."""


def list_unavailable_plans(
    total_cents: int, today: date, departure_date: date
) -> list[UnavailablePlan]:
    """Return the plans that are not offered. A date that is too near outranks a low total."""
    restrictions = {
        plan: (PlanUnavailableReason.DEPARTURE_TOO_SOON, min_day_count)
        for plan, min_day_count in MIN_DAYS_TO_DEPARTURE_BY_PLAN.items()
        if (departure_date - today).days < min_day_count
    }
    if total_cents < INSTALMENTS_MIN_TOTAL_CENTS:
        restrictions.setdefault(
            PaymentPlan.INSTALMENTS,
            (PlanUnavailableReason.TOTAL_TOO_LOW, INSTALMENTS_MIN_TOTAL_CENTS),
        )
    return [
        UnavailablePlan(plan=plan, reason=reason, threshold=threshold)
        for plan, (reason, threshold) in restrictions.items()
    ]


def build_deposit_schedule(total_cents: int, today: date, last_date: date) -> list[ScheduleEntry]:
    deposit_euros = divide_rounding_up(total_cents * DEPOSIT_PERCENT, 100 * CENTS_PER_EURO)
    deposit_cents = deposit_euros * CENTS_PER_EURO
    return [
        ScheduleEntry(amount_cents=deposit_cents, due_date=today),
        ScheduleEntry(amount_cents=total_cents - deposit_cents, due_date=last_date),
    ]


def build_instalment_schedule(
    total_cents: int, today: date, last_date: date
) -> list[ScheduleEntry]:
    instalment_cents, remainder_cents = divmod(total_cents, INSTALMENT_COUNT)
    halfway_date = today + timedelta(days=(last_date - today).days // 2)
    return [
        ScheduleEntry(amount_cents=instalment_cents + remainder_cents, due_date=today),
        ScheduleEntry(amount_cents=instalment_cents, due_date=halfway_date),
        ScheduleEntry(amount_cents=instalment_cents, due_date=last_date),
    ]


def build_schedule(
    plan: PaymentPlan, total_cents: int, today: date, departure_date: date
) -> list[ScheduleEntry]:
    last_date = departure_date - timedelta(days=BALANCE_DAYS_BEFORE_DEPARTURE)
    match plan:
        case PaymentPlan.FULL:
            return [ScheduleEntry(amount_cents=total_cents, due_date=today)]
        case PaymentPlan.DEPOSIT:
            return build_deposit_schedule(total_cents, today, last_date)
        case PaymentPlan.INSTALMENTS:
            return build_instalment_schedule(total_cents, today, last_date)


def list_plan_offers(total_cents: int, today: date, departure_date: date) -> list[PlanOffer]:
    excluded_plans = {
        entry.plan for entry in list_unavailable_plans(total_cents, today, departure_date)
    }
    return [
        PlanOffer(plan=plan, schedule=build_schedule(plan, total_cents, today, departure_date))
        for plan in PaymentPlan
        if plan not in excluded_plans
    ]
