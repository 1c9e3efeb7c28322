"""The copy of each place's score and resolved answers that the list routes read and filter."""

from collections.abc import Iterable
from typing import Any, NamedTuple

from varco.catalog.models import CatalogPlace
from varco.extensions import db
from varco.places.features import Answer, Feature
from varco.places.map_cells import add_to_cells, remove_from_cells
from varco.places.schemas import PlaceSummarySchema
from varco.schemas import convert_to_camel_case

FEATURE_BITS = {feature: 1 << index for index, feature in enumerate(Feature)}
BADGE_BIT = 1 << len(Feature)


class IndexValues(NamedTuple):
    """The `CatalogPlace` columns that depend on reviews."""

    review_count: int
    avg_score: float | None
    has_badge: bool
    features: dict[str, Any]
    details: dict[str, Any]
    filter_mask: int


SUMMARY_SCHEMA = PlaceSummarySchema(only=set(IndexValues._fields) - {"filter_mask"})


def build_filter_mask(features: Iterable[Feature], has_badge: bool) -> int:
    return sum({FEATURE_BITS[feature] for feature in features}) | (BADGE_BIT if has_badge else 0)


def build_index_values(view: object) -> IndexValues:
    """Return the columns for `view`, an object that `PlaceSummarySchema` dumps."""
    summary = SUMMARY_SCHEMA.dump(view)
    confirmed_features = [
        feature
        for feature in Feature
        if summary["features"][feature]["resolvedAnswer"] == Answer.YES
    ]
    summary["filterMask"] = build_filter_mask(confirmed_features, summary["hasBadge"])
    return IndexValues(*(summary[convert_to_camel_case(name)] for name in IndexValues._fields))


def update_map_index(catalog_place: CatalogPlace, view: object) -> None:
    """Make pins, clusters and lists show `view`. The caller holds `catalog_place`'s row lock."""
    values = build_index_values(view)
    is_mask_changed = values.filter_mask != catalog_place.filter_mask
    if is_mask_changed:
        remove_from_cells(":place_id", place_id=catalog_place.id)
    for name, value in values._asdict().items():
        setattr(catalog_place, name, value)
    db.session.flush()
    if is_mask_changed:
        add_to_cells(":place_id", place_id=catalog_place.id)
