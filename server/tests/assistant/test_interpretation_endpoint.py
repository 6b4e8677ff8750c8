import pytest


async def post_description(client, text, language="it"):
    return await client.post(
        "/assistant", json={"text": text}, headers={"Accept-Language": language}
    )


async def test_criteria_find_the_described_departure(client, catalogue, search_offers):
    departure_id = await catalogue.add_departure()

    response = await post_description(client, "una settimana a Sharm a fine maggio da Milano")

    page = await search_offers(response.json()["criteria"])
    assert [offer["departureId"] for offer in page["items"]] == [departure_id]


async def test_assumed_fields_have_the_names_of_the_criteria(client):
    body = (await post_description(client, "seaside in September, one week, with kids")).json()

    assumed_values = {field: body["criteria"][field] for field in body["assumedFields"]}
    assert assumed_values == {"adultCount": 2, "childAges": [8]}


@pytest.mark.parametrize(
    ("text", "language", "expected_name"),
    [
        ("Egypt", "it", "Egitto"),
        ("Egitto", "en", "Egypt"),
        ("mar rosso", "en", "Red Sea and Egypt"),
    ],
)
async def test_destination_is_named_in_the_request_language(
    client, catalogue, text, language, expected_name
):
    response = await post_description(client, text, language)

    assert response.json()["destination"]["name"] == expected_name


async def test_excluded_destinations_are_named(client, catalogue):
    response = await post_description(client, "non in Egitto")

    assert [place["name"] for place in response.json()["excludedDestinations"]] == ["Egitto"]


@pytest.mark.parametrize(("language", "expected_name"), [("it", "Thailandia"), ("en", "Thailand")])
async def test_country_that_the_catalogue_lacks_is_named(client, language, expected_name):
    response = await post_description(client, "thailandia a febbraio", language)

    assert response.json()["unofferedCountries"] == [expected_name]


async def test_country_published_under_another_name_is_not_unoffered(client, catalogue):
    await catalogue.add_destination(level="country", id="dubai", country_code="AE")

    response = await post_description(client, "Emirati Arabi Uniti a febbraio")

    assert response.json()["unofferedCountries"] == []


async def test_warm_weather_excludes_countries_by_their_published_latitude(client, catalogue):
    await catalogue.add_destination(level="country", id="croatia", country_code="HR", latitude=44.5)

    response = await post_description(client, "a capodanno al caldo")

    assert response.json()["criteria"]["excludedDestinationIds"] == ["croatia"]


async def test_airports_are_named(client, catalogue):
    response = await post_description(client, "from Rome")

    assert [airport["city"] for airport in response.json()["airports"]] == ["Roma"]


async def test_resort_is_understood_as_soon_as_it_is_published(client, catalogue):
    await post_description(client, "Laguna Turchese")
    await catalogue.add_property(id="laguna-turchese", name="Laguna Turchese")

    response = await post_description(client, "Laguna Turchese")

    assert response.json()["destination"]["destinationId"] == "laguna-turchese"


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("buongiorno", "text_not_understood"),
        ("31 febbraio", "invalid_date"),
        ("x" * 1_001, "validation_failed"),
    ],
    ids=["no criteria", "nonexistent date", "too long"],
)
async def test_unusable_text_is_refused_with_its_code(client, text, expected_code):
    response = await post_description(client, text)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


async def test_text_of_the_maximum_length_is_read_to_its_end(client):
    response = await post_description(client, " 7 notti".rjust(1_000, "x"))

    assert response.json()["criteria"]["nights"] == [7]
