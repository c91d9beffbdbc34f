"""A device refetches only what a counter announces, so every cached resource needs one."""

import re
import time
from contextlib import aclosing
from http import HTTPStatus

import pytest
from PIL import Image
from sqlalchemy import select

from app.application import build_app
from app.models.resource_revision import ResourceRevision
from app.resource_changes import CHANGE_EVENT_NAME
from app.services.media.signed_url_service import EXPIRY_ROUNDING_SEC
from dev.benchmarks.dataset import seed_household
from dev.benchmarks.photo_templates import create_photo_template
from dev.gateways import build_dev_gateways
from tests.accounts.requests import create_invite
from tests.messages.requests import enable_webhook
from tests.query_counts.route_scaling import REPEATABLE_WORKFLOWS
from tests.query_counts.scenario import CodeRecorder, Scenario
from tests.revisions.requests import list_changed_names
from tests.support.databases import BACKEND_DIRECTORY

APP_API_SOURCE = "".join(
    path.read_text() for path in BACKEND_DIRECTORY.parent.glob("mobile/src/api/**/*.js")
)
# The app's cached queries, apart from the lists of defineResource.
QUERY_PATHS = {
    "activity": ["/activity"],
    "activityToday": ["/activity/today"],
    "albumMedia": ["/albums/{album_id}/media"],
    "calls": ["/calls"],
    "group": ["/group", "/group/inbox"],
    "me": ["/me"],
    "messages": ["/messages"],
    "notifications": ["/notifications"],
    "receivedInvites": ["/me/invites"],
    "seniorDevice": ["/group/senior-device"],
    "sentInvites": ["/group/invites"],
    "stats": ["/stats"],
}
# The app keeps these only while a screen shows them.
UNCACHED_NAMES = {"storiesByMediaItem"}


def list_collection_paths():
    paths = {}
    for options in re.findall(r"= defineResource\(\{(.*?)\}\)", APP_API_SOURCE, re.DOTALL):
        if "methods:" not in options or "'GET'" in options:
            values = dict(re.findall(r"(\w+): '(.+?)'", options))
            paths[values["name"]] = [values["path"]]
    return paths


CACHED_PATHS = QUERY_PATHS | list_collection_paths()


class RevisionAuditor:
    """Compares what one member can read with the counters, after each request of a workflow."""

    def __init__(self, client, album_id):
        self.unannounced_changes = set()
        self._client = client
        self._album_id = album_id
        self._snapshot = None

    async def compare_snapshots(self, request_name):
        response = await self._client.get("/group/revisions")
        # The workflow has revoked the member's session.
        if response.status_code == HTTPStatus.UNAUTHORIZED:
            return
        revisions = response.json()["revisions"]
        bodies = {name: await self._fetch_bodies(name) for name in CACHED_PATHS}
        previous_bodies, previous_revisions = self._snapshot or (bodies, revisions)
        self._snapshot = bodies, revisions
        # A device that moves to another group drops its whole cache.
        if previous_bodies["me"][0]["groupId"] == bodies["me"][0]["groupId"]:
            changed_names = list_changed_names(previous_bodies, bodies)
            names = changed_names - list_changed_names(previous_revisions, revisions)
            self.unannounced_changes |= {(request_name, name) for name in names}

    async def _fetch_bodies(self, name):
        paths = [path.format(album_id=self._album_id) for path in CACHED_PATHS[name]]
        return [(await self._client.get(path)).json() for path in paths]


@pytest.fixture
async def scenario(settings, monkeypatch, clock):
    # A signed URL changes on the hour.
    clock.shift(EXPIRY_ROUNDING_SEC - time.time() % EXPIRY_ROUNDING_SEC + 1)
    enable_webhook(monkeypatch, settings)
    gateways = build_dev_gateways(settings)
    gateways.mail = code_recorder = CodeRecorder()
    app = build_app(settings, gateways)
    photo_path = settings.media_directory / "small.jpg"
    Image.new("RGB", (64, 48)).save(photo_path)
    async with aclosing(app.state.runtime):
        seeded = await seed_household(app, 3, [create_photo_template(settings, photo_path)])
        yield Scenario(app, seeded, code_recorder, photo_path.read_bytes())


def test_every_query_of_the_app_is_audited():
    query_names = set(re.findall(r"(?:queryKey:|QUERY_KEY =) \['(\w+)'", APP_API_SOURCE))

    assert query_names - CACHED_PATHS.keys() == UNCACHED_NAMES, "List the query in QUERY_PATHS."


async def test_every_cached_resource_has_a_counter(filled_database, household, owner, fetch_rows):
    await create_invite(household.owner, owner.email)
    await household.relative.client.post("/group/leave", json={})

    counted_names = set(await fetch_rows(select(ResourceRevision.resource_name)))

    assert CACHED_PATHS.keys() - counted_names == set(), (
        "Call emit_resource_changed with the name of the app's query."
    )


def test_no_service_emits_a_change_without_its_counter():
    paths = BACKEND_DIRECTORY.glob("app/**/*.py")

    emitters = [path.name for path in paths if f'"{CHANGE_EVENT_NAME}"' in path.read_text()]

    assert emitters == ["resource_changes.py"]


@pytest.mark.parametrize("workflow", REPEATABLE_WORKFLOWS)
async def test_every_visible_change_increments_its_counter(scenario, workflow):
    auditors = []
    for name in ("claire", "rose"):
        client = scenario.build_client(scenario.seeded.household.accounts[name].token)
        client.event_hooks = {}
        auditors.append(RevisionAuditor(client, scenario.album_id))
        await auditors[-1].compare_snapshots("setup")

    async def audit_write(response):
        if response.request.method != "GET":
            for auditor in auditors:
                await auditor.compare_snapshots(f"{response.request.method} {response.url.path}")

    scenario.add_response_hook(audit_write)
    await workflow(scenario)

    assert [auditor.unannounced_changes for auditor in auditors] == [set(), set()]
