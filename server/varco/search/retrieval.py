"""Fetches the candidate entries for each interpretation, nearest first."""

import itertools

from varco.coordinates import Coordinates
from varco.search import keys
from varco.search.entries import Entry, Lookup, select_entries
from varco.search.interpretations import Interpretation
from varco.search.models import EntryType
from varco.search.terms import Term
from varco.search.tsquery import match_all, match_any_key, match_key_prefix, match_none

WHOLE_NAME_ROW_LIMIT = 4
WORD_ROW_LIMIT = 12
# The cells of the first three levels reach at least 10 km from a town's centre.
TOWN_LEVEL_COUNT = 3


def fetch_candidates(
    interpretations: list[Interpretation], proximity: Coordinates | None
) -> list[tuple[Interpretation, Entry]]:
    requests = [
        (interpretation, lookup)
        for interpretation in interpretations
        for lookup in _list_lookups(interpretation, proximity)
    ]
    results = select_entries([lookup for _, lookup in requests])
    pairs = {
        (interpretation, entry.id): (interpretation, entry)
        for (interpretation, _), entries in zip(requests, results, strict=True)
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


def _list_lookups(interpretation: Interpretation, proximity: Coordinates | None) -> list[Lookup]:
    """Ask for whole names, whole words and prefixes apart, so that the looser cannot crowd out."""
    terms = interpretation.name_terms
    required = [term for term in terms if not term.is_optional] or list(terms)
    prefixed = required + [term for term in terms if term.is_last and term not in required]
    name_clauses: list[tuple[list[str], int]] = [
        ([_match_word(term) for term in required], WORD_ROW_LIMIT)
    ]
    if terms:
        name_key = keys.format_name_key(term.text for term in terms)
        name_clauses.append(([match_any_key([name_key])], WHOLE_NAME_ROW_LIMIT))
        if not interpretation.requires_whole_name:
            name_clauses.append(([_match_prefix(term) for term in prefixed], WORD_ROW_LIMIT))

    origin = choose_origin(interpretation, proximity)
    rings = _list_rings(origin)
    if interpretation.town:
        rings = rings[:TOWN_LEVEL_COUNT]
    filters = _list_filters(interpretation)
    return [
        Lookup([match_all(clauses + filters + ring) for ring in rings], origin, row_limit)
        for clauses, row_limit in name_clauses
    ]


def _match_word(term: Term) -> str:
    return match_any_key(term.word_costs)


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


def _list_rings(origin: Coordinates | None) -> list[list[str]]:
    """Return clauses that divide the world into rings around `origin`, from the inside out."""
    if origin is None:
        return [[]]
    blocks = [match_any_key(cells) for cells in keys.list_surrounding_cell_keys(origin)]
    middle_rings = [[outer, match_none(inner)] for inner, outer in itertools.pairwise(blocks)]
    return [[blocks[0]], *middle_rings, [match_none(blocks[-1])]]
