from datetime import timedelta

from sqlalchemy import func, select, table

from tests.accounts.requests import build_pair_body
from tests.calendar.requests import build_event_body, build_notice_card_body
from tests.care.requests import REPORT_PATH, build_report_body
from tests.media.media_files import encode_photo
from tests.support.responses import get_error
from tests.upgrade.conftest import EXPECTED, MANIFEST, RELEASE_TIME
from tests.upgrade.readers import fetch_export, fetch_response, omit_added_keys

NEWER_TIMESTAMP = RELEASE_TIME.isoformat()


async def assert_responses_unchanged(deployment):
    for account_name, expected_responses in EXPECTED["responses"].items():
        client = deployment.build_client(account_name)
        for path, expected in expected_responses.items():
            response = await fetch_response(client, path)
            assert omit_added_keys(response, expected) == expected, f"{account_name} GET {path}"


async def assert_export_unchanged(deployment):
    export = await fetch_export(deployment.build_client("owner"))
    assert omit_added_keys(export, EXPECTED["export"]) == EXPECTED["export"]


async def test_upgrade_keeps_every_row(deployment):
    async with deployment.runtime.engine.connect() as connection:
        row_counts = {
            table_name: await connection.scalar(select(func.count()).select_from(table(table_name)))
            for table_name in EXPECTED["rowCounts"]
        }

    assert row_counts == EXPECTED["rowCounts"]


async def test_api_returns_every_stored_value_and_rendition(deployment):
    await assert_responses_unchanged(deployment)


async def test_export_has_every_original_and_document(deployment):
    await assert_export_unchanged(deployment)


async def test_cleanup_tasks_keep_all_media(deployment, clock):
    # The second run is past every retention period that the first can start.
    for day_count in (2, 40):
        clock.move_to(RELEASE_TIME + timedelta(days=day_count))
        await deployment.task_queue.run_task("delete_unreferenced_media")
        await deployment.task_queue.run_task("delete_orphaned_files")
    clock.move_to(RELEASE_TIME)

    await assert_responses_unchanged(deployment)
    await assert_export_unchanged(deployment)


async def test_deleted_rows_stay_hidden(deployment):
    client = deployment.build_client("owner")

    status_codes = {(await client.get(path)).status_code for path in MANIFEST["deletedPaths"]}

    assert status_codes == {404}


async def test_tombstone_refuses_replayed_put(deployment):
    path = next(path for path in MANIFEST["deletedPaths"] if path.startswith("/events/"))
    body = build_event_body(updatedAt=NEWER_TIMESTAMP)

    response = await deployment.build_client("owner").put(path, json=body)

    assert get_error(response) == (410, "resource_deleted")


async def test_stored_idempotency_key_prevents_replay(deployment):
    response = await deployment.build_client("owner").put(
        f"/notice-cards/{MANIFEST['replayedCardId']}",
        json=build_notice_card_body(value="Replayed", updatedAt=NEWER_TIMESTAMP),
        headers={"Idempotency-Key": "entry-1"},
    )

    assert response.json()["value"] == "514 555-0142"


async def test_stored_row_accepts_edit(deployment):
    response = await deployment.build_client("owner").put(
        f"/notice-cards/{MANIFEST['replayedCardId']}",
        json=build_notice_card_body(value="514 555-0100", updatedAt=NEWER_TIMESTAMP),
    )

    assert response.json()["value"] == "514 555-0100"


async def test_new_upload_follows_stored_items(deployment):
    client = deployment.build_client("owner")
    albums = (await fetch_response(client, "/albums"))["items"]
    album_id = next(album["id"] for album in albums if album["title"] == "Summer")
    media_id = "0b0c6f0e-6a1e-4c56-9d0e-3f2f6f1f8a11"

    await client.post(
        f"/albums/{album_id}/media", data={"id": media_id}, files={"file": encode_photo()}
    )

    items = (await fetch_response(client, f"/albums/{album_id}/media"))["items"]
    assert items[-1]["id"] == media_id


async def test_unconverted_video_is_converted(deployment):
    await deployment.task_queue.run_task("requeue_unconverted_videos")
    await deployment.task_queue.run_queued_tasks()

    path = f"/media/{MANIFEST['convertingVideoId']}"
    video = await fetch_response(deployment.build_client("owner"), path)
    assert video["uploadState"] == "done"


async def test_pending_email_is_sent(deployment, clock, smtp_sink):
    clock.shift(timedelta(hours=1))

    await deployment.task_queue.run_task("requeue_pending_emails")
    await deployment.task_queue.run_queued_tasks()

    assert MANIFEST["inviteId"] in smtp_sink.get_latest_body("lea@example.com")


async def test_pending_remote_settings_reach_device(deployment):
    body = build_report_body(settings={"language": "en", "fontScale": 120})

    response = await deployment.build_client("senior").put(REPORT_PATH, json=body)

    assert response.json()["pendingSettings"] == {"fontScale": 140, "autoReturnSec": 120}


async def test_revoked_session_stays_revoked(deployment):
    response = await deployment.build_client("replacedDevice").get("/me")

    assert get_error(response) == (401, "session_revoked")


async def test_unused_sign_in_code_signs_in(deployment):
    body = {"email": "tom@example.com", "code": MANIFEST["signInCode"]}

    response = await deployment.build_client().post("/auth/verify", json=body)

    assert response.json()["user"]["displayName"] == "Tom"


async def test_unused_pairing_code_pairs_device(deployment):
    body = build_pair_body(MANIFEST["pairingCode"])

    response = await deployment.build_client().post("/auth/pair", json=body)

    assert response.json()["user"]["displayName"] == "Odette"


async def test_history_has_every_stored_notification(deployment):
    client = deployment.build_client("owner")

    items = (await fetch_response(client, "/activity"))["items"]

    expected = EXPECTED["responses"]["owner"]["/notifications"]["items"]
    notifications = [item["notification"] for item in items if item["notification"]]
    assert notifications == expected != []


async def test_stored_plays_of_the_senior_are_seen_and_in_the_history(deployment):
    client = deployment.build_client("owner")
    days = (await fetch_response(client, "/stats"))["dailyPlayCounts"]

    receipts = (await fetch_response(client, "/story-receipts"))["items"]
    items = (await fetch_response(client, "/activity"))["items"]

    views = [item for item in items if item["kind"] == "story_view"]
    assert sum(view["count"] for view in views) == sum(day["seniorPlayCount"] for day in days) > 0
    assert {row["id"] for row in receipts if row["seenAt"]} == {view["storyId"] for view in views}


async def test_stored_story_is_published_at_its_last_edit(deployment):
    stories = (await fetch_response(deployment.build_client("senior"), "/stories"))["items"]

    assert {story["publishedAt"] == story["updatedAt"] for story in stories} == {True}
