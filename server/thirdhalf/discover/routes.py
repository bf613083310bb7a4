from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from thirdhalf.auth.dependencies import CurrentUser
from thirdhalf.core.database import open_reader
from thirdhalf.core.pagination import PageQuery
from thirdhalf.discover import listing
from thirdhalf.discover.schemas import DiscoverQuery, PublicSessionPage

router = APIRouter(tags=["discover"])


@router.get("/discover")
def discover_sessions(
    query: Annotated[DiscoverQuery, Query()], user: CurrentUser
) -> PublicSessionPage:
    with open_reader() as db:
        return listing.discover_sessions(db, viewer_id=user.id, query=query)


@router.get("/users/{user_id}/sessions")
def list_organised_sessions(
    user_id: UUID, query: Annotated[PageQuery, Query()], user: CurrentUser
) -> PublicSessionPage:
    with open_reader() as db:
        return listing.list_organised_sessions(
            db, organiser_id=user_id, viewer_id=user.id, query=query
        )
