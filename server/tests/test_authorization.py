import re
from uuid import uuid4

import pytest

from tests.factories import build_review_body, create_auth_headers, create_member, create_review

EXPECTED_ACCESS_LEVELS = {
    "GET /health": "anonymous",
    "POST /auth/request": "anonymous",
    "POST /auth/verify": "anonymous",
    "GET /places": "anonymous",
    "GET /places/nearby": "anonymous",
    "GET /search": "anonymous",
    "GET /photos/:id/:id": "anonymous",
    "GET /places/:id": "optional_member",
    "GET /places/:id/reviews": "optional_member",
    "DELETE /auth/token": "member",
    "GET /me": "member",
    "PATCH /me": "member",
    "DELETE /me": "member",
    "GET /me/reviews": "member",
    "POST /reviews": "member",
    "PUT /reviews/:id": "member",
    "DELETE /reviews/:id": "member",
    "POST /reviews/:id/report": "member",
    "POST /reviews/:id/photos": "member",
    "DELETE /photos/:id": "member",
    "GET /prefs": "member",
    "PUT /prefs": "member",
    "POST /devices": "member",
    "GET /notifications": "member",
    "POST /notifications/read": "member",
    "GET /mod/reports": "moderator",
    "POST /mod/reports/:id/restore": "moderator",
    "POST /mod/reports/:id/remove": "moderator",
}


def list_routes(*access_levels):
    return [route for route, level in EXPECTED_ACCESS_LEVELS.items() if level in access_levels]


def call_route(client, route, resource_id, **options):
    method, path = route.split()
    return client.open(path.replace(":id", str(resource_id)), method=method, **options)


def test_every_route_declares_the_expected_access_level(session_app):
    access_levels = {
        f"{method} {re.sub('<.+?>', ':id', rule.rule)}": vars(view).get("access_level")
        for rule in session_app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
        if (view := session_app.view_functions[rule.endpoint])
    }

    assert access_levels == EXPECTED_ACCESS_LEVELS


@pytest.mark.parametrize("route", list_routes("member", "moderator"))
def test_route_refuses_a_visitor(client, route):
    response = call_route(client, route, uuid4())

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


@pytest.mark.parametrize("route", list_routes("moderator"))
def test_route_refuses_a_member_who_is_not_a_moderator(client, route):
    assert call_route(client, route, uuid4(), headers=create_auth_headers()).status_code == 403


@pytest.mark.parametrize("role", ["member", "moderator"])
@pytest.mark.parametrize("route", ["PUT /reviews/:id", "DELETE /reviews/:id"])
def test_route_refuses_anyone_but_the_author(client, route, role):
    headers = create_auth_headers(create_member(role=role))

    response = call_route(
        client, route, create_review().id, headers=headers, json=build_review_body()
    )

    assert response.status_code == 403
