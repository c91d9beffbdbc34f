"""Create notes, replies, receipts and the activity, and derive what the senior has seen."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0019"
down_revision = "0018"

TIMESTAMP = sa.DateTime(timezone=True)
ENUM = sa.String(32)
TABLES = ("story_views", "story_receipts", "follow_ups", "activity_entries", "replies", "notes")

SENIOR_PLAYS = """
    FROM play_logs JOIN groups
        ON groups.id = play_logs.group_id AND groups.senior_user_id = play_logs.device_user_id
"""
INSERT_RECEIPTS = f"""
    INSERT INTO story_receipts (id, group_id, senior_id, delivered_at, seen_at, last_seen_at)
    SELECT story_id, group_id, device_user_id, min(started_at), min(started_at), max(started_at)
    {SENIOR_PLAYS}
    GROUP BY story_id, group_id, device_user_id
"""
# PostgreSQL's time zone data can lack a zone that the tzdata package has.
INSERT_VIEWS = f"""
    INSERT INTO story_views
        (id, group_id, story_id, senior_id, date, seen_at, play_count, is_completed, has_reaction)
    SELECT gen_random_uuid(), group_id, story_id, device_user_id,
        (started_at AT TIME ZONE coalesce(zones.name, 'UTC'))::date AS local_date,
        min(started_at), count(*), false, false
    {SENIOR_PLAYS}
    LEFT JOIN (SELECT DISTINCT name FROM pg_timezone_names) zones ON zones.name = groups.time_zone
    GROUP BY group_id, story_id, device_user_id, local_date
"""


def build_required_column(name: str, column_type: sa.types.TypeEngine[Any]) -> sa.Column[Any]:
    return sa.Column(name, column_type, nullable=False)


def build_reference(
    name: str, table: str, on_delete: str, *, nullable: bool = False, index: bool = True
) -> sa.Column[Any]:
    foreign_key = sa.ForeignKey(f"{table}.id", ondelete=on_delete)
    nullable = nullable or on_delete == "SET NULL"
    return sa.Column(name, sa.Uuid, foreign_key, nullable=nullable, index=index)


def create_group_table(name: str, *elements: sa.schema.SchemaItem) -> None:
    op.create_table(
        name,
        sa.Column("id", sa.Uuid, primary_key=True),
        build_reference("group_id", "groups", "CASCADE"),
        *elements,
    )


def create_index(table: str, *column_names: str) -> None:
    op.create_index("_".join(("ix", table, *column_names)), table, list(column_names))


def create_notes_and_replies() -> None:
    create_group_table(
        "notes",
        build_reference("author_id", "users", "SET NULL"),
        build_required_column("text", sa.Text()),
        build_reference("recording_id", "media_items", "SET NULL"),
        build_required_column("expires_at", TIMESTAMP),
        build_required_column("sent_at", TIMESTAMP),
        build_required_column("sent_version", sa.Integer()),
        sa.Column("delivered_at", TIMESTAMP),
        sa.Column("seen_at", TIMESTAMP),
        sa.Column("version", sa.Integer, nullable=False, server_default="1"),
        build_required_column("updated_at", TIMESTAMP),
        sa.Column("deleted_at", TIMESTAMP),
    )
    create_index("notes", "group_id", "expires_at")
    create_group_table(
        "replies",
        build_required_column("kind", ENUM),
        build_reference("sender_id", "users", "CASCADE"),
        build_reference("recipient_id", "users", "CASCADE", nullable=True),
        build_reference("story_id", "stories", "SET NULL"),
        build_reference("note_id", "notes", "SET NULL"),
        build_reference("recording_id", "media_items", "SET NULL"),
        build_required_column("created_at", TIMESTAMP),
        build_required_column("request_count", sa.Integer()),
        build_required_column("is_superseded", sa.Boolean()),
    )
    create_index("replies", "group_id", "created_at")


def create_activity() -> None:
    create_group_table(
        "activity_entries",
        build_required_column("kind", ENUM),
        build_required_column("occurred_at", TIMESTAMP),
        build_reference("member_id", "users", "SET NULL"),
        build_required_column("details", JSONB()),
    )
    create_index("activity_entries", "group_id", "occurred_at")
    create_group_table(
        "follow_ups",
        build_reference("user_id", "users", "CASCADE", index=False),
        build_required_column("item_id", sa.Uuid()),
        build_required_column("kind", ENUM),
        build_required_column("occurred_at", TIMESTAMP),
    )
    create_index("follow_ups", "user_id", "occurred_at")
    create_group_table(
        "story_receipts",
        sa.ForeignKeyConstraint(["id"], ["stories.id"], ondelete="CASCADE"),
        build_reference("senior_id", "users", "CASCADE"),
        build_required_column("delivered_at", TIMESTAMP),
        sa.Column("seen_at", TIMESTAMP),
        sa.Column("last_seen_at", TIMESTAMP),
    )
    create_group_table(
        "story_views",
        build_reference("story_id", "stories", "CASCADE", index=False),
        build_reference("senior_id", "users", "CASCADE"),
        build_required_column("date", sa.Date()),
        build_required_column("seen_at", TIMESTAMP),
        build_required_column("play_count", sa.Integer()),
        build_required_column("is_completed", sa.Boolean()),
        build_required_column("has_reaction", sa.Boolean()),
        sa.UniqueConstraint("story_id", "date"),
    )
    create_index("story_views", "group_id", "seen_at")
    create_index("calls", "group_id", "started_at")


def add_flag(table: str, name: str, default: str) -> None:
    op.add_column(table, sa.Column(name, sa.Boolean, nullable=False, server_default=default))


def upgrade() -> None:
    create_notes_and_replies()
    create_activity()
    op.execute(INSERT_RECEIPTS)
    op.execute(INSERT_VIEWS)
    add_flag("notifications", "is_in_activity", "true")
    add_flag("play_logs", "is_completed", "false")
    op.add_column("senior_devices", sa.Column("last_touch_at", TIMESTAMP))
    op.alter_column("schedules", "story_id", nullable=True)
    op.add_column("stories", sa.Column("published_at", TIMESTAMP))
    op.execute("UPDATE stories SET published_at = updated_at WHERE is_announced")
    op.drop_column("stories", "is_announced")


def downgrade() -> None:
    add_flag("stories", "is_announced", "false")
    op.execute("UPDATE stories SET is_announced = published_at IS NOT NULL")
    op.alter_column("stories", "is_announced", server_default=None)
    op.drop_column("stories", "published_at")
    op.execute("DELETE FROM schedules WHERE story_id IS NULL")
    op.alter_column("schedules", "story_id", nullable=False)
    op.drop_column("senior_devices", "last_touch_at")
    op.execute("UPDATE play_logs SET trigger = 'manual' WHERE trigger = 'arrival'")
    op.drop_column("play_logs", "is_completed")
    op.execute("DELETE FROM notifications WHERE kind IN ('voice_reply', 'call_request')")
    op.drop_column("notifications", "is_in_activity")
    op.drop_index("ix_calls_group_id_started_at")
    for table in TABLES:
        op.drop_table(table)
