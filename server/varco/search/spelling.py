"""Corrects one typo per word: an inserted, missing or wrong letter, or two letters swapped."""

from collections.abc import Collection
from dataclasses import replace

from sqlalchemy import text

from varco.extensions import db
from varco.search import costs
from varco.search.kind_phrases import KIND_WORDS
from varco.search.lexicon import ACCESS_WORDS, STOP_WORDS, is_street_type, list_aliases
from varco.search.normalization import list_alphabet
from varco.search.terms import Term

MIN_WORD_LENGTH = 3
MIN_PREFIX_LENGTH = 5
MAX_WORD_LENGTH = 24
MAX_CORRECTED_TERM_COUNT = 5
BUILT_IN_WORDS = ACCESS_WORDS | KIND_WORDS | STOP_WORDS

SELECT_KNOWN = text("""
    SELECT word, false AS is_prefix FROM search_word WHERE word = ANY(string_to_array(:words, ' '))
    UNION ALL
    SELECT prefix, true FROM unnest(string_to_array(:prefixes, ' ')) AS prefix
    WHERE starts_with(
        (SELECT word FROM search_word WHERE word >= prefix ORDER BY word LIMIT 1), prefix
    )
""")


def correct_terms(terms: list[Term]) -> list[Term]:
    """Return `terms` with corrections for the unknown words, or for all if none is unknown."""
    correctable = [
        term
        for term in terms
        if MIN_WORD_LENGTH <= len(term.text) <= MAX_WORD_LENGTH and not term.is_number
    ]
    words, prefixes = _select_known(
        [term.text for term in correctable], [term.text for term in correctable if term.is_last]
    )
    unknown = [
        term
        for term in correctable
        if term.text not in words | prefixes and not list_aliases(term.text)
    ]
    suspects = unknown or [term for term in correctable if not term.is_generic]
    cost = costs.TYPO_IN_UNKNOWN_WORD if unknown else costs.TYPO_IN_KNOWN_WORD

    edits = {term: list_edits(term.text) for term in suspects[:MAX_CORRECTED_TERM_COUNT]}
    for term in edits:
        # A short word that exists has dozens of neighbours, so only a missing letter is tried.
        if len(term.text) == MIN_WORD_LENGTH and not unknown:
            edits[term] = {edit for edit in edits[term] if len(edit) > MIN_WORD_LENGTH}
    is_unfinished = terms[-1] in unknown and len(terms[-1].text) >= MIN_PREFIX_LENGTH
    words, prefixes = _select_known(
        set().union(*edits.values()), edits.get(terms[-1], ()) if is_unfinished else ()
    )
    return [
        _add_corrections(term, edits[term] & words, prefixes if term.is_last else set(), cost)
        if term in edits
        else term
        for term in terms
    ]


def list_edits(word: str) -> set[str]:
    """Return every string that is one typo away from `word`, in the alphabet of its script."""
    alphabet = list_alphabet(ord(word[0]) // 128)
    edits = set()
    for index in range(len(word) + 1):
        head, tail = word[:index], word[index:]
        edits.add(head + tail[1:])
        edits.add(head + tail[1:2] + tail[:1] + tail[2:])
        edits.update([head + letter + rest for rest in (tail, tail[1:]) for letter in alphabet])
    return edits - {word}


def _add_corrections(term: Term, words: set[str], prefixes: set[str], cost: float) -> Term:
    aliases = {alias for word in words for alias in list_aliases(word)}
    is_unknown = cost == costs.TYPO_IN_UNKNOWN_WORD
    return replace(
        term,
        is_street_type=is_unknown and any(map(is_street_type, words)),
        word_costs=dict.fromkeys(sorted(words | aliases), cost) | term.word_costs,
        prefix_costs=dict.fromkeys(sorted(prefixes), cost + costs.UNFINISHED_LAST_WORD)
        | term.prefix_costs,
        match_costs={},
    )


def _select_known(words: Collection[str], prefixes: Collection[str]) -> tuple[set[str], set[str]]:
    """Return the `words` that the vocabulary has and the `prefixes` that start a word in it."""
    rows = db.session.execute(
        SELECT_KNOWN, {"words": " ".join(words), "prefixes": " ".join(prefixes)}
    ).all()
    known_words = {row.word for row in rows if not row.is_prefix}
    return known_words | BUILT_IN_WORDS.intersection(words), {
        row.word for row in rows if row.is_prefix
    }
