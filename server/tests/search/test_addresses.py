import pytest

from tests.search.regions import ABROAD, ALTAVILLA, PORTOSECCO

VIA_ROMA = "Via Roma - Romstraße"


def test_address_suggestion_has_the_house_location_and_no_place(search):
    assert search("via roma 10")[0] == {
        "type": "address",
        "name": f"{VIA_ROMA} 10",
        "secondaryText": "Altavilla - Hochdorf",
        "lat": 46.001,
        "lng": 11.0,
        "placeId": None,
        "category": None,
        "subcategory": None,
    }


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        pytest.param("VIA  ROMA 10", f"{VIA_ROMA} 10", id="letter case and spaces"),
        pytest.param("romstrasse 10", f"{VIA_ROMA} 10", id="other language"),
        pytest.param("Romstr. 10", f"{VIA_ROMA} 10", id="abbreviated compound"),
        pytest.param("romstra", VIA_ROMA, id="unfinished compound"),
        pytest.param("romstrase 10", f"{VIA_ROMA} 10", id="typo in compound"),
        pytest.param("via rom", VIA_ROMA, id="unfinished word"),
        pytest.param("22 corso de", "Corso della Libertà 22", id="unfinished after the number"),
        pytest.param("via mazzini 8 al", "Via Mazzini 8", id="two letters of the town"),
        pytest.param("roma 10", f"{VIA_ROMA} 10", id="omitted street type"),
        pytest.param("piazza mazzini 8", "Via Mazzini 8", id="wrong street type"),
        pytest.param("vai mazzini 8", "Via Mazzini 8", id="typo in street type"),
        pytest.param("via verdi 4", "Via Giuseppe Verdi 4", id="omitted given name"),
        pytest.param("v. g. verdi 4", "Via Giuseppe Verdi 4", id="initials"),
        pytest.param("via giuseppe mazzini 8", "Via Mazzini 8", id="added given name"),
        pytest.param("corso liberta 22", "Corso della Libertà 22", id="omitted article"),
        pytest.param("c.so della libertà 22", "Corso della Libertà 22", id="contraction"),
        pytest.param("via s.rocco 2", "Via San Rocco 2", id="abbreviated saint"),
        pytest.param("p.zza sant’anna 3", "Piazza Sant'Anna 3", id="typographic apostrophe"),
        pytest.param("piazza sant anna 3", "Piazza Sant'Anna 3", id="space for apostrophe"),
        pytest.param("piazza santanna 3", "Piazza Sant'Anna 3", id="omitted apostrophe"),
        pytest.param("via XX settembre 12", "Via Venti Settembre 12", id="Roman for word"),
        pytest.param("via 20 settembre 12", "Via Venti Settembre 12", id="digits for word"),
        pytest.param("via quattro novembre 20", "Via IV Novembre 20", id="word for Roman"),
        pytest.param("via 4 novembre", "Via IV Novembre", id="numeral without house number"),
    ],
)
def test_street_name_variation_finds_the_address(search, query, expected_name):
    assert search(query)[0]["name"] == expected_name


@pytest.mark.parametrize(
    ("query", "expected_number"),
    [
        ("10 via roma", "10"),
        ("Via Roma, 10", "10"),
        ("via roma n. 10", "10"),
        ("via roma n°10", "10"),
        ("via roma10", "10"),
        ("via roma 10A", "10/a"),
        ("via roma 10 a", "10/a"),
        ("via roma 10 / A", "10/a"),
        ("via roma 40/5", "40/5"),
        ("via roma 40", "40"),
        ("via roma 7/bis", "7 bis"),
        ("via roma 14 - 16", "14-16"),
        ("via roma 16", "14-16"),
    ],
)
def test_house_number_variation_finds_the_number(search, query, expected_number):
    assert search(query)[0]["name"] == f"{VIA_ROMA} {expected_number}"


@pytest.mark.parametrize("number", ["999", "10/z", "405"])
def test_unknown_house_number_offers_its_street(search, number):
    assert search(f"via roma {number}")[0]["name"] == VIA_ROMA


@pytest.mark.parametrize(
    ("proximity", "expected_town"),
    [(ALTAVILLA, "Altavilla - Hochdorf"), (PORTOSECCO, "Portosecco")],
)
def test_nearest_namesake_comes_first(search, proximity, expected_town):
    assert search("via roma 10", proximity)[0]["secondaryText"] == expected_town


@pytest.mark.parametrize(
    ("query", "expected_town"),
    [
        ("via roma 10 portosecco", "Portosecco"),
        ("portosecco via roma 10", "Portosecco"),
        ("via roma portosecco 10", "Portosecco"),
        ("via roma 10 a portosecco", "Portosecco"),
        ("via roma 10 portos", "Portosecco"),
        ("via roma 10 portoseco", "Portosecco"),
        ("Via Roma, 10, 47100 Portosecco PS, Italia", "Portosecco"),
        ("via roma 10 s. vito sul lago", "San Vito sul Lago"),
        ("san vito via roma 10", "San Vito sul Lago"),
    ],
)
def test_named_town_outranks_proximity(search, query, expected_town):
    suggestion = search(query)[0]

    assert (suggestion["name"], suggestion["secondaryText"]) == ("Via Roma 10", expected_town)


def test_town_is_named_in_either_of_its_languages(search):
    assert search("via roma 10 hochdorf", PORTOSECCO)[0]["name"] == f"{VIA_ROMA} 10"


def test_town_in_a_street_name_is_not_a_named_town(search):
    assert search("via portosecco 5")[0]["name"] == "Via Portosecco 5"


def test_named_town_excludes_its_neighbours(search):
    assert [row["secondaryText"] for row in search("via roma 10 altavilla")] == [
        "Altavilla - Hochdorf"
    ]


def test_distant_city_outranks_the_street_named_after_it(search):
    assert [row["name"] for row in search("portosecco")] == ["Portosecco", "Via Portosecco"]


def test_named_object_outside_the_categories_is_an_address(search):
    suggestion = search("liceo volterra")[0]

    assert (suggestion["type"], suggestion["name"]) == ("address", "Liceo Scientifico Volterra")


def test_proximity_is_optional(search):
    assert search("via verdi 4", proximity=None)[0]["name"] == "Via Giuseppe Verdi 4"


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("ул. березовая 12Б", "улица Берёзовая 12б"),
        ("беризовая 12б", "улица Берёзовая 12б"),
        ("221b west fifth st", "West 5th Street 221B"),
        ("青葉町3-14", "青葉町 3-14"),
    ],
)
def test_address_of_another_country_is_found(search, query, expected_name):
    assert search(query, ABROAD)[0]["name"] == expected_name
