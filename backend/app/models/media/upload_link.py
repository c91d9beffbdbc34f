from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import GroupContent
from app.models.row_limit import RowLimit


class UploadLink(GroupContent):
    """Lets a guest with no account send photos, which join the album once they are accepted."""

    __tablename__ = "upload_links"
    resource_names = ("uploadLinks", "guestPhotos")
    row_limit = RowLimit(10_000, max_text_byte_size=None)

    album_id: Mapped[UUID] = mapped_column(ForeignKey("albums.id", ondelete="CASCADE"), index=True)
    creator_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    expires_at: Mapped[datetime]
    # The fingerprint of SECRET_KEY at the link's creation. Null for a link from 1.1.0.
    key_id: Mapped[str | None]
    is_revoked: Mapped[bool] = mapped_column(default=False)

    # Rejected photos stay counted, so that the quota bounds all that a leaked link can send.
    photo_count: Mapped[int] = mapped_column(default=0)
    stored_byte_size: Mapped[int] = mapped_column(BigInteger, default=0)
    last_upload_at: Mapped[datetime | None]
