from datetime import date
from uuid import NAMESPACE_URL, uuid5

import pytest

from tests.catalog.extract_builder import CAFE, convert_to_degrees, find_place, list_values
from tests.factories import create_review
from varco.catalog.models import CatalogNamedObject, CatalogPlace

MULTIPOLYGON = {**CAFE, "type": "multipolygon"}


def assert_position(place, north, east):
    assert (place.lat, place.lng) == pytest.approx(convert_to_degrees(north, east), abs=1e-5)


def test_card_shows_imported_tags(extract, client):
    tags = {
        "addr:street": "Via Roma",
        "addr:housenumber": "10",
        "contact:phone": "+39 0471 000000;+39 0471 111111",
        "website": "example.org",
        "opening_hours": "Mo-Fr 08:00-19:00",
        "level": "1",
        "wheelchair": "Yes",
    }
    node = extract.add_node(CAFE | tags, timestamp="2024-05-06T10:00:00Z")
    extract.add_town("Borgoalto")
    extract.run_import()

    place = client.get(f"/places/{uuid5(NAMESPACE_URL, f'osm:{node}')}").json

    expected_fields = {
        "name": "Caffè Aurora",
        "address": "Via Roma 10, Borgoalto",
        "addressKind": "exact",
        "phone": "+39 0471 000000",
        "website": "https://example.org",
        "openingHours": "Mo-Fr 08:00-19:00",
        "level": "1",
        "osm": {"wheelchair": "yes", "toiletsWheelchair": None, "date": "2024-05-06"},
    }
    assert {key: place[key] for key in expected_fields} == expected_fields


@pytest.mark.parametrize(
    ("tags", "expected_date"),
    [
        ({}, None),
        ({"check_date:wheelchair": "2023-02-01"}, date(2023, 2, 1)),
        ({"check_date:wheelchair": "spring"}, None),
    ],
)
def test_object_without_timestamp_is_dated_only_by_check_date(extract, tags, expected_date):
    node = extract.add_node(CAFE | {"wheelchair": "yes"} | tags)

    extract.run_import()

    assert find_place(node).osm_date == expected_date


@pytest.mark.parametrize(
    "name", ['Bar "L’Uva" & C.', "a\\b,{c}", "\\.", "NULL", "100% :x", "喫茶 さくら", "مقهى"]
)
def test_names_are_stored_verbatim(extract, name):
    node = extract.add_node(CAFE | {"name": name, "alt_name": f"{name} 2"})

    extract.run_import()

    assert (find_place(node).name, find_place(node).alternative_names) == (name, [f"{name} 2"])


def test_only_toilets_need_no_name(extract):
    toilet = extract.add_node({"amenity": "toilets"})
    extract.add_node({"amenity": "cafe", "name": " "})

    extract.run_import()

    assert list_values(CatalogPlace.provider_place_id) == [f"osm:{toilet}"]


def test_brand_names_an_unnamed_branch(extract):
    node = extract.add_node({"shop": "supermarket", "brand": "Spesa Viva"})

    extract.run_import()

    assert find_place(node).name == "Spesa Viva"


def test_school_is_a_named_object_and_bus_stop_is_not(extract):
    extract.add_square({"amenity": "school", "name": "Liceo Volta"})
    extract.add_node({"highway": "bus_stop", "amenity": "shelter", "name": "Volta"})

    extract.run_import()

    assert list_values(CatalogNamedObject.name) == ["Liceo Volta"]


def test_closed_way_is_positioned_at_its_centre(extract):
    way = extract.add_square(CAFE, north=100, east=200)

    extract.run_import()

    assert_position(find_place(way), 100, 200)


def test_relation_is_positioned_outside_its_hole(extract):
    outer, inner = extract.add_square(half_size=30), extract.add_square(half_size=20)
    relation = extract.add_relation(MULTIPOLYGON, {outer: "outer", inner: "inner"})

    extract.run_import()

    place = find_place(relation)
    assert 20 < abs(place.lng - 11) / (convert_to_degrees(0, 1)[1] - 11) < 30


def test_relation_with_open_ring_is_positioned_on_what_remains(extract):
    line = extract.add_line(None, (50, 0), (50, 20), (50, 40))
    relation = extract.add_relation(MULTIPOLYGON, {line: "outer", "w999": "outer"})

    extract.run_import()

    assert_position(find_place(relation), 50, 20)


def test_relation_with_crossing_rings_is_imported(extract):
    first, second = extract.add_square(), extract.add_square(north=5, east=5)
    relation = extract.add_relation(MULTIPOLYGON, {first: "outer", second: "outer"})

    extract.run_import()

    assert find_place(relation).name == "Caffè Aurora"


