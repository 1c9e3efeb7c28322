"""Runs the production entry points against real services. Needs redis-server and weed on PATH."""

import pytest

from tests.database import create_test_database
from tests.integration.support import catalog
from tests.integration.support.clients import ApiClient, SocketClient
from tests.integration.support.processes import wait_until
from tests.integration.support.stack import ProductionStack
from varco.notifications.gateway import REDIS_CHANNEL


def pytest_collection_modifyitems(items):
    """The log tests read the output of all other tests, so they run last."""
    items.sort(key=lambda item: item.path.name == "test_log_privacy.py")


@pytest.fixture(scope="session")
def stack(tmp_path_factory):
    with (
        create_test_database("integration") as database_url,
        ProductionStack(database_url, tmp_path_factory.mktemp("stack")) as production_stack,
    ):
        production_stack.start()
        yield production_stack


@pytest.fixture(scope="session")
def unreviewed_place_ids(stack):
    body = ApiClient(stack).request_json("GET", "/places", params={"bbox": catalog.BBOX})
    return iter([place["id"] for place in body["places"]])


@pytest.fixture
def place_id(unreviewed_place_ids):
    return next(unreviewed_place_ids)


@pytest.fixture
def visitor(stack):
    return ApiClient(stack)


@pytest.fixture
def create_member(stack):
    def create():
        client = ApiClient(stack)
        client.sign_in()
        return client

    return create


@pytest.fixture
def member(create_member):
    return create_member()


@pytest.fixture
def connect_socket(stack):
    sockets = []

    def connect(member):
        socket = SocketClient()
        sockets.append(socket)
        socket.connect(stack.socket_url, {"token": member.token})
        # The socket process subscribes in the background, and again after a Redis outage.
        wait_until(
            lambda: stack.redis.client.pubsub_numsub(REDIS_CHANNEL)[0][1],
            "the socket process to subscribe",
        )
        return socket

    yield connect
    for socket in sockets:
        socket.client.disconnect()
