"""Seeded Schemathesis runs of every operation. FUZZ_EXAMPLE_COUNT makes them longer."""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.factories import create_auth_headers, create_moderator, create_report, create_review
from varco.places.features import Answer
from varco.write_openapi import OPENAPI_PATH

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "6"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
# Random text is almost never a valid value of these fields.
VALID_VALUES = {
    "bbox": "10.99,44.99,11.01,45.01",
    "proximity": "45,11",
    "email": "giulia@example.org",
    "visitDate": "2025-06-01",
}

schema = schemathesis.openapi.from_path(OPENAPI_PATH)
OPERATIONS = [result.ok() for result in schema.get_all_operations()]


def create_callers():
    """Return the headers of a visitor, a member and a moderator, with the ids that each uses."""
    other_review = create_review(step_free=Answer.YES)
    report = create_report(create_review(other_review.place))
    ids = {
        "place_id": str(other_review.place_id),
        "placeId": str(other_review.place_id),
        "review_id": str(other_review.id),
        "report_id": str(report.id),
    }
    own_review = create_review()
    return [
        ({}, ids),
        (create_auth_headers(own_review.author), {**ids, "review_id": str(own_review.id)}),
        (create_auth_headers(create_moderator()), ids),
    ]


def substitute_values(case, values):
    for container in (case.path_parameters, case.query, case.body):
        if isinstance(container, dict):
            container.update({name: values[name] for name in container.keys() & values.keys()})


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_operation_answers_as_documented_for_every_role(app, operation):
    callers = create_callers()

    def check_case(case, headers):
        with app.app_context():
            case.call_and_validate(app=app, headers=headers, checks=CHECKS)

    @seed(1)
    @settings(
        max_examples=EXAMPLE_COUNT,
        deadline=None,
        database=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(st.one_of(*map(operation.as_strategy, schemathesis.GenerationMode)))
    def check_operation(case):
        for headers, _ in callers:
            check_case(case, headers)
        for headers, ids in callers:
            substitute_values(case, VALID_VALUES | ids)
            check_case(case, headers)

    check_operation()
