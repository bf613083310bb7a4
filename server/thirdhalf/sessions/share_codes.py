import re
import secrets
import unicodedata
from uuid import UUID

from sqlalchemy import (
    bindparam,
    select,
)
from sqlalchemy.orm import Session

from thirdhalf.core.errors import NotFoundError
from thirdhalf.core.runtime import get_settings
from thirdhalf.core.statements import execute_statement
from thirdhalf.sessions.models import SportSession

# Omits 0, O, 1, I and L, which people confuse when they type a code.
SHARE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
SHARE_CODE_LENGTH = 8
SHARE_LINK_PATTERN = re.compile(rf"/S/([A-Z0-9]{{{SHARE_CODE_LENGTH}}})")

SELECT_SESSION_ID = select(SportSession.id).filter_by(share_code=bindparam("code"))


def generate_share_code() -> str:
    return "".join(secrets.choice(SHARE_CODE_ALPHABET) for _ in range(SHARE_CODE_LENGTH))


def build_share_url(share_code: str) -> str:
    return f"{get_settings().public_base_url}/s/{share_code}"


def parse_share_code(text: str) -> str:
    """Return the code in `text`: a code in any case and spacing, or text with a share link."""
    upper_case_text = unicodedata.normalize("NFKC", text).upper()
    link = SHARE_LINK_PATTERN.search(upper_case_text)
    return link.group(1) if link else re.sub(r"[^A-Z0-9]", "", upper_case_text)


def resolve_share_code(db: Session, *, text: str) -> UUID:
    """Return the id of the session whose share code is in `text`."""
    share_code = parse_share_code(text)
    session_id: UUID | None = execute_statement(db, SELECT_SESSION_ID, code=share_code).scalar()
    if session_id is None:
        raise NotFoundError("share_code_not_found", "shareCode matches no session")
    return session_id
