from sqlalchemy.orm import Mapped

from app.models.base import EditableResource


class NoticeCard(EditableResource):
    __tablename__ = "notice_cards"
    resource_names = ("noticeCards",)

    label: Mapped[str]
    value: Mapped[str]
    order: Mapped[int]
