"""The declarative base, and the abstract models that group data derives from."""

import enum
from datetime import datetime
from typing import Annotated, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Enum, ForeignKey, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry

from app.models.row_limit import HistoryLimit, RowLimit

# Mapped[datetime] is an instant. Mapped[WallClockColumn] is a local time with no offset.
WallClockColumn = Annotated[datetime, mapped_column(DateTime(timezone=False))]

CONSTRAINT_NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


def list_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=CONSTRAINT_NAMING_CONVENTION),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            # Stored as VARCHAR, so that a new member needs no migration.
            enum.Enum: Enum(
                enum.Enum, native_enum=False, length=32, values_callable=list_enum_values
            ),
        },
    )

    # How many rows one group can have. row_limit_service enforces it.
    row_limit: ClassVar[RowLimit | HistoryLimit | None] = None


class GroupScoped(Base):
    """A row that belongs to one group and is deleted with it."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    group_id: Mapped[UUID] = mapped_column(
        ForeignKey("groups.id", ondelete="CASCADE"), index=True, sort_order=-1
    )


class GroupContent(GroupScoped):
    """A row that moves along when the only member of its group joins another group."""

    __abstract__ = True

    # The collections that devices refetch when such a row changes: see emit_resource_changed.
    # An EditableResource names its own collection first.
    resource_names: ClassVar[tuple[str, ...]] = ()


class EditableResource(GroupContent):
    """Content that clients write with PUT, through resource_service."""

    __abstract__ = True

    # Incremented by every change to a client-writable field, the server's own changes included.
    version: Mapped[int] = mapped_column(server_default="1")
    updated_at: Mapped[datetime]
    # A deleted row stays as a tombstone, so that a replayed PUT cannot restore it.
    deleted_at: Mapped[datetime | None]
