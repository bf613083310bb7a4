from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Query, Response
from fastapi.responses import RedirectResponse

from thirdhalf.core.client_address import ClientAddress
from thirdhalf.core.clock import get_now
from thirdhalf.core.database import open_reader, open_transaction
from thirdhalf.core.errors import DomainError
from thirdhalf.core.guess_limit import limit_share_code_guesses
from thirdhalf.sessions.access import get_session_for_update
from thirdhalf.sessions.calendar_file import render_calendar_file
from thirdhalf.sessions.share_codes import resolve_share_code
from thirdhalf.web_pages.guest_cookie import GuestToken, set_guest_cookie
from thirdhalf.web_pages.guest_forms import (
    AttendanceForm,
    DeletionForm,
    EmailForm,
    GuestForm,
    RestaurantVoteForm,
    SlotVotesForm,
)
from thirdhalf.web_pages.rendering import PAGE_HEADERS, render_page
from thirdhalf.web_pages.session_view import load_session_view

router = APIRouter(prefix="/s/{share_code}", dependencies=[Depends(limit_share_code_guesses)])


def render_session_page(
    *,
    share_code: str,
    guest_token: str,
    participant_id: UUID | None,
    rejected_form: GuestForm | None = None,
    error: DomainError | None = None,
) -> Response:
    with open_reader() as db:
        view = load_session_view(
            db, share_code=share_code, guest_token=guest_token, participant_id=participant_id
        )
    response = render_page(
        "session.html",
        status=error.status if error else 200,
        view=view,
        session=view.session,
        rejected_form=rejected_form,
        error_code=error.code if error else None,
    )
    if error:
        response.headers.update(error.headers)
    set_guest_cookie(response, guest_token)
    return response


def submit_form(
    form: GuestForm, *, share_code: str, guest_token: str, client_address: str
) -> Response:
    """Redirect to the page, or render it with the error and the rejected values."""
    try:
        form.enforce_limits(share_code=share_code, client_address=client_address)
        with open_transaction() as db:
            session = get_session_for_update(db, session_id=resolve_share_code(db, text=share_code))
            guest = form.resolve_guest(db, session, guest_token)
            # The page shows the browser's guest who answered last.
            guest.answered_at = get_now()
            form.apply_changes(db, session, guest)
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
    share_code: str,
    form: Annotated[SlotVotesForm, Form()],
    guest_token: GuestToken,
    address: ClientAddress,
) -> Response:
    return submit_form(form, share_code=share_code, guest_token=guest_token, client_address=address)


@router.post("/attendance")
def submit_attendance(
    share_code: str,
    form: Annotated[AttendanceForm, Form()],
    guest_token: GuestToken,
    address: ClientAddress,
) -> Response:
    return submit_form(form, share_code=share_code, guest_token=guest_token, client_address=address)


@router.post("/restaurant-vote")
def submit_restaurant_vote(
    share_code: str,
    form: Annotated[RestaurantVoteForm, Form()],
    guest_token: GuestToken,
    address: ClientAddress,
) -> Response:
    return submit_form(form, share_code=share_code, guest_token=guest_token, client_address=address)


@router.post("/email")
def submit_email(
    share_code: str,
    form: Annotated[EmailForm, Form()],
    guest_token: GuestToken,
    address: ClientAddress,
) -> Response:
    return submit_form(form, share_code=share_code, guest_token=guest_token, client_address=address)


@router.post("/deletion")
def submit_deletion(
    share_code: str,
    form: Annotated[DeletionForm, Form()],
    guest_token: GuestToken,
    address: ClientAddress,
) -> Response:
    return submit_form(form, share_code=share_code, guest_token=guest_token, client_address=address)


@router.get("/event.ics")
def get_calendar_file(share_code: str, guest_token: GuestToken) -> Response:
    with open_reader() as db:
        view = load_session_view(
            db, share_code=share_code, guest_token=guest_token, participant_id=None
        )
    return Response(
        render_calendar_file(view.session),
        media_type="text/calendar",
        headers={**PAGE_HEADERS, "Content-Disposition": 'attachment; filename="third-half.ics"'},
    )
