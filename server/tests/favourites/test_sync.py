import asyncio

import pytest

from salpa.favourites.schemas import MAX_FAVOURITE_COUNT
from salpa.notifications.events import FavouritesChangedEvent, Notification
from tests.favourites.builders import add_departures, build_favourite, build_removal
from tests.fixtures.database_activity import listen_for_notifications


async def sync_favourites(client, additions=(), removals=()):
    body = {"additions": list(additions), "removals": list(removals)}
    response = await client.post("/me/favourites/sync", json=body)
    assert response.status_code == 200, response.text
    return response.json()


def get_departure_ids(result):
    return [favourite["departureId"] for favourite in result["items"]]


@pytest.fixture
async def departure_id(catalogue):
    return await catalogue.add_departure()


@pytest.fixture
async def second_phone(user_client, create_user_client):
    return await create_user_client(user_client.user.email)


@pytest.fixture
async def unsaved_ids(user_client, catalogue):
    """Fill the account's list to its limit, and return the ids of two more departures."""
    departure_ids = await add_departures(catalogue, MAX_FAVOURITE_COUNT + 2)
    await sync_favourites(user_client, map(build_favourite, departure_ids[:-2]))
    return departure_ids[-2:]


async def test_favourite_follows_the_account_to_a_second_phone(
    user_client, second_phone, departure_id
):
    favourite = build_favourite(departure_id, childAges=[5], roomCode="family")
    await sync_favourites(user_client, [favourite])

    assert (await second_phone.get("/me/favourites")).json() == {"items": [favourite]}


async def test_another_account_neither_sees_nor_removes_a_favourite(
    user_client, create_user_client, departure_id
):
    await sync_favourites(user_client, [build_favourite(departure_id)])
    other_client = await create_user_client()

    result = await sync_favourites(other_client, removals=[build_removal(departure_id, minute=1)])

    assert result["items"] == []
    assert get_departure_ids(await sync_favourites(user_client)) == [departure_id]


async def test_only_a_sync_that_changes_the_list_publishes_an_event(
    user_client, create_user_client, departure_id, database_url
):
    additions = [build_favourite(departure_id)]
    unchanged_client = await create_user_client()
    await sync_favourites(unchanged_client, additions)

    async with listen_for_notifications(database_url) as receive_notification:
        await sync_favourites(unchanged_client, additions)
        await sync_favourites(user_client, additions)
        notification = await receive_notification()

    assert notification == Notification(user_id=user_client.user.id, event=FavouritesChangedEvent())


async def test_sync_requires_an_account(client):
    assert (await client.post("/me/favourites/sync", json={})).status_code == 401


async def test_merge_with_overlap_keeps_the_account_copy(user_client, catalogue):
    shared_id, guest_id = await add_departures(catalogue, 2)
    await sync_favourites(user_client, [build_favourite(shared_id, board="AI")])
    guest_list = [
        build_favourite(key, minute=5, isGuestMerge=True) for key in (shared_id, guest_id)
    ]

    result = await sync_favourites(user_client, guest_list)

    boards = [(item["departureId"], item["board"]) for item in result["items"]]
    assert boards == [(guest_id, "HB"), (shared_id, "AI")]


async def test_interrupted_merge_gives_the_same_list_when_retried(user_client, catalogue):
    departure_ids = await add_departures(catalogue, 3)
    guest_list = [build_favourite(key, isGuestMerge=True) for key in departure_ids]

    first_result, retry_result = await asyncio.gather(
        sync_favourites(user_client, guest_list), sync_favourites(user_client, guest_list)
    )

    assert get_departure_ids(first_result) == departure_ids
    assert retry_result == first_result


@pytest.mark.parametrize("is_guest_merge", [False, True])
@pytest.mark.parametrize("addition_minute", [0, 1, 2])
async def test_retried_or_stale_addition_does_not_undo_a_removal_on_another_phone(
    user_client, second_phone, departure_id, addition_minute, is_guest_merge
):
    await sync_favourites(user_client, [build_favourite(departure_id)])
    await sync_favourites(second_phone, removals=[build_removal(departure_id, minute=2)])
    addition = build_favourite(departure_id, addition_minute, isGuestMerge=is_guest_merge)

    assert (await sync_favourites(user_client, [addition]))["items"] == []


@pytest.mark.parametrize(("removal_minute", "expected_count"), [(6, 0), (4, 1)])
async def test_later_of_an_offline_addition_and_removal_wins(
    user_client, departure_id, removal_minute, expected_count
):
    addition = build_favourite(departure_id, minute=5)
    removal = build_removal(departure_id, removal_minute)

    result = await sync_favourites(user_client, [addition], [removal])

    assert len(result["items"]) == expected_count


async def test_undo_survives_a_retry_of_the_removal(user_client, departure_id):
    favourite = build_favourite(departure_id)
    removal = build_removal(departure_id, minute=1)
    restored = build_favourite(departure_id, minute=2, savedAt=favourite["savedAt"])
    await sync_favourites(user_client, [favourite], [removal])
    await sync_favourites(user_client, [restored])

    assert (await sync_favourites(user_client, removals=[removal]))["items"] == [restored]


async def test_later_addition_replaces_the_selection(user_client, departure_id):
    await sync_favourites(user_client, [build_favourite(departure_id)])
    replacement = build_favourite(departure_id, minute=1, board="AI")

    assert (await sync_favourites(user_client, [replacement]))["items"] == [replacement]


async def test_unknown_departure_does_not_fail_the_other_changes(user_client, departure_id):
    additions = [build_favourite(departure_id + 1), build_favourite(departure_id)]

    result = await sync_favourites(user_client, additions, [build_removal(departure_id + 2)])

    assert get_departure_ids(result) == [departure_id]


async def test_addition_past_the_limit_is_refused_without_losing_other_changes(
    user_client, unsaved_ids
):
    accepted_id, refused_id = unsaved_ids
    removed_id, *kept_ids = get_departure_ids(await sync_favourites(user_client))

    result = await sync_favourites(
        user_client, map(build_favourite, unsaved_ids), [build_removal(removed_id, minute=1)]
    )

    assert result["refusedDepartureIds"] == [refused_id]
    assert get_departure_ids(result) == [*kept_ids, accepted_id]


async def test_merge_may_exceed_the_limit(user_client, unsaved_ids):
    guest_list = [build_favourite(key, isGuestMerge=True) for key in unsaved_ids]

    result = await sync_favourites(user_client, guest_list)

    assert (len(result["items"]), result["refusedDepartureIds"]) == (MAX_FAVOURITE_COUNT + 2, [])


@pytest.mark.parametrize(
    "overrides",
    [
        {"changedAt": "2027-03-01T09:00:00"},
        {"savedAt": "0001-01-01T00:00:00+14:00"},
        {"adultCount": 1, "childAges": [0, 0]},
        {"departureId": 2**31},
    ],
)
async def test_malformed_addition_is_refused(user_client, overrides):
    body = {"additions": [build_favourite(1) | overrides]}

    response = await user_client.post("/me/favourites/sync", json=body)

    assert response.json()["code"] == "validation_failed"
