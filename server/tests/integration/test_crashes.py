"""500 review writes by 50 members, while processes are killed and connections are dropped."""

import signal
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from uuid import uuid4

import pytest
import requests

from tests.integration.support import catalog
from tests.integration.support.clients import ApiClient, SocketClient
from tests.integration.support.processes import wait_until

MEMBER_COUNT = 50
PLACE_COUNT = 10
BADGE_PLACE_COUNT = 5
BADGE_MIN_REVIEW_COUNT = 5
CONCURRENT_WRITE_COUNT = 8
WRITES_BETWEEN_FAULTS = 70


@dataclass
class CrashRun:
    place_ids: list
    sockets_by_user_id: dict
    acknowledged_ids: list


def post_until_acknowledged(member, place_id, content):
    """Repeat a write under one id, as the app's queue does, and return that id."""
    review_id = str(uuid4())

    def post_review():
        response = member.post_review(place_id, id=review_id, **content)
        assert response.status_code in (201, 409, 503), response.text
        return response.status_code == 201 or response.json().get("reviewId") == review_id

    wait_until(post_review, f"review {review_id} to be acknowledged", [requests.RequestException])
    return review_id


def build_content(place_index, member_index):
    """The first BADGE_PLACE_COUNT places gain the badge once; the others never do."""
    index_sum = place_index + member_index
    return {
        "score": 5 if place_index < BADGE_PLACE_COUNT else 1 + index_sum % 4,
        "stepFree": ("yes", "no", "unknown")[index_sum % 3],
    }


def run_writes_with_faults(stack, members, place_ids):
    worker = stack.processes["worker"]
    faults = [
        stack.kill_api_worker,
        worker.stop,
        worker.start,
        lambda: stack.redis.stop(signal.SIGTERM),
        stack.redis.start,
        stack.proxies["postgresql"].drop_connections,
    ]
    with ThreadPoolExecutor(CONCURRENT_WRITE_COUNT) as executor:
        writes = [
            executor.submit(
                post_until_acknowledged, member, place_id, build_content(place_index, member_index)
            )
            for member_index, member in enumerate(members)
            for place_index, place_id in enumerate(place_ids)
        ]
        for fault_number, inject_fault in enumerate(faults, start=1):
            writes[fault_number * WRITES_BETWEEN_FAULTS].result()
            assert not writes[-1].done(), f"The writes ended before fault {fault_number}"
            inject_fault()
    return [write.result() for write in writes]


@pytest.fixture(scope="module")
def crash_run(stack, unreviewed_place_ids):
    place_ids = [next(unreviewed_place_ids) for _ in range(PLACE_COUNT)]
    members = [ApiClient(stack) for _ in range(MEMBER_COUNT)]
    for member in members:
        member.sign_in()
    sockets_by_user_id = {}
    for member in members:
        sockets_by_user_id[member.user_id] = socket = SocketClient()
        socket.connect(stack.socket_url, {"token": member.token})

    yield CrashRun(place_ids, sockets_by_user_id, run_writes_with_faults(stack, members, place_ids))

    for socket in sockets_by_user_id.values():
        socket.client.disconnect()


def query_rows(stack, crash_run, columns, table):
    sql = f"SELECT {columns} FROM {table} WHERE place_id::text = ANY(:place_ids)"
    return stack.query_database(sql, place_ids=crash_run.place_ids)


def test_every_acknowledged_review_exists_once(stack, crash_run):
    rows = query_rows(stack, crash_run, "id::text", "review")

    assert len(crash_run.acknowledged_ids) == MEMBER_COUNT * PLACE_COUNT
    assert sorted(row.id for row in rows) == sorted(crash_run.acknowledged_ids)


def recount_reviews(stack, place_id):
    sql = """
        SELECT count(*) AS review_count, round(avg(score), 1)::float AS avg_score,
               count(*) FILTER (WHERE step_free = 'yes') AS yes_count,
               count(*) FILTER (WHERE step_free = 'no') AS no_count
        FROM review WHERE place_id = :place_id
    """
    return stack.query_database(sql, place_id=place_id)[0]


@pytest.mark.parametrize("place_index", range(PLACE_COUNT))
def test_card_equals_a_recount(stack, crash_run, visitor, place_index):
    place_id = crash_run.place_ids[place_index]
    expected = recount_reviews(stack, place_id)

    place = visitor.request_json("GET", f"/places/{place_id}")

    step_free = place["features"]["stepFree"]
    assert (place["reviewCount"], place["avgScore"]) == (expected.review_count, expected.avg_score)
    assert (step_free["yesCount"], step_free["noCount"]) == (expected.yes_count, expected.no_count)
    assert place["hasBadge"] is (place_index < BADGE_PLACE_COUNT)


@pytest.mark.parametrize("place_index", range(PLACE_COUNT))
def test_map_pin_equals_a_recount(stack, crash_run, visitor, place_index):
    place_id = crash_run.place_ids[place_index]
    expected = recount_reviews(stack, place_id)

    pins = visitor.request_json("GET", "/places", params={"bbox": catalog.BBOX})["places"]

    [pin] = [item for item in pins if item["id"] == place_id]
    assert (pin["reviewCount"], pin["avgScore"]) == (expected.review_count, expected.avg_score)


def test_no_notification_is_stored_twice(stack, crash_run):
    columns = "user_id, place_id, type, (sent_at AT TIME ZONE 'UTC')::date"

    rows = query_rows(stack, crash_run, columns, "notification")

    assert len(rows) == len(set(rows))


def test_every_expected_notification_is_stored(stack, crash_run):
    rows = query_rows(stack, crash_run, "DISTINCT user_id, place_id, type", "notification")

    assert Counter(row.type for row in rows) == {
        # Every reviewer of a place except its last one.
        "placeUpdate": PLACE_COUNT * (MEMBER_COUNT - 1),
        "badgeAwarded": BADGE_PLACE_COUNT * BADGE_MIN_REVIEW_COUNT,
    }


def test_every_notification_is_pushed(stack, crash_run):
    wait_until(
        lambda: all(row.pushed_at for row in query_rows(stack, crash_run, "*", "notification")),
        "all notifications to be pushed",
    )


def test_every_member_receives_exactly_their_notifications(stack, crash_run):
    rows = query_rows(stack, crash_run, "user_id::text, id::text", "notification")
    expected = {tuple(row) for row in rows}

    def collect_received():
        sockets = crash_run.sockets_by_user_id.items()
        return {
            (user_id, item["id"]) for user_id, socket in sockets for item in socket.notifications
        }

    wait_until(lambda: len(collect_received()) >= len(expected), "all notifications to arrive")
    assert collect_received() == expected
