import re

import pytest
from sqlalchemy import select

from fanlight.accounts.models import SignInCode
from fanlight.core.database import db
from tests.factories.accounts import create_landlord
from tests.support.client import ApiClient, get_error, run_jobs, sign_in

EMAIL = "sam@example.test"


@pytest.fixture
def code(outbox):
    ApiClient().post("/auth/request-code", {"email": EMAIL})
    run_jobs()
    return re.search(r"\b\d{6}\b", outbox[-1].body)[0]


def verify_code(code, **values):
    return ApiClient().post("/auth/verify", {"email": EMAIL, "code": code, **values})


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_landlord_registers_with_the_emailed_code(code):
    token = verify_code(code, name="Sam", role="landlord").json["token"]

    assert ApiClient(token).get("/me").json["role"] == "landlord"


def test_agent_admin_registers_an_agency(code):
    user = verify_code(code, name="Sam", role="agentAdmin", agencyName="A & B <Lettings>").json[
        "user"
    ]

    assert (user["role"], user["agencyName"]) == ("agentAdmin", "A & B <Lettings>")


@pytest.mark.parametrize("role", ["agentStaff", "tenant", "supplier"])
def test_invite_only_role_cannot_register(code, role):
    assert get_error(verify_code(code, role=role)) == (422, "invalidInput")


def test_new_user_without_a_role_has_no_membership(code):
    assert verify_code(code).json["user"]["memberships"] == []


def test_address_is_trimmed_and_compared_without_case(code):
    assert verify_code(code, email=" Sam@Example.test ").json["user"]["email"] == EMAIL


def test_wrong_code_is_refused(code):
    assert get_error(verify_code(build_wrong_code(code))) == (422, "codeIncorrect")


def test_code_is_single_use(code):
    verify_code(code)

    assert get_error(verify_code(code)) == (422, "codeUsed")


def test_code_expires_after_ten_minutes(code, clock):
    clock.advance(minutes=10)

    assert get_error(verify_code(code)) == (422, "codeExpired")


def test_correct_code_is_refused_after_five_failed_attempts(code):
    for _ in range(5):
        verify_code(build_wrong_code(code))

    assert get_error(verify_code(code)) == (422, "codeLocked")


def test_code_is_stored_only_as_a_hash(code):
    assert re.fullmatch("[0-9a-f]{64}", db.session.scalar(select(SignInCode.code_hash)))


def test_sixth_code_within_an_hour_is_refused(app):
    responses = [ApiClient().post("/auth/request-code", {"email": EMAIL}) for _ in range(6)]

    assert [response.status_code for response in responses] == [202] * 5 + [429]


def test_session_expires_after_thirty_idle_days(clock):
    client = sign_in(create_landlord())
    clock.advance(days=30, seconds=1)

    assert client.get("/me").status_code == 401


def test_use_extends_a_session(clock):
    client = sign_in(create_landlord())
    clock.advance(days=20)
    client.get("/me")
    clock.advance(days=20)

    assert client.get("/me").status_code == 200


def test_sign_out_revokes_the_token(app):
    client = sign_in(create_landlord())
    client.post("/auth/sign-out")

    assert client.get("/me").status_code == 401


def test_last_emailed_code_is_valid_after_the_clock_is_set_back(code, clock, outbox):
    verify_code(code)
    clock.advance(days=-1)
    ApiClient().post("/auth/request-code", {"email": EMAIL})
    run_jobs()

    assert verify_code(re.search(r"\b\d{6}\b", outbox[-1].body)[0]).status_code == 200
