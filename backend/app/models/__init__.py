"""Every model. Importing any one registers them all, which foreign keys and Alembic need."""

# ruff: noqa: F401
from app.models.accounts.device_session import DeviceSession
from app.models.accounts.invite import Invite
from app.models.accounts.pairing_code import PairingCode
from app.models.accounts.sign_in_code import SignInCode
from app.models.calendar.event import Event
from app.models.calendar.notice_card import NoticeCard
from app.models.calendar.schedule import Schedule
from app.models.call import Call
from app.models.exchange.activity_entry import ActivityEntry
from app.models.exchange.follow_up import FollowUp
from app.models.exchange.note import Note
from app.models.exchange.reply import Reply
from app.models.exchange.story_receipt import StoryReceipt
from app.models.exchange.story_view import StoryView
from app.models.group import Group
from app.models.idempotency_record import IdempotencyRecord
from app.models.media.album import Album
from app.models.media.deployment import Deployment
from app.models.media.media_item import MediaItem
from app.models.media.pending_erasure import PendingErasure
from app.models.media.upload_link import UploadLink
from app.models.messages.deleted_message import DeletedMessage
from app.models.messages.inbound_message import InboundMessage
from app.models.messages.inbox import Inbox
from app.models.messages.message_sender import MessageSender
from app.models.messages.withheld_number import WithheldNumber
from app.models.notification import Notification
from app.models.pending_email import PendingEmail
from app.models.senior_device import SeniorDevice
from app.models.stories.play_log import PlayLog
from app.models.stories.story import Story, StorySlide
from app.models.stories.story_reaction import StoryReaction
from app.models.user import User
