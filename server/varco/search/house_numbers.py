"""Finds a typed house number on the streets that matched."""

import re
from collections.abc import Collection
from typing import NamedTuple

from sqlalchemy import text

from varco.coordinates import Coordinates
from varco.extensions import db
from varco.search import costs
from varco.search.normalization import fold_text

NUMBER_PART = re.compile(r"\d+|[^\W\d_]+")
NUMBER_RANGE = re.compile(r"(\d+)\s*-\s*(\d+)")

SELECT_HOUSE_NUMBERS = text("""
    SELECT street_id, number, lat, lng FROM catalog_house_number
    WHERE street_id = ANY(:street_ids) AND number ~ :pattern
    ORDER BY id
""")


class HouseNumber(NamedTuple):
    number: str
    coordinates: Coordinates
    cost: float


def find_house_numbers(
    street_ids: Collection[int], typed_numbers: Collection[str]
) -> dict[tuple[int, str], list[HouseNumber]]:
    """Return the matches for each (street id, typed number) that has any."""
    if not street_ids:
        return {}
    leading_digits = "|".join(split_number(typed)[0] for typed in typed_numbers)
    rows = db.session.execute(
        SELECT_HOUSE_NUMBERS,
        {"street_ids": list(street_ids), "pattern": f"(^|[^0-9])0*({leading_digits})([^0-9]|$)"},
    )
    matches: dict[tuple[int, str], list[HouseNumber]] = {}
    for street_id, number, lat, lng in rows:
        for typed in typed_numbers:
            cost = compute_number_cost(typed, number)
            if cost is not None:
                matches.setdefault((street_id, typed), []).append(
                    HouseNumber(number, Coordinates(lat, lng), cost)
                )
    return matches


def split_number(number: str) -> list[str]:
    """Return the digit and letter groups: "24/A", "24 a" and "24a" all give ["24", "a"]."""
    return [part.lstrip("0") or "0" for part in NUMBER_PART.findall(fold_text(number))]


def compute_number_cost(typed: str, stored: str) -> float | None:
    typed_parts = split_number(typed)
    if typed_parts == split_number(stored):
        return 0.0
    number_range = NUMBER_RANGE.fullmatch(stored)
    if number_range and len(typed_parts) == 1 and typed_parts[0] in number_range.groups():
        return costs.HOUSE_NUMBER_IN_RANGE
    return None
