"""Declares socket handlers, as APIRouter declares routes."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Any, NamedTuple, TypeVar
from uuid import UUID

from app.schemas.base import ApiModel
from app.services.accounts.access_service import Member, require_enrolment
from app.services.accounts.session_service import load_identity
from app.unit_of_work import UnitOfWork


@dataclass(frozen=True)
class SocketConnection:
    """A socket that was authenticated when it connected."""

    socket_id: str
    user_id: UUID
    session_id: UUID

    async def load_member(self, unit_of_work: UnitOfWork) -> Member:
        """Load the current user and group. A handler that only relays can skip this query."""
        return require_enrolment(await load_identity(unit_of_work, self.session_id))


PayloadT = TypeVar("PayloadT", bound=ApiModel)
EventHandler = Callable[[UnitOfWork, SocketConnection, PayloadT], Awaitable[ApiModel | None]]
DisconnectCallback = Callable[[UnitOfWork, SocketConnection], Awaitable[None]]


class EventRoute(NamedTuple):
    event_name: str
    payload_model: type[ApiModel]
    handler: EventHandler[Any]


class SocketRouter:
    """Each handler and callback runs in a unit of work of its own."""

    def __init__(self) -> None:
        self.event_routes: list[EventRoute] = []
        self.disconnect_callbacks: list[DisconnectCallback] = []

    def on_event(
        self, event_name: str, payload_model: type[PayloadT]
    ) -> Callable[[EventHandler[PayloadT]], EventHandler[PayloadT]]:
        """The acknowledgement is the handler's result, {} for None, or {code, detail}."""

        def register_handler(handler: EventHandler[PayloadT]) -> EventHandler[PayloadT]:
            self.event_routes.append(EventRoute(event_name, payload_model, handler))
            return handler

        return register_handler

    def on_disconnect(self, callback: DisconnectCallback) -> DisconnectCallback:
        """callback runs RECONNECTION_GRACE_SEC late, when the device can have a new socket."""
        self.disconnect_callbacks.append(callback)
        return callback
