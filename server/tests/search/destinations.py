"""Destinations in Egypt and Greece, for autocomplete and the destination pages."""

from tests.fixtures.catalogue import build_text


async def add_country(catalogue, country_id, name, country_code, localities):
    """Add a Mediterranean country, and one property in each of `localities`."""
    shared = {"region": "mediterranean", "country_code": country_code}
    await catalogue.add_destination(level="country", id=country_id, name=name, **shared)
    for locality in localities:
        await catalogue.add_destination(parent_id=country_id, **locality, **shared)
        await catalogue.add_property(
            id=f"{locality['id']}-inn", locality_id=locality["id"], name="Locanda", area="Porto"
        )


async def add_destinations(catalogue):
    await catalogue.add_property(id="oasi", name="L’Oasi di Sharm", area="Àl Hadaba")
    await catalogue.add_destination(id="taba", name=build_text("Taba"))
    greek_localities = [
        {
            "id": "corfu",
            "name": build_text("Corfù", "Corfu"),
            "aliases": ["Kerkyra", "Creek of Kassiopi"],
        },
        {"id": "crete", "name": build_text("Creta", "Crete")},
    ]
    await add_country(catalogue, "greece", build_text("Grecia", "Greece"), "GR", greek_localities)


def get_names(destinations):
    return [destination["name"] for destination in destinations]
