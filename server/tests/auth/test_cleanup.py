from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import func, select

from tests.factories import create_auth_headers
from varco.auth.models import AuthSession, SignInCode
from varco.auth.tasks import delete_expired_credentials
from varco.extensions import db


@pytest.mark.parametrize(
    ("model", "age", "expected_count"),
    [
        (SignInCode, timedelta(minutes=9), 1),
        (SignInCode, timedelta(minutes=11), 0),
        (AuthSession, timedelta(days=179), 1),
        (AuthSession, timedelta(days=181), 0),
    ],
)
def test_cleanup_deletes_only_expired_rows(client, model, age, expected_count):
    client.post("/auth/request", json={"email": "giulia@example.org"})
    create_auth_headers()

    with time_machine.travel(age):
        delete_expired_credentials.run()

    assert db.session.scalar(select(func.count()).select_from(model)) == expected_count
