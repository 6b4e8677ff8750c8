from dev.demo.seed import seed_demo_catalogue
from tests.assistant.phrase_files import load_phrases


async def test_every_specified_phrase_finds_demo_offers(context, client, search_offers):
    await seed_demo_catalogue(context)

    texts_without_offers = []
    for phrase in load_phrases("specification"):
        response = await client.post("/assistant", json={"text": phrase.text})
        page = await search_offers(response.json()["criteria"])
        if not page["items"]:
            texts_without_offers.append(phrase.text)

    assert texts_without_offers == []
