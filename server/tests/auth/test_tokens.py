from datetime import timedelta

import pytest
import time_machine

from tests.factories import create_auth_headers, create_member, create_moderator, create_review
from varco.auth.tokens import SESSION_LIFETIME
from varco.clock import get_current_time
from varco.users.models import Role
from varco.users.service import set_role, suspend_user, unsuspend_user


@pytest.mark.parametrize("path", ["/auth/token", "/me"], ids=["sign-out", "account deletion"])
def test_token_stops_working_after(client, path):
    headers = create_auth_headers()

    client.delete(path, headers=headers)

    assert client.get("/me", headers=headers).status_code == 401


def test_token_stops_working_after_suspension(client):
    member = create_member()
    headers = create_auth_headers(member)

    suspend_user(member.email)

    assert client.get("/me", headers=headers).status_code == 401


def test_ending_a_suspension_does_not_revive_a_token(client):
    member = create_member()
    headers = create_auth_headers(member)
    suspend_user(member.email)

    unsuspend_user(member.email)

    assert client.get("/me", headers=headers).status_code == 401


def test_sign_out_keeps_other_devices_signed_in(client):
    member = create_member()
    other_device_headers = create_auth_headers(member)

    client.delete("/auth/token", headers=create_auth_headers(member))

    assert client.get("/me", headers=other_device_headers).status_code == 200


def test_token_expires(client):
    headers = create_auth_headers()

    with time_machine.travel(get_current_time() + SESSION_LIFETIME + timedelta(seconds=1)):
        assert client.get("/me", headers=headers).status_code == 401


def test_token_signed_with_another_key_is_refused(app, client, monkeypatch):
    headers = create_auth_headers()

    monkeypatch.setitem(app.config, "SECRET_KEY", "another-secret-key-of-at-least-32-bytes")

    assert client.get("/me", headers=headers).status_code == 401


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a.b.c", "Bearer è", "Basic YTpi"])
def test_malformed_authorization_header_is_a_401(client, header):
    assert client.get("/me", headers={"Authorization": header}).status_code == 401


def test_role_is_read_on_each_request(client):
    moderator = create_moderator()
    headers = create_auth_headers(moderator)

    set_role(moderator.email, Role.MEMBER)

    assert client.get("/mod/reports", headers=headers).status_code == 403


@pytest.mark.parametrize("path_suffix", ["", "/reviews"], ids=["card", "reviews"])
def test_revoked_token_is_refused_where_visitors_are_allowed(client, path_suffix):
    review = create_review()
    headers = create_auth_headers(review.author)
    client.delete("/auth/token", headers=headers)

    response = client.get(f"/places/{review.place_id}{path_suffix}", headers=headers)

    assert response.status_code == 401
