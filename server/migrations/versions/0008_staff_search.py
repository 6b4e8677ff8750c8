"""Store the travellers' folded names, and index the staff lists of bookings and transfers."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"

# The SQL equivalent of bookings.name_search.fold_traveller_names.
FILL_FOLDED_NAMES = """
    UPDATE bookings SET folded_names = (
        SELECT left(string_agg(folded_name, ' '), 600)
        FROM jsonb_array_elements(travellers) AS traveller,
             unnest(ARRAY[traveller ->> 'first_name', traveller ->> 'last_name']) AS name,
             lower(regexp_replace(normalize(name, NFD), '[\u0300-\u036f''’ -]', '', 'g'))
                 AS folded_name
    )
    WHERE travellers <> '[]'
"""


def upgrade() -> None:
    op.add_column("bookings", sa.Column("folded_names", sa.Text, nullable=False, server_default=""))
    op.execute(FILL_FOLDED_NAMES)
    op.drop_index("ix_bookings_created_at")
    op.create_index(
        "ix_bookings_created_at_id",
        "bookings",
        ["created_at", "id"],
        postgresql_include=["status", "next_due_date", "has_refund_due", "folded_names"],
    )
    op.create_index(
        "ix_payments_method_created_at_id",
        "payments",
        ["method", "created_at", "id"],
        postgresql_include=["status", "booking_id"],
    )


def downgrade() -> None:
    op.drop_index("ix_payments_method_created_at_id")
    op.drop_index("ix_bookings_created_at_id")
    op.create_index("ix_bookings_created_at", "bookings", ["created_at"])
    op.drop_column("bookings", "folded_names")
