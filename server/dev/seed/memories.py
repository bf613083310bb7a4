"""Memories of the seeded Basketball session, and two profile photos."""

from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

from PIL import Image
from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.seed import pictures
from thirdhalf.core.clock import get_now
from thirdhalf.media.images import convert_photo
from thirdhalf.media.models import MediaState
from thirdhalf.media.storage import store_files
from thirdhalf.memories.models import Comment, Like, Memory
from thirdhalf.sessions.models import SessionStatus, SportSession
from thirdhalf.users.models import User


def seed_photo(db: Session, *, owner: User, image: Image.Image) -> UUID:
    with TemporaryDirectory() as output_directory:
        media = convert_photo(pictures.encode_picture(image), Path(output_directory))
        media.owner_id, media.state = owner.id, MediaState.ATTACHED
        db.add(media)
        db.flush()
        store_files(media.id, Path(output_directory))
    return media.id


def seed_memories(db: Session) -> None:
    """Requires the users and sessions of `seed_group`."""
    lea, sam, tom = (
        db.scalars(select(User).filter_by(display_name=name)).one()
        for name in ("Léa", "Sam", "Tom")
    )
    session_id = db.scalars(
        select(SportSession.id).filter_by(sport="Basketball", status=SessionStatus.DONE).limit(1)
    ).one()
    lea.photo_id = seed_photo(db, owner=lea, image=pictures.draw_portrait("#FFD9A0", 0))
    sam.photo_id = seed_photo(db, owner=sam, image=pictures.draw_portrait("#B9E3FF", 1))

    # Author, picture, likers and comments, oldest first.
    posts: list[tuple[User, Image.Image, list[User], list[tuple[User, str]]]] = [
        (tom, pictures.draw_court("#0C7A6B", "#F2647B", 300), [lea], []),
        (sam, pictures.draw_hoop(pictures.DAYLIGHT, (1120, 330)), [], []),
        (lea, pictures.draw_hoop(pictures.NIGHT, (1330, 680)), [tom], []),
        (tom, pictures.draw_court("#1456D9", "#E8452C", 480), [], [(lea, "New ball, no excuses")]),
        (sam, pictures.draw_pizza(), [lea, tom], [(tom, "Who took the first slice?")]),
        (lea, pictures.draw_team(), [sam, tom], [(sam, "Same team next week")]),
        (
            tom,
            pictures.draw_hoop(pictures.SUNSET, (560, 520)),
            [lea, sam, tom],
            [
                (lea, "That sky! Did it go in?"),
                (tom, "Nothing but net, from the halfway line"),
                (sam, "It was three metres at most, Tom"),
            ],
        ),
    ]
    first_time = get_now() - timedelta(hours=len(posts))
    for index, (author, image, likers, comments) in enumerate(posts):
        memory = Memory(
            session_id=session_id,
            author_id=author.id,
            media_id=seed_photo(db, owner=author, image=image),
            created_at=first_time + timedelta(hours=index),
        )
        db.add(memory)
        db.flush()
        db.add_all(Like(memory_id=memory.id, user_id=user.id) for user in likers)
        for position, (user, text) in enumerate(comments, start=1):
            created_at = memory.created_at + timedelta(minutes=9 * position)
            db.add(
                Comment(memory_id=memory.id, author_id=user.id, text=text, created_at=created_at)
            )
