from uuid import UUID

from app.models.routines.routine import Routine
from app.models.routines.routine_completion import RoutineCompletion
from app.models.user import User
from app.schemas.export import RoutineCompletionExport, RoutineCompletionExportList
from app.services.routines.completion_service import select_completions
from app.unit_of_work import UnitOfWork


async def list_completion_exports(
    unit_of_work: UnitOfWork, group_id: UUID
) -> RoutineCompletionExportList:
    rows = await unit_of_work.session.execute(
        select_completions(group_id)
        .add_columns(Routine.title, User.display_name)
        .outerjoin(User, User.id == RoutineCompletion.member_id)
        .order_by(RoutineCompletion.completed_at, RoutineCompletion.id)
    )
    return RoutineCompletionExportList(
        items=[
            RoutineCompletionExport(**vars(completion), title=title, member_name=member_name)
            for completion, title, member_name in rows
        ]
    )
