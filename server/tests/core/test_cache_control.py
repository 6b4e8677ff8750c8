async def test_account_data_is_not_cacheable(user_client):
    response = await user_client.get("/me/travellers")

    assert response.headers["Cache-Control"] == "no-store"
