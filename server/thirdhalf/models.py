"""Registers every table. Foreign keys reference tables by name, so entry points import this."""

from thirdhalf.account_data import models as account_data
from thirdhalf.auth import models as auth
from thirdhalf.chat import models as chat
from thirdhalf.conversations import models as conversations
from thirdhalf.discover import models as discover
from thirdhalf.mail import models as mail
from thirdhalf.media import models as media
from thirdhalf.memories import models as memories
from thirdhalf.moderation import models as moderation
from thirdhalf.notifications import models as notifications
from thirdhalf.places import models as places
from thirdhalf.sessions import models as sessions
from thirdhalf.users import models as users

__all__ = [
    "account_data",
    "auth",
    "chat",
    "conversations",
    "discover",
    "mail",
    "media",
    "memories",
    "moderation",
    "notifications",
    "places",
    "sessions",
    "users",
]
