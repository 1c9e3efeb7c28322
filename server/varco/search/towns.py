"""Finds the towns that a query names, in any position."""

import itertools
from collections.abc import Iterator
from typing import NamedTuple

from varco.catalog.geometry import compute_distance_m
from varco.coordinates import Coordinates
from varco.search import costs
from varco.search.entries import Entry, Lookup, select_entries
from varco.search.keys import MIN_TOWN_PREFIX_LENGTH, format_town_key
from varco.search.terms import Term, list_joined_spellings
from varco.search.tsquery import match_any_key

MAX_SPAN_LENGTH = 5
TOWNS_PER_SPAN = 2
MAX_TOWN_COUNT = 8
# Share of the usual distance cost that separates towns of the same name.
NAMESAKE_DISTANCE_WEIGHT = 0.2


class TownSize(NamedTuple):
    prominence: float
    radius_m: float


TOWN_SIZES = {
    "city": TownSize(300, 12_000),
    "town": TownSize(15, 6_000),
    "village": TownSize(2, 4_000),
    "suburb": TownSize(1, 2_500),
}
DEFAULT_TOWN_SIZE = TownSize(1, 1_500)


class TownMatch(NamedTuple):
    entry: Entry
    terms: tuple[Term, ...]
    cost: float

    def contains(self, point: Coordinates) -> bool:
        radius_m = get_town_size(self.entry.town_kind).radius_m
        return compute_distance_m(self.entry.coordinates, point) <= radius_m


def get_town_size(town_kind: str | None) -> TownSize:
    return TOWN_SIZES.get(town_kind or "", DEFAULT_TOWN_SIZE)


def find_towns(terms: list[Term], proximity: Coordinates | None) -> list[TownMatch]:
    """Return the towns whose name is, or starts with, consecutive `terms`, best first."""
    probes = [
        (span, spellings, is_prefix)
        for span in _list_spans(terms)
        for spellings in [list_joined_spellings(span)]
        for is_prefix in ((False, True) if _may_be_town_prefix(span) else (False,))
    ]
    lookups = [
        Lookup(
            match_any_key(format_town_key(spelling, is_prefix=is_prefix) for spelling in spellings),
            proximity,
            TOWNS_PER_SPAN,
        )
        for _, spellings, is_prefix in probes
    ]
    # Overlapping regions and the two probes of a span can return one town twice.
    matches = {}
    for (span, spellings, _), entries in zip(probes, select_entries(lookups), strict=True):
        for entry in entries:
            cost = _compute_name_cost(entry, spellings, may_end_inside_word=span[-1].is_last)
            if cost is not None:
                cost += _compute_namesake_cost(entry, proximity)
                matches[span, entry.name, entry.coordinates] = TownMatch(entry, span, cost)
    ranked = sorted(
        matches.values(), key=lambda match: match.cost - len(match.terms) * costs.NAMED_TOWN
    )
    return ranked[:MAX_TOWN_COUNT]


def _list_spans(terms: list[Term]) -> Iterator[tuple[Term, ...]]:
    for start in range(len(terms)):
        for end in range(start + 1, min(start + MAX_SPAN_LENGTH, len(terms)) + 1):
            if terms[end - 1].is_number:
                break
            if not all(term.is_optional for term in terms[start:end]):
                yield tuple(terms[start:end])


def _may_be_town_prefix(span: tuple[Term, ...]) -> bool:
    letter_count = sum(len(term.text) for term in span)
    return letter_count >= MIN_TOWN_PREFIX_LENGTH and not span[0].is_street_type


def _compute_name_cost(
    town: Entry, spellings: dict[str, float], *, may_end_inside_word: bool
) -> float | None:
    options = []
    for words in town.list_variant_words():
        *leading_words, whole_name = itertools.accumulate(words)
        for spelling, cost in spellings.items():
            if spelling == whole_name:
                options.append(cost)
            elif spelling in leading_words or (
                may_end_inside_word and whole_name.startswith(spelling)
            ):
                options.append(cost + costs.UNFINISHED_TOWN)
    return min(options, default=None)


def _compute_namesake_cost(town: Entry, proximity: Coordinates | None) -> float:
    distance_cost = costs.compute_distance_cost(proximity, town.coordinates, town.prominence)
    district_cost = 0 if town.is_municipality else costs.DISTRICT
    return NAMESAKE_DISTANCE_WEIGHT * distance_cost + district_cost
