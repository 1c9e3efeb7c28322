"""The keys of the search index. Indexing writes them and retrieval asks for them.

| Key        | The entry                                               |
|------------|---------------------------------------------------------|
| `roma`     | has this word, or a word with this alias, in a name     |
| `rom~`     | has a longer word that starts this way                  |
| `=viaroma` | has this whole name                                     |
| `^como`    | is a town with this name (`^com~`: the start of it)     |
| `@roma`    | is a place with this word in its street                 |
| `#street`  | is of this type or subcategory                          |
| `1_743_181`| lies in this map cell: level, row and column            |
"""

import math
from collections.abc import Iterable
from functools import lru_cache

from varco.coordinates import Coordinates
from varco.search.lexicon import list_aliases
from varco.search.normalization import MAX_WORD_LENGTH

MAX_PREFIX_LENGTH = 10
MIN_TOWN_PREFIX_LENGTH = 3
# Cells per degree at each level: about 1.7 km, 7 km, 28 km and 220 km.
CELL_RESOLUTIONS = (64, 16, 4, 0.5)


def format_prefix_key(prefix: str) -> str:
    return f"{prefix[:MAX_PREFIX_LENGTH]}~"


def format_name_key(joined_words: str) -> str:
    return "=" + joined_words[:MAX_WORD_LENGTH]


def format_town_key(joined_words: str, *, is_prefix: bool) -> str:
    return "^" + joined_words[:MAX_WORD_LENGTH] + ("~" if is_prefix else "")


def format_street_key(word: str) -> str:
    return f"@{word}"


def format_type_key(type_name: str) -> str:
    return f"#{type_name}"


@lru_cache(maxsize=100_000)
def format_word_keys(word: str) -> str:
    """Return the keys of one word of a name, separated by spaces."""
    prefix_lengths = range(1, min(len(word), MAX_PREFIX_LENGTH + 1))
    prefix_keys = [format_prefix_key(word[:end]) for end in prefix_lengths]
    return " ".join([word, *list_aliases(word), *prefix_keys])


def list_town_keys(words: Iterable[str]) -> list[str]:
    joined = "".join(words)
    prefixes = (joined[:end] for end in range(MIN_TOWN_PREFIX_LENGTH, len(joined)))
    return [
        format_town_key(joined, is_prefix=False),
        *(format_town_key(prefix, is_prefix=True) for prefix in prefixes),
    ]


def format_cell_keys(lat: float, lng: float) -> str:
    """Return the cell that contains the point at each level, separated by spaces."""
    finest = CELL_RESOLUTIONS[0]
    return _format_containing_cells(
        math.floor(lat * finest) / finest, math.floor(lng * finest) / finest
    )


@lru_cache(maxsize=1000)
def _format_containing_cells(lat: float, lng: float) -> str:
    return " ".join(
        f"{level}_{math.floor(lat * resolution)}_{math.floor(lng * resolution)}"
        for level, resolution in enumerate(CELL_RESOLUTIONS)
    )


def list_surrounding_cell_keys(origin: Coordinates, level: int, side_length: int) -> list[str]:
    """Return the square of `side_length` x `side_length` cells that is best centred on `origin`."""
    row, column = (round(degrees * CELL_RESOLUTIONS[level] - side_length / 2) for degrees in origin)
    offsets = range(side_length)
    return [f"{level}_{row + north}_{column + east}" for north in offsets for east in offsets]
