from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from thirdhalf.auth.dependencies import LoginId, get_current_user
from thirdhalf.chat import deletion, direct_conversations, history, listing, member_state, sending
from thirdhalf.chat.schemas import (
    ConversationDetail,
    ConversationPage,
    DirectConversationRequest,
    MessageDetail,
    MessagePage,
    MessagePageQuery,
    MessageRequest,
    MuteRequest,
    ReadPositionRequest,
)
from thirdhalf.core.database import open_reader, open_transaction
from thirdhalf.core.pagination import PageQuery

router = APIRouter(tags=["chat"])


@router.get("/conversations")
def list_conversations(query: Annotated[PageQuery, Query()], login_id: LoginId) -> ConversationPage:
    with open_reader() as db:
        user = get_current_user(db, login_id)
        return listing.list_conversations(db, user_id=user.id, query=query)


@router.post("/conversations")
def open_direct_conversation(
    body: DirectConversationRequest, login_id: LoginId
) -> ConversationDetail:
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        conversation_id = direct_conversations.open_direct_conversation(
            db, user_id=user.id, recipient_id=body.user_id
        )
        return listing.get_conversation(db, conversation_id=conversation_id, user_id=user.id)


@router.get("/sessions/{session_id}/conversation")
def get_session_conversation(session_id: UUID, login_id: LoginId) -> ConversationDetail:
    with open_reader() as db:
        user = get_current_user(db, login_id)
        return listing.get_conversation(db, conversation_id=session_id, user_id=user.id)


@router.get("/conversations/{conversation_id}")
def get_conversation(conversation_id: UUID, login_id: LoginId) -> ConversationDetail:
    with open_reader() as db:
        user = get_current_user(db, login_id)
        return listing.get_conversation(db, conversation_id=conversation_id, user_id=user.id)


@router.delete("/conversations/{conversation_id}", status_code=204)
def delete_conversation(conversation_id: UUID, login_id: LoginId) -> None:
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        member_state.hide_history(db, conversation_id=conversation_id, user_id=user.id)


@router.put("/conversations/{conversation_id}/mute", status_code=204)
def set_conversation_muted(conversation_id: UUID, body: MuteRequest, login_id: LoginId) -> None:
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        member_state.set_muted(
            db, conversation_id=conversation_id, user_id=user.id, is_muted=body.is_muted
        )


@router.put("/conversations/{conversation_id}/read-position", status_code=204)
def set_read_position(conversation_id: UUID, body: ReadPositionRequest, login_id: LoginId) -> None:
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        member_state.set_read_position(
            db, conversation_id=conversation_id, user_id=user.id, sequence=body.sequence
        )


@router.get("/conversations/{conversation_id}/messages")
def list_messages(
    conversation_id: UUID, query: Annotated[MessagePageQuery, Query()], login_id: LoginId
) -> MessagePage:
    with open_reader() as db:
        user = get_current_user(db, login_id)
        return history.list_messages(
            db, conversation_id=conversation_id, user_id=user.id, query=query
        )


@router.post("/conversations/{conversation_id}/messages")
def send_message(conversation_id: UUID, body: MessageRequest, login_id: LoginId) -> MessageDetail:
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        return sending.send_message(
            db, conversation_id=conversation_id, sender_id=user.id, request=body
        )


@router.delete("/messages/{message_id}", status_code=204)
def delete_message(message_id: UUID, login_id: LoginId) -> None:
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        deletion.delete_own_message(db, message_id=message_id, user_id=user.id)
