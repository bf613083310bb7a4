from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from thirdhalf.auth.dependencies import LoginId, get_current_user
from thirdhalf.core.database import open_reader
from thirdhalf.core.pagination import PageQuery
from thirdhalf.discover import listing
from thirdhalf.discover.schemas import DiscoverQuery, PublicSessionPage

router = APIRouter(tags=["discover"])


@router.get("/discover")
def discover_sessions(
    query: Annotated[DiscoverQuery, Query()], login_id: LoginId
) -> PublicSessionPage:
    with open_reader() as db:
        user = get_current_user(db, login_id)
        return listing.discover_sessions(db, viewer_id=user.id, query=query)


@router.get("/users/{user_id}/sessions")
def list_organised_sessions(
    user_id: UUID, query: Annotated[PageQuery, Query()], login_id: LoginId
) -> PublicSessionPage:
    with open_reader() as db:
        user = get_current_user(db, login_id)
        return listing.list_organised_sessions(
            db, organiser_id=user_id, viewer_id=user.id, query=query
        )
