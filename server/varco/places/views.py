"""Joins a catalog place and its aggregates into what the place schemas serialize."""

from typing import Any

from varco.catalog.models import CatalogPlace
from varco.places.evidence import resolve_place
from varco.places.features import Feature
from varco.places.models import FeatureSummary, Place

PlaceView = dict[str, Any]

CATALOG_FIELD_NAMES = (
    "id",
    "provider_place_id",
    "is_listed",
    "name",
    "category",
    "subcategory",
    "lat",
    "lng",
    "address",
    "address_kind",
    "phone",
    "website",
    "opening_hours",
    "level",
    "toilet_access",
    "has_toilet_fee",
)
AGGREGATE_FIELD_NAMES = ("review_count", "avg_score", "has_badge", "badge_since", "updated_at")


def build_unreviewed_place(catalog_place: CatalogPlace) -> Place:
    """Return a transient `Place` that is resolved from OpenStreetMap alone."""
    place = Place(
        id=catalog_place.id,
        catalog_place=catalog_place,
        review_count=0,
        score_sum=0,
        avg_score=0.0,
        has_badge=False,
        feature_summaries={
            feature: FeatureSummary(feature=feature, yes_count=0, no_count=0, reported_no_count=0)
            for feature in Feature
        },
    )
    resolve_place(place, [])
    return place


def build_place_view(catalog_place: CatalogPlace, place: Place | None) -> PlaceView:
    place = place or build_unreviewed_place(catalog_place)
    return {
        **{name: getattr(catalog_place, name) for name in CATALOG_FIELD_NAMES},
        **{name: getattr(place, name) for name in AGGREGATE_FIELD_NAMES},
        "features": place.feature_summaries,
        "details": place,
        "osm": catalog_place,
    }
