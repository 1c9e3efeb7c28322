from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from tests.api_calls import send_concurrently
from tests.factories import create_member
from varco.auth.models import SignInCode
from varco.clock import get_current_time
from varco.extensions import db
from varco.mail import MailError
from varco.users.service import suspend_user

EMAIL = "giulia@example.org"


@pytest.fixture
def code(client, mailer):
    request_code(client)
    return mailer.find_code(EMAIL)


@pytest.fixture
def wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def request_code(client, email=EMAIL, **fields):
    return client.post("/auth/request", json={"email": email, **fields})


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def test_code_yields_a_working_token(client, code):
    token = verify_code(client, code).json["token"]

    response = client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json["email"] == EMAIL


def test_first_sign_in_creates_a_member_without_a_display_name(client, code):
    user = verify_code(client, code).json["user"]

    assert (user["role"], user["displayName"], user["termsAcceptedAt"]) == ("member", None, None)


def test_address_is_trimmed_and_compared_without_case(client, mailer):
    member = create_member(EMAIL)
    request_code(client, " Giulia@Example.ORG\n")

    response = verify_code(client, mailer.find_code(EMAIL), "GIULIA@example.org ")

    assert response.json["user"]["id"] == str(member.id)


@pytest.mark.parametrize("email", [f"{EMAIL}\u200b", f"\u202a{EMAIL}\u202c", "giulia＠example.org"])
def test_pasted_address_reaches_the_same_account(client, mailer, email):
    request_code(client, email)

    assert verify_code(client, mailer.find_code(EMAIL), email).json["user"]["email"] == EMAIL


def test_pasted_code_may_contain_invisible_marks(client, code):
    assert verify_code(client, f"\u202d{code}\u202c").status_code == 200


def test_pasted_code_may_contain_spaces(client, code):
    assert verify_code(client, f" {code[:3]}\u00a0{code[3:]} ").status_code == 200


def test_known_and_unknown_addresses_get_the_same_answer(client):
    create_member(EMAIL)

    responses = [request_code(client, email) for email in (EMAIL, "unknown@example.org")]

    assert [(response.status_code, response.data) for response in responses] == [(204, b"")] * 2


@pytest.mark.parametrize(
    "email",
    [
        "",
        "giulia",
        "giulia@localhost",
        "giulia@[127.0.0.1]",
        "a@example.org, b@example.org",
        "giulia@example.org\nBcc: b@example.org",
        f"{'a' * 250}@example.org",
    ],
)
def test_malformed_address_is_a_field_error(client, email):
    assert list(request_code(client, email).json["errors"]) == ["email"]


@pytest.mark.parametrize(
    ("locale", "expected_heading"),
    [("en", "Your sign-in code"), ("it", "Il tuo codice di accesso")],
)
def test_mail_has_text_and_html_in_the_requested_language(client, mailer, locale, expected_heading):
    request_code(client, locale=locale)

    [message] = mailer.messages
    for body in (message.text, message.html):
        assert expected_heading in body
        assert mailer.find_code(EMAIL) in body


def test_sign_in_stores_the_requested_locale(client, mailer):
    request_code(client, locale="it")

    assert verify_code(client, mailer.find_code(EMAIL)).json["user"]["locale"] == "it"


def test_code_is_stored_only_as_a_digest(code):
    assert code not in db.session.execute(select(SignInCode.__table__)).one()


def test_wrong_code_is_a_422(client, wrong_code):
    response = verify_code(client, wrong_code)

    assert (response.status_code, response.json["code"]) == (422, "invalid_code")


def test_code_works_only_for_its_address(client, code):
    assert verify_code(client, code, "marco@example.org").status_code == 422


def test_code_works_once(client, code):
    verify_code(client, code)

    assert verify_code(client, code).json["code"] == "expired_code"


def test_new_code_replaces_the_previous_one(client, monkeypatch):
    for number in (111111, 222222):
        monkeypatch.setattr("secrets.randbelow", lambda limit, number=number: number)
        request_code(client)

    assert verify_code(client, "111111").json["code"] == "invalid_code"


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(9, 200), (10, 422)])
def test_code_expires_after_10_minutes(client, code, elapsed_minutes, expected_status):
    with time_machine.travel(get_current_time() + timedelta(minutes=elapsed_minutes)):
        assert verify_code(client, code).status_code == expected_status


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_5_attempts(client, code, wrong_code, wrong_attempt_count, expected_status):
    for _ in range(wrong_attempt_count):
        verify_code(client, wrong_code)

    assert verify_code(client, code).status_code == expected_status


def test_concurrent_attempts_are_all_counted(app, wrong_code):
    request = ("POST", "/auth/verify", None, {"email": EMAIL, "code": wrong_code})

    send_concurrently(app, [request] * 10)

    assert db.session.scalar(select(SignInCode.attempt_count)) == 5


def test_requests_are_limited_per_address(client):
    statuses = [request_code(client).status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


def test_address_limit_does_not_affect_another_address(client):
    for _ in range(6):
        request_code(client)

    assert request_code(client, "marco@example.org").status_code == 204


def test_requests_are_limited_per_client(app, client, monkeypatch):
    monkeypatch.setitem(app.config, "SIGN_IN_LIMIT_PER_CLIENT", "2 per hour")

    statuses = [request_code(client, f"{index}@example.org").status_code for index in range(3)]

    assert statuses == [204, 204, 429]


def test_mail_failure_is_a_503(client, mailer):
    def raise_mail_error(message):
        raise MailError("TimeoutError")

    mailer.send = raise_mail_error

    response = request_code(client)

    assert (response.status_code, response.json["code"]) == (503, "mail_unavailable")


def test_suspended_account_cannot_sign_in(client, code):
    suspend_user(create_member(EMAIL).email)

    response = verify_code(client, code)

    assert (response.status_code, response.json["code"]) == (403, "account_suspended")
