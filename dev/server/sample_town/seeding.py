"""Posts the sample reviews through the API, each on its own day in the past."""

from datetime import timedelta
from typing import Any
from uuid import UUID

import time_machine
from flask import Flask
from sqlalchemy import func, select

from dev.server.members import MemberProfile, get_or_create_member
from varco.auth.tokens import create_token
from varco.catalog.models import CatalogPlace
from varco.clock import get_current_time
from varco.extensions import db
from varco.users.models import User

from .plan import ORIGIN_LAT, ORIGIN_LNG, VALSERENA
from .reviews import REVIEW_DATA, SAMPLE_MEMBERS, build_profile, plan_reviews

REPORTED = REVIEW_DATA["reported"]
REPORTED_AUTHOR = build_profile(REPORTED["author"])


class SeedingClient:
    def __init__(self, app: Flask) -> None:
        self._app = app
        self._tokens: dict[MemberProfile, str] = {}

    def sign_in(self, member: MemberProfile) -> None:
        with self._app.app_context():
            self._tokens[member] = create_token(get_or_create_member(member))

    def post(self, member: MemberProfile, path: str, body: dict[str, Any]) -> Any:
        headers = {"Authorization": f"Bearer {self._tokens[member]}"}
        response = self._app.test_client().post(path, json=body, headers=headers)
        # 409 means that an interrupted run has already posted this review.
        if response.status_code >= 400 and response.status_code != 409:
            raise RuntimeError(f"POST {path} returned {response.status_code}: {response.text}")
        return response.json


def load_place_ids() -> dict[str, UUID]:
    """Return the ids of Valserena's named places, nearest to the centre first."""
    distance = func.abs(CatalogPlace.lat - ORIGIN_LAT) + func.abs(CatalogPlace.lng - ORIGIN_LNG)
    places = db.session.scalars(
        select(CatalogPlace).where(CatalogPlace.town_name == VALSERENA.name).order_by(distance)
    )
    return {place.name: place.id for place in places if place.name}


def seed_sample_reviews(app: Flask) -> None:
    """Do nothing if `REPORTED_AUTHOR`, who is created last, exists."""
    with app.app_context():
        if db.session.scalar(select(User).where(User.email == REPORTED_AUTHOR.email)):
            return
        place_id_by_name = load_place_ids()
    reported_place_id = place_id_by_name.pop(REPORTED["place"])
    reviews = plan_reviews(place_id_by_name)
    client = SeedingClient(app)
    for author in {review.author for review in reviews}:
        client.sign_in(author)

    now = get_current_time()
    for review in reviews:
        visit_time = now - timedelta(days=review.age_days)
        with time_machine.travel(visit_time):
            body = {**review.body, "visitDate": visit_time.date().isoformat()}
            client.post(review.author, "/reviews", body)

    client.sign_in(REPORTED_AUTHOR)
    body = {
        "placeId": str(reported_place_id),
        "score": REPORTED["score"],
        "text": REPORTED["text"],
        "visitDate": now.date().isoformat(),
    }
    review_id = client.post(REPORTED_AUTHOR, "/reviews", body)["review"]["id"]
    client.post(SAMPLE_MEMBERS[0], f"/reviews/{review_id}/report", {"reason": REPORTED["reason"]})
