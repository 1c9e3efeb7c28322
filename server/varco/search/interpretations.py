"""The ways to read a query: which words are the name, house number, town, kind and street.

"via 20 settembre 12" has two numbers, and "bar milano" is a name or a kind and a town. Search
looks up every interpretation and lets the costs decide.
"""

from collections.abc import Iterator
from dataclasses import dataclass, replace
from itertools import islice, pairwise

from varco.catalog.categories import Subcategory
from varco.search import costs
from varco.search.kind_phrases import (
    KIND_WORDS,
    KINDS_BY_PHRASE,
    MAX_PHRASE_LENGTH,
    match_kind_phrase,
)
from varco.search.lexicon import (
    ACCESS_COMPANION_WORDS,
    ACCESS_WORDS,
    HOUSE_NUMBER_MARKERS,
    HOUSE_NUMBER_SUFFIXES,
)
from varco.search.terms import Term, build_term, is_generic
from varco.search.towns import TownMatch

MAX_INTERPRETATION_COUNT = 12
MAX_HOUSE_NUMBER_COUNT = 4
MIN_ACCESS_WORD_LENGTH = 5
POSTCODE_LENGTHS = range(4, 7)
MAX_PROVINCE_CODE_LENGTH = 2


@dataclass(frozen=True, eq=False)
class Interpretation:
    name_terms: tuple[Term, ...]
    cost: float = 0.0
    house_number: str | None = None
    town: TownMatch | None = None
    subcategories: tuple[Subcategory, ...] = ()
    street_terms: tuple[Term, ...] = ()
    is_street_only: bool = False
    is_accessible_only: bool = False
    requires_whole_name: bool = False
    # A relaxed interpretation is a guess, and is looked up only nearby.
    is_relaxed: bool = False


def list_interpretations(terms: list[Term], towns: list[TownMatch]) -> list[Interpretation]:
    """Return the likeliest interpretations. The first reads all of `terms` as a name."""
    found = [Interpretation(tuple(terms))]
    found += islice(_extract_house_number(found[0]), MAX_HOUSE_NUMBER_COUNT)
    found += [result for base in found for result in _extract_access(base)]
    found += [result for base in found for town in towns for result in _extract_town(base, town)]
    found += [result for base in found for result in _extract_street(base)]
    found += [result for base in found for result in _extract_kind(base)]
    literal, *others = map(_penalize_kind_as_name, found)
    # "via" alone, beside a number or a town, would match every street.
    others = [replace(other, requires_whole_name=_lacks_name(other.name_terms)) for other in others]
    return [literal, *_select_cheapest(others)]


def list_street_relaxations(bases: list[Interpretation]) -> list[Interpretation]:
    """Allow for a wrong street type, or a given name that the stored street name lacks."""
    found = []
    for base in bases:
        terms = base.name_terms
        if not terms or not terms[0].is_street_type or terms[-1].is_generic or base.street_terms:
            continue
        for term, following in pairwise(terms):
            if following.position == term.position + 1 and not (term.is_optional or term.is_number):
                relaxed = _ignore_term(base, term)
                found.append(
                    replace(
                        relaxed, is_street_only=True, requires_whole_name=not term.is_street_type
                    )
                )
    return [replace(option, is_relaxed=True) for option in _select_cheapest(found)]


def list_last_relaxations(bases: list[Interpretation]) -> list[Interpretation]:
    """Allow for a stray space, a place's street without its type, or a word too many."""
    found = []
    for base in bases:
        terms = base.name_terms
        # Ignoring "accessible" would offer places that are not.
        if any(_match_access_word(term) is not None for term in terms):
            continue
        found += [_join_terms(base, index) for index in range(len(terms) - 1)]
        has_name_or_kind = bool(base.subcategories) or len(terms) > 1
        is_place = not base.is_street_only and not base.street_terms
        if has_name_or_kind and is_place and terms and _is_distinctive(terms[-1]):
            found.append(_split_street(base, len(terms) - 1))
        for index, term in enumerate(terms):
            relaxed = _ignore_term(base, term)
            is_street_name = index == 1 and terms[0].is_street_type
            is_required = term.is_last or not term.is_optional
            if is_required and not is_street_name and any(map(_is_distinctive, relaxed.name_terms)):
                is_one_word = sum(not other.is_generic for other in relaxed.name_terms) == 1
                found.append(replace(relaxed, requires_whole_name=is_one_word))
    return [replace(option, is_relaxed=True) for option in _select_cheapest(found)]


def _extract_house_number(base: Interpretation) -> Iterator[Interpretation]:
    terms = base.name_terms
    for index, term in enumerate(terms):
        if not term.is_number:
            continue
        start = index - 1 if index and terms[index - 1].text in HOUSE_NUMBER_MARKERS else index
        has_suffix = index + 1 < len(terms) and _is_number_suffix(terms[index + 1])
        for end in (index + 2, index + 1) if has_suffix else (index + 1,):
            is_remainder_short = start > 0 and _is_province_code(terms[end:])
            other_terms = terms[:start] + (() if is_remainder_short else terms[end:])
            if name_terms := tuple(other for other in other_terms if not _is_postcode(other)):
                yield Interpretation(
                    name_terms,
                    cost=costs.HOUSE_NUMBER + is_remainder_short * costs.EXTRA_OPTIONAL_WORD,
                    house_number=" ".join(part.text for part in terms[index:end]),
                    is_street_only=True,
                )


