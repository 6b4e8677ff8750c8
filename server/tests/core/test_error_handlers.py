async def test_invalid_json_names_the_line_and_column(client):
    response = await client.post(
        "/quotes", content='{\n  "board": AI\n}', headers={"Content-Type": "application/json"}
    )

    assert "Invalid JSON: Expecting value: line 2 column 12" in response.json()["message"]
