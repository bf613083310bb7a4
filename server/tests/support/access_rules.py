"""The authorisation matrix: a valid request for each operation, and the status for each role.

A `{placeholder}` is a value of the access scenario. `{user_id}` is the organiser, who has blocked
one user and is the author of the message, the memory and the comment.
"""

from dataclasses import dataclass

from tests.support.clients import build_session_body

OK = "2xx"

# In the order of ROLES: anonymous, guest, stranger, removed, blocked, member, organiser.
EVERYONE = (OK, OK, OK, OK, OK, OK, OK)
SIGNED_IN = (401, 401, OK, OK, OK, OK, OK)
NOT_BLOCKED = (401, 401, OK, OK, 404, OK, OK)
ADMITTED = (401, 401, OK, 403, 404, OK, OK)
MEMBERS = (401, 401, 404, 404, 404, OK, OK)
OWNER = (401, 401, 404, 404, 404, 403, OK)
OTHER_MEMBERS = (401, 401, 404, 404, 404, OK, 422)


@dataclass(frozen=True)
class Rule:
    request_line: str
    statuses: tuple
    body: dict | None = None
    session_kind: str = "private"

    @property
    def operation(self):
        return self.request_line.partition("?")[0]


def build_report(target_type, target_id):
    return {"targetType": target_type, "targetId": target_id, "reason": "spam"}


SESSION = "/sessions/{session_id}"
GUEST = "/sessions/{session_id}/guests/{participant_id}"
CONVERSATION = "/conversations/{conversation_id}"
CREDENTIALS = {"email": "new@example.com", "password": "correct horse"}
PROVIDER_TOKEN = {"provider": "apple", "idToken": "invalid", "nonce": "invalid"}
SLOT = {"localStart": "2027-07-10T19:00:00", "durationMin": 60}
VOTES = {"slotIds": ["{slot_id}"]}

