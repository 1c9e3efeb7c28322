import pytest

from tests.search.regions import ABROAD, ALTAVILLA, PORTOSECCO

CAFE = "Caffè dell’Orologio"
PASTRY_SHOP = "Antica Pasticceria Bellini"


def test_place_suggestion_has_its_address_and_kind(search):
    suggestion = search("salus")[0]

    assert suggestion | {"placeId": None} == {
        "type": "place",
        "name": "Salus",
        "secondaryText": "Via Mazzini 30, Altavilla - Hochdorf",
        "lat": 46.02,
        "lng": 11.0,
        "placeId": None,
        "category": "health",
        "subcategory": "pharmacy",
    }


def test_place_suggestion_opens_its_card(search, session_app):
    place_id = search("salus")[0]["placeId"]

    assert session_app.test_client().get(f"/places/{place_id}").json["name"] == "Salus"


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        pytest.param("CAFFE DELL'OROLOGIO", CAFE, id="letter case, accent and apostrophe"),
        pytest.param("caffé dell orologio", CAFE, id="other accent"),
        pytest.param("caffe\u0300 orologio", CAFE, id="combining accent, omitted article"),
        pytest.param("orologio caffe", CAFE, id="word order"),
        pytest.param("caffe dell'oro", CAFE, id="unfinished last word"),
        pytest.param("past bell", PASTRY_SHOP, id="unfinished words"),
        pytest.param("pasticceria bellini", PASTRY_SHOP, id="end of the name"),
        pytest.param("la pasticceria bellini", PASTRY_SHOP, id="added article"),
        pytest.param("pasticceria bellini 🍰", PASTRY_SHOP, id="emoji"),
        pytest.param("pasticceria bellini centro", PASTRY_SHOP, id="added word"),
        pytest.param("baeckerei mueller", "Bäckerei Müller", id="spelled-out umlauts"),
        pytest.param("b&z", "B&Z", id="ampersand"),
        pytest.param("bar 900", "Bar 900", id="number in the name"),
        pytest.param("dagino", "Da Gino", id="omitted space"),
        pytest.param("oro log", CAFE, id="stray space"),
        pytest.param("salus a", "Salus", id="first letter of the town"),
        pytest.param("sea museum", "Museo del Mare", id="alternative name"),
        pytest.param("ristorante da gino", "Da Gino", id="kind before the name"),
    ],
)
def test_name_variation_finds_the_place(search, query, expected_name):
    assert search(query)[0]["name"] == expected_name


@pytest.mark.parametrize(
    "query",
    [
        pytest.param("belllini", id="inserted"),
        pytest.param("belini", id="missing"),
        pytest.param("vellini", id="wrong"),
        pytest.param("bellnii", id="swapped"),
        pytest.param("antica pasticer", id="in an unfinished word"),
    ],
)
def test_one_typo_is_corrected(search, query):
    assert search(query)[0]["name"] == PASTRY_SHOP


def test_typo_that_spells_another_word_is_corrected(search):
    assert search("via rosa 10")[0]["name"] == "Via Roma - Romstraße 10"


def test_two_typos_in_a_word_find_nothing(search):
    assert search("vellimi") == []


@pytest.mark.parametrize(
    "query", ["farmacia", "pharmacy", "Apotheke", "farmac", "farmacai", "farmacia vicino a me"]
)
def test_kind_word_lists_that_kind_nearest_first(search, query):
    assert [row["name"] for row in search(query)] == ["All'Angelo", "Salus", "Del Porto"]


@pytest.mark.parametrize("query", ["ufficio postale", "post office", "ufficio post"])
def test_kind_phrase_finds_that_kind(search, query):
    assert search(query)[0]["name"] == "Recapito Uno"


@pytest.mark.parametrize("query", ["farmacia portosecco", "pharmacy in portosecco"])
def test_kind_word_with_a_town_lists_that_town_only(search, query):
    assert [row["name"] for row in search(query)] == ["Del Porto"]


@pytest.mark.parametrize(
    "query", ["farmacia via mazzini", "farmacia in via mazz", "farmacia mazzini"]
)
def test_kind_word_with_a_street_finds_the_place_on_it(search, query):
    assert search(query)[0]["name"] == "Salus"


def test_toilet_without_a_name_is_found_by_its_kind(search):
    suggestion = search("bagno")[0]

    assert (suggestion["name"], suggestion["subcategory"]) == (None, "publicToilet")


@pytest.mark.parametrize("proximity", [ALTAVILLA, PORTOSECCO])
def test_nearest_branch_comes_first(search, proximity):
    assert search("b&z", proximity)[0]["lng"] == proximity[1]


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("ΚΑΦΕΝΕΙΟ ΗΛΙΟΣ", "Καφενείο Ήλιος"),
        ("καφενιο", "Καφενείο Ήλιος"),
        ("中央図書館", "青葉中央図書館"),
        ("مطعم النخ", "مَطعم النخيل"),
        ("ริมน้ำ", "ร้านอาหารริมน้ำ"),
        ("किताब", "किताब महल"),
        ("zolta lodka", "Żółta Łódka"),
        ("바다 카", "바다 카페"),
    ],
)
def test_name_in_another_script_is_found(search, query, expected_name):
    assert search(query, ABROAD)[0]["name"] == expected_name


@pytest.mark.parametrize(
    "query",
    [
        "bagno disabili",
        "bagno per disabili",
        "accessible toilet",
        "bagno accessi",
        "bagno disabli altavilla",
    ],
)
def test_accessible_toilet_lists_only_those_known_to_be(search, query):
    assert [row["lat"] for row in search(query)] == [46.016]


@pytest.mark.parametrize(
    "query",
    ["pizzeria accessibile", "ristorante senza barriere", "wheelchair accessible restaurant"],
)
def test_accessible_place_lists_only_those_known_to_be_step_free(search, query):
    assert [row["name"] for row in search(query)] == ["Pizzeria Piana"]


def test_access_word_is_never_ignored(search):
    assert search("pizzeria scalini accessibile") == []


def test_access_word_in_a_name_is_part_of_the_name(search):
    assert search("unione disabili")[0]["name"] == "Unione Disabili"
