"""Gives each candidate a cost, and picks the list that the user sees."""

from typing import NamedTuple

from varco.catalog.categories import Subcategory
from varco.catalog.geometry import compute_distance_m
from varco.coordinates import Coordinates
from varco.search import costs
from varco.search.entries import Entry
from varco.search.house_numbers import find_house_numbers
from varco.search.interpretations import Interpretation
from varco.search.models import EntryType
from varco.search.name_matching import compute_name_cost
from varco.search.retrieval import choose_origin

MAX_SUGGESTION_COUNT = 8
MAX_NUMBERED_STREET_COUNT = 16
# Two places with one name are one suggestion when closer than this.
PLACE_DUPLICATE_RADIUS_M = 50
ADDRESS_DUPLICATE_RADIUS_M = 600

# These win over a shop or a stop that is named after them.
MAJOR_SUBCATEGORIES = frozenset(
    {
        Subcategory.AIRPORT,
        Subcategory.TRAIN_STATION,
        Subcategory.HOSPITAL,
        Subcategory.MUSEUM,
        Subcategory.THEATRE,
        Subcategory.STADIUM,
        Subcategory.ATTRACTION,
    }
)


class Match(NamedTuple):
    entry: Entry
    interpretation: Interpretation
    text_cost: float
    total_cost: float
    coordinates: Coordinates
    house_number: str | None = None


def rank_candidates(
    candidates: list[tuple[Interpretation, Entry]], proximity: Coordinates | None
) -> list[Match]:
    """Return the candidates that match, each with its house number where the street has it."""
    matches = []
    for interpretation, entry in candidates:
        name_cost = compute_name_cost(interpretation, entry)
        town_cost = _compute_town_cost(interpretation, entry)
        if name_cost is None or town_cost is None:
            continue
        text_cost = interpretation.cost + name_cost + town_cost
        if text_cost <= costs.MAX_TEXT_COST:
            matches.append(
                _build_match(interpretation, entry, text_cost, entry.coordinates, proximity)
            )
    return _resolve_house_numbers(sort_matches(matches), proximity)


def sort_matches(matches: list[Match]) -> list[Match]:
    return sorted(matches, key=lambda match: (match.total_cost, match.entry.id))


def select_best_matches(matches: list[Match]) -> list[Match]:
    """Return the first of the sorted `matches`, without duplicates and much weaker matches."""
    selected: list[Match] = []
    for match in matches:
        if not _is_much_weaker(match, matches[0]) and not any(
            _is_duplicate(match, other) for other in selected
        ):
            selected.append(match)
        if len(selected) == MAX_SUGGESTION_COUNT:
            break
    return selected


def _build_match(
    interpretation: Interpretation,
    entry: Entry,
    text_cost: float,
    coordinates: Coordinates,
    proximity: Coordinates | None,
) -> Match:
    origin = choose_origin(interpretation, proximity)
    distance_cost = costs.compute_distance_cost(origin, coordinates, entry.prominence)
    if origin != proximity:
        distance_cost *= costs.TOWN_CENTRE_DISTANCE_WEIGHT
    total_cost = text_cost + distance_cost + _compute_type_cost(interpretation, entry)
    return Match(entry, interpretation, text_cost, total_cost, coordinates)


def _compute_type_cost(interpretation: Interpretation, entry: Entry) -> float:
    if entry.entry_type == EntryType.STREET:
        return 0.0
    if entry.entry_type == EntryType.TOWN:
        return costs.MUNICIPALITY if entry.is_municipality else costs.DISTRICT
    if entry.entry_type == EntryType.NAMED_OBJECT:
        return costs.NAMED_OBJECT
    if any(term.is_street_type for term in interpretation.name_terms[:1]):
        return costs.STREET_AS_PLACE
    return costs.MAJOR_PLACE if entry.subcategory in MAJOR_SUBCATEGORIES else 0.0


def _compute_town_cost(interpretation: Interpretation, entry: Entry) -> float | None:
    """Accept an entry near the named town too, since extracts often lack town boundaries."""
    town = interpretation.town
    if town is None or entry.town_name == town.entry.name:
        return 0.0
    if not town.contains(entry.coordinates):
        return None
    is_in_parent_town = entry.town_name == town.entry.town_name
    return costs.IN_PARENT_TOWN if is_in_parent_town else costs.OUTSIDE_NAMED_TOWN


def _resolve_house_numbers(matches: list[Match], proximity: Coordinates | None) -> list[Match]:
    numbered = [
        (match, (match.entry.street_id, match.interpretation.house_number))
        for match in matches
        if match.entry.street_id is not None and match.interpretation.house_number
    ][:MAX_NUMBERED_STREET_COUNT]
    found = find_house_numbers({key[0] for _, key in numbered}, {key[1] for _, key in numbered})

    resolved = [match for match in matches if not match.interpretation.house_number]
    for match, key in numbered:
        for house in found.get(key, ()):
            located = _build_match(
                match.interpretation,
                match.entry,
                match.text_cost + house.cost,
                house.coordinates,
                proximity,
            )
            resolved.append(located._replace(house_number=house.number))
        if key not in found:
            resolved.append(
                match._replace(total_cost=match.total_cost + costs.UNKNOWN_HOUSE_NUMBER)
            )
    return sort_matches(resolved)


def _is_much_weaker(match: Match, best: Match) -> bool:
    town = match.interpretation.town
    is_beside_named_town = (
        town and town is best.interpretation.town and match.entry.town_name != best.entry.town_name
    )
    return (
        bool(is_beside_named_town)
        or match.text_cost > best.text_cost + costs.TEXT_COST_MARGIN
        or match.total_cost > best.total_cost + costs.TOTAL_COST_MARGIN
    )


def _is_duplicate(match: Match, earlier: Match) -> bool:
    """Overlapping regions repeat rows, and stops and squares repeat the name of their street."""
    entry, earlier_entry = match.entry, earlier.entry
    if entry.id == earlier_entry.id:
        return True
    if match.house_number != earlier.house_number:
        return False
    distance_m = compute_distance_m(match.coordinates, earlier.coordinates)
    if entry.entry_type == EntryType.PLACE:
        is_same_kind = entry.subcategory == earlier_entry.subcategory
        is_same_name = entry.name_variants[:1] == earlier_entry.name_variants[:1]
        # A station that is mapped once per line would give rows that read the same.
        is_same_row = entry.name is not None and entry.address == earlier_entry.address
        radius_m = ADDRESS_DUPLICATE_RADIUS_M if is_same_row else PLACE_DUPLICATE_RADIUS_M
        return is_same_kind and is_same_name and distance_m < radius_m
    if set(entry.name_variants).isdisjoint(earlier_entry.name_variants):
        return False
    if earlier_entry.entry_type == EntryType.PLACE:
        return (
            entry.entry_type == EntryType.NAMED_OBJECT and distance_m < ADDRESS_DUPLICATE_RADIUS_M
        )
    is_same_row = (entry.name, entry.town_name) == (earlier_entry.name, earlier_entry.town_name)
    return is_same_row or distance_m < ADDRESS_DUPLICATE_RADIUS_M
