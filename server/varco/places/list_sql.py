"""SQL that the viewport and the nearest-first list share."""

from collections.abc import Sequence
from typing import NamedTuple

from varco.catalog.categories import Category
from varco.places.features import Feature
from varco.places.map_index import build_filter_mask
from varco.places.schemas import PlaceSummarySchema

# PostgreSQL serializes listed places. The schema's fields name the columns and the JSON keys.
SUMMARY_JSON_SQL = "(SELECT row_to_json(summary) FROM (SELECT {}) AS summary)".format(
    ", ".join(
        f'catalog_place.{field.attribute or name} AS "{field.data_key}"'
        for name, field in PlaceSummarySchema().dump_fields.items()
    )
)

# `filter_mask >= :filter_mask` is implied by the next condition. Stating it lets the planner use
# the partial index of places, and a range scan of cells.
FILTER_SQL = """
    filter_mask >= :filter_mask AND filter_mask & :filter_mask = :filter_mask
    AND (:has_any_category OR category = ANY (CAST(:categories AS text[])))
"""

# The listed places that pass the filter in `area`, a column of type box. The mask implies
# `has_badge` too, which has a partial index of its own.
PLACE_IN_AREA_SQL = f"""
    is_listed AND mercator <@ area AND (has_badge OR NOT :is_badge_required) AND {FILTER_SQL}
"""


class PlaceFilter(NamedTuple):
    """A place passes with any of `categories` and all of `features`; empty means no condition."""

    categories: Sequence[Category] = ()
    features: Sequence[Feature] = ()
    has_badge: bool = False

    def build_parameters(self) -> dict[str, object]:
        """Return the parameters of PLACE_IN_AREA_SQL."""
        return {
            "filter_mask": build_filter_mask(self.features, self.has_badge),
            "is_badge_required": self.has_badge,
            "has_any_category": not self.categories,
            "categories": sorted({category.value for category in self.categories}),
        }