def _extract_access(base: Interpretation) -> Iterator[Interpretation]:
    """Read "pizzeria accessibile" as a pizzeria that is known to be accessible."""
    access_costs = {
        term: cost for term in base.name_terms if (cost := _match_access_word(term)) is not None
    }
    name_terms = tuple(
        term
        for term in base.name_terms
        if term not in access_costs and term.text not in ACCESS_COMPANION_WORDS
    )
    if access_costs and name_terms:
        cost = base.cost + sum(access_costs.values())
        yield replace(base, name_terms=name_terms, is_accessible_only=True, cost=cost)


def _match_access_word(term: Term) -> float | None:
    if len(term.text) < MIN_ACCESS_WORD_LENGTH:
        return None
    options = map(term.compute_match_cost, ACCESS_WORDS)
    return min((cost for cost in options if cost is not None), default=None)


def _extract_town(base: Interpretation, town: TownMatch) -> Iterator[Interpretation]:
    if not set(town.terms) <= set(base.name_terms):
        return
    before = tuple(term for term in base.name_terms if term.position < town.terms[0].position)
    after = tuple(term for term in base.name_terms if term.position > town.terms[-1].position)
    if is_generic(before) and before[-1].is_street_type:
        return
    located = replace(base, town=town, cost=base.cost + town.cost + costs.NAMED_TOWN)
    # "in", "a", "di" before the town belong to neither it nor the name.
    name_terms = _strip_optional_tail(before) + after
    if name_terms:
        yield replace(located, name_terms=name_terms)
    # A postal address goes on after the town with a province, a region or a country.
    follows_number = bool(before) and town.terms[0].position - before[-1].position > 1
    if before and after and (follows_number or _is_province_code(after)) and not after[0].is_number:
        yield replace(located, name_terms=before, cost=located.cost + costs.WORD_AFTER_TOWN)


def _extract_street(base: Interpretation) -> Iterator[Interpretation]:
    """Read "farmacia via roma" as a place on a street."""
    for index, term in enumerate(base.name_terms[:-1]):
        if term.is_street_type and not all(
            other.is_generic or other.is_number for other in base.name_terms[:index]
        ):
            yield _split_street(base, index)
            return


def _split_street(base: Interpretation, index: int) -> Interpretation:
    return replace(
        base,
        name_terms=_strip_optional_tail(base.name_terms[:index]),
        street_terms=base.name_terms[index:],
        house_number=None,
        is_street_only=False,
        cost=base.cost + costs.STREET_OF_PLACE,
    )


def _extract_kind(base: Interpretation) -> Iterator[Interpretation]:
    """Read the first or last words as a kind of place, such as "farmacia" or "post office"."""
    if base.is_street_only:
        return
    terms = base.name_terms
    for length in range(1, min(len(terms), MAX_PHRASE_LENGTH) + 1):
        splits = {terms[:length]: terms[length:], terms[-length:]: terms[:-length]}
        for phrase_terms, name_terms in splits.items():
            subcategories, cost = match_kind_phrase(phrase_terms)
            if not subcategories:
                continue
            if name_terms:
                cost += costs.KIND_WITH_NAME
            elif base.town:
                cost += costs.KIND_WITH_TOWN
            yield replace(
                base, name_terms=name_terms, subcategories=subcategories, cost=base.cost + cost
            )


def _penalize_kind_as_name(base: Interpretation) -> Interpretation:
    if (
        base.is_street_only
        or base.subcategories
        or tuple(term.text for term in base.name_terms) not in KINDS_BY_PHRASE
    ):
        return base
    return replace(base, cost=base.cost + costs.KIND_AS_NAME)


def _join_terms(base: Interpretation, index: int) -> Interpretation:
    first, second, *following = base.name_terms[index:]
    joined = build_term(first.text + second.text, first.position, is_last=second.is_last)
    name_terms = (*base.name_terms[:index], joined, *following)
    return replace(base, name_terms=name_terms, cost=base.cost + costs.OTHER_SPACING)


def _ignore_term(base: Interpretation, ignored: Term) -> Interpretation:
    name_terms = tuple(term for term in base.name_terms if term is not ignored)
    return replace(base, name_terms=name_terms, cost=base.cost + costs.IGNORED_WORD)


def _select_cheapest(interpretations: list[Interpretation]) -> list[Interpretation]:
    return sorted(interpretations, key=lambda option: option.cost)[:MAX_INTERPRETATION_COUNT]


def _strip_optional_tail(terms: tuple[Term, ...]) -> tuple[Term, ...]:
    while terms and terms[-1].is_optional:
        terms = terms[:-1]
    return terms


def _lacks_name(terms: tuple[Term, ...]) -> bool:
    """In "22 via le", the last word may be the start of a name."""
    return is_generic(terms) and not (len(terms) > 1 and terms[-1].is_last)


def _is_distinctive(term: Term) -> bool:
    return not (term.is_generic or term.is_number or term.text in KIND_WORDS)


def _is_number_suffix(term: Term) -> bool:
    return term.text in HOUSE_NUMBER_SUFFIXES or (len(term.text) == 1 and term.text.isalpha())


def _is_province_code(terms: tuple[Term, ...]) -> bool:
    """Two letters at the end are a province, or too little of a town's name to look it up."""
    return (
        len(terms) == 1
        and len(terms[0].text) <= MAX_PROVINCE_CODE_LENGTH
        and terms[0].text.isalpha()
        and terms[0].text.isascii()
    )


def _is_postcode(term: Term) -> bool:
    return term.text.isdecimal() and len(term.text) in POSTCODE_LENGTHS
