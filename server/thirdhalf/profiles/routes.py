from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from thirdhalf.auth.dependencies import LoginId, SignedInUser, get_current_user
from thirdhalf.core.database import open_reader, open_transaction
from thirdhalf.core.pagination import PageQuery
from thirdhalf.profiles import account, blocking, contacts, teammates, user_profile, weekly_progress
from thirdhalf.profiles.schemas import (
    AccountUpdate,
    BlockedUserPage,
    ContactPage,
    TeammatePage,
    UserProfile,
    WeeklyProgress,
)
from thirdhalf.users.schemas import Account, build_account

router = APIRouter(tags=["profiles"])


@router.get("/me")
def get_account(user: SignedInUser) -> Account:
    with open_reader() as db:
        return account.get_account(db, user_id=user.id)


@router.patch("/me")
def update_account(body: AccountUpdate, user: SignedInUser) -> Account:
    with open_transaction() as db:
        return build_account(account.update_account(db, user_id=user.id, changes=body))


@router.get("/me/weekly-progress")
def get_weekly_progress(
    time_zone: Annotated[str, Query(alias="timeZone")], login_id: LoginId
) -> WeeklyProgress:
    with open_reader() as db:
        user = get_current_user(db, login_id)
        return weekly_progress.get_weekly_progress(db, user_id=user.id, time_zone=time_zone)


@router.get("/me/contacts")
def list_contacts(query: Annotated[PageQuery, Query()], login_id: LoginId) -> ContactPage:
    with open_reader() as db:
        user = get_current_user(db, login_id)
        return contacts.list_contacts(db, owner_id=user.id, query=query)


@router.put("/me/contacts/{user_id}", status_code=204)
def add_contact(user_id: UUID, login_id: LoginId) -> None:
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        contacts.add_contact(db, owner_id=user.id, contact_id=user_id)


@router.delete("/me/contacts/{user_id}", status_code=204)
def remove_contact(user_id: UUID, login_id: LoginId) -> None:
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        contacts.remove_contact(db, owner_id=user.id, contact_id=user_id)


@router.get("/me/teammates")
def list_teammates(query: Annotated[PageQuery, Query()], login_id: LoginId) -> TeammatePage:
    with open_reader() as db:
        user = get_current_user(db, login_id)
        return teammates.list_teammates(db, user_id=user.id, query=query)


@router.get("/me/blocks")
def list_blocked_users(query: Annotated[PageQuery, Query()], login_id: LoginId) -> BlockedUserPage:
    with open_reader() as db:
        user = get_current_user(db, login_id)
        return blocking.list_blocked_users(db, blocker_id=user.id, query=query)


@router.put("/me/blocks/{user_id}", status_code=204)
def block_user(user_id: UUID, login_id: LoginId) -> None:
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        blocking.block_user(db, blocker_id=user.id, blocked_id=user_id)


@router.delete("/me/blocks/{user_id}", status_code=204)
def unblock_user(user_id: UUID, login_id: LoginId) -> None:
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        blocking.unblock_user(db, blocker_id=user.id, blocked_id=user_id)


@router.get("/users/{user_id}")
def get_user_profile(user_id: UUID, login_id: LoginId) -> UserProfile:
    with open_reader() as db:
        user = get_current_user(db, login_id)
        return user_profile.get_user_profile(db, user_id=user_id, viewer_id=user.id)
