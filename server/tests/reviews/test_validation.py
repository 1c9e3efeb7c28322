import json
from datetime import UTC, datetime
from uuid import uuid4

import pytest
import time_machine

from tests.api_calls import post_review
from tests.factories import build_review_body, create_auth_headers


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("score", 0),
        ("score", 6),
        ("score", 4.5),
        ("score", "4"),
        ("score", True),
        ("score", None),
        ("stepFree", "maybe"),
        ("stepFree", ["yes"]),
        ("text", "a" * 1001),
        ("text", "a\x00b"),
        ("text", "a\ud83db"),
        ("visitDate", "2025-02-30"),
        ("visitDate", "01/02/2025"),
        ("visitDate", "9999-01-01"),
        ("placeId", "osm:n1"),
        ("status", "visible"),
    ],
    ids=lambda value: ascii(value)[:16],
)
def test_invalid_value_is_an_error_on_its_field(client, field_name, value):
    body = {**build_review_body(placeId=str(uuid4())), field_name: value}

    # The standard library's encoder can escape a lone surrogate, as JavaScript's does.
    response = client.post(
        "/reviews",
        data=json.dumps(body),
        content_type="application/json",
        headers=create_auth_headers(),
    )

    assert (response.status_code, list(response.json["errors"])) == (422, [field_name])


def test_every_invalid_field_is_listed(client):
    errors = post_review(client, score=9, text="a" * 1001).json["errors"]

    assert set(errors) == {"score", "text"}


def test_text_length_counts_code_points_after_trimming(client):
    text = "🦽" * 1000

    assert post_review(client, text=f" \n{text}\t ").json["review"]["text"] == text


@pytest.mark.parametrize(("utc_hour", "expected_status"), [(9, 422), (10, 201)])
def test_visit_date_may_be_today_at_utc_plus_14(client, utc_hour, expected_status):
    with time_machine.travel(datetime(2026, 3, 1, utc_hour, 30, tzinfo=UTC)):
        assert post_review(client, visitDate="2026-03-02").status_code == expected_status


@pytest.mark.parametrize(
    ("answers", "field_name", "value"),
    [
        ({"stepFree": "yes"}, "entranceSteps", "singleLowStep"),
        ({}, "entranceSteps", "singleLowStep"),
        ({"stepFree": "yes"}, "hasHandrail", False),
        ({"ramp": "no"}, "rampType", "fixed"),
        ({"wideDoors": "yes"}, "doorWidthRange", "cm70To79"),
        ({"wideDoors": "no"}, "doorWidthRange", "cm80To89"),
    ],
)
def test_detail_that_contradicts_its_answer_is_a_field_error(client, answers, field_name, value):
    response = post_review(client, **answers, **{field_name: value})

    assert list(response.json["errors"]) == [field_name]


def test_null_details_are_accepted_with_any_answer(client):
    response = post_review(client, stepFree="yes", entranceSteps=None, hasHandrail=None)

    assert response.status_code == 201
