from app.models.base import GroupContent


class DeletedMessage(GroupContent):
    """The id of a deleted InboundMessage, so that the gateway's retry cannot restore it."""

    __tablename__ = "deleted_messages"
