from datetime import date, timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from salpa.catalogue.field_types import MIN_ADULT_RATE_CENTS
from salpa.core.schemas import MAX_CENTS
from salpa.pricing.plans import PaymentPlan, list_plan_offers, list_unavailable_plans

TODAY = date(2027, 3, 1)

totals = st.integers(min_value=MIN_ADULT_RATE_CENTS, max_value=MAX_CENTS)
day_counts = st.integers(min_value=1, max_value=730)
deterministic_settings = settings(derandomize=True, max_examples=300, deadline=None)


def get_schedules(total_cents, day_count):
    """Return (amount, days from today) pairs by plan."""
    offers = list_plan_offers(total_cents, TODAY, TODAY + timedelta(days=day_count))
    return {
        offer.plan: [(item.amount_cents, (item.due_date - TODAY).days) for item in offer.schedule]
        for offer in offers
    }


def get_restrictions(total_cents, day_count):
    plans = list_unavailable_plans(total_cents, TODAY, TODAY + timedelta(days=day_count))
    return {entry.plan: (entry.reason, entry.threshold) for entry in plans}


@pytest.mark.parametrize(
    ("total_cents", "day_count", "deposit", "instalments"),
    [
        (160_000, 29, None, None),
        (160_000, 30, [(40_000, 0), (120_000, 0)], None),
        (160_001, 60, [(40_100, 0), (119_901, 30)], None),
        (99_999, 61, [(25_000, 0), (74_999, 31)], None),
        (100_000, 61, [(25_000, 0), (75_000, 31)], [(33_334, 0), (33_333, 15), (33_333, 31)]),
        (160_000, 90, [(40_000, 0), (120_000, 60)], [(53_334, 0), (53_333, 30), (53_333, 60)]),
    ],
)
def test_schedules_match_the_plan_table(total_cents, day_count, deposit, instalments):
    schedules = get_schedules(total_cents, day_count)

    assert schedules["full"] == [(total_cents, 0)]
    assert schedules.get("deposit") == deposit
    assert schedules.get("instalments") == instalments


@pytest.mark.parametrize(
    ("day_count", "expected"), [(61, ("total_too_low", 100_000)), (60, ("departure_too_soon", 61))]
)
def test_low_total_is_the_reason_only_when_the_date_allows_instalments(day_count, expected):
    assert get_restrictions(99_999, day_count) == {"instalments": expected}


@deterministic_settings
@given(totals, day_counts)
def test_every_schedule_sums_to_its_total(total_cents, day_count):
    for schedule in get_schedules(total_cents, day_count).values():
        amounts = [amount for amount, _ in schedule]
        assert sum(amounts) == total_cents
        assert min(amounts) > 0


@deterministic_settings
@given(totals, day_counts)
def test_due_dates_ascend_from_today_to_thirty_days_before_departure(total_cents, day_count):
    for plan, schedule in get_schedules(total_cents, day_count).items():
        offsets = [offset for _, offset in schedule]
        assert offsets == sorted(offsets)
        assert (offsets[0], offsets[-1]) == (0, 0 if plan == "full" else day_count - 30)


@deterministic_settings
@given(totals, day_counts)
def test_each_plan_is_either_offered_or_explained(total_cents, day_count):
    plans = [*get_schedules(total_cents, day_count), *get_restrictions(total_cents, day_count)]

    assert sorted(plans) == sorted(PaymentPlan)


@deterministic_settings
@given(totals)
def test_deposit_is_a_quarter_rounded_up_to_the_euro(total_cents):
    deposit_cents, _ = get_schedules(total_cents, 45)["deposit"][0]

    assert deposit_cents % 100 == 0
    assert (deposit_cents - 100) * 4 < total_cents <= deposit_cents * 4
