"""What search knows about languages. Every word here is in its folded form."""

import re
from functools import lru_cache

from num2words import num2words

NUMERAL_LANGUAGES = ("it", "en", "de", "fr", "es")
MAX_SPELLED_NUMERAL = 39


def parse_words(text: str) -> frozenset[str]:
    return frozenset(text.split())


# Articles, prepositions and conjunctions, which people omit and add freely.
STOP_WORDS = parse_words("""
    il lo la gli le un una di del dello della dei degli delle dell de da dal dallo dalla dai
    dagli dalle dall al allo alla ai agli alle all ad in nel nello nella nei nelle nell su sul
    sullo sulla sui sulle sull con per ed vicino snc
    the of and at on near
    der die das den dem am an im zum zur von und bei
    du des les au aux et en sur el los las do dos van het
""")

# Written as one word with the street's name: "Romstraße", "Kalverstraat".
COMPOUND_STREET_TYPES = parse_words("strasse str gasse platz allee weg straat gatan")

STREET_TYPES = COMPOUND_STREET_TYPES | parse_words("""
    via viale vicolo corso piazza piazzale piazzetta largo strada stradone contrada localita
    frazione salita
    street road avenue boulevard square lane drive
    rue chemin place calle avenida plaza rua praca улица проспект οδοσ
""")

# Results are nearest first anyway, so these are dropped from the end of a query.
NEARBY_PHRASES = [
    phrase.split()
    for phrase in (
        "vicino a me", "vicina a me", "vicini a me", "qui vicino", "piu vicino", "piu vicina",
        "nelle vicinanze", "near me", "nearby", "in der nahe",
    )
]  # fmt: skip

# These ask for accessible places only. The others go with them: "senza barriere", "for disabled".
ACCESS_WORDS = parse_words("""
    accessibile accessibili disabile disabili barriere accessible disabled wheelchair barrierefrei
""")
ACCESS_COMPANION_WORDS = parse_words("senza per ai for")

HOUSE_NUMBER_MARKERS = parse_words("n nr no num numero civico civ number")
HOUSE_NUMBER_SUFFIXES = parse_words("bis ter quater rosso")

ABBREVIATIONS = {
    abbreviation: expansions.split()
    for abbreviations, expansions in {
        "v": "via viale",
        "vle vl": "viale",
        "vlo vic": "vicolo",
        "c cso": "corso",
        "p pza pzza pz": "piazza",
        "ple pzle pzale": "piazzale",
        "ptta pzta": "piazzetta",
        "lgo": "largo",
        "pta": "porta",
        "pte": "ponte",
        "mte": "monte",
        "loc": "localita",
        "fraz": "frazione",
        "cda": "contrada",
        "str": "strada strasse",
        "staz": "stazione",
        "osp": "ospedale",
        "s": "san santa santo sant",
        "sant": "santa santo",
        "sta": "santa",
        "sto": "santo",
        "ss": "santi santissima santissimo",
        "flli": "fratelli",
        "dr dott": "dottor dottore doctor doktor drive",
        "st": "street saint sankt",
        "ste": "sainte",
        "rd": "road",
        "av ave avda": "avenue avenida",
        "bd blvd": "boulevard",
        "sq": "square",
        "ln": "lane",
        "mt": "mount",
        "pl": "platz place plaza",
        "hbf": "hauptbahnhof",
        "ул": "улица",
        "пр": "проспект",
    }.items()
    for abbreviation in abbreviations.split()
}

ORDINAL_DIGITS = re.compile(r"(\d+)(?:st|nd|rd|th|er)")
ROMAN_UNITS = ("", "i", "ii", "iii", "iv", "v", "vi", "vii", "viii", "ix")


def spell_numeral(number: int) -> set[str]:
    """Return `number` as a Roman numeral and as cardinal and ordinal words."""
    words = {
        num2words(number, lang=language, to=form)
        for language in NUMERAL_LANGUAGES
        for form in ("cardinal", "ordinal")
    }
    feminine_ordinal = num2words(number, lang="it", to="ordinal").removesuffix("o") + "a"
    roman_numeral = "x" * (number // 10) + ROMAN_UNITS[number % 10]
    return {word.translate(NUMERAL_ACCENTS) for word in {*words, feminine_ordinal, roman_numeral}}


NUMERAL_ACCENTS = str.maketrans("éèóüö", "eeouo")
DIGITS_BY_NUMERAL = {
    word: str(number)
    for number in range(1, MAX_SPELLED_NUMERAL + 1)
    for word in spell_numeral(number)
}


@lru_cache(maxsize=50_000)
def list_aliases(word: str) -> tuple[str, ...]:
    """Return what else `word` stands for: "cso" gives "corso"; "xx" and "venti" give "20"."""
    aliases = list(ABBREVIATIONS.get(word, ()))
    if word in DIGITS_BY_NUMERAL:
        aliases.append(DIGITS_BY_NUMERAL[word])
    if ordinal := ORDINAL_DIGITS.fullmatch(word):
        aliases.append(ordinal[1])
    return tuple(aliases)


def is_optional_word(word: str) -> bool:
    """Return whether a name can match without `word`: a stop word or an initial."""
    return word in STOP_WORDS or (len(word) == 1 and "a" <= word <= "z")


@lru_cache(maxsize=50_000)
def is_street_type(word: str) -> bool:
    return word in STREET_TYPES or (
        len(word) > 1 and word != "st" and not STREET_TYPES.isdisjoint(list_aliases(word))
    )
