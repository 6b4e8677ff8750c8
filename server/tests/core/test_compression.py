from tests.catalogue.images import encode_image, upload_file
from tests.fixtures.payments import PDF_CONTENT, get_body


async def get_content_encoding(client, path):
    response = await client.get(path, headers={"Accept-Encoding": "gzip"})
    return response.raise_for_status().headers.get("Content-Encoding")


async def test_json_is_compressed(booking, user_client):
    assert await get_content_encoding(user_client, "/me/bookings") == "gzip"


async def test_document_is_not_compressed(booking, user_client):
    document = get_body(await booking.upload_document(PDF_CONTENT.ljust(10_000)))

    assert await get_content_encoding(user_client, f"/documents/{document['id']}") is None


async def test_picture_is_not_compressed(staff_client):
    picture = await upload_file(staff_client, encode_image((1440, 960)))

    assert await get_content_encoding(staff_client, picture["galleryPath"]) is None
