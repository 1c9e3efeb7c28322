from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.catalog.extract_builder import CAFE, find_place, list_values
from tests.database import wait_for_lock
from tests.factories import build_review_body, create_auth_headers, create_review, create_reviews
from tests.places.map_support import (
    WORLD,
    assert_cells_equal_recount,
    count_places,
    read_wide_boxes_from_cells,
)
from varco.catalog import service
from varco.catalog.models import CatalogHouseNumber, CatalogPlace, CatalogRegion, CatalogStreet
from varco.places.features import Answer

TIMEOUT_SECONDS = 60


@pytest.fixture(autouse=True)
def count_from_cells(monkeypatch):
    read_wide_boxes_from_cells(monkeypatch)


@pytest.fixture
def cafe(extract):
    """The reference of a café that has been imported, with a town, as the region `town`."""
    extract.add_town("Borgoalto")
    node = extract.add_node(CAFE)
    extract.run_import()
    return node


@pytest.fixture
def executor():
    with ThreadPoolExecutor() as executor:
        yield executor


def run_before_import_commit(monkeypatch, action):
    """Call `action` when the next import has written everything and still holds its locks."""
    commit_transaction = service.commit_transaction

    def run_action_and_commit():
        action()
        commit_transaction()

    monkeypatch.setattr(service, "commit_transaction", run_action_and_commit)


def prepare_review_request(client, place, **fields):
    body, headers = build_review_body(placeId=str(place.id), **fields), create_auth_headers()
    return lambda: client.post("/reviews", json=body, headers=headers)


def test_repeated_import_changes_no_place(extract, cafe):
    assert extract.run_import().changes == (0, 0, 0, 0)


def test_repeated_import_duplicates_no_address(extract):
    extract.add_address("10")

    extract.run_import()
    extract.run_import()

    assert list_values(CatalogStreet.name) == ["Via Roma"]
    assert list_values(CatalogHouseNumber.number) == ["10"]


def test_import_replaces_only_its_own_region(extract):
    address, node = extract.add_address("10"), extract.add_node(CAFE)
    extract.run_import("north")
    extract.remove(address)
    extract.remove(node)
    extract.add_address("20")

    extract.run_import("south")

    assert find_place(node).is_listed
    assert list_values(CatalogHouseNumber.number) == ["10", "20"]


def test_place_in_two_regions_is_listed_once(extract, cafe, client):
    extract.run_import("province")

    assert list_values(CatalogRegion.name) == ["province", "town"]
    assert count_places(client, WORLD) == 1


@pytest.mark.parametrize(
    ("region_names", "expected_count"), [(["town"], 1), (["town", "province"], 0)]
)
def test_place_remains_until_no_region_has_it(extract, cafe, client, region_names, expected_count):
    extract.run_import("province")
    extract.remove(cafe)

    for region_name in region_names:
        extract.run_import(region_name)

    assert count_places(client, WORLD) == expected_count
    assert len(list_values(CatalogPlace.id)) == expected_count


def test_renamed_place_keeps_reviews_and_badge(extract, cafe, client):
    create_reviews(find_place(cafe), [5] * 5)
    extract.set_tag(cafe, "name", "Caffè Luna")

    extract.run_import()

    [pin] = client.get(f"/places?bbox={WORLD}&hasBadge=true").json["places"]
    assert (pin["name"], pin["reviewCount"], pin["avgScore"]) == ("Caffè Luna", 5, 5)


def test_vanished_reviewed_place_leaves_map_and_search(extract, cafe, client):
    create_review(find_place(cafe))
    extract.remove(cafe)

    extract.run_import()

    assert count_places(client, WORLD) == 0
    assert client.get("/places/nearby?proximity=45,11").json["places"] == []
    assert client.get("/search?q=aurora").json["suggestions"] == []


def test_vanished_reviewed_place_still_opens(extract, cafe, client):
    create_review(find_place(cafe))
    extract.remove(cafe)

    extract.run_import()

    place = client.get(f"/places/{find_place(cafe).id}").json
    assert (place["isListed"], place["reviewCount"]) == (False, 1)


def test_place_that_reappears_is_listed_with_its_reviews(extract, cafe, client):
    create_review(find_place(cafe), step_free=Answer.YES)
    original_path = extract.write("original.osm")
    extract.remove(cafe)
    extract.run_import()

    service.import_catalog(original_path, "town")

    assert count_places(client, WORLD, "feature=stepFree") == 1


def test_changed_wheelchair_tag_resolves_reviewed_place_again(extract, cafe, client):
    create_review(find_place(cafe), step_free=Answer.YES)
    extract.set_tag(cafe, "wheelchair", "no")

    extract.run_import()

    assert count_places(client, WORLD, "feature=stepFree") == 0


def test_cells_follow_a_moved_and_recategorized_place(extract, cafe):
    create_review(find_place(cafe), toilet=Answer.YES)
    extract.move_node(cafe, 5000, 5000)
    extract.set_tag(cafe, "amenity", "pharmacy")

    extract.run_import()

    assert_cells_equal_recount()


def test_failure_in_the_last_step_leaves_catalog_unchanged(extract, cafe, client, monkeypatch):
    extract.add_node(CAFE, north=500)
    extract.add_address("10")
    run_before_import_commit(monkeypatch, lambda: 1 / 0)

    with pytest.raises(ZeroDivisionError):
        extract.run_import()

    assert count_places(client, WORLD) == 1
    assert list_values(CatalogHouseNumber.number) == []


def test_map_shows_previous_catalog_during_import(extract, cafe, client, executor, monkeypatch):
    extract.add_node(CAFE, north=500)
    counts = []
    run_before_import_commit(
        monkeypatch,
        lambda: counts.append(executor.submit(count_places, client, WORLD).result(TIMEOUT_SECONDS)),
    )

    extract.run_import()

    assert [*counts, count_places(client, WORLD)] == [1, 2]


def test_review_of_unchanged_place_completes_during_import(
    extract, cafe, client, executor, monkeypatch
):
    post_review = prepare_review_request(client, find_place(cafe), stepFree="yes")
    extract.add_node(CAFE | {"wheelchair": "yes"}, north=1)
    run_before_import_commit(
        monkeypatch, lambda: executor.submit(post_review).result(TIMEOUT_SECONDS)
    )

    extract.run_import()

    assert count_places(client, WORLD, "feature=stepFree") == 2
    assert_cells_equal_recount()


def test_review_of_changing_place_waits_and_uses_new_tags(
    extract, cafe, client, executor, monkeypatch
):
    post_review = prepare_review_request(client, find_place(cafe), stepFree="yes")
    extract.set_tag(cafe, "wheelchair", "no")
    futures = []

    def start_review():
        futures.append(executor.submit(post_review))
        wait_for_lock()

    run_before_import_commit(monkeypatch, start_review)

    extract.run_import()

    place = futures[0].result(TIMEOUT_SECONDS).json["place"]
    assert place["features"]["stepFree"]["resolvedAnswer"] == "unknown"
    assert_cells_equal_recount()
