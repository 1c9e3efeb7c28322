import pytest

from tests.catalog.extract_builder import CAFE, convert_to_degrees, find_place, list_values
from varco.catalog.models import CatalogHouseNumber, CatalogStreet, CatalogTown

MUNICIPALITY = {"type": "boundary", "boundary": "administrative", "admin_level": "8"}


def import_cafe(extract, tags=None, north=0):
    node = extract.add_node(CAFE | (tags or {}), north)
    extract.run_import()
    return find_place(node)


def test_place_without_address_is_near_the_nearest_street_and_borrows_no_number(extract):
    extract.add_town("Borgoalto")
    extract.add_street("Via Roma", north=20)
    extract.add_street("Via Verdi", north=-30)
    extract.add_address("10", north=2)

    place = import_cafe(extract)

    assert (place.address, place.address_kind) == ("Via Roma, Borgoalto", "near")


def test_square_mapped_as_a_node_does_not_outrank_a_nearer_street(extract):
    extract.add_street("Via Roma", north=10)
    extract.add_node({"place": "square", "name": "Piazza Verdi"}, north=-25)

    assert import_cafe(extract).address == "Via Roma"


def test_street_well_away_is_near_when_none_is_nearer(extract):
    extract.add_street("Via Roma", north=140)

    assert import_cafe(extract).address == "Via Roma"


def test_place_far_from_streets_shows_the_town_alone(extract):
    extract.add_town("Borgoalto")
    extract.add_street("Via Roma", north=160)

    place = import_cafe(extract)

    assert (place.address, place.address_kind) == ("Borgoalto", "town")


def test_place_far_from_everything_has_an_empty_address(extract):
    extract.add_town("Borgoalto", north=30_000)

    assert import_cafe(extract).address == ""


def test_closed_boundary_outranks_a_nearer_town(extract):
    extract.add_town("Vicino", north=1100)
    boundary = extract.add_square(half_size=1000)
    extract.add_relation(MUNICIPALITY | {"name": "Terre Alte"}, {boundary: "outer"})

    assert import_cafe(extract, north=990).town_name == "Terre Alte"


def test_boundary_and_its_town_node_are_one_town(extract):
    extract.add_town("Borgoalto - Hochdorf")
    boundary = extract.add_square(half_size=1000)
    extract.add_relation(MUNICIPALITY | {"name": "Hochdorf - Borgoalto"}, {boundary: "outer"})

    extract.run_import()

    assert list_values(CatalogTown.name) == ["Borgoalto - Hochdorf"]


def test_hole_of_a_clipped_boundary_is_not_taken_for_the_town(extract):
    extract.add_town("Enclave")
    hole = extract.add_square(half_size=1000)
    extract.add_relation(MUNICIPALITY | {"name": "Intorno"}, {"w999": "outer", hole: "inner"})

    assert import_cafe(extract).town_name == "Enclave"


def test_without_boundary_nearby_addresses_name_the_town(extract):
    extract.add_town("Vicino", "village", north=500)
    extract.add_town("Borgoalto", "village", north=-3000)
    extract.add_address("1", north=30, city="Borgoalto")

    assert import_cafe(extract).town_name == "Borgoalto"


def test_without_addresses_a_city_outranks_a_nearer_hamlet(extract):
    extract.add_town("Casale", "hamlet", north=1000)
    extract.add_town("Grandeborgo", "city", north=-4000)

    assert import_cafe(extract).town_name == "Grandeborgo"


def test_district_does_not_name_an_address(extract):
    extract.add_town("San Rocco", "suburb")
    extract.add_town("Borgoalto", north=2000)

    assert import_cafe(extract).town_name == "Borgoalto"


@pytest.mark.parametrize(
    "city_tag", ["BORGOALTO", "Borgoalto BZ", "39100 Borgoalto (BZ)", "Hochdorf", "via roma 25"]
)
def test_inconsistent_city_tag_resolves_to_the_mapped_town(extract, city_tag):
    extract.add_town("Borgoalto - Hochdorf")

    assert import_cafe(extract, {"addr:city": city_tag}).town_name == "Borgoalto - Hochdorf"


def test_repeated_city_tag_creates_an_unmapped_town(extract):
    extract.add_town("Borgoalto", north=3000)
    for number in "123":
        extract.add_address(number, city="Oltreconfine")

    extract.run_import()

    assert list_values(CatalogTown.name) == ["Borgoalto", "Oltreconfine"]


def test_segments_of_one_name_are_one_street_on_the_longest_segment(extract):
    extract.add_line({"highway": "residential", "name": "Via Roma"}, (300, 0), (310, 0))
    extract.add_street("via Roma", north=50)

    extract.run_import()

    assert list_values(CatalogStreet.lat) == [pytest.approx(convert_to_degrees(50, 0)[0])]


def test_one_name_in_two_towns_is_two_streets(extract):
    for name, north in (("Borgoalto", 0), ("Borgobasso", 9000)):
        extract.add_town(name, north=north)
        extract.add_street("Via Roma", north)

    extract.run_import()

    assert list_values(CatalogStreet.town_name) == ["Borgoalto", "Borgobasso"]


@pytest.mark.parametrize("street_tag", ["Romstraße - Via Roma", "via Roma", "Rue de Rome"])
def test_address_joins_street_that_is_spelled_differently(extract, street_tag):
    extract.add_street("Via Roma - Romstraße", **{"name:fr": "Rue de Rome"})
    extract.add_address("10", street_tag)

    extract.run_import()

    assert list_values(CatalogHouseNumber.street_id) == list_values(CatalogStreet.id)


def test_translated_street_tag_becomes_an_alternative_name(extract):
    tags = {"addr:street": "Romstraße", "addr:street:it": "Via Roma", "addr:housenumber": "1"}
    extract.add_node(tags)

    extract.run_import()

    assert list_values(CatalogStreet.alternative_names) == [["Via Roma"]]


@pytest.mark.parametrize("key", ["addr:place", "addr:neighbourhood", "addr:city"])
def test_address_without_street_is_filed_under_its_locality(extract, key):
    extract.add_node({key: "本町", "addr:housenumber": "3"})

    extract.run_import()

    assert list_values(CatalogStreet.name) == ["本町"]


def test_list_of_numbers_gives_one_row_each(extract):
    extract.add_address("5a;5b")

    extract.run_import()

    assert list_values(CatalogHouseNumber.number) == ["5a", "5b"]


def test_number_that_exists_only_on_a_shop_is_imported(extract):
    import_cafe(extract, {"addr:street": "Via Roma", "addr:housenumber": "10"})

    assert list_values(CatalogHouseNumber.number) == ["10"]


def test_address_node_outranks_a_shop_with_the_same_number(extract):
    extract.add_address("10", north=15)

    import_cafe(extract, {"addr:street": "Via Roma", "addr:housenumber": "10"})

    assert list_values(CatalogHouseNumber.lat) == [pytest.approx(convert_to_degrees(15, 0)[0])]
