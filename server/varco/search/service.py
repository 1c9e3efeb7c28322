"""Suggestions for a search query."""

import math
import uuid
from dataclasses import dataclass
from enum import StrEnum

from varco.catalog.categories import CATEGORY_BY_SUBCATEGORY, Category, Subcategory
from varco.coordinates import Coordinates
from varco.search import costs
from varco.search.interpretations import (
    Interpretation,
    list_interpretations,
    list_last_relaxations,
    list_street_relaxations,
)
from varco.search.ranking import Match, rank_candidates, select_best_matches, sort_matches
from varco.search.retrieval import fetch_candidates
from varco.search.spelling import correct_terms
from varco.search.terms import Term, parse_terms
from varco.search.towns import find_towns

# The looser passes multiply lookups by the number of words, so a longer query gets only the first.
MAX_LOOSE_TERM_COUNT = 10


class SuggestionType(StrEnum):
    PLACE = "place"
    ADDRESS = "address"


@dataclass(frozen=True)
class Suggestion:
    type: SuggestionType
    name: str | None
    secondary_text: str
    lat: float
    lng: float
    place_id: uuid.UUID | None
    category: Category | None
    subcategory: Subcategory | None


def find_suggestions(query: str, proximity: Coordinates | None) -> list[Suggestion]:
    """Return the best matches for `query`. Each pass is looser and runs only when needed."""
    terms = parse_terms(query)
    if not terms:
        return []
    is_short = sum(not term.is_optional for term in terms) <= MAX_LOOSE_TERM_COUNT
    interpretations, matches = _search_terms(terms, proximity)
    if is_short and not _has_good_match(matches):
        interpretations, corrected_matches = _search_terms(correct_terms(terms), proximity)
        matches = sort_matches(matches + corrected_matches)
    if is_short and not _has_good_match(matches):
        matches = sort_matches(
            matches + _find_matches(list_street_relaxations(interpretations), proximity)
        )
    if is_short and not matches:
        matches = _find_matches(list_last_relaxations(interpretations), proximity)
    return [_build_suggestion(match) for match in select_best_matches(matches)]


def _has_good_match(matches: list[Match]) -> bool:
    return bool(matches) and matches[0].total_cost <= costs.GOOD_MATCH


def _search_terms(
    terms: list[Term], proximity: Coordinates | None
) -> tuple[list[Interpretation], list[Match]]:
    towns = find_towns(terms, proximity)
    interpretations = list_interpretations(terms, towns)
    without_town = [option for option in interpretations if not option.town]
    # The index returns the nearest entries, which can leave out a distant city.
    whole_towns = [
        (interpretations[0], town.entry) for town in towns if len(town.terms) == len(terms)
    ]
    matches = rank_candidates(fetch_candidates(without_town, proximity) + whole_towns, proximity)
    # Many words are also some hamlet's name. Skip the towns that could not come near the top.
    max_cost = matches[0].total_cost + costs.TOWN_COST_MARGIN if matches else math.inf
    with_town = [option for option in interpretations if option.town and option.cost < max_cost]
    return interpretations, sort_matches(matches + _find_matches(with_town, proximity))


def _find_matches(
    interpretations: list[Interpretation], proximity: Coordinates | None
) -> list[Match]:
    return rank_candidates(fetch_candidates(interpretations, proximity), proximity)


def _build_suggestion(match: Match) -> Suggestion:
    entry = match.entry
    subcategory = Subcategory(entry.subcategory) if entry.subcategory else None
    return Suggestion(
        type=SuggestionType.PLACE if entry.place_id else SuggestionType.ADDRESS,
        name=f"{entry.name} {match.house_number}" if match.house_number else entry.name,
        secondary_text=entry.address or entry.town_name or "",
        lat=match.coordinates.lat,
        lng=match.coordinates.lng,
        place_id=entry.place_id,
        category=CATEGORY_BY_SUBCATEGORY[subcategory] if subcategory else None,
        subcategory=subcategory,
    )
