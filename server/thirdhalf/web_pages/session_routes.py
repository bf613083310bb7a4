from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Query, Response
from fastapi.responses import RedirectResponse
from pydantic import Field

from thirdhalf.core.database import open_transaction
from thirdhalf.core.errors import DomainError, NotFoundError
from thirdhalf.core.schemas import Schema
from thirdhalf.sessions.access import get_session_for_update
from thirdhalf.sessions.calendar_file import render_calendar_file
from thirdhalf.sessions.detail import get_session_detail
from thirdhalf.sessions.guests import NameChange, set_guest_slot_votes
from thirdhalf.sessions.share_codes import resolve_share_code
from thirdhalf.web_pages.guest_cookie import GuestToken, set_guest_cookie
from thirdhalf.web_pages.rendering import PAGE_HEADERS, render_page
from thirdhalf.web_pages.session_view import load_session_view

router = APIRouter(prefix="/s/{share_code}")


class SlotVotesForm(Schema):
    display_name: str = ""
    slot_ids: list[UUID] = Field(default_factory=list, max_length=100)
    participant_id: UUID | None = None
    name_change: NameChange | None = None


def render_session_page(
    *,
    share_code: str,
    guest_token: str,
    participant_id: UUID | None,
    rejected_form: SlotVotesForm | None = None,
    error: DomainError | None = None,
) -> Response:
    try:
        with open_transaction() as db:
            view = load_session_view(
                db, share_code=share_code, guest_token=guest_token, participant_id=participant_id
            )
    except NotFoundError:
        return render_page("not_found.html", status=404)
    response = render_page(
        "session.html",
        status=error.status if error else 200,
        view=view,
        session=view.session,
        rejected_form=rejected_form,
        error_code=error.code if error else None,
    )
    set_guest_cookie(response, guest_token)
    return response


@router.api_route("", methods=["GET", "HEAD"])
def get_session_page(
    share_code: str,
    guest_token: GuestToken,
    participant_id: Annotated[UUID | None, Query(alias="participantId")] = None,
) -> Response:
    return render_session_page(
        share_code=share_code, guest_token=guest_token, participant_id=participant_id
    )


@router.post("/slot-votes")
def submit_slot_votes(
    share_code: str, form: Annotated[SlotVotesForm, Form()], guest_token: GuestToken
) -> Response:
    try:
        with open_transaction() as db:
            session = get_session_for_update(db, session_id=resolve_share_code(db, text=share_code))
            set_guest_slot_votes(db, session=session, guest_token=guest_token, **dict(form))
    except DomainError as error:
        return render_session_page(
            share_code=share_code,
            guest_token=guest_token,
            participant_id=form.participant_id,
            rejected_form=form,
            error=error,
        )
    response = RedirectResponse(f"/s/{session.share_code}", status_code=303)
    set_guest_cookie(response, guest_token)
    return response


@router.get("/event.ics")
def get_calendar_file(share_code: str) -> Response:
    with open_transaction() as db:
        session = get_session_detail(db, session_id=resolve_share_code(db, text=share_code))
    return Response(
        render_calendar_file(session),
        media_type="text/calendar",
        headers={**PAGE_HEADERS, "Content-Disposition": 'attachment; filename="third-half.ics"'},
    )
