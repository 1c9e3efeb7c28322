"""The words of a query, each with the indexed words that it may stand for."""

import itertools
from dataclasses import dataclass, field

from varco.search import costs
from varco.search.lexicon import NEARBY_PHRASES, is_optional_word, is_street_type, list_aliases
from varco.search.normalization import split_words

# Further words are ignored. The longest real names have about 20.
MAX_TERM_COUNT = 20
MAX_SPELLING_COUNT = 30


@dataclass(eq=False)
class Term:
    text: str
    position: int
    is_last: bool
    is_optional: bool
    is_street_type: bool
    # The cost of matching each whole word, and any word that starts with each prefix.
    word_costs: dict[str, float]
    prefix_costs: dict[str, float]
    match_costs: dict[str, float | None] = field(default_factory=dict)

    @property
    def is_number(self) -> bool:
        return self.text[0].isdecimal()

    @property
    def is_generic(self) -> bool:
        return self.is_optional or self.is_street_type

    def compute_match_cost(self, word: str) -> float | None:
        """Return the cost of reading this term as `word`, or None if it cannot be."""
        if word not in self.match_costs:
            options = [
                cost for prefix, cost in self.prefix_costs.items() if word.startswith(prefix)
            ]
            if word in self.word_costs:
                options.append(self.word_costs[word])
            options += [
                self.word_costs[alias] + costs.ALIAS
                for alias in list_aliases(word)
                if alias in self.word_costs
            ]
            self.match_costs[word] = min(options, default=None)
        return self.match_costs[word]


def parse_terms(query: str) -> list[Term]:
    words = split_words(query)[:MAX_TERM_COUNT]
    for phrase in NEARBY_PHRASES:
        if words[-len(phrase) :] == phrase and words != phrase:
            words = words[: -len(phrase)]
    return [
        build_term(word, index, is_last=index == len(words) - 1) for index, word in enumerate(words)
    ]


def build_term(word: str, position: int, *, is_last: bool) -> Term:
    prefix_costs = {}
    if is_last:
        prefix_costs[word] = costs.UNFINISHED_LAST_WORD
    elif not word[0].isdecimal():
        prefix_costs[word] = costs.INITIAL if len(word) == 1 else costs.UNFINISHED_WORD
    return Term(
        text=word,
        position=position,
        is_last=is_last,
        is_optional=is_optional_word(word),
        is_street_type=is_street_type(word),
        word_costs=dict.fromkeys(list_aliases(word), costs.ALIAS) | {word: 0.0},
        prefix_costs=prefix_costs,
    )


def is_generic(terms: tuple[Term, ...]) -> bool:
    """Return whether `terms` are only stop words, initials and street types, as in "via del"."""
    return bool(terms) and all(term.is_generic for term in terms)


def list_joined_spellings(terms: tuple[Term, ...]) -> dict[str, float]:
    """Return `terms` joined without spaces, in each combination of aliases and corrections."""
    choices = [sorted(term.word_costs.items(), key=lambda choice: choice[1]) for term in terms]
    combinations = itertools.islice(itertools.product(*choices), MAX_SPELLING_COUNT)
    return {
        "".join([word for word, _ in combination]): sum([cost for _, cost in combination])
        for combination in combinations
    }
