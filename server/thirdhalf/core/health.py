from fastapi import APIRouter
from sqlalchemy import text

from thirdhalf.core.database import open_transaction
from thirdhalf.core.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: str


@router.get("/health")
def get_health() -> Health:
    with open_transaction() as db:
        db.execute(text("SELECT 1"))
    return Health(status="ok")
