"""Redis, SMTP or S3 is down or hung. Every request has the app's 10 s timeout."""

from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.integration.support import catalog
from tests.integration.support.processes import wait_until
from tests.photos.images import create_camera_file
from tests.tcp_proxy import Fault
from varco.notifications.gateway import PushError, SocketIoPushGateway

# More than a worker of the Procfile's concurrency prefetches by default.
BACKLOG_TASK_COUNT = 10
# The Procfile's default. Without Redis, each worker counts rate limits in its own memory.
API_WORKER_COUNT = 2
CODES_PER_ADDRESS = 5
# Each review enqueues a task, and a wait for Redis per task would exceed the app's timeout.
REVIEW_COUNT = 12


@pytest.fixture(scope="module")
def reusable_place_ids(unreviewed_place_ids):
    return [next(unreviewed_place_ids) for _ in range(REVIEW_COUNT)]


@pytest.mark.parametrize("fault", Fault)
@pytest.mark.parametrize("service_name", ["redis", "smtp", "s3"])
def test_browsing_works_during_an_outage(stack, member, place_id, service_name, fault):
    review = member.create_review(place_id)
    member.upload_photo(review["id"], create_camera_file()).raise_for_status()
    paths = [
        f"/places?bbox={catalog.BBOX}",
        f"/places/nearby?proximity={catalog.PROXIMITY}",
        "/search?q=pasticceria",
        f"/places/{place_id}",
        f"/places/{place_id}/reviews",
        "/me/reviews",
        "/notifications",
    ]

    with stack.proxies[service_name].inject_fault(fault):
        statuses = {path: member.request("GET", path).status_code for path in paths}

    assert statuses == dict.fromkeys(paths, 200)


@pytest.mark.parametrize("fault", Fault)
@pytest.mark.parametrize("service_name", ["redis", "smtp", "s3"])
def test_posting_a_review_works_during_an_outage(stack, member, place_id, service_name, fault):
    with stack.proxies[service_name].inject_fault(fault):
        response = member.post_review(place_id)

    assert response.status_code == 201


@pytest.mark.parametrize("fault", Fault)
@pytest.mark.parametrize("service_name", ["redis", "s3"])
def test_deleting_an_account_works_during_an_outage(
    stack, member, reusable_place_ids, service_name, fault
):
    reviews = [member.create_review(place_id) for place_id in reusable_place_ids]
    member.upload_photo(reviews[0]["id"], create_camera_file()).raise_for_status()

    with stack.proxies[service_name].inject_fault(fault):
        response = member.request("DELETE", "/me")

    assert response.status_code == 204


def test_simultaneous_reviews_are_posted_when_redis_hangs(
    stack, create_member, unreviewed_place_ids
):
    members = [create_member() for _ in range(6)]

    with stack.proxies["redis"].inject_fault(Fault.HUNG), ThreadPoolExecutor(6) as executor:
        posts = [executor.submit(item.post_review, next(unreviewed_place_ids)) for item in members]

    assert [post.result().status_code for post in posts] == [201] * 6


@pytest.mark.parametrize("fault", Fault)
def test_sign_in_works_during_a_redis_outage(stack, visitor, fault):
    with stack.proxies["redis"].inject_fault(fault):
        visitor.sign_in()

    assert visitor.request("GET", "/me").status_code == 200


@pytest.mark.parametrize("fault", Fault)
def test_sign_in_limit_holds_during_a_redis_outage(stack, visitor, fault):
    with stack.proxies["redis"].inject_fault(fault), ThreadPoolExecutor(24) as executor:
        statuses = list(executor.map(lambda _: visitor.request_code().status_code, range(24)))

    assert set(statuses) == {204, 429}
    assert statuses.count(204) <= CODES_PER_ADDRESS * API_WORKER_COUNT


@pytest.mark.parametrize("fault", Fault)
def test_notification_from_a_redis_outage_is_pushed_afterwards(
    stack, member, create_member, connect_socket, place_id, fault
):
    socket = connect_socket(member)
    member.create_review(place_id)
    other_member = create_member()

    with stack.proxies["redis"].inject_fault(fault):
        other_member.create_review(place_id)

    assert socket.wait_for_notification("placeUpdate")["placeId"] == place_id


def test_push_after_a_dropped_subscription_is_received(stack, member, connect_socket):
    socket = connect_socket(member)
    gateway = SocketIoPushGateway({"REDIS_URL": stack.redis.url})

    def send_reminder():
        gateway.send(member.user_id, {"type": "reminder"})
        return True

    stack.redis.client.client_kill_filter(_type="pubsub")
    wait_until(send_reminder, "a subscriber to accept the push", [PushError])

    assert socket.wait_for_notification("reminder")


def test_worker_with_a_backlog_resumes_after_a_redis_outage(
    stack, member, create_member, connect_socket, place_id
):
    socket = connect_socket(member)
    review_path = f"/reviews/{member.create_review(place_id)['id']}"

    def count_lost_connections():
        return stack.processes["worker"].read_log().count("Connection to broker lost")

    socket.wait_for_place(place_id, review_count=1)
    previous_count = count_lost_connections()
    # The lock blocks the delivery task of each edit, but not the edit.
    with stack.lock_table("notification"):
        for _ in range(BACKLOG_TASK_COUNT):
            member.request_json("PUT", review_path, json={"score": 3, "visitDate": "2024-05-01"})
        with stack.proxies["redis"].inject_fault(Fault.DOWN):
            wait_until(lambda: count_lost_connections() > previous_count, "the worker to notice")

    create_member().create_review(place_id)
    assert socket.wait_for_notification("placeUpdate")["placeId"] == place_id


@pytest.mark.parametrize("fault", Fault)
def test_code_request_names_an_smtp_outage(stack, visitor, fault):
    with stack.proxies["smtp"].inject_fault(fault):
        response = visitor.request_code()

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


@pytest.mark.parametrize("fault", Fault)
def test_upload_names_an_s3_outage(stack, member, place_id, fault):
    review = member.create_review(place_id)

    with stack.proxies["s3"].inject_fault(fault):
        response = member.upload_photo(review["id"], create_camera_file())

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")
