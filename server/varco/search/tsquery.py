"""Builds tsquery text. A key holds no quote or backslash: `split_words` never returns one."""

from collections.abc import Iterable


def match_any_key(keys: Iterable[str]) -> str:
    return "('" + "'|'".join(keys) + "')"


def match_key_prefix(prefix: str) -> str:
    return f"'{prefix}':*"


def match_all(clauses: Iterable[str]) -> str:
    """An empty clause sets no condition."""
    return "&".join(filter(None, clauses))


def match_any(clauses: Iterable[str]) -> str:
    return "(" + "|".join(clauses) + ")"
