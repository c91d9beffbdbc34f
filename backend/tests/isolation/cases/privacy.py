from tests.isolation.registry import IsolationCases
from tests.privacy.household_content import create_core_content
from tests.stories.requests import create_story

cases = IsolationCases()
cases.allow_public("GET /group/export/download")


def assert_no_photo(response):
    assert b".jpg" not in response.content


# The archive is not compressed, so a leaked text or id is visible in the response's bytes.
@cases.register("GET /group/export", expected_status=200, check_response=assert_no_photo)
async def export_own_group(scenario):
    await create_core_content(scenario.other, scenario.other.owner)
    return scenario.caller.owner.client.build_request("GET", "/group/export")


@cases.register("POST /group/export/links", expected_status=200)
async def create_own_export_link(scenario):
    return scenario.caller.owner.client.build_request("POST", "/group/export/links")


@cases.register("DELETE /me", expected_status=204)
async def delete_own_account(scenario):
    await create_story(scenario.other.relative)
    return scenario.caller.relative.client.build_request("DELETE", "/me?removeStories=true")
