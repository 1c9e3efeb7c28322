"""Reading a place card."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from varco.catalog.models import CatalogPlace
from varco.errors import NotFoundError
from varco.extensions import db
from varco.places.models import Place
from varco.places.views import PlaceView, build_place_view
from varco.reviews.models import Review
from varco.users.models import User


class PlaceNotFoundError(NotFoundError):
    def __init__(self, place_id: UUID) -> None:
        super().__init__(f"Place {place_id} does not exist")


def get_catalog_place(place_id: UUID) -> CatalogPlace:
    catalog_place = db.session.get(CatalogPlace, place_id)
    if catalog_place is None:
        raise PlaceNotFoundError(place_id)
    return catalog_place


def find_place(place_id: UUID) -> Place | None:
    """Read the aggregates in one statement, so that they come from one snapshot."""
    options = [joinedload(Place.feature_summaries), joinedload(Place.catalog_place, innerjoin=True)]
    return db.session.get(Place, place_id, options=options, populate_existing=True)


def find_own_review(user: User, place_id: UUID) -> Review | None:
    return db.session.scalar(
        select(Review)
        .where(Review.user_id == user.id, Review.place_id == place_id)
        .execution_options(populate_existing=True)
    )


def get_place_card(place_id: UUID, user: User | None = None) -> PlaceView:
    place = find_place(place_id)
    return {
        **build_place_view(get_catalog_place(place_id), place),
        "own_review": find_own_review(user, place_id) if user and place else None,
    }
