"""Conversations of the seeded group."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from thirdhalf.chat.direct_conversations import open_direct_conversation
from thirdhalf.chat.member_state import set_read_position
from thirdhalf.chat.models import Message, MessageType
from thirdhalf.chat.schemas import MessageRequest
from thirdhalf.chat.sending import send_message
from thirdhalf.core.clock import get_now
from thirdhalf.notifications.models import Notification
from thirdhalf.sessions.models import SportSession

# Each line holds its age in minutes, the sender's name and the body.
Transcript = list[tuple[int, str, str]]

SESSION_TRANSCRIPTS: dict[str, Transcript] = {
    "Basketball": [
        (1500, "Tom", "That last three-pointer is staying with me for a while"),
        (1495, "Sam", "It hit the backboard, Tom"),
        (1490, "Léa", "Good game, and better burgers. Same again soon?"),
    ],
    "Football": [
        (2900, "Léa", "Three times are up. Vote for every one you can make"),
        (2870, "Sam", "Done. Inès and Kim are voting from the link"),
        (310, "Tom", "I can bring bibs and a pump"),
        (305, "Léa", "Perfect, I'll lock it tomorrow"),
    ],
    "Running": [
        (700, "Léa", "How far are we going?"),
        (690, "Noor", "About 7 km, round the harbour and back"),
        (689, "Noor", "Easy pace, promise"),
    ],
    "Padel": [
        (1460, "Léa", "We're four! Locked for 19:00"),
        (1455, "Noor", "Rematch time. Sam and I want our title back"),
        (1450, "Léa", "Losers pay for dessert"),
        (25, "Sam", "Court 3 is booked. Who has spare balls?"),
        (24, "Sam", "The gate is on the park side: https://osm.org/?mlat=60.1742&mlon=24.9458"),
        (12, "Tom", "I'll bring a new tube"),
    ],
}
DIRECT_TRANSCRIPT: Transcript = [
    (180, "Léa", "I still have your racket, by the way"),
    (172, "Sam", "Keep it until the game, I have the old one"),
    (55, "Sam", "Same time next week?"),
]


def seed_transcript(
    db: Session, user_ids: dict[str, UUID], *, conversation_id: UUID, transcript: Transcript
) -> None:
    for age_minutes, name, body in transcript:
        request = MessageRequest(id=uuid4(), type=MessageType.TEXT, body=body)
        message = send_message(
            db, conversation_id=conversation_id, sender_id=user_ids[name], request=request
        )
        set_read_position(
            db, conversation_id=conversation_id, user_id=user_ids[name], sequence=message.sequence
        )
        sent_at = get_now() - timedelta(minutes=age_minutes)
        db.execute(update(Message).filter_by(id=message.id).values(sent_at=sent_at))
        db.execute(
            update(Notification)
            .filter_by(source_id=message.id)
            .values(created_at=sent_at, pushed_at=sent_at)
        )


def seed_chat(db: Session, user_ids: dict[str, UUID]) -> None:
    """Fill the chat of the first seeded session of each sport, and one direct conversation."""
    for sport, transcript in SESSION_TRANSCRIPTS.items():
        session_id = db.scalars(
            select(SportSession.id)
            .filter_by(sport=sport)
            .order_by(SportSession.created_at)
            .limit(1)
        ).one()
        seed_transcript(db, user_ids, conversation_id=session_id, transcript=transcript)
    direct_id = open_direct_conversation(db, user_id=user_ids["Léa"], recipient_id=user_ids["Sam"])
    seed_transcript(db, user_ids, conversation_id=direct_id, transcript=DIRECT_TRANSCRIPT)
