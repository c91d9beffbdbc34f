from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import GroupScoped
from app.models.user import Language


class PairingCode(GroupScoped):
    __tablename__ = "pairing_codes"

    code_hash: Mapped[str] = mapped_column(unique=True)
    senior_name: Mapped[str]
    senior_language: Mapped[Language]
    expires_at: Mapped[datetime]
