"""Walks every model, so that a new table cannot grow without a limit unnoticed."""

import re

from app.models.base import Base
from app.models.row_limit import HistoryLimit
from tests.messages.requests import enable_webhook
from tests.support.filled_database import fill_every_table

MODELS = [mapper.class_ for mapper in Base.registry.mappers]
TABLES_BOUNDED_OTHERWISE = {
    # They have at most one row for a deployment, group, member, story, resource or phone number.
    "deployments",
    "groups",
    "inboxes",
    "pairing_codes",
    "resource_revisions",
    "senior_devices",
    "story_receipts",
    "withheld_numbers",
    # A rate limit bounds their new rows, and a periodic task deletes the old ones.
    "device_sessions",
    "invites",
    "sign_in_codes",
    # They are queues that a worker empties.
    "pending_emails",
    "pending_erasures",
}


def build_enforcement_pattern(model):
    if isinstance(model.row_limit, HistoryLimit):
        return rf"DELETE FROM {model.__tablename__} WHERE .* OFFSET"
    return rf"SELECT count\(\*\) FILTER .* FROM {model.__tablename__} "


def test_every_model_states_a_row_limit():
    unlimited_tables = {model.__tablename__ for model in MODELS if model.row_limit is None}

    assert unlimited_tables == TABLES_BOUNDED_OTHERWISE, (
        "Give the model a row_limit, or list it in TABLES_BOUNDED_OTHERWISE with the reason."
    )


async def test_every_row_limit_is_enforced(
    factory, household, build_client, connect_socket, record_queries, settings, monkeypatch
):
    enable_webhook(monkeypatch, settings)

    with record_queries() as statements:
        await fill_every_table(factory, household, build_client, connect_socket)

    sql = "\n".join(" ".join(statement.split()) for statement in statements)
    unenforced_models = [
        model
        for model in MODELS
        if model.row_limit and not re.search(build_enforcement_pattern(model), sql)
    ]
    assert unenforced_models == [], "Insert the model's rows with save_resource or add_row."
