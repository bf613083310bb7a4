from functools import partial

from tests.support.concurrency import list_status_codes, run_behind_row_lock
from thirdhalf.auth.models import Login
from thirdhalf.auth.tokens import read_login_id


def set_push_token(user):
    return user.put("/me/push-token", json={"pushToken": "device-1"})


def test_two_logins_that_claim_one_push_token_both_succeed(organiser, member, stranger):
    set_push_token(organiser)
    claims = [partial(set_push_token, user) for user in [member, stranger]]

    responses = run_behind_row_lock(Login, read_login_id(organiser.token), *claims)

    assert list_status_codes(responses) == [204, 204]
