from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.catalog_factories import create_catalog_place
from tests.factories import build_review_body, create_auth_headers, create_review, create_reviews
from tests.places.map_support import (
    WORLD,
    assert_cells_equal_recount,
    format_bbox,
    read_wide_boxes_from_cells,
)
from varco.places.features import Answer


@pytest.fixture(
    params=[
        f"/places?bbox={format_bbox(45, 11, 0.004)}",
        f"/places?bbox={WORLD}",
        "/places/nearby?proximity=45,11",
    ],
    ids=["pins", "clusters", "list"],
)
def count_matches(request, client, monkeypatch):
    read_wide_boxes_from_cells(monkeypatch)

    def count(filters):
        body = client.get(f"{request.param}&{filters}").json
        return body.get("placeCount", len(body["places"]))

    return count


def test_categories_are_alternatives(count_matches):
    for subcategory in ("cafe", "pharmacy", "museum"):
        create_catalog_place(subcategory=subcategory)

    assert count_matches("category=health&category=culture") == 2


def test_features_are_all_required(count_matches):
    create_catalog_place(osm_wheelchair="yes", osm_toilets_wheelchair="yes")
    create_catalog_place(osm_wheelchair="yes")
    create_catalog_place(osm_toilets_wheelchair="yes")

    assert count_matches("feature=stepFree&feature=toilet&feature=toilet") == 1


def test_only_a_resolved_yes_passes(count_matches):
    for wheelchair in ("designated", "limited", "no", "half", None):
        create_catalog_place(osm_wheelchair=wheelchair)

    assert count_matches("feature=stepFree") == 1


def test_category_and_feature_combine(count_matches):
    create_catalog_place(subcategory="pharmacy", osm_wheelchair="yes")
    create_catalog_place(subcategory="pharmacy")
    create_catalog_place(osm_wheelchair="yes")

    assert count_matches("category=health&feature=stepFree") == 1


def test_badge_filter_follows_the_fifth_review(count_matches):
    create_reviews(create_catalog_place(), [5] * 5)
    create_reviews(create_catalog_place(), [5] * 4)

    assert (count_matches("hasBadge=true"), count_matches("hasBadge=false")) == (1, 2)


def test_review_takes_place_out_of_the_filter_at_once(count_matches):
    create_review(create_catalog_place(osm_wheelchair="yes"), step_free=Answer.NO)

    assert (count_matches("feature=stepFree"), count_matches("")) == (0, 1)


def test_review_of_unlisted_place_does_not_list_it(count_matches):
    create_review(create_catalog_place(is_listed=False), step_free=Answer.YES)

    assert count_matches("feature=stepFree") == 0


@pytest.mark.parametrize("field_name", ["category", "feature", "hasBadge"])
def test_unknown_filter_value_is_422(client, field_name):
    response = client.get(f"/places?bbox={WORLD}&{field_name}=other")

    assert (response.status_code, list(response.json["errors"])) == (422, [field_name])


def test_cells_equal_recount_after_concurrent_reviews(client):
    places = [create_catalog_place(lat=45 + index / 1000) for index in range(6)]
    requests = [
        (build_review_body(placeId=str(place.id), **answers), create_auth_headers())
        for answers in ({"stepFree": "yes"}, {"toilet": "yes"}, {"stepFree": "no"}, {"lift": "yes"})
        for place in places
    ]

    def post_review(request):
        body, headers = request
        return client.post("/reviews", json=body, headers=headers).status_code

    with ThreadPoolExecutor(8) as executor:
        assert set(executor.map(post_review, requests)) == {201}

    assert_cells_equal_recount()


@pytest.mark.parametrize("url", ["/places?bbox=11,45,12,46", "/places/nearby?proximity=45,11"])
def test_misspelled_filter_is_refused(client, url):
    assert list(client.get(f"{url}&feature[]=ramp").json["errors"]) == ["feature[]"]
