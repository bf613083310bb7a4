from fastapi import APIRouter

from thirdhalf.auth.dependencies import SignedInUser
from thirdhalf.core.database import open_reader
from thirdhalf.sessions.reminders import ReminderList, list_user_reminders

router = APIRouter()


@router.get("/me/reminders")
def list_reminders(user: SignedInUser) -> ReminderList:
    with open_reader() as db:
        return ReminderList(items=list_user_reminders(db, user_id=user.id))
