"""Groups street segments and addresses into one street per name and town."""

from dataclasses import dataclass

from varco.catalog.records import Record, SegmentRecord
from varco.catalog.tags import build_name_key, split_name_keys
from varco.catalog.towns import Town, TownLocator

# A street's id is its region's id followed by this many bits of index, so COPY needs no lookup.
STREET_INDEX_BITS = 32


@dataclass(slots=True)
class Street:
    id: int
    name: str
    alternative_names: list[str]
    town: Town | None
    # A point on the longest segment, or the first address of a street without segments.
    lat: float
    lng: float
    longest_segment_length: float = 0


class StreetRegistry:
    """Register segments before addresses, since a segment has the better spelling of the name."""

    def __init__(self, region_id: int, town_locator: TownLocator) -> None:
        self.streets: list[Street] = []
        self._first_id = region_id << STREET_INDEX_BITS
        self._town_locator = town_locator
        self._street_by_key: dict[tuple[Town | None, str], Street] = {}
        self._street_by_alias: dict[tuple[Town | None, str], Street] = {}

    def register_segment(self, segment: SegmentRecord) -> Street:
        record, length = segment.record, segment.length
        street = self._register_street(record, is_segment=True)
        if length > street.longest_segment_length:
            street.lat, street.lng, street.longest_segment_length = record.lat, record.lng, length
        return street

    def register_address(self, record: Record) -> Street:
        """An address may name a bilingual street in one of its languages."""
        return self._register_street(record, is_segment=False)

    def _register_street(self, record: Record, is_segment: bool) -> Street:
        name = record.name or ""
        town = self._town_locator.find_town(record.lat, record.lng, record.city_tag)
        key = (town, build_name_key(name))
        street = self._street_by_key.get(key)
        if street is None and not is_segment:
            street = self._street_by_alias.get(key)
        if street is None:
            street_id = self._first_id + len(self.streets)
            street = self._street_by_key[key] = Street(
                street_id, name, [], town, record.lat, record.lng
            )
            self.streets.append(street)
            self._add_aliases(street, split_name_keys(name))
        for alternative_name in record.alternative_names:
            if alternative_name not in (street.name, *street.alternative_names):
                street.alternative_names.append(alternative_name)
                self._add_aliases(street, [build_name_key(alternative_name)])
        return street

    def _add_aliases(self, street: Street, name_keys: list[str]) -> None:
        for name_key in name_keys:
            if (street.town, name_key) not in self._street_by_key:
                self._street_by_alias.setdefault((street.town, name_key), street)
