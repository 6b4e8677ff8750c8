"""Random sequences of operations, checked against what the bank and the provider really hold."""

import asyncio
from collections import Counter
from datetime import timedelta
from itertools import count
from types import SimpleNamespace

from hypothesis import HealthCheck, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    multiple,
    rule,
    run_state_machine_as_test,
)

from salpa.integrations.payment_gateway import CardSessionStatus
from tests.fixtures.application import NOW
from tests.fixtures.catalogue import DEPARTURE_DATE, build_batch, build_departure_input, build_room
from tests.fixtures.payments import get_body

PLANS = st.sampled_from(["full", "deposit", "instalments"])
AMOUNT_FIELDS = st.sampled_from(["nextDueCents", "remainingCents"])
CARD_OUTCOMES = st.sampled_from(
    [CardSessionStatus.SUCCEEDED, CardSessionStatus.DECLINED, CardSessionStatus.OPEN]
)


class BookingMachine(RuleBasedStateMachine):
    bookings = Bundle("bookings")

    def __init__(self, fixtures, loop, departure_date):
        super().__init__()
        self.fixtures = fixtures
        self.loop = loop
        self.departure_date = departure_date
        self.transferred_cents = Counter()
        self.refunded_cents = Counter()
        self.has_lost_callback = False
        fixtures.clock.set_now(NOW)
        [self.departure_id] = get_body(self.publish_departure(2, 80_000))["departureIds"]

    def run_coroutine(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    def send_request(self, coroutine):
        response = self.run_coroutine(coroutine)
        assert not response.is_server_error, response.text
        return response

    def list_staff_items(self, path, **filters):
        request = self.fixtures.staff_client.get(path, params=filters)
        return get_body(self.send_request(request))["items"]

    def get_departure(self):
        day = str(self.departure_date)
        return self.list_staff_items("/staff/departures", dateFrom=day, dateTo=day)[0]

    def publish_departure(self, allotment, adult_cents):
        rooms = [build_room(allotment=allotment)]
        item = build_departure_input(self.departure_date, rooms=rooms, adult_cents=adult_cents)
        request = self.fixtures.staff_client.put("/staff/departures", json=build_batch(item))
        return self.send_request(request)

    def post_payment(self, booking, method, amount_field):
        amount_cents = self.run_coroutine(booking.get_detail())[amount_field]
        return self.send_request(booking.post_payment(method, amount_cents))

    def refund_half_of_amount_due(self, booking):
        if amount_cents := self.run_coroutine(booking.get_detail())["refundDueCents"] // 2:
            get_body(self.send_request(booking.record_refund(amount_cents)))
            self.refunded_cents[booking.code] += amount_cents

    @initialize(target=bookings, plan=PLANS)
    def book_first_room(self, plan):
        return self.book_room(plan)

    @rule(target=bookings, plan=PLANS)
    def book_room(self, plan):
        [room] = self.get_departure()["rooms"]
        if room["soldCount"] == room["allotment"]:
            return multiple()
        client = self.run_coroutine(self.fixtures.create_user_client())
        return self.run_coroutine(
            self.fixtures.create_booking(client, self.departure_id, plan=plan)
        )

    @rule(
        booking=bookings,
        amount_field=AMOUNT_FIELDS,
        outcome=CARD_OUTCOMES,
        callback_count=st.integers(0, 2),
    )
    def pay_by_card(self, booking, amount_field, outcome, callback_count):
        response = self.post_payment(booking, "card", amount_field)
        if response.is_success:
            state = booking.finish_card_session(response.json(), outcome)
            self.has_lost_callback |= callback_count == 0
            for _ in range(callback_count):
                self.run_coroutine(booking.card_provider.send_callback(state))

    @rule(booking=bookings, amount_field=AMOUNT_FIELDS)
    def request_transfer(self, booking, amount_field):
        self.post_payment(booking, "transfer", amount_field)

    @rule(
        booking=bookings,
        amount_cents=st.sampled_from([1, 40_000, 53_334, 200_000]),
        is_reversed=st.booleans(),
    )
    def confirm_transfer_twice(self, booking, amount_cents, is_reversed):
        transfer = get_body(self.send_request(booking.confirm_transfer(amount_cents)))
        self.send_request(booking.confirm_transfer(amount_cents, transfer["bankTransactionId"]))
        if is_reversed:
            self.send_request(booking.reverse_transfer(transfer))
        else:
            self.transferred_cents[booking.code] += amount_cents
            self.refund_half_of_amount_due(booking)

    @rule(booking=bookings)
    def cancel_as_traveller(self, booking):
        self.send_request(booking.cancel_as_traveller())

    @rule(booking=bookings, fee_cents=st.sampled_from([0, 30_000]))
    def cancel_as_staff(self, booking, fee_cents):
        self.send_request(booking.cancel_as_staff(fee_cents))
        self.refund_half_of_amount_due(booking)

    @rule(booking=bookings)
    def reinstate_booking(self, booking):
        self.send_request(booking.reinstate_booking())

    @rule(minutes=st.sampled_from([1, 31, 49 * 60]))
    def run_jobs(self, minutes):
        self.run_coroutine(self.fixtures.run_jobs_after(minutes=minutes))
        self.has_lost_callback = False

    @rule(allotment=st.integers(0, 4), adult_cents=st.sampled_from([80_000, 91_001]))
    def republish_departure(self, allotment, adult_cents):
        self.publish_departure(allotment, adult_cents)

    @invariant()
    def check_inventory_and_money(self):
        details = self.list_staff_items("/staff/bookings", departureId=self.departure_id)
        active_count = sum(detail["status"] != "cancelled" for detail in details)
        departure = self.get_departure()
        [room] = departure["rooms"]
        assert active_count == room["soldCount"] <= room["allotment"]
        assert departure["soldSeatCount"] == 2 * active_count
        for detail in details:
            self.check_received_money(detail)
            self.check_balance(detail)

    def check_received_money(self, detail):
        provider = self.fixtures.card_provider
        states = [
            provider.get_state(session_id)
            for session_id, session in provider.sessions.items()
            if session.creation.booking_code == detail["code"]
        ]
        captured_cents = sum(state.captured_cents for state in states)
        received_cents = captured_cents + self.transferred_cents[detail["code"]]
        assert sum(state.status is CardSessionStatus.OPEN for state in states) <= 1
        assert captured_cents - detail["refundedCents"] <= detail["totalCents"]
        assert detail["paidCents"] <= received_cents
        assert detail["paidCents"] == received_cents or self.has_lost_callback

    def check_balance(self, detail):
        is_cancelled = detail["status"] == "cancelled"
        owed_cents = detail["cancellationFeeCents" if is_cancelled else "totalCents"]
        held_cents = detail["paidCents"] - self.refunded_cents[detail["code"]]
        assert held_cents + detail["remainingCents"] - detail["refundDueCents"] == owed_cents


async def test_random_operations_keep_inventory_and_money_balanced(
    clock, staff_client, card_provider, create_user_client, create_booking, run_jobs_after
):
    fixtures = SimpleNamespace(
        clock=clock,
        staff_client=staff_client,
        card_provider=card_provider,
        create_user_client=create_user_client,
        create_booking=create_booking,
        run_jobs_after=run_jobs_after,
    )
    loop = asyncio.get_running_loop()
    day_offsets = count(1)

    @seed(20270301)
    def create_machine():
        """Give each example a departure of its own, since the examples share the database."""
        return BookingMachine(fixtures, loop, DEPARTURE_DATE + timedelta(days=next(day_offsets)))

    limits = settings(
        max_examples=12,
        stateful_step_count=20,
        deadline=None,
        database=None,
        suppress_health_check=[HealthCheck.too_slow],
    )
    # Hypothesis is synchronous, so it runs in a thread and sends its requests to this loop.
    await asyncio.to_thread(run_state_machine_as_test, create_machine, settings=limits)
