"""Turns names and queries into comparable words. Both sides use the same functions."""

import re
import unicodedata
from collections.abc import Iterable
from functools import cache, lru_cache

from varco.search.lexicon import ABBREVIATIONS, COMPOUND_STREET_TYPES

MAX_WORD_LENGTH = 60

# Letters that Unicode does not decompose into a base letter and an accent.
BASE_LETTERS = str.maketrans(
    {"ø": "o", "ł": "l", "đ": "d", "ð": "d", "ħ": "h", "ı": "i", "æ": "ae", "œ": "oe", "þ": "th"}
)
UMLAUT_SPELLINGS = str.maketrans({"ä": "ae", "ö": "oe", "ü": "ue"})
# Applied before NFKD, which would turn an ordinal indicator or a trademark sign into letters.
SYMBOL_REPLACEMENTS = str.maketrans(dict.fromkeys("’‘ʼ´`", "'") | dict.fromkeys("ºª™", " "))

# Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and invisible characters.
OPTIONAL_MARK = re.compile(
    "[\u00ad\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u0640\u064b-\u065f\u200b-\u200f\ufe00-\ufe0f]"
)
# Thai, Lao, Myanmar, Khmer, kana and Han are written without spaces: each letter is a word.
UNSPACED_SCRIPTS = "\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff"
# `\w` excludes the vowel signs of Indic scripts.
LETTER = rf"(?:[^\W\d_{UNSPACED_SCRIPTS}]|[\u0900-\u0963\u0971-\u0dff])"
NUMBER = rf"\d+(?:{LETTER}{{1,3}}\d+)*(?:{LETTER}{{1,3}}(?!{LETTER}))?"
# "/5", "/bis", "-16" or "-a". Four digits after a hyphen are a postcode.
NUMBER_SUFFIX = (
    rf"\s*/\s*(?:{NUMBER}|{LETTER}{{1,6}}\d*(?!{LETTER}))|\s*-\s*(?!\d{{4}}){NUMBER}|-{LETTER}\b"
)
WORD = re.compile(rf"{NUMBER}(?:{NUMBER_SUFFIX})*|{LETTER}+|(?=\w)[{UNSPACED_SCRIPTS}]")

CONTRACTION = re.compile(r"\b([a-z]{1,2})\.\s?([a-z]{2,3})\b")
INNER_PUNCTUATION = re.compile(r"['’&.-](?<=\w.)(?=\w)")
NAME_SEPARATOR = re.compile(r"\s[-–/|]\s|[;()]|(?<=\D{3})/")
COMPOUND_STREET = re.compile(rf"\B(?:{'|'.join(sorted(COMPOUND_STREET_TYPES))})\b")


def fold_text(text: str) -> str:
    """Return `text` in lower case, without accents and with one kind of apostrophe."""
    if not text.isascii():
        decomposed = unicodedata.normalize("NFKD", text.translate(SYMBOL_REPLACEMENTS))
        unaccented = OPTIONAL_MARK.sub("", decomposed).casefold().translate(BASE_LETTERS)
        return unicodedata.normalize("NFC", unaccented)
    return text.lower()


def split_words(text: str) -> list[str]:
    """Return the folded words of `text`. "C.so" and "40/5" are one word each, "l'uva" is two."""
    folded = fold_text(text)
    if "." in folded:
        folded = CONTRACTION.sub(_join_contraction, folded)
    return _find_words(COMPOUND_STREET.sub(_separate_street_type, folded))


@lru_cache(maxsize=10_000)
def split_town_name(town_name: str | None) -> frozenset[str]:
    return frozenset(split_words(town_name or ""))


def derive_name_variants(names: Iterable[str]) -> list[str]:
    """Return each way of typing `names`, as words joined by spaces, with the first name first.

    "Via Roma - Romstraße" also gives each language alone, and "Sant'Anna" also "santanna".
    """
    parts = [part for name in names for part in (name, *NAME_SEPARATOR.split(name))]
    variants = (variant for part in dict.fromkeys(parts) for variant in _list_spellings(part))
    return [variant for variant in dict.fromkeys(variants) if variant]


def _list_spellings(name: str) -> tuple[str, ...]:
    lowercase = name.lower()
    spellings = [lowercase, INNER_PUNCTUATION.sub("", lowercase)]
    if not lowercase.isascii():
        spellings.append(lowercase.translate(UMLAUT_SPELLINGS))
    word_lists = [split_words(spelling) for spelling in dict.fromkeys(spellings)]
    if not COMPOUND_STREET_TYPES.isdisjoint(word_lists[0]):
        # Kept unsplit as well, so that the unfinished "romstra" is a prefix of a word.
        word_lists.append(_find_words(fold_text(name)))
    return tuple(" ".join(words) for words in word_lists)


@cache
def list_alphabet(block_index: int) -> str:
    """Return the folded letters among the 128 code points from `block_index * 128`."""
    characters = map(chr, range(block_index * 128, (block_index + 1) * 128))
    return "".join(
        letter for letter in characters if split_words(letter) == [letter] and letter.isalpha()
    )


def _find_words(folded_text: str) -> list[str]:
    return ["".join(word.split())[:MAX_WORD_LENGTH] for word in WORD.findall(folded_text)]


def _separate_street_type(match: re.Match[str]) -> str:
    return f" {match[0]}"


def _join_contraction(match: re.Match[str]) -> str:
    joined = match[1] + match[2]
    return joined if joined in ABBREVIATIONS else match[0]
