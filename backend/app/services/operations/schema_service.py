"""Compares the database's schema with the one that this code needs."""

from pathlib import Path

from alembic.script import ScriptDirectory
from sqlalchemy import ARRAY, Text, column, func, literal, select, table

from app.errors import ServiceUnavailableError
from app.models.base import Base
from app.unit_of_work import UnitOfWork

# Read at import, because an upgrade replaces the files under a running process.
CODE_REVISION = ScriptDirectory(Path(__file__).parents[3] / "migrations").get_current_head() or ""
VERSION_TABLE = table("alembic_version", column("version_num"))
TABLE_NAMES = [VERSION_TABLE.name, *Base.metadata.tables]


class SchemaMismatchError(ServiceUnavailableError):
    def __init__(self, cause: str) -> None:
        super().__init__("schema_mismatch", cause)


async def require_schema(unit_of_work: UnitOfWork) -> str:
    """Return the database's revision, or raise 503 when it is behind or a table is missing.

    A later revision passes, so that a process keeps serving between a migration and its restart.
    """
    table_name = func.unnest(literal(TABLE_NAMES, ARRAY(Text))).column_valued()
    missing_query = select(table_name).where(func.to_regclass(table_name).is_(None))
    missing_names = (await unit_of_work.session.scalars(missing_query)).all()
    revision = None
    if VERSION_TABLE.name not in missing_names:
        revision = await unit_of_work.session.scalar(select(VERSION_TABLE))
    # Revisions are four-digit numbers.
    if revision is None or revision < CODE_REVISION:
        raise SchemaMismatchError(
            f"the database's revision is {revision or 'missing'}, and this code needs "
            f"{CODE_REVISION}; run `alembic upgrade head`"
        )
    if missing_names:
        raise SchemaMismatchError(f"the database has no table {', '.join(missing_names)}")
    return str(revision)
