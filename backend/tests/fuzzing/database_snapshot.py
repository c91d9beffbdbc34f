from sqlalchemy import text

from app.models.base import Base
from tests.support.databases import delete_all_rows


async def take_database_snapshot(engine):
    """Return a function that restores every table, which is much faster than filling them again."""
    table_names = list(Base.metadata.tables)
    selections = ", ".join(
        f'(SELECT json_agg("{name}")::text FROM "{name}") AS "{name}"' for name in table_names
    )
    # One statement defers the foreign key checks to its end.
    insertions = ", ".join(
        f'inserted_{name} AS (INSERT INTO "{name}" OVERRIDING SYSTEM VALUE SELECT * FROM '
        f'json_populate_recordset(NULL::"{name}", CAST(:{name} AS text)::json))'
        for name in table_names
    )
    async with engine.connect() as connection:
        json_by_table = (await connection.execute(text(f"SELECT {selections}"))).mappings().one()

    async def restore_rows():
        await delete_all_rows(engine)
        async with engine.begin() as connection:
            await connection.execute(text(f"WITH {insertions} SELECT 1"), dict(json_by_table))

    return restore_rows
