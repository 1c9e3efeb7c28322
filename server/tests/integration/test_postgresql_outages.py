"""PostgreSQL is down, hung or failing over. Every request has the app's 10 s timeout."""

from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.integration.support import catalog
from tests.integration.support.stack import wait_until_healthy
from tests.tcp_proxy import Fault

UNAVAILABLE_ERROR = (503, "service_unavailable")


def get_error(response):
    return response.status_code, response.json()["code"]


@pytest.fixture(autouse=True)
def open_pooled_connections(visitor):
    """Without a pooled connection in every API worker, a fault could meet only new connections."""
    with ThreadPoolExecutor(8) as executor:
        list(executor.map(lambda _: visitor.request_json("GET", "/health"), range(40)))


@pytest.mark.parametrize("fault", Fault)
def test_api_answers_503_during_an_outage(stack, member, fault):
    paths = ["/health", "/me", f"/places?bbox={catalog.BBOX}", "/search?q=pasticceria"]

    with stack.proxies["postgresql"].inject_fault(fault), ThreadPoolExecutor() as executor:
        errors = list(executor.map(lambda path: get_error(member.request("GET", path)), paths))

    assert errors == [UNAVAILABLE_ERROR] * len(paths)


@pytest.mark.parametrize("fault", Fault)
def test_first_request_after_an_outage_succeeds(stack, member, place_id, fault):
    with stack.proxies["postgresql"].inject_fault(fault):
        assert get_error(member.post_review(place_id)) == UNAVAILABLE_ERROR

    assert member.post_review(place_id).status_code == 201


def test_first_request_after_a_failover_succeeds(stack, member, place_id):
    with stack.proxies["postgresql"].hang_existing_connections():
        response = member.post_review(place_id)

    assert response.status_code == 201


def test_socket_process_recovers_from_a_failover(stack, member, connect_socket):
    wait_until_healthy(stack.socket_url)

    with stack.proxies["postgresql"].hang_existing_connections():
        wait_until_healthy(stack.socket_url)
        socket = connect_socket(member)

    assert socket.client.connected


def test_write_that_waits_for_a_lock_answers_503(stack, member, place_id):
    with stack.lock_table("review"):
        response = member.post_review(place_id)

    assert get_error(response) == UNAVAILABLE_ERROR
