from fastapi import APIRouter

from thirdhalf.auth.dependencies import SignedInUser
from thirdhalf.core.database import open_transaction
from thirdhalf.sessions.reminders import ReminderList, list_user_reminders

router = APIRouter()


@router.get("/me/reminders")
def list_reminders(user: SignedInUser) -> ReminderList:
    with open_transaction() as db:
        return ReminderList(items=list_user_reminders(db, user_id=user.id))
