from fastapi import APIRouter
from sqlalchemy import text

from thirdhalf.core.database import open_reader
from thirdhalf.core.schemas import Schema
from thirdhalf.core.statements import execute_statement

SELECT_ONE = text("SELECT 1")

router = APIRouter(tags=["health"])


class Health(Schema):
    status: str


@router.get("/health")
def get_health() -> Health:
    with open_reader() as db:
        execute_statement(db, SELECT_ONE)
    return Health(status="ok")
