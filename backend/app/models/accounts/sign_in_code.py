from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base
from app.models.user import Language


class SignInCode(Base):
    """The latest code of one address. Its attempt count and lock carry over to the next code."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    language: Mapped[Language]
    expires_at: Mapped[datetime]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]
