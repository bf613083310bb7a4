from datetime import timedelta

import pytest

from tests.support.accounts import build_wrong_code
from tests.support.clients import get_error


def request_code(user):
    return user.post("/auth/email-verification/code")


def submit_code(user, code):
    return user.post("/auth/email-verification", json={"code": code})


@pytest.fixture
def code(password_user, mail_sender):
    request_code(password_user)
    return mail_sender.messages[-1].code


def test_code_verifies_the_address(password_user, code):
    submit_code(password_user, code)

    assert password_user.get("/me").json()["isEmailVerified"] is True


def test_code_may_contain_spaces(password_user, code):
    assert submit_code(password_user, f" {code[:3]} {code[3:]}\n").status_code == 200


def test_wrong_code_is_refused(password_user, code):
    assert get_error(submit_code(password_user, build_wrong_code(code))) == (422, "code_invalid")


def test_five_wrong_attempts_invalidate_the_code(password_user, code):
    for _ in range(5):
        submit_code(password_user, build_wrong_code(code))

    assert get_error(submit_code(password_user, code)) == (422, "code_invalid")


def test_code_belongs_to_one_account(stranger, code):
    assert get_error(submit_code(stranger, code)) == (422, "code_invalid")


def test_immediate_second_request_sends_no_email(password_user, code, mail_sender):
    request_code(password_user).raise_for_status()

    assert len(mail_sender.messages) == 1


def test_verified_address_gets_no_code(password_user, code):
    submit_code(password_user, code)

    assert get_error(request_code(password_user)) == (409, "no_unverified_email")


@pytest.mark.parametrize(("elapsed_hours", "expected_status"), [(1, 429), (25, 204)])
def test_ten_codes_are_sent_per_day(password_user, clock, elapsed_hours, expected_status):
    for _ in range(10):
        request_code(password_user).raise_for_status()
        clock.shift(timedelta(minutes=1))
    clock.shift(timedelta(hours=elapsed_hours))

    assert request_code(password_user).status_code == expected_status
