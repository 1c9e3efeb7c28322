"""The ranking weights. A suggestion's cost is a sum of these, and the lowest comes first.

For scale, distance costs 0.35 at 1 km, 1.2 at 10 km and 2.3 at 100 km.
"""

import math

from varco.catalog.geometry import compute_distance_m
from varco.coordinates import Coordinates

DISTANCE_WITHOUT_ORIGIN_M = 3000

# One query word against one word of a name.
ALIAS = 0.05
INITIAL = 0.1
UNFINISHED_LAST_WORD = 0.3
UNFINISHED_WORD = 0.7
UNFINISHED_KIND = 0.7
UNFINISHED_TOWN = 0.5
TYPO_IN_UNKNOWN_WORD = 0.6
TYPO_IN_KNOWN_WORD = 1.5

# Words of the query that the name lacks.
EXTRA_OPTIONAL_WORD = 0.4
EXTRA_LAST_WORD = 0.9
IGNORED_WORD = 1.3
WORD_AFTER_TOWN = 0.1

# Words of the name that the query lacks.
OMITTED_OPTIONAL_WORD = 0.05
OMITTED_GIVEN_NAME = 0.12
OMITTED_SURNAME = 0.55
OMITTED_STREET_TYPE = 0.3
OMITTED_WORD = 0.15
PARTIAL_NAME = 0.35
MAX_OMITTED = 1.0

OTHER_SPACING = 0.15
WORD_ORDER = 0.25
# Another language is as good as the first for a street or a town; a place's may be only its brand.
ALTERNATIVE_ADDRESS_NAME = 0.05
ALTERNATIVE_NAME = 0.3
# "Via Ospedale" for "ospedale", and a shop called "Via Roma" for "via roma".
KIND_AS_NAME = 0.8
STREET_AS_PLACE = 0.15

# Words read as something other than the name.
KIND_WITH_NAME = 0.5
KIND_WITH_TOWN = 0.5
STREET_OF_PLACE = 0.5
NAMED_TOWN = 0.3
IN_PARENT_TOWN = 0.2
OUTSIDE_NAMED_TOWN = 0.7
HOUSE_NUMBER = 0.1
HOUSE_NUMBER_IN_RANGE = 0.2
UNKNOWN_HOUSE_NUMBER = 0.9

# What the entry is.
NAMED_OBJECT = 0.3
MUNICIPALITY = -0.2
DISTRICT = 0.25
MAJOR_PLACE = -0.15

# Inside a named town, the distance from its centre matters little.
TOWN_CENTRE_DISTANCE_WEIGHT = 0.3

# A cheapest suggestion above this starts the pass that corrects typos.
GOOD_MATCH = 1.7
# A match is dropped when its cost without distance exceeds this, or either cost exceeds the
# best match's by its margin.
MAX_TEXT_COST = 3.6
TEXT_COST_MARGIN = 1.1
TOTAL_COST_MARGIN = 2.7
# An interpretation with a town is skipped when it exceeds the best match without one by this.
TOWN_COST_MARGIN = 0.2


def compute_distance_cost(
    origin: Coordinates | None, point: Coordinates, prominence: float
) -> float:
    """Return the cost of the distance. With no `origin`, only `prominence` tells points apart."""
    distance_m = compute_distance_m(origin, point) if origin else DISTANCE_WITHOUT_ORIGIN_M
    return 0.5 * math.log1p(distance_m / 1000 / prominence)
