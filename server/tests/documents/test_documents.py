import pytest

from salpa.core.body_limits import MAX_UPLOAD_BYTES
from tests.fixtures.catalogue import get_error_fields
from tests.fixtures.payments import PDF_CONTENT, assert_fields, get_body, get_error

PNG_CONTENT = b"\x89PNG\r\n\x1a\nticket"


def list_stored_ids(settings):
    return [path.name for path in settings.storage_directory.glob("documents/*")]


async def test_document_is_listed_and_downloadable_before_any_payment(booking, user_client):
    await booking.upload_document()

    [document] = (await booking.get_detail())["documents"]
    response = await user_client.get(document["url"])

    assert_fields(document, name="Voucher", kind="travel", sizeBytes=len(PDF_CONTENT))
    assert (response.headers["content-type"], response.content) == ("application/pdf", PDF_CONTENT)


async def test_only_the_owner_downloads_a_document(booking, client, create_user_client):
    url = get_body(await booking.upload_document())["url"]

    assert get_error(await client.get(url)) == (401, "unauthorized")
    assert get_error(await (await create_user_client()).get(url)) == (404, "not_found")


@pytest.mark.parametrize(
    ("kind", "paid_cents", "expected_status"),
    [
        ("travel", 160_000, "documents_ready"),
        ("contract", 160_000, "paid"),
        ("travel", 40_000, "confirmed"),
    ],
)
async def test_documents_are_ready_with_a_travel_document_and_full_payment(
    booking, kind, paid_cents, expected_status
):
    await booking.upload_document(kind=kind)
    await booking.confirm_transfer(paid_cents)

    assert_fields(await booking.get_detail(), status=expected_status)


async def test_content_type_comes_from_the_content(booking):
    assert_fields(get_body(await booking.upload_document(PNG_CONTENT)), contentType="image/png")


@pytest.mark.parametrize("content", [b"", b"<html>voucher</html>"])
async def test_other_content_is_refused(booking, settings, content):
    assert get_error(await booking.upload_document(content)) == (415, "unsupported_file_type")
    assert list_stored_ids(settings) == []


async def test_blank_name_is_refused(booking):
    assert get_error_fields(await booking.upload_document(name="  ")) == ["name"]


async def test_size_limit_is_inclusive(booking):
    largest_content = PDF_CONTENT.ljust(MAX_UPLOAD_BYTES)

    assert (await booking.upload_document(largest_content)).status_code == 201
    assert (await booking.upload_document(largest_content + b" ")).status_code == 413


async def test_replacement_has_a_new_id(booking, staff_client, user_client, settings):
    previous = get_body(await booking.upload_document())

    response = await staff_client.post(
        f"/staff/documents/{previous['id']}/replacement", files={"file": PNG_CONTENT}
    )

    replacement = get_body(response)
    assert (await booking.get_detail())["documents"] == [replacement]
    assert list_stored_ids(settings) == [replacement["id"]]
    assert get_error(await user_client.get(previous["url"])) == (404, "not_found")


async def test_withdrawal_removes_the_document_and_its_status(booking, staff_client, settings):
    await booking.confirm_transfer(160_000)
    document = get_body(await booking.upload_document())

    await staff_client.delete(f"/staff/documents/{document['id']}")

    assert_fields(await booking.get_detail(), status="paid", documents=[])
    assert list_stored_ids(settings) == []
