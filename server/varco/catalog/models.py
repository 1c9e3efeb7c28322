"""Tables that `flask catalog import` fills from OpenStreetMap.

Regions may overlap. A place has one row, which lists the regions that contain it. Towns, streets,
house numbers and named objects have one row per region and carry no foreign keys, because an
import replaces them in bulk.
"""

import uuid
from datetime import date, datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import JSON, BigInteger, Computed, Index, Integer, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from varco.catalog.categories import Category, Subcategory
from varco.catalog.geometry import MERCATOR_SQL, Point
from varco.extensions import Base


class AddressKind(StrEnum):
    EXACT = "exact"
    NEAR = "near"
    TOWN = "town"


class ToiletAccess(StrEnum):
    PUBLIC = "public"
    CUSTOMERS = "customers"


def derive_place_id(provider_place_id: str) -> uuid.UUID:
    """Return the id of the place whose `provider_place_id` is, for example, `osm:n1054547028`."""
    return uuid.uuid5(uuid.NAMESPACE_URL, provider_place_id)


def _build_map_index(name: str, condition: str) -> Index:
    return Index(name, "mercator", postgresql_using="gist", postgresql_where=text(condition))


class CatalogRegion(Base):
    __tablename__ = "catalog_region"

    id: Mapped[int] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(unique=True)
    imported_at: Mapped[datetime]


class CatalogPlace(Base):
    __tablename__ = "catalog_place"
    __table_args__ = (
        _build_map_index("ix_catalog_place_mercator", "is_listed"),
        # Filtered queries skip the places that have no confirmed feature, or no badge.
        _build_map_index("ix_catalog_place_filtered_mercator", "is_listed AND filter_mask > 0"),
        _build_map_index("ix_catalog_place_badge_mercator", "is_listed AND has_badge"),
    )

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    provider_place_id: Mapped[str]
    region_ids: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    # False for a reviewed place that no region contains any more.
    is_listed: Mapped[bool] = mapped_column(default=True)
    name: Mapped[str | None]
    alternative_names: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    category: Mapped[Category]
    subcategory: Mapped[Subcategory]
    lat: Mapped[float]
    lng: Mapped[float]
    mercator: Mapped[str] = mapped_column(
        Point, Computed(MERCATOR_SQL, persisted=True), deferred=True
    )
    # "STREET NUMBER, TOWN" when exact, "STREET, TOWN" when near, "TOWN" or "" otherwise.
    address: Mapped[str]
    address_kind: Mapped[AddressKind]
    town_name: Mapped[str | None]
    phone: Mapped[str | None]
    website: Mapped[str | None]
    opening_hours: Mapped[str | None]
    level: Mapped[str | None]
    toilet_access: Mapped[ToiletAccess | None]
    has_toilet_fee: Mapped[bool | None]
    osm_wheelchair: Mapped[str | None]
    osm_toilets_wheelchair: Mapped[str | None]
    osm_date: Mapped[date | None]

    # Copies of what a pin shows, written by `varco.places.map_index`.
    review_count: Mapped[int] = mapped_column(default=0)
    avg_score: Mapped[float | None]
    has_badge: Mapped[bool] = mapped_column(default=False)
    features: Mapped[dict[str, Any]] = mapped_column(JSON, deferred=True)
    details: Mapped[dict[str, Any]] = mapped_column(JSON, deferred=True)
    filter_mask: Mapped[int] = mapped_column(default=0)


class RegionRow(Base):
    """A located row that belongs to exactly one region."""

    __abstract__ = True

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    region_id: Mapped[int] = mapped_column(index=True)
    lat: Mapped[float]
    lng: Mapped[float]


class NamedRegionRow(RegionRow):
    __abstract__ = True

    name: Mapped[str]
    alternative_names: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)


class CatalogTown(NamedRegionRow):
    __tablename__ = "catalog_town"

    # The value of the `place` tag: city, town, village, hamlet, suburb, quarter or neighbourhood.
    kind: Mapped[str]
    population: Mapped[int | None]
    # The municipality that contains this town, when that has another name.
    town_name: Mapped[str | None]


class CatalogStreet(NamedRegionRow):
    """All segments of one name in one town; `lat` and `lng` lie on the street."""

    __tablename__ = "catalog_street"

    town_name: Mapped[str | None]


class CatalogHouseNumber(RegionRow):
    __tablename__ = "catalog_house_number"
    __table_args__ = (Index(None, "street_id", "number"),)

    street_id: Mapped[int] = mapped_column(BigInteger)
    # One number, spelled as tagged: "24/a", "13 F", "14-16". Lists are split into rows.
    number: Mapped[str]


class CatalogNamedObject(NamedRegionRow):
    """A named object outside the reviewable categories, such as a school."""

    __tablename__ = "catalog_named_object"

    town_name: Mapped[str | None]