@pytest.mark.parametrize("present_count", [1, 2])
def test_way_with_missing_nodes_is_positioned_on_the_others(extract, present_count):
    nodes = [extract.add_node(north=30, east=index) for index in range(present_count)]
    way = extract.add_way(CAFE, ["n998", *nodes, "n999", "n998"])

    extract.run_import()

    assert_position(find_place(way), 30, 0)


def test_objects_without_any_position_are_skipped(extract):
    extract.add_town("Borgoalto")
    extract.add_node(CAFE, north=6_000_000)
    extract.add_way(CAFE, ["n998", "n999"])
    extract.add_relation(MULTIPOLYGON, {"w997": "outer", "n996": ""})

    assert extract.run_import().place_count == 0


@pytest.mark.parametrize("attributes", [{"action": "delete"}, {"visible": "false"}])
def test_object_deleted_in_an_editor_is_skipped(extract, attributes):
    extract.add_node(CAFE)
    extract.add_node(CAFE | {"name": "Caffè Luna"}, **attributes)

    extract.run_import()

    assert list_values(CatalogPlace.name) == ["Caffè Aurora"]


def test_ways_may_precede_their_nodes(extract):
    way = extract.add_square(CAFE, north=100)
    extract.root[:] = reversed(extract.root)

    extract.run_import()

    assert_position(find_place(way), 100, 0)


def test_object_repeated_in_the_file_is_one_place(extract):
    extract.add_node(CAFE)
    extract.root.append(extract.root[0])

    assert extract.run_import().place_count == 1


@pytest.mark.parametrize(("gap_m", "expected_count"), [(-20, 1), (48, 1), (53, 2)])
def test_node_and_area_are_one_place_within_50_m(extract, gap_m, expected_count):
    extract.add_square(CAFE, half_size=100)
    extract.add_node(CAFE | {"name": "CAFFÈ AURORA"}, east=100 + gap_m)

    assert extract.run_import().place_count == expected_count


@pytest.mark.parametrize("other_tags", [{"name": "Caffè Luna"}, {"amenity": "pharmacy"}])
def test_node_and_area_with_another_name_or_category_are_two_places(extract, other_tags):
    extract.add_square(CAFE)
    extract.add_node(CAFE | other_tags)

    assert extract.run_import().place_count == 2


def test_unnamed_toilet_node_and_area_are_one_place(extract):
    extract.add_square({"amenity": "toilets"})
    extract.add_node({"amenity": "toilets"})

    assert extract.run_import().place_count == 1


def test_remaining_node_inherits_tags_of_its_area(extract):
    extract.add_square(CAFE | {"wheelchair": "no", "phone": "1"})
    node = extract.add_node(CAFE | {"phone": "2"})

    extract.run_import()

    assert (find_place(node).osm_wheelchair, find_place(node).phone) == ("no", "2")


@pytest.mark.parametrize("key", ["wheelchair", "toilets:wheelchair"])
@pytest.mark.parametrize(
    ("node_value", "area_value", "expected_value"),
    [("yes", "no", "no"), ("yes", "limited", "limited"), ("no", "limited", "no")],
)
def test_duplicates_that_disagree_keep_the_more_restrictive_answer(
    extract, key, node_value, area_value, expected_value
):
    extract.add_square(CAFE | {key: area_value})
    node = extract.add_node(CAFE | {key: node_value})

    extract.run_import()

    assert getattr(find_place(node), f"osm_{key.replace(':', '_')}") == expected_value


def test_reviewed_area_wins_over_new_node(extract):
    way = extract.add_square(CAFE)
    extract.run_import()
    create_review(find_place(way))
    node = extract.add_node(CAFE)

    extract.run_import()

    assert find_place(way).is_listed
    assert find_place(node) is None


def test_duplicates_that_both_have_reviews_both_remain(extract):
    way, node = extract.add_square(CAFE), extract.add_node(CAFE, north=500)
    extract.run_import()
    create_review(find_place(way))
    create_review(find_place(node))
    extract.move_node(node, 0, 0)

    extract.run_import()

    assert list_values(CatalogPlace.is_listed) == [True, True]


@pytest.mark.parametrize("middle_reference", ["n1", "n999"], ids=["repeated", "clipped"])
def test_relation_whose_way_has_one_position_lies_at_that_position(extract, middle_reference):
    node = extract.add_node()
    way = extract.add_way(None, [node, middle_reference, middle_reference, node])
    relation = extract.add_relation(MULTIPOLYGON, {way: "outer"})

    extract.run_import()

    assert (find_place(relation).lat, find_place(relation).lng) == convert_to_degrees(0, 0)
