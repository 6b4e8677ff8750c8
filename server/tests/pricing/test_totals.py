from sqlalchemy import literal, select

from salpa.pricing.totals import RateCounts, UnitPrices, compute_total_cents

COUNTS = (2, 1, 1)
PRICES = (80_000, 40_000, 9_000, 7_000, 14_000)


def test_total_of_integers_includes_every_compulsory_supplement():
    assert compute_total_cents(RateCounts(*COUNTS), UnitPrices(*PRICES)) == 244_000


async def test_total_of_sql_expressions_evaluates_to_the_same_amount(session):
    total = compute_total_cents(
        RateCounts(*map(literal, COUNTS)), UnitPrices(*map(literal, PRICES))
    )

    assert await session.scalar(select(total)) == 244_000
