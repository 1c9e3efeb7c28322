"""Fetches the candidate entries for each interpretation, nearest first."""

from collections.abc import Iterable, Iterator
from typing import NamedTuple

from varco.coordinates import Coordinates
from varco.search import keys
from varco.search.entries import WHOLE_WORLD, Entry, Lookup, select_entries
from varco.search.interpretations import Interpretation
from varco.search.models import EntryType
from varco.search.terms import Term, is_generic, list_joined_spellings
from varco.search.tsquery import match_all, match_any, match_any_key, match_key_prefix

WHOLE_NAME_ROW_LIMIT = 5
WORD_ROW_LIMIT = 12
# The (level, side length) of each square of cells, from the smallest; each contains the last.
WIDENING_SQUARES = ((0, 2), (1, 2), (2, 2), (3, 2))
# The last reaches about 20 km from its centre, which covers a large municipality.
LOCAL_SQUARES = ((0, 2), (1, 2), (2, 3))
MIN_STREET_PREFIX_LENGTH = 3
# The index is asked for the longest words only; ranking checks the others.
MAX_CLAUSE_COUNT = 5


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
    yield Request(interpretation, _match_whole_name(interpretation), WHOLE_NAME_ROW_LIMIT)
    required = _list_required_terms(interpretation)
    variants = [variant for entry in entries for variant in entry.name_variants]
    if not any(
        all(term.word_costs.keys() & variant.split() for term in required) for variant in variants
    ):
        yield Request(
            interpretation, match_all(match_any_key(term.word_costs) for term in required)
        )


def _build_lookup(request: Request, proximity: Coordinates | None) -> Lookup:
    interpretation, name_clause, row_limit = request
    origin = choose_origin(interpretation, proximity)
    tsquery = match_all([name_clause, *_list_filters(interpretation)])
    lookup = Lookup(
        tsquery, origin, row_limit, is_accessible_only=interpretation.is_accessible_only
    )
    if origin is None:
        return lookup
    if interpretation.town or interpretation.is_relaxed:
        return lookup._replace(areas=_list_areas(origin, LOCAL_SQUARES))
    return lookup._replace(areas=[*_list_areas(origin, WIDENING_SQUARES), WHOLE_WORLD])


def _list_areas(origin: Coordinates, squares: Iterable[tuple[int, int]]) -> list[str]:
    return [match_any_key(keys.list_surrounding_cell_keys(origin, *square)) for square in squares]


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
    return match_any_key(
        map(keys.format_name_key, list_joined_spellings(interpretation.name_terms))
    )


def _list_required_terms(interpretation: Interpretation) -> list[Term]:
    terms = interpretation.name_terms
    required = [term for term in terms if not term.is_optional] or terms
    distinct = {term.text: term for term in required}.values()
    return sorted(distinct, key=lambda term: -len(term.text))[:MAX_CLAUSE_COUNT]


def _match_prefix(term: Term) -> str:
    if term.is_optional and not term.is_last:
        return match_any_key(term.word_costs)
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
    for term in [term for term in street_terms if not term.is_generic] or street_terms[:1]:
        # The index has no prefix keys for streets, and GIN reads a short prefix's postings in full.
        is_prefix = (
            term.is_last and not term.is_generic and len(term.text) >= MIN_STREET_PREFIX_LENGTH
        )
        options = [match_key_prefix(keys.format_street_key(term.text))] if is_prefix else []
        filters.append(
            match_any([*options, match_any_key(map(keys.format_street_key, term.word_costs))])
        )
    return filters
