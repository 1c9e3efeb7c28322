"""Compares the name words of a query with the names of one entry."""

from varco.search import costs
from varco.search.entries import Entry
from varco.search.interpretations import Interpretation
from varco.search.lexicon import is_optional_word, is_street_type
from varco.search.models import EntryType
from varco.search.normalization import split_town_name
from varco.search.terms import Term


def compute_name_cost(interpretation: Interpretation, entry: Entry) -> float | None:
    """Return the cost of the entry's best-matching name, or None if none matches."""
    if not interpretation.name_terms:
        return 0.0
    is_address = entry.entry_type in (EntryType.STREET, EntryType.TOWN)
    alternative_cost = costs.ALTERNATIVE_ADDRESS_NAME if is_address else costs.ALTERNATIVE_NAME
    options = []
    for index, words in enumerate(entry.list_variant_words()):
        cost = _compute_variant_cost(interpretation, entry, words)
        if cost is not None:
            options.append(cost + (alternative_cost if index else 0))
    return min(options, default=None)


def _compute_variant_cost(
    interpretation: Interpretation, entry: Entry, words: list[str]
) -> float | None:
    terms = interpretation.name_terms
    texts = [term.text for term in terms]
    if texts == words:
        return 0.0
    if "".join(texts) == "".join(words):
        return costs.OTHER_SPACING

    alignment = _align_terms(terms, words)
    if alignment is None:
        return None
    cost, indexes = alignment
    if indexes != sorted(indexes):
        cost += costs.WORD_ORDER
    omitted = [index for index in range(len(words)) if index not in indexes]
    omitted_costs = [_compute_omission_cost(entry, words, index) for index in omitted]
    if any(_is_essential_word(entry, words[index]) for index in omitted):
        if interpretation.requires_whole_name:
            return None
        if entry.entry_type != EntryType.STREET:
            cost += costs.PARTIAL_NAME
    return cost + min(sum(omitted_costs), costs.MAX_OMITTED)


def _align_terms(terms: tuple[Term, ...], words: list[str]) -> tuple[float, list[int]] | None:
    """Give each term a word of its own. Return the cost and the word indexes in query order."""
    total_cost = 0.0
    index_by_term: dict[Term, int] = {}
    for term in sorted(terms, key=lambda term: term.is_optional):
        options = [
            (cost, index)
            for index, word in enumerate(words)
            if (cost := term.compute_match_cost(word)) is not None
            and index not in index_by_term.values()
        ]
        if options:
            cost, index_by_term[term] = min(options)
            total_cost += cost
        elif term.is_optional:
            total_cost += costs.EXTRA_LAST_WORD if term.is_last else costs.EXTRA_OPTIONAL_WORD
        else:
            return None
    if len(index_by_term) < len(terms) and all(term.is_generic for term in index_by_term):
        return None
    return total_cost, [index_by_term[term] for term in terms if term in index_by_term]


def _is_essential_word(entry: Entry, word: str) -> bool:
    """In "Duomo di Milano", a place in Milano, only the first word is essential."""
    if is_optional_word(word) or is_street_type(word):
        return False
    return entry.entry_type != EntryType.PLACE or word not in split_town_name(entry.town_name)


def _compute_omission_cost(entry: Entry, words: list[str], index: int) -> float:
    if is_street_type(words[index]):
        return costs.OMITTED_STREET_TYPE
    if not _is_essential_word(entry, words[index]):
        return costs.OMITTED_OPTIONAL_WORD
    if entry.entry_type != EntryType.STREET:
        return costs.OMITTED_WORD
    # People drop "Giuseppe" from "Via Giuseppe Verdi", and rarely "Verdi".
    is_surname = all(map(is_street_type, words[index + 1 :]))
    return costs.OMITTED_SURNAME if is_surname else costs.OMITTED_GIVEN_NAME
