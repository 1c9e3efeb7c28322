import socket

import pytest
from sqlalchemy import func, select

from tests.apps import open_app
from tests.factories import create_auth_headers
from varco.extensions import db


def post_raw_body(client, body):
    return client.post("/auth/request", data=body, content_type="application/json")


def test_unknown_path_has_the_error_shape(client):
    response = client.get("/unknown")

    assert (response.json["code"], set(response.json)) == ("not_found", {"code", "message"})


def test_wrong_method_keeps_the_allow_header(client):
    response = client.post("/health")

    assert (response.json["code"], "GET" in response.allow) == ("method_not_allowed", True)


@pytest.mark.parametrize(
    "body",
    ['{"email":', b"\xff", "[" * 30_000, "9" * 5_000],
    ids=["truncated", "not UTF-8", "deeply nested", "huge number"],
)
def test_unparsable_body_is_a_400(client, body):
    response = post_raw_body(client, body)

    assert (response.status_code, response.json["code"]) == (400, "bad_request")


@pytest.mark.parametrize("body", ["", "[]", "null", '{"\\ud800": 1}'])
def test_body_without_the_expected_object_is_a_422(client, body):
    assert post_raw_body(client, body).json["code"] == "validation_failed"


def test_body_of_another_content_type_is_a_415(client):
    response = client.patch("/me", data={"displayName": "Marco"}, headers=create_auth_headers())

    assert response.status_code == 415


def test_body_over_64_kib_is_a_413(client):
    response = client.post("/auth/request", json={"email": "a" * 64 * 1024})

    assert (response.status_code, response.json["code"]) == (413, "payload_too_large")


def test_errors_of_a_list_field_are_flat(client):
    response = client.get("/places?bbox=11,45,12,46&feature=ramp&feature=pool")

    [message] = response.json["errors"]["feature"]
    assert message.startswith("Must be one of")


def test_unreachable_database_is_a_503(tmp_path):
    # A socket that is bound but not listening refuses connections.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        database_url = f"postgresql://127.0.0.1:{closed_socket.getsockname()[1]}/varco"

        with open_app(database_url, tmp_path) as app:
            response = app.test_client().get("/health")

    assert (response.status_code, response.json["code"]) == (503, "service_unavailable")


def test_response_survives_a_connection_lost_after_the_last_query(session_app, tmp_path):
    def terminate_connection(response):
        backend_pid = db.session.scalar(select(func.pg_backend_pid()))
        with db.engine.connect() as connection:
            connection.execute(select(func.pg_terminate_backend(backend_pid, 10_000)))
            connection.invalidate()
        return response

    with open_app(session_app.config["DATABASE_URL"], tmp_path) as app:
        app.after_request(terminate_connection)

        assert app.test_client().get("/health").status_code == 204
