from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from tests.support.clients import create_user

MAX_PLAYERS = 2
USER_COUNT = 5
LEGAL_TRANSITIONS = {
    ("lock", "voting", "locked"),
    ("reopen", "locked", "voting"),
    ("cancel", "voting", "cancelled"),
    ("cancel", "locked", "cancelled"),
}

user_indexes = st.integers(0, USER_COUNT - 1)
slot_indexes = st.integers(0, 1)


class SessionMachine(RuleBasedStateMachine):
    def __init__(self, users, observed_attendance):
        super().__init__()
        self.users = users
        self.organiser = users[0]
        self.observed_attendance = observed_attendance
        self.session = self.organiser.create_session(maxPlayers=MAX_PLAYERS)
        self.action_count = 0

    def check_response(self, action, response):
        assert response.status_code in (200, 204, 404, 409)
        previous_status = self.session["status"]
        self.session = self.organiser.get_session(self.session)
        self.action_count += 1
        if self.session["status"] != previous_status:
            assert (action, previous_status, self.session["status"]) in LEGAL_TRANSITIONS

    def count_participants(self, attendance):
        values = [participant["attendance"] for participant in self.session["participants"]]
        self.observed_attendance.update(values)
        return values.count(attendance)

    @initialize()
    def add_more_voters_than_places(self):
        for user in self.users[1 : MAX_PLAYERS + 2]:
            user.join_session(self.session)
            user.set_slot_votes(self.session, [0])

    @rule(index=user_indexes)
    def join_session(self, index):
        self.check_response("join", self.users[index].join_session(self.session))

    @rule(index=user_indexes)
    def leave_session(self, index):
        self.check_response(
            "leave", self.users[index].post(f"/sessions/{self.session['id']}/leave")
        )

    @rule(index=user_indexes, slots=st.sets(slot_indexes))
    def set_slot_votes(self, index, slots):
        self.check_response("vote", self.users[index].set_slot_votes(self.session, slots))

    @rule(index=user_indexes, is_attending=st.booleans())
    def set_attendance(self, index, is_attending):
        self.check_response("attend", self.users[index].set_attendance(self.session, is_attending))

    @rule(slot_index=slot_indexes)
    def lock_slot(self, slot_index):
        self.check_response("lock", self.organiser.lock_slot(self.session, slot_index))

    @rule()
    def reopen_voting(self):
        self.check_response("reopen", self.organiser.post(f"/sessions/{self.session['id']}/reopen"))

    # Cancellation is terminal, so an early one would waste the example.
    @precondition(lambda self: self.action_count >= 10)
    @rule()
    def cancel_session(self):
        self.check_response("cancel", self.organiser.cancel_session(self.session))

    @invariant()
    def check_player_limit(self):
        assert self.count_participants("confirmed") <= MAX_PLAYERS

    @invariant()
    def check_nobody_waits_while_there_is_a_vacancy(self):
        if self.count_participants("waitlisted") and self.session["status"] != "cancelled":
            assert self.count_participants("confirmed") == MAX_PLAYERS


def test_random_actions_keep_the_attendance_and_status_invariants(app):
    users = [create_user(app, f"Player {index}") for index in range(USER_COUNT)]
    observed_attendance = set()

    run_state_machine_as_test(
        lambda: SessionMachine(users, observed_attendance),
        settings=hypothesis_settings(max_examples=15, stateful_step_count=16),
    )

    assert observed_attendance == {"unanswered", "confirmed", "waitlisted", "declined"}
