"""Fetches the candidate entries for each interpretation, nearest first."""

from collections.abc import Iterator
from typing import NamedTuple

from varco.coordinates import Coordinates
from varco.search import keys
from varco.search.entries import WHOLE_WORLD, Entry, Lookup, select_entries
from varco.search.interpretations import Interpretation
from varco.search.models import EntryType
from varco.search.terms import Term, is_generic
from varco.search.tsquery import match_all, match_any, match_any_key, match_key_prefix

WHOLE_NAME_ROW_LIMIT = 4
WORD_ROW_LIMIT = 12
# The cells of the first three levels reach at least 10 km from a town's centre.
TOWN_LEVEL_COUNT = 3


class Request(NamedTuple):
    interpretation: Interpretation
    name_clause: str
    row_limit: int = WORD_ROW_LIMIT


def fetch_candidates(
    interpretations: list[Interpretation], proximity: Coordinates | None
) -> list[tuple[Interpretation, Entry]]:
    def fetch_entries(requests: list[Request]) -> list[tuple[Interpretation, list[Entry]]]:
        results = select_entries([_build_lookup(request, proximity) for request in requests])
        return list(zip([request.interpretation for request in requests], results, strict=True))

    results = fetch_entries([Request(option, _match_loosely(option)) for option in interpretations])
    results += fetch_entries(
        [request for result in results for request in _list_strict_requests(*result)]
    )
    pairs = {
        (option, entry.id): (option, entry) for option, entries in results for entry in entries
    }
    return list(pairs.values())


def choose_origin(
    interpretation: Interpretation, proximity: Coordinates | None
) -> Coordinates | None:
    """Return the named town's centre, unless there is none or `proximity` is already in it."""
    town = interpretation.town
    if town is None or (proximity and town.contains(proximity)):
        return proximity
    return town.entry.coordinates


def _list_strict_requests(
    interpretation: Interpretation, entries: list[Entry]
) -> Iterator[Request]:
    """Ask for the better matches that near, loose `entries` may have crowded out of the limit."""
    if not interpretation.name_terms or len(entries) < WORD_ROW_LIMIT:
        return
    variants = [variant for entry in entries for variant in entry.name_variants]
    if " ".join(term.text for term in interpretation.name_terms) in variants:
        return
    yield Request(interpretation, _match_whole_name(interpretation), WHOLE_NAME_ROW_LIMIT)
    required = _list_required_terms(interpretation)
    if not any(
        all(term.word_costs.keys() & variant.split() for term in required) for variant in variants
    ):
        yield Request(
            interpretation, match_all(match_any_key(term.word_costs) for term in required)
        )


def _build_lookup(request: Request, proximity: Coordinates | None) -> Lookup:
    interpretation, name_clause, row_limit = request
    origin = choose_origin(interpretation, proximity)
    blocks = list(map(match_any_key, keys.list_surrounding_cell_keys(origin))) if origin else []
    areas = blocks[:TOWN_LEVEL_COUNT] if interpretation.town else [*blocks, WHOLE_WORLD]
    clauses = [name_clause, *_list_filters(interpretation)]
    return Lookup(match_all(clauses), origin, row_limit, areas)


def _match_loosely(interpretation: Interpretation) -> str:
    if not interpretation.name_terms:
        return ""
    required = _list_required_terms(interpretation)
    unfinished = [
        term for term in interpretation.name_terms if term.is_last and term not in required
    ]
    if interpretation.requires_whole_name and is_generic(interpretation.name_terms):
        return _match_whole_name(interpretation)
    return match_any(
        [match_all(map(_match_prefix, required + unfinished)), _match_whole_name(interpretation)]
    )


def _match_whole_name(interpretation: Interpretation) -> str:
    return match_any_key([keys.format_name_key(term.text for term in interpretation.name_terms)])


def _list_required_terms(interpretation: Interpretation) -> list[Term]:
    terms = interpretation.name_terms
    return [term for term in terms if not term.is_optional] or list(terms)


def _match_prefix(term: Term) -> str:
    return match_any_key(
        term.word_costs.keys()
        | term.prefix_costs.keys()
        | set(map(keys.format_prefix_key, term.prefix_costs))
    )


def _list_filters(interpretation: Interpretation) -> list[str]:
    filters = []
    if interpretation.is_street_only:
        filters.append(match_any_key([keys.format_type_key(EntryType.STREET)]))
    if interpretation.subcategories:
        filters.append(match_any_key(map(keys.format_type_key, interpretation.subcategories)))
    street_terms = interpretation.street_terms
    for term in [term for term in street_terms if not term.is_generic] or street_terms:
        if term.is_last and len(term.word_costs) == 1:
            filters.append(match_key_prefix(keys.format_street_key(term.text)))
        else:
            filters.append(match_any_key(map(keys.format_street_key, term.word_costs)))
    return filters
