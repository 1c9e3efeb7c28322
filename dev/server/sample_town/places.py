"""Puts the landmarks and randomly named businesses at the addresses of a settlement."""

import re
from dataclasses import dataclass
from random import Random

import shapely
from shapely import Point

from .buildings import Address
from .plan import Settlement
from .vocabulary import VOCABULARY, load_toml

Tags = dict[str, str]

PLACE_KINDS = load_toml("place_kinds.toml")["kinds"]
LANDMARKS = load_toml("landmarks.toml")["landmarks"]
# Keeps landmarks out of clusters at street zoom, and pins off the initial position.
LANDMARK_CLEARANCE = 62
OPENING_HOURS = [
    "Mo-Sa 09:00-13:00,15:30-19:30",
    "Mo-Fr 08:30-18:00",
    "Tu-Su 10:00-22:00",
    "Mo-Su 07:00-21:00",
]


@dataclass(frozen=True)
class SamplePlace:
    point: Point
    tags: Tags


def build_address_tags(address: Address) -> Tags:
    return {
        "addr:street": address.street,
        "addr:housenumber": address.house_number,
        "addr:city": address.town,
    }


def build_landmarks(addresses: list[Address]) -> list[SamplePlace]:
    address_by_key = {(address.street, address.house_number): address for address in addresses}
    places = []
    for landmark in LANDMARKS:
        if "address" in landmark:
            address = address_by_key[tuple(landmark["address"])]
            places.append(
                SamplePlace(address.point, landmark["tags"] | build_address_tags(address))
            )
        else:
            places.append(SamplePlace(Point(landmark["position"]), landmark["tags"]))
    return places


def build_toilet_tags(random: Random) -> Tags:
    return {
        "wheelchair": random.choice(["yes", "yes", "yes", "no"]),
        "fee": random.choice(["yes", "no"]),
        "access": random.choice(["yes", "yes", "customers"]),
    }


def build_business_tags(name: str, address: Address, random: Random) -> Tags:
    """Return `name` and a random subset of the optional tags, as sparse as real data."""
    optional_tags: list[tuple[float, Tags]] = [
        (0.7, build_address_tags(address)),
        (0.35, {"wheelchair": random.choice(["yes", "yes", "yes", "limited", "no"])}),
        (0.08, {"toilets:wheelchair": random.choice(["yes", "yes", "no"])}),
        (0.55, {"phone": f"+39 0500 00{random.randrange(1000, 10000)}"}),
        (0.3, {"website": f"https://{re.sub('[^a-z]', '', name.lower())}.example.com"}),
        (0.5, {"opening_hours": random.choice(OPENING_HOURS)}),
        (0.05, {"level": "1"}),
    ]
    tags = {"name": name}
    for probability, candidate in optional_tags:
        if random.random() < probability:
            tags |= candidate
    return tags


def build_random_places(
    settlement: Settlement, addresses: list[Address], existing: list[SamplePlace], random: Random
) -> list[SamplePlace]:
    """Return `settlement.place_count` places, whose names differ from those in `existing`."""
    used_names = {place.tags.get("name") for place in existing}
    occupied = shapely.multipoints([settlement.centre, *(place.point for place in existing)])
    vacant = [item for item in addresses if occupied.distance(item.point) > LANDMARK_CLEARANCE]
    random.shuffle(vacant)
    weights = [kind["weight"] for kind in PLACE_KINDS]
    places: list[SamplePlace] = []
    while len(places) < settlement.place_count:
        kind = random.choices(PLACE_KINDS, weights)[0]
        words = {key: random.choice(values) for key, values in VOCABULARY["words"].items()}
        name = random.choice(kind["patterns"]).format(**words)
        if name in used_names:
            continue
        address = vacant.pop()
        if name:
            used_names.add(name)
        tags = build_business_tags(name, address, random) if name else build_toilet_tags(random)
        key, value = kind["tag"].split("=")
        places.append(SamplePlace(address.point, {key: value} | tags))
    return places
