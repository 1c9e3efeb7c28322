"""Seeded Schemathesis runs of every operation. FUZZ_EXAMPLE_COUNT makes them longer."""

import io
import os
from dataclasses import replace
from http import HTTPStatus
from uuid import uuid4

import pytest
import schemathesis
from flask import redirect
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.server.photo_storage import FakePhotoStorage
from tests.factories import create_auth_headers, create_moderator, create_report, create_review
from tests.photos.images import create_camera_file
from tests.search.regions import NODES, import_nodes
from varco.adapters import get_adapters
from varco.auth.service import send_code
from varco.extensions import limiter
from varco.photos.models import PhotoLabel
from varco.photos.service import add_photo
from varco.places.features import Answer
from varco.users.models import Locale
from varco.write_openapi import OPENAPI_PATH

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "6"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
JPEG_BYTES = create_camera_file()
# Random text is almost never a valid value of these fields.
VALID_VALUES = {
    "bbox": "10.99,44.99,11.01,45.01",
    "proximity": "45,11",
    "email": "giulia@example.org",
    "visitDate": "2025-06-01",
    "q": "porto",
    "file": JPEG_BYTES,
}

schema = schemathesis.openapi.from_path(OPENAPI_PATH)
OPERATIONS = [result.ok() for result in schema.get_all_operations()]


class RedirectingPhotoStorage(FakePhotoStorage):
    """Answers a download with a redirect, as the production storage does."""

    def create_download_response(self, key):
        return redirect(f"/{key}")


def create_photo(review):
    file = io.BytesIO(JPEG_BYTES)
    return add_photo(review.author, review.id, uuid4(), PhotoLabel.ENTRANCE, file)


def create_callers():
    """Return the headers of a visitor, a member and a moderator, with the values that each uses."""
    limiter.reset()
    own_review = create_review(step_free=Answer.YES)
    # A second review of the place gives the member a notification.
    other_review = create_review(own_review.place)
    reported_review = create_review(own_review.place)
    send_code(VALID_VALUES["email"], Locale.EN)
    values = {
        **VALID_VALUES,
        "code": get_adapters().mailer.find_code(VALID_VALUES["email"]),
        "place_id": str(own_review.place_id),
        "placeId": str(own_review.place_id),
        "review_id": str(other_review.id),
        "photo_id": str(create_photo(reported_review).id),
        "report_id": str(create_report(reported_review).id),
    }
    own_ids = {"review_id": str(own_review.id), "photo_id": str(create_photo(own_review).id)}
    return [
        ({}, values),
        (create_auth_headers(own_review.author), values | own_ids),
        (create_auth_headers(create_moderator()), values),
    ]


def substitute_values(case, values):
    for container in (case.path_parameters, case.query, case.body):
        if isinstance(container, dict):
            container.update({name: values[name] for name in container.keys() & values.keys()})


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_operation_answers_as_documented_for_every_role(app, operation, tmp_path):
    app.extensions["adapters"] = replace(
        get_adapters(), photo_storage=RedirectingPhotoStorage(tmp_path)
    )
    if operation.path == "/search":
        import_nodes(tmp_path, NODES)
    callers = create_callers()
    statuses = set()

    def check_case(case, headers):
        with app.app_context():
            response = case.call_and_validate(app=app, headers=headers, checks=CHECKS)
        statuses.add(response.status_code)
        return response.status_code < HTTPStatus.BAD_REQUEST

    @seed(1)
    @settings(
        max_examples=EXAMPLE_COUNT,
        deadline=None,
        database=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(st.one_of(*map(operation.as_strategy, schemathesis.GenerationMode)))
    def check_operation(case):
        nonlocal callers
        successes = [check_case(case, headers) for headers, _ in callers]
        for headers, values in callers:
            substitute_values(case, values)
            successes.append(check_case(case, headers))
        # After a write, later examples would get only a 401, 404, 409 or 429.
        if any(successes) and case.method != "GET":
            callers = create_callers()

    check_operation()

    assert min(statuses) < HTTPStatus.BAD_REQUEST, "No example reached the successful response"