RULES = [
    Rule("GET /health", EVERYONE),
    # No role replaces a password, a provider's token or an emailed code.
    Rule("POST /auth/register", EVERYONE, CREDENTIALS),
    Rule("POST /auth/login", (401,) * 7, CREDENTIALS),
    Rule("POST /auth/logout", SIGNED_IN),
    Rule("POST /auth/nonce", EVERYONE),
    Rule("POST /auth/provider-login", (401,) * 7, PROVIDER_TOKEN),
    Rule("POST /auth/email-verification/code", SIGNED_IN),
    Rule("POST /auth/email-verification", (401, 401, 422, 422, 422, 422, 422), {"code": "123456"}),
    Rule("POST /auth/password-reset/code", EVERYONE, CREDENTIALS),
    Rule("POST /auth/password-reset", (422,) * 7, CREDENTIALS | {"code": "123456"}),
    # The caller's own data.
    Rule("GET /me", SIGNED_IN),
    Rule("PATCH /me", SIGNED_IN, {"photoId": "{own_media_id}"}),
    Rule("DELETE /me", SIGNED_IN),
    Rule("GET /me/export", SIGNED_IN),
    Rule("GET /me/weekly-progress?timeZone=UTC", SIGNED_IN),
    Rule("GET /me/reminders", SIGNED_IN),
    Rule("GET /me/notification-settings", SIGNED_IN),
    Rule("PATCH /me/notification-settings", SIGNED_IN, {"isEmailEnabled": False}),
    Rule("PUT /me/push-token", SIGNED_IN, {"pushToken": "token"}),
    Rule("GET /notifications", SIGNED_IN),
    Rule("GET /notifications/unread-count", SIGNED_IN),
    Rule("GET /notifications/recent-alerts", SIGNED_IN),
    Rule("POST /notifications/read", SIGNED_IN),
    Rule("POST /notifications/{notification_id}/read", SIGNED_IN),
    Rule(f"POST {SESSION}/notifications/read", SIGNED_IN),
    # Other people.
    Rule("GET /me/contacts", SIGNED_IN),
    Rule("PUT /me/contacts/{user_id}", (401, 401, OK, OK, 404, OK, 422)),
    Rule("DELETE /me/contacts/{user_id}", SIGNED_IN),
    Rule("GET /me/teammates", SIGNED_IN),
    Rule("GET /me/blocks", SIGNED_IN),
    Rule("PUT /me/blocks/{user_id}", (401, 401, OK, OK, OK, OK, 422)),
    Rule("DELETE /me/blocks/{user_id}", SIGNED_IN),
    Rule("GET /users/{user_id}", NOT_BLOCKED),
    Rule("GET /users/{user_id}/sessions", SIGNED_IN),
    Rule("GET /discover", SIGNED_IN),
    Rule("GET /places?query=park", SIGNED_IN),
    Rule("GET /places/local-time?lat=48&lon=2", SIGNED_IN),
    Rule("POST /reports", OTHER_MEMBERS, build_report("session", "{session_id}")),
    Rule("POST /reports", OTHER_MEMBERS, build_report("message", "{message_id}")),
    Rule("POST /reports", OTHER_MEMBERS, build_report("memory", "{memory_id}")),
    Rule("POST /reports", OTHER_MEMBERS, build_report("comment", "{comment_id}")),
    # Reading and joining a session.
    Rule("POST /sessions", SIGNED_IN, build_session_body(id="{new_id}")),
    Rule(
        "POST /sessions", (401, 401, 409, 409, 409, 409, OK), build_session_body(id="{session_id}")
    ),
    Rule("GET /sessions", SIGNED_IN),
    Rule("GET /sessions/recent-spots", SIGNED_IN),
    Rule("GET /sessions/preview?shareCode={share_code}", NOT_BLOCKED),
    Rule(f"GET {SESSION}", MEMBERS),
    Rule(f"GET {SESSION}", NOT_BLOCKED, session_kind="public"),
    Rule("POST /sessions/join", ADMITTED, {"shareCode": "{share_code}"}),
    Rule(f"POST {SESSION}/join", MEMBERS),
    Rule(f"POST {SESSION}/join", ADMITTED, session_kind="public"),
    Rule("POST /guest-merges/preview", SIGNED_IN, {"mergeToken": "{merge_token}"}),
    Rule("POST /guest-merges", ADMITTED, {"mergeToken": "{merge_token}"}),
    # A member's answers.
    Rule(f"PUT {SESSION}/slot-votes", MEMBERS, VOTES),
    Rule(f"PUT {SESSION}/slot-votes", ADMITTED, VOTES | {"shareCode": "{share_code}"}),
    Rule(f"PUT {SESSION}/slot-votes", ADMITTED, VOTES, "public"),
    Rule(f"PUT {SESSION}/attendance", MEMBERS, {"attending": True}, "locked"),
    Rule(f"PUT {SESSION}/restaurant-vote", MEMBERS, {"optionId": "{option_id}"}, "locked"),
    Rule(f"POST {SESSION}/leave", (401, 401, 404, 404, 404, OK, 409)),
    # Organising.
    Rule(f"POST {SESSION}/slots", OWNER, {"slots": [SLOT]}),
    Rule(f"DELETE {SESSION}/slots/{{slot_id}}", OWNER),
    Rule(f"PUT {SESSION}/vote-deadline", OWNER, {"localDeadline": "2027-07-01T12:00:00"}),
    Rule(f"PUT {SESSION}/settings", OWNER, build_session_body(id="{session_id}")),
    Rule(f"POST {SESSION}/share-code", OWNER),
    Rule(f"POST {SESSION}/remind", OWNER),
    Rule(f"POST {SESSION}/lock", OWNER, {"slotId": "{slot_id}", "addsOwnVote": True}),
    Rule(f"POST {SESSION}/reschedule", OWNER, SLOT, "locked"),
    Rule(f"POST {SESSION}/reopen", OWNER, session_kind="locked"),
    Rule(f"POST {SESSION}/restaurant-options", OWNER, {"name": "Da Mario"}, "locked"),
    Rule(f"POST {SESSION}/finalise", OWNER, {"optionId": "{option_id}"}, "locked"),
    Rule(f"POST {SESSION}/cancel", OWNER),
    Rule(f"POST {SESSION}/cancel", OWNER, session_kind="public"),
    Rule(f"POST {SESSION}/repeat", OWNER, {"id": "{new_id}"}),
    Rule(f"POST {SESSION}/invitations", OWNER, {"userIds": ["{contact_id}"]}),
    Rule(f"POST {SESSION}/transfer", OWNER, {"participantId": "{member_participant_id}"}),
    Rule(f"DELETE {SESSION}/participants/{{participant_id}}", OWNER),
    Rule(f"GET {SESSION}/unreachable-participants", OWNER),
    Rule(f"POST {SESSION}/guests", OWNER, {"displayName": "Kim"}),
    Rule(f"PUT {GUEST}/slot-votes", OWNER, VOTES),
    Rule(f"PUT {GUEST}/attendance", OWNER, {"attending": True}, "locked"),
    Rule(f"POST {GUEST}/personal-link", OWNER),
    # Chat.
    Rule("GET /conversations", SIGNED_IN),
    Rule("POST /conversations", (401, 401, OK, OK, 404, OK, 404), {"userId": "{user_id}"}),
    Rule(f"GET {SESSION}/conversation", MEMBERS),
    Rule(f"GET {CONVERSATION}", MEMBERS),
    Rule(f"DELETE {CONVERSATION}", MEMBERS),
    Rule(f"PUT {CONVERSATION}/mute", MEMBERS, {"isMuted": True}),
    Rule(f"PUT {CONVERSATION}/read-position", MEMBERS, {"sequence": 1}),
    Rule(f"GET {CONVERSATION}/messages", MEMBERS),
    Rule(f"GET {CONVERSATION}/messages", MEMBERS, session_kind="public"),
    Rule(f"POST {CONVERSATION}/messages", MEMBERS, {"id": "{new_id}", "type": "text", "body": "A"}),
    Rule("DELETE /messages/{message_id}", OWNER),
    # Media and memories. A signed URL is its own credential.
    Rule("POST /media", SIGNED_IN),
    Rule("GET /media/{media_id}/{variant}?expires={expires}&signature={signature}", EVERYONE),
    Rule("GET /media/{media_id}/{variant}?expires={expires}&signature=forged", (404,) * 7),
    Rule(f"GET {SESSION}/memories", MEMBERS),
    Rule(f"GET {SESSION}/memories", MEMBERS, session_kind="public"),
    Rule(f"POST {SESSION}/memories", MEMBERS, {"id": "{new_id}", "mediaId": "{own_media_id}"}),
    Rule("DELETE /memories/{memory_id}", OWNER),
    Rule("GET /memories/{memory_id}/likes", MEMBERS),
    Rule("PUT /memories/{memory_id}/like", MEMBERS, {"isLiked": True}),
    Rule("GET /memories/{memory_id}/comments", MEMBERS),
    Rule("POST /memories/{memory_id}/comments", MEMBERS, {"id": "{new_id}", "text": "Nice"}),
    Rule("DELETE /memories/{memory_id}/comments/{comment_id}", OWNER),
]


def fill_placeholders(template, values):
    if isinstance(template, dict):
        return {key: fill_placeholders(item, values) for key, item in template.items()}
    if isinstance(template, list):
        return [fill_placeholders(item, values) for item in template]
    return template.format_map(values) if isinstance(template, str) else template
