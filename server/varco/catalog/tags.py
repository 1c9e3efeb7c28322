"""Cleans OpenStreetMap tag values, as mappers really write them."""

import re
import unicodedata
from collections.abc import Mapping
from datetime import date
from functools import lru_cache
from urllib.parse import urlsplit

from varco.catalog.models import ToiletAccess

# Neighbouring objects repeat the same street and town names.
TEXT_CACHE_SIZE = 10_000

CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f]")
ALTERNATIVE_NAME_KEY_PATTERN = re.compile(
    r"brand|(alt|short|official|loc|int)_name(:[a-z]{2,3})?|name:[a-z]{2,3}([-_][A-Za-z]+)?"
)
STREET_NAME_KEY_PATTERN = re.compile(r"addr:(street|place):[a-z]{2,3}")
BILINGUAL_SEPARATOR_PATTERN = re.compile(r" [-/–] ")
# "s.n.c." (senza numero civico), "s/n" and the like state that there is no number.
NO_NUMBER_PATTERN = re.compile(r"s\W*n\W*c?\W*|\W+|no|none|yes", re.IGNORECASE)
URL_SCHEME_PATTERN = re.compile(r"[a-z][a-z0-9+-]*:(?!\d)", re.IGNORECASE)

# Keys that stand in for the street, in order of precedence. Some countries have no street names.
STREET_KEYS = ("addr:street", "addr:place", "addr:neighbourhood", "addr:quarter", "addr:hamlet")

TOILET_ACCESS_BY_VALUE = {
    "yes": ToiletAccess.PUBLIC,
    "public": ToiletAccess.PUBLIC,
    "permissive": ToiletAccess.PUBLIC,
    "customers": ToiletAccess.CUSTOMERS,
}


@lru_cache(TEXT_CACHE_SIZE)
def clean_text(text: str) -> str:
    return " ".join(unicodedata.normalize("NFC", CONTROL_CHARACTER_PATTERN.sub(" ", text)).split())


def get_text(tags: Mapping[str, str], *keys: str) -> str | None:
    """Return the first of `keys` that has a non-blank value."""
    for key in keys:
        if key in tags and (text := clean_text(tags[key])):
            return text
    return None


def get_first_value(tags: Mapping[str, str], *keys: str) -> str | None:
    """Like `get_text`, for tags that may list several values separated by semicolons."""
    return (get_text(tags, *keys) or "").partition(";")[0].strip() or None


def get_keyword(tags: Mapping[str, str], key: str) -> str | None:
    return (get_text(tags, key) or "").lower() or None


def list_alternative_names(
    tags: Mapping[str, str], name: str | None, key_pattern: re.Pattern[str]
) -> list[str]:
    keys = _select_keys(tuple(tags), key_pattern)
    if not keys:
        return []
    names = {clean_text(value) for key in keys for value in tags[key].split(";")}
    return sorted(names - {"", name})


@lru_cache(TEXT_CACHE_SIZE)
def _select_keys(keys: tuple[str, ...], key_pattern: re.Pattern[str]) -> list[str]:
    return list(filter(key_pattern.fullmatch, keys))


@lru_cache(TEXT_CACHE_SIZE)
def build_name_key(name: str) -> str:
    """Return a key that ignores letter case, apostrophe style and the order of two languages."""
    return " - ".join(sorted(split_name_keys(name)))


def split_name_keys(name: str) -> list[str]:
    """Return one key per language of a name such as `Via Roma - Romstraße`."""
    return BILINGUAL_SEPARATOR_PATTERN.split(name.casefold().replace("’", "'").replace("' ", "'"))


def parse_house_numbers(tags: Mapping[str, str]) -> list[str]:
    """Split a list such as `5a;5b`. A slash or a dash is part of one number."""
    value = get_text(tags, "addr:housenumber") or ""
    if value.isdecimal():
        return [value]
    numbers = (part.strip().replace(" - ", "-") for part in re.split("[;,]", value))
    return [number for number in numbers if number and not NO_NUMBER_PATTERN.fullmatch(number)]


def parse_website(tags: Mapping[str, str]) -> str | None:
    """Return an http or https address. Mappers often leave the scheme out."""
    value = get_first_value(tags, "website", "contact:website")
    if value is None or " " in value:
        return None
    try:
        url = urlsplit(value if URL_SCHEME_PATTERN.match(value) else f"https://{value}")
    except ValueError:
        return None
    is_web_address = url.scheme in ("http", "https") and "." in url.netloc and "@" not in url.netloc
    return url.geturl() if is_web_address else None


def parse_toilet_access(tags: Mapping[str, str], is_public_toilet: bool) -> ToiletAccess | None:
    if is_public_toilet:
        return TOILET_ACCESS_BY_VALUE.get(get_keyword(tags, "access") or "public")
    return TOILET_ACCESS_BY_VALUE.get(get_keyword(tags, "toilets:access") or "")


def parse_toilet_fee(tags: Mapping[str, str], is_public_toilet: bool) -> bool | None:
    """A venue's own `fee` is its entrance fee. Mappers also put the amount in the tag."""
    value = get_keyword(tags, "fee" if is_public_toilet else "toilets:fee") or ""
    if value == "no":
        return False
    return True if value == "yes" or re.search("[1-9]", value) else None


def parse_check_date(tags: Mapping[str, str]) -> date | None:
    """Return the date on which a mapper last verified the `wheelchair` tag."""
    try:
        return date.fromisoformat(tags.get("check_date:wheelchair", ""))
    except ValueError:
        return None


def parse_population(tags: Mapping[str, str]) -> int | None:
    digits = re.sub(r"[ .,']", "", tags.get("population", ""))
    return int(digits) if re.fullmatch(r"[0-9]{1,9}", digits) else None
