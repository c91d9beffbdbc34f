from sqlalchemy.orm import Mapped

from app.models.base import EditableResource
from app.models.row_limit import RowLimit


class NoticeCard(EditableResource):
    __tablename__ = "notice_cards"
    resource_names = ("noticeCards",)
    row_limit = RowLimit(500)

    label: Mapped[str]
    value: Mapped[str]
    order: Mapped[int]
