"""One transaction and its side effects. Every service function takes it as its first argument."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import aclosing, asynccontextmanager
from functools import partial
from typing import Concatenate
from uuid import UUID

from fastapi.encoders import jsonable_encoder
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from app.config import Settings
from app.database import UNTIMED_SESSION_SETTINGS
from app.gateways import Gateways
from app.models.user import User
from app.resource_changes import CHANGE_EVENT_NAME, ResourceChange, ResourceKey, increment_revisions
from app.runtime import Runtime

logger = logging.getLogger(__name__)

AfterCommitAction = Callable[[], Awaitable[object]]
TaskFunction = Callable[Concatenate["UnitOfWork", ...], Awaitable[None]]


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


class UnitOfWork:
    def __init__(self, runtime: Runtime, session: AsyncSession) -> None:
        self.runtime = runtime
        self.session = session
        self.settings = runtime.settings
        self.gateways = runtime.gateways
        self.redis = runtime.redis
        self._after_commit_actions: list[AfterCommitAction] = []
        self._resource_changes: dict[ResourceKey, ResourceChange] = {}

    async def enable_autocommit(self) -> AsyncConnection:
        """Save the round trips of BEGIN and COMMIT. Call it before the first statement.

        Each write then commits alone. Reads are unaffected: under READ COMMITTED, each has its own
        snapshot either way.
        """
        return await self.session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})

    def run_after_commit(self, action: AfterCommitAction) -> None:
        """Await action after the commit. It is dropped on rollback, and its failure is logged."""
        self._after_commit_actions.append(action)

    def emit_to_room(self, room: str | list[str], event_name: str, payload: object) -> None:
        """Emit after the commit. A socket id is also the name of that socket's own room."""
        # Socket.IO treats an empty list of rooms as a broadcast to every client.
        if not room:
            return
        emit = self.runtime.socket_server.emit
        self.run_after_commit(partial(emit, event_name, jsonable_encoder(payload), to=room))

    def emit_to_user(self, user_id: UUID, event_name: str, payload: object) -> None:
        self.emit_to_room(get_user_room(user_id), event_name, payload)

    def emit_resource_changed(self, group_id: UUID, *resource_names: str) -> None:
        """Increment each resource's revision with the commit, and make the devices refetch.

        A name is the first element of an app query key.
        """
        for resource_name in resource_names:
            self._record_change(ResourceKey(group_id, resource_name), ResourceChange())

    def emit_row_changed(self, group_id: UUID, resource_name: str, row_id: UUID) -> None:
        """Like emit_resource_changed, when no row of that collection but row_id has changed."""
        self._record_change(ResourceKey(group_id, resource_name), ResourceChange(row_id=row_id))

    def emit_user_resource_changed(self, user: User, resource_name: str) -> None:
        """Like emit_resource_changed, for a list that only user sees."""
        if user.group_id is None:
            # A user who has not enrolled has no counters.
            self.emit_to_user(user.id, CHANGE_EVENT_NAME, {"resource": resource_name})
        else:
            change = ResourceChange(user_ids=frozenset([user.id]))
            self._record_change(ResourceKey(user.group_id, resource_name), change)

    def enqueue_task(self, function: TaskFunction, **arguments: object) -> None:
        """Enqueue a function that app/tasks.py lists, after the commit.

        Arguments travel as JSON, so a UUID arrives as a string.
        Redis can lose the task, so a periodic task must enqueue it again while its work is undone.
        """
        send_task = partial(
            self.runtime.celery.send_task,
            function.__name__,
            kwargs=jsonable_encoder(arguments),
            # Celery logs kwargsrepr, and an argument can be a code or a signed URL.
            kwargsrepr="(redacted)",
        )
        self.run_after_commit(lambda: asyncio.to_thread(send_task))

    async def commit(self) -> None:
        """Commit, return the connection to the pool, then run the after-commit actions.

        Loaded rows stay readable, and the next statement starts a new transaction.
        """
        await self._announce_resource_changes()
        await self.session.commit()
        actions, self._after_commit_actions = self._after_commit_actions, []
        for action in actions:
            try:
                await action()
            except Exception:
                logger.exception("after-commit action failed; the transaction is committed")

    def _record_change(self, key: ResourceKey, change: ResourceChange) -> None:
        self._resource_changes[key] = change.merge(self._resource_changes.get(key, change))

    async def _announce_resource_changes(self) -> None:
        changes, self._resource_changes = self._resource_changes, {}
        if not changes:
            return
        for user_ids, payload in await increment_revisions(self.session, changes):
            self.emit_to_room(list(map(get_user_room, user_ids)), CHANGE_EVENT_NAME, payload)


@asynccontextmanager
async def open_unit_of_work(runtime: Runtime) -> AsyncIterator[UnitOfWork]:
    """Commit when the block ends, or roll back when it raises."""
    async with AsyncSession(runtime.engine, expire_on_commit=False) as session:
        unit_of_work = UnitOfWork(runtime, session)
        yield unit_of_work
        await unit_of_work.commit()


@asynccontextmanager
async def open_standalone_unit_of_work(
    settings: Settings,
    gateways: Gateways,
    session_settings: dict[str, str] = UNTIMED_SESSION_SETTINGS,
) -> AsyncIterator[UnitOfWork]:
    """Open a unit of work on connections of its own, for a task or command under asyncio.run."""
    async with (
        aclosing(Runtime(settings, gateways, session_settings)) as runtime,
        open_unit_of_work(runtime) as unit_of_work,
    ):
        yield unit_of_work
