import pytest
from socketio import exceptions

from tests.integration.support.clients import SocketClient


@pytest.mark.parametrize(
    "auth", [None, {"token": "not-a-token"}, {"token": 7}, {"token": "\ud800"}]
)
def test_socket_without_a_valid_token_is_refused(stack, auth):
    socket = SocketClient()

    with pytest.raises(exceptions.ConnectionError):
        socket.connect(stack.socket_url, auth)

    assert socket.connect_errors == [{"message": "unauthorized"}]


@pytest.mark.parametrize("path", ["/auth/token", "/me"], ids=["sign-out", "account deletion"])
def test_socket_closes_when_its_session_is_deleted(member, connect_socket, path):
    socket = connect_socket(member)

    member.request_json("DELETE", path)

    socket.wait_for_disconnection()


def test_socket_closes_on_suspension(stack, member, connect_socket):
    socket = connect_socket(member)

    stack.run_flask_command("users", "suspend", member.email)

    socket.wait_for_disconnection()


def test_sign_out_keeps_the_socket_of_another_session_open(member, connect_socket):
    other_socket = connect_socket(member)
    member.sign_in()
    socket = connect_socket(member)

    member.request_json("DELETE", "/auth/token")

    socket.wait_for_disconnection()
    assert other_socket.client.connected


def test_client_event_is_not_relayed(member, create_member, connect_socket, place_id):
    socket = connect_socket(member)

    connect_socket(create_member()).client.emit("notification", {"type": "reminder"})

    member.create_review(place_id)
    socket.wait_for_place(place_id, review_count=1)
    assert socket.notifications == []
