import pytest

from tests.fixtures.catalogue import build_terms_input, build_text

NEW_FEES = {"cancellation_fees": build_text("Nuove penali.")}


@pytest.mark.parametrize(("overrides", "version"), [({}, 1), (NEW_FEES, 2)])
async def test_only_changed_text_creates_a_version(staff_client, catalogue, overrides, version):
    body = build_terms_input(**overrides).model_dump(by_alias=True)

    assert (await staff_client.put("/staff/terms", json=body)).json() == {"version": version}


@pytest.mark.parametrize(
    ("params", "expected"), [({}, "Nuove penali."), ({"version": 1}, "Penali di annullamento.")]
)
async def test_current_and_earlier_versions_are_readable(client, catalogue, params, expected):
    await catalogue.add_terms(**NEW_FEES)

    assert (await client.get("/terms", params=params)).json()["cancellationFees"] == expected


async def test_terms_include_the_entry_requirements_of_a_country(client, catalogue):
    response = await client.get("/terms?countryCode=eg", headers={"Accept-Language": "en"})

    assert response.json()["entryRequirements"] == "A passport is required."


@pytest.mark.parametrize("params", [{"version": 9}, {"countryCode": "GR"}])
async def test_unknown_version_or_country_is_not_found(client, catalogue, params):
    assert (await client.get("/terms", params=params)).status_code == 404


async def test_empty_catalogue_has_no_terms(client):
    assert (await client.get("/terms")).json()["code"] == "terms_unavailable"


async def test_destinations_that_share_a_country_code_share_its_requirements(client, catalogue):
    await catalogue.add_destination(level="country", id="sinai")

    terms = (await client.get("/terms?countryCode=EG")).json()

    assert terms["entryRequirements"] == "Serve il passaporto."
