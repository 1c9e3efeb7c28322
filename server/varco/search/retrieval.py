"""Fetches the candidate entries for each interpretation, nearest first."""

import itertools

from varco.coordinates import Coordinates
from varco.search import keys
from varco.search.entries import Entry, Lookup, select_entries
from varco.search.interpretations import Interpretation
from varco.search.models import EntryType
from varco.search.terms import Term, is_generic
from varco.search.tsquery import match_all, match_any, match_any_key, match_key_prefix, match_none

WHOLE_NAME_ROW_LIMIT = 4
WORD_ROW_LIMIT = 12
# The cells of the first three levels reach at least 10 km from a town's centre.
TOWN_LEVEL_COUNT = 3


def fetch_candidates(
    interpretations: list[Interpretation], proximity: Coordinates | None
) -> list[tuple[Interpretation, Entry]]:
    def fetch_entries(requests: list[tuple[Interpretation, str, int]]) -> list[list[Entry]]:
        return select_entries([_build_lookup(*request, proximity) for request in requests])

    loose_requests = [
        (option, _match_loosely(option), WORD_ROW_LIMIT) for option in interpretations
    ]
    loose_results = fetch_entries(loose_requests)
    # Where loose matches filled the limit, they may have crowded out better ones further away.
    strict_requests = [
        request
        for option, entries in zip(interpretations, loose_results, strict=True)
        if option.name_terms and len(entries) == WORD_ROW_LIMIT
        for request in (
            (option, _match_whole_words(option), WORD_ROW_LIMIT),
            (option, _match_whole_name(option), WHOLE_NAME_ROW_LIMIT),
        )
    ]
    results = zip(
        loose_requests + strict_requests,
        loose_results + fetch_entries(strict_requests),
        strict=True,
    )
    pairs = {
        (option, entry.id): (option, entry)
        for (option, _, _), entries in results
        for entry in entries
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


def _build_lookup(
    interpretation: Interpretation, name_clause: str, row_limit: int, proximity: Coordinates | None
) -> Lookup:
    origin = choose_origin(interpretation, proximity)
    rings = _list_rings(origin)
    if interpretation.town:
        rings = rings[:TOWN_LEVEL_COUNT]
    clauses = [name_clause, *_list_filters(interpretation)]
    return Lookup([match_all([*clauses, ring]) for ring in rings], origin, row_limit)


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


def _match_whole_words(interpretation: Interpretation) -> str:
    return match_all(
        match_any_key(term.word_costs) for term in _list_required_terms(interpretation)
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


def _list_rings(origin: Coordinates | None) -> list[str]:
    """Return clauses that divide the world into rings around `origin`, from the inside out."""
    if origin is None:
        return [""]
    blocks = [match_any_key(cells) for cells in keys.list_surrounding_cell_keys(origin)]
    middle_rings = [
        match_all([outer, match_none(inner)]) for inner, outer in itertools.pairwise(blocks)
    ]
    return [blocks[0], *middle_rings, match_none(blocks[-1])]
