async def test_invalid_json_names_the_line_and_column(client):
    response = await client.post(
        "/quotes", content='{\n  "board": AI\n}', headers={"Content-Type": "application/json"}
    )

    assert "Invalid JSON: Expecting value: line 2 column 12" in response.json()["message"]


async def test_text_with_a_tab_gets_a_message_without_a_regular_expression(client):
    response = await client.get("/departures", params={"area": "Naama\tBay"})

    assert "area.0: Must not contain a tab" in response.json()["message"]


async def test_message_of_a_validator_has_no_prefix(client):
    selection = {"departureId": 1, "roomCode": "standard", "board": "AI"}

    response = await client.post("/quotes", json=selection)

    assert "body: Either adultCount or birthDates is required" in response.json()["message"]
