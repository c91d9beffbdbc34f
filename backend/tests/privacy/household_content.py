from tests.calendar.requests import (
    build_event_body,
    build_notice_card_body,
    build_schedule_body,
    save_row,
)
from tests.care.requests import send_report
from tests.media.requests import create_album, post_upload, upload_recording
from tests.routines.requests import save_completion, save_routine
from tests.stories.requests import create_reaction, create_story, log_play

STORY_TITLE = "The lake house"
STORY_NARRATION = "We swam every morning"


async def create_core_content(household, author):
    """Use each free feature once as author, and return author's gallery story."""
    album = await create_album(author, source="local", title=STORY_TITLE)
    recording = await upload_recording(author)
    story = await create_story(
        author, album, title=STORY_TITLE, narration=STORY_NARRATION, recordingId=recording["id"]
    )
    await save_row(author, "/events", build_event_body(recurrence="weekly", weekdays=[2, 4]))
    await save_row(author, "/notice-cards", build_notice_card_body())
    await save_row(author, "/schedules", build_schedule_body(story))
    await save_completion(author, await save_routine(author))
    await send_report(household.senior)
    for account in (author, household.senior):
        (await post_upload(account, "/me/photo")).raise_for_status()
        await log_play(account, story)
        await create_reaction(account, story)
    return story
