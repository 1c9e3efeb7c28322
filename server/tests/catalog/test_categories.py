import pytest

from varco.catalog.categories import CATEGORY_BY_SUBCATEGORY, Subcategory, classify_tags


def test_every_subcategory_has_a_category():
    assert set(CATEGORY_BY_SUBCATEGORY) == set(Subcategory)


@pytest.mark.parametrize(
    ("tags", "expected_category", "expected_subcategory"),
    [
        ({"amenity": "cafe"}, "foodAndDrink", "cafe"),
        ({"amenity": "Cafe; bar"}, "foodAndDrink", "cafe"),
        ({"amenity": "bank"}, "shops", "bank"),
        ({"shop": "fireplace"}, "shops", "otherShop"),
        ({"amenity": "fuel", "shop": "convenience"}, "shops", "grocery"),
        ({"tourism": "hotel"}, "lodging", "hotel"),
        ({"healthcare": "laboratory"}, "health", "otherHealth"),
        ({"tourism": "attraction"}, "culture", "attraction"),
        ({"tourism": "attraction", "amenity": "place_of_worship"}, "culture", "placeOfWorship"),
        ({"railway": "station"}, "transport", "trainStation"),
        ({"railway": "station", "station": "subway"}, "transport", "metroStation"),
        ({"amenity": "post_office"}, "publicOffices", "postOffice"),
        ({"amenity": "toilets", "access": "customers"}, "publicOffices", "publicToilet"),
        ({"tourism": "information", "information": "office"}, "publicOffices", "touristOffice"),
        ({"leisure": "park"}, "leisure", "park"),
    ],
)
def test_classify_tags_selects_category(tags, expected_category, expected_subcategory):
    subcategory = classify_tags(tags)

    assert subcategory == expected_subcategory
    assert CATEGORY_BY_SUBCATEGORY[subcategory] == expected_category


@pytest.mark.parametrize(
    "tags",
    [
        {"amenity": "school"},
        {"amenity": "toilets", "access": "private"},
        {"highway": "bus_stop"},
        {"highway": "bus_stop", "public_transport": "station"},
        {"railway": "tram_stop", "public_transport": "station"},
        {"railway": "stop", "public_transport": "stop_position"},
        {"shop": "vacant"},
        {"railway": "station", "disused": "yes"},
        {"disused:amenity": "cafe"},
        {"tourism": "information", "information": "board"},
    ],
)
def test_classify_tags_rejects_unreviewable_object(tags):
    assert classify_tags(tags) is None
