import pytest
from sqlalchemy import select

from tests.factories import create_auth_headers
from tests.notifications.conftest import ALL_PREFS_ON
from varco.extensions import db
from varco.notifications.models import DeviceToken


def register_device(client, headers, token):
    return client.post("/devices", json={"token": token, "platform": "ios"}, headers=headers)


def list_device_tokens():
    return db.session.scalars(select(DeviceToken.token)).all()


def test_prefs_are_on_by_default(client, headers):
    assert client.get("/prefs", headers=headers).json == ALL_PREFS_ON


@pytest.mark.parametrize("name", ALL_PREFS_ON)
def test_put_replaces_the_saved_prefs(client, headers, turn_off_preference, name):
    client.put("/prefs", json=dict.fromkeys(ALL_PREFS_ON, False), headers=headers)

    turn_off_preference(name)

    assert client.get("/prefs", headers=headers).json == ALL_PREFS_ON | {name: False}


def test_put_names_the_missing_prefs(client, headers):
    response = client.put("/prefs", json={"placeUpdates": False}, headers=headers)

    assert set(response.json["errors"]) == {"badgeAwarded", "monthlyReminder"}


def test_new_device_token_replaces_the_one_of_its_session(client, headers):
    register_device(client, headers, "first")

    register_device(client, headers, "second")

    assert list_device_tokens() == ["second"]


@pytest.mark.parametrize("token", ["", "x" * 513, "a\0b"], ids=["empty", "too long", "NUL"])
def test_invalid_device_token_is_refused(client, headers, token):
    assert list(register_device(client, headers, token).json["errors"]) == ["token"]


def test_sign_out_deletes_only_the_token_of_that_device(client, member, headers):
    register_device(client, headers, "phone")
    register_device(client, create_auth_headers(member), "tablet")

    client.delete("/auth/token", headers=headers)

    assert list_device_tokens() == ["tablet"]
