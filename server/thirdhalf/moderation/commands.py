from typing import Annotated, TypeVar
from uuid import UUID

import typer
from sqlalchemy.orm import Session

from thirdhalf.core.database import open_transaction
from thirdhalf.moderation import enforcement, review
from thirdhalf.moderation.models import Report
from thirdhalf.users.models import User

Entity = TypeVar("Entity", Report, User)

moderation_cli = typer.Typer()


def get_entity(db: Session, model: type[Entity], entity_id: UUID) -> Entity:
    entity = db.get(model, entity_id)
    if entity is None:
        raise typer.BadParameter(f"no {model.__name__.lower()} has the id {entity_id}")
    return entity


@moderation_cli.command()
def list_reports(limit: Annotated[int, typer.Option(min=1, max=10_000)] = 50) -> None:
    """Print the unresolved reports, oldest first, with the content that they refer to."""
    with open_transaction() as db:
        reports = review.list_unresolved_reports(db, limit=limit)
        entries = [review.format_report(db, report=report) for report in reports]
    typer.echo("\n\n".join(entries) or "No unresolved reports.")


@moderation_cli.command()
def remove_content(report_id: UUID) -> None:
    """Remove the content that a report refers to, and resolve all reports of it."""
    with open_transaction() as db:
        report = get_entity(db, Report, report_id)
        enforcement.remove_target(db, report=report)
        enforcement.resolve_target_reports(db, report=report)
    typer.echo(f"Removed the content of {report.target_type} {report.target_id}.")


@moderation_cli.command()
def dismiss_report(report_id: UUID) -> None:
    """Keep the content that a report refers to, and resolve all reports of it."""
    with open_transaction() as db:
        enforcement.resolve_target_reports(db, report=get_entity(db, Report, report_id))
    typer.echo(f"Dismissed report {report_id}.")


@moderation_cli.command()
def suspend_account(user_id: UUID) -> None:
    """Sign a user out, refuse their sign-ins, and hide their profile and public sessions."""
    with open_transaction() as db:
        enforcement.suspend_user(db, user=get_entity(db, User, user_id))
    typer.echo(f"Suspended user {user_id}.")


@moderation_cli.command()
def restore_account(user_id: UUID) -> None:
    """End the suspension of a user."""
    with open_transaction() as db:
        get_entity(db, User, user_id).suspended_at = None
    typer.echo(f"Restored user {user_id}.")
