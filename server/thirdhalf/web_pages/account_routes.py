"""The pages that delete an account without the app."""

from typing import Annotated

from fastapi import APIRouter, Form, Response
from pydantic import ValidationError

from thirdhalf.account_data.deletion import delete_account
from thirdhalf.account_data.deletion_links import get_linked_user, send_deletion_links
from thirdhalf.auth.schemas import EMAIL_ADAPTER
from thirdhalf.core.client_address import ClientAddress
from thirdhalf.core.database import open_transaction
from thirdhalf.core.errors import DomainError
from thirdhalf.core.rate_limits import enforce_mail_limits
from thirdhalf.web_pages.rendering import render_page

CONFIRMATION_TEXT = "DELETE"

FormText = Annotated[str, Form()]

router = APIRouter(prefix="/delete-account")


def render_invalid_link_page() -> Response:
    return render_page("account_deletion/request.html", status=404, is_link_invalid=True)


def render_confirmation_page(token: str, *, is_rejected: bool) -> Response:
    try:
        with open_transaction() as db:
            user = get_linked_user(db, token=token)
    except DomainError:
        return render_invalid_link_page()
    return render_page(
        "account_deletion/confirm.html",
        status=422 if is_rejected else 200,
        user=user,
        token=token,
        is_rejected=is_rejected,
    )


@router.api_route("", methods=["GET", "HEAD"])
def get_request_page() -> Response:
    return render_page("account_deletion/request.html")


@router.post("")
def request_deletion_link(client_address: ClientAddress, email: FormText = "") -> Response:
    try:
        address = EMAIL_ADAPTER.validate_python(email)
    except ValidationError:
        return render_page("account_deletion/request.html", status=422, rejected_email=email)
    enforce_mail_limits(client_address=client_address, recipient=address)
    with open_transaction() as db:
        send_deletion_links(db, email=address)
    return render_page("account_deletion/link_sent.html")


@router.api_route("/confirm", methods=["GET", "HEAD"])
def get_confirmation_page(token: str = "") -> Response:
    return render_confirmation_page(token, is_rejected=False)


@router.post("/confirm")
def confirm_deletion(token: FormText = "", confirmation: FormText = "") -> Response:
    if confirmation.strip() != CONFIRMATION_TEXT:
        return render_confirmation_page(token, is_rejected=True)
    try:
        with open_transaction() as db:
            delete_account(db, user_id=get_linked_user(db, token=token).id)
    except DomainError:
        return render_invalid_link_page()
    return render_page("account_deletion/deleted.html")
