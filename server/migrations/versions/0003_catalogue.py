"""Create the catalogue tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


SEARCH_COLUMNS = (
    "id",
    "property_key",
    "date",
    "nights",
    "airport_iata",
    "adult_cents",
    "child_cents",
    "infant_cents",
    "available_seat_count",
    "room_supplement_cents_by_party_size",
    "supplement_cents_by_board",
    "tags",
)


def create_search_index(name: str, key_columns: list[str], predicate: str = "is_bookable") -> None:
    op.create_index(
        f"ix_departures_search_{name}",
        "departures",
        key_columns,
        postgresql_include=[column for column in SEARCH_COLUMNS if column not in key_columns],
        postgresql_where=sa.text(predicate),
    )


def upgrade() -> None:
    op.create_table(
        "airports",
        sa.Column("iata", sa.Text(), nullable=False),
        sa.Column("name", postgresql.JSONB(), nullable=False),
        sa.Column("short_name", postgresql.JSONB(), nullable=False),
        sa.Column("city", postgresql.JSONB(), nullable=False),
        sa.Column("aliases", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("is_origin", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("iata"),
    )
    op.create_table(
        "pictures", sa.Column("id", sa.Text(), nullable=False), sa.PrimaryKeyConstraint("id")
    )
    op.create_table(
        "terms",
        sa.Column("version", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("payment_conditions", postgresql.JSONB(), nullable=False),
        sa.Column("cancellation_fees", postgresql.JSONB(), nullable=False),
        sa.Column("package_travel_rights", postgresql.JSONB(), nullable=False),
        sa.Column("organiser_contacts", postgresql.JSONB(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("version"),
    )
    op.create_table(
        "destinations",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("level", sa.String(40), nullable=False),
        sa.Column("parent_id", sa.Text(), nullable=True),
        sa.Column("region", sa.String(40), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("name", postgresql.JSONB(), nullable=False),
        sa.Column("aliases", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("introduction", postgresql.JSONB(), nullable=False),
        sa.Column("entry_requirements", postgresql.JSONB(), nullable=True),
        sa.Column("picture_id", sa.Text(), nullable=True),
        sa.Column("latitude", sa.Double(), nullable=False),
        sa.Column("longitude", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(["parent_id"], ["destinations.id"]),
        sa.ForeignKeyConstraint(["picture_id"], ["pictures.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "properties",
        sa.Column("key", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("locality_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("rating", sa.Double(), nullable=False),
        sa.Column("review_count", sa.Integer(), nullable=False),
        sa.Column("area", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("latitude", sa.Double(), nullable=False),
        sa.Column("longitude", sa.Double(), nullable=False),
        sa.Column("italian_resort", sa.Boolean(), nullable=False),
        sa.Column("is_seaside", sa.Boolean(), nullable=False),
        sa.Column("amenities", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("description", postgresql.JSONB(), nullable=False),
        sa.Column("beach", postgresql.JSONB(), nullable=True),
        sa.Column("pools", postgresql.JSONB(), nullable=True),
        sa.Column("restaurants", postgresql.JSONB(), nullable=True),
        sa.Column("included_services", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(["locality_id"], ["destinations.id"]),
        sa.PrimaryKeyConstraint("key"),
        sa.UniqueConstraint("id"),
    )
    op.create_index(op.f("ix_properties_locality_id"), "properties", ["locality_id"], unique=False)
    op.create_index(
        op.f("ix_properties_rating"),
        "properties",
        ["rating"],
        postgresql_include=["key", "stars", "amenities", "italian_resort", "is_seaside"],
    )
    op.create_table(
        "departures",
        sa.Column("id", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("property_key", sa.Integer(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("nights", sa.SmallInteger(), nullable=False),
        sa.Column("airport_iata", sa.Text(), nullable=False),
        sa.Column("arrival_airport_iata", sa.Text(), nullable=False),
        sa.Column("adult_cents", sa.Integer(), nullable=False),
        sa.Column("child_cents", sa.Integer(), nullable=False),
        sa.Column("infant_cents", sa.Integer(), nullable=False),
        sa.Column("supplement_cents_by_board", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("seat_allotment", sa.Integer(), nullable=False),
        sa.Column("sold_seat_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "available_seat_count",
            sa.Integer(),
            sa.Computed("seat_allotment - sold_seat_count", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "room_supplement_cents_by_party_size", postgresql.ARRAY(sa.Integer()), nullable=True
        ),
        sa.Column("room_code_by_party_size", postgresql.ARRAY(sa.Text()), nullable=True),
        sa.Column("tags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("withdrawal_reason", sa.Text(), nullable=True),
        sa.Column(
            "is_bookable",
            sa.Boolean(),
            sa.Computed(
                "withdrawal_reason IS NULL AND sold_seat_count < seat_allotment"
                " AND room_code_by_party_size IS NOT NULL",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("flights", postgresql.JSONB(), nullable=False),
        sa.CheckConstraint(
            "sold_seat_count BETWEEN 0 AND seat_allotment",
            name=op.f("ck_departures_sold_seat_count"),
        ),
        sa.ForeignKeyConstraint(["airport_iata"], ["airports.iata"]),
        sa.ForeignKeyConstraint(["arrival_airport_iata"], ["airports.iata"]),
        sa.ForeignKeyConstraint(["property_key"], ["properties.key"]),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("date", "airport_iata", "nights", "property_key"),
    )
    create_search_index("by_nights", ["nights", "airport_iata", "date", "adult_cents"])
    create_search_index("by_property", ["property_key", "nights", "airport_iata", "date"])
    create_search_index("by_rate", ["property_key", "adult_cents"])
    create_search_index("by_date", ["date", "adult_cents"])
    create_search_index("tagged", ["adult_cents"], "is_bookable AND tags <> '{}'")
    op.create_table(
        "extras",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("property_id", sa.Text(), nullable=True),
        sa.Column("name", postgresql.JSONB(), nullable=False),
        sa.Column("description", postgresql.JSONB(), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("per", sa.String(40), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["property_id"], ["properties.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_extras_property_id"), "extras", ["property_id"], unique=False)
    op.create_table(
        "reviews",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("property_id", sa.Text(), nullable=False),
        sa.Column("author_name", sa.Text(), nullable=False),
        sa.Column("score", sa.Double(), nullable=False),
        sa.Column("text", postgresql.JSONB(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(["property_id"], ["properties.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_reviews_property_id_date"), "reviews", ["property_id", "date"], unique=False
    )
    op.create_table(
        "room_types",
        sa.Column("key", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("property_key", sa.Integer(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", postgresql.JSONB(), nullable=False),
        sa.Column("description", postgresql.JSONB(), nullable=True),
        sa.Column("max_occupancy", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["property_key"], ["properties.key"]),
        sa.PrimaryKeyConstraint("key"),
        sa.UniqueConstraint("property_key", "code"),
    )
    op.create_table(
        "departure_rooms",
        sa.Column("departure_id", sa.Integer(), nullable=False),
        sa.Column("room_type_key", sa.Integer(), nullable=False),
        sa.Column("supplement_cents", sa.Integer(), nullable=False),
        sa.Column("allotment", sa.Integer(), nullable=False),
        sa.Column("sold_count", sa.Integer(), server_default="0", nullable=False),
        sa.CheckConstraint(
            "sold_count BETWEEN 0 AND allotment", name=op.f("ck_departure_rooms_sold_count")
        ),
        sa.ForeignKeyConstraint(["departure_id"], ["departures.id"]),
        sa.ForeignKeyConstraint(["room_type_key"], ["room_types.key"]),
        sa.PrimaryKeyConstraint("departure_id", "room_type_key"),
    )


def downgrade() -> None:
    op.drop_table("departure_rooms")
    op.drop_table("room_types")
    op.drop_table("reviews")
    op.drop_table("extras")
    op.drop_table("departures")
    op.drop_table("properties")
    op.drop_table("destinations")
    op.drop_table("terms")
    op.drop_table("pictures")
    op.drop_table("airports")
