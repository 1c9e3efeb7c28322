import pytest

from varco.catalog import tags


@pytest.mark.parametrize(
    ("value", "expected_numbers"),
    [
        ("10", ["10"]),
        ("24/a", ["24/a"]),
        ("13 F", ["13 F"]),
        ("2/2A", ["2/2A"]),
        ("1n01", ["1n01"]),
        ("10/bis", ["10/bis"]),
        ("5a;5b", ["5a", "5b"]),
        ("7a , 7b", ["7a", "7b"]),
        ("14 - 16", ["14-16"]),
        ("３", ["３"]),
        ("s.n.c.", []),
        ("SNC", []),
        ("s/n", []),
        ("?", []),
        (" ; ", []),
    ],
)
def test_parse_house_numbers(value, expected_numbers):
    assert tags.parse_house_numbers({"addr:housenumber": value}) == expected_numbers


@pytest.mark.parametrize(
    ("value", "expected_url"),
    [
        ("https://example.org/menu?a=1", "https://example.org/menu?a=1"),
        ("HTTP://example.org", "http://example.org"),
        ("www.example.org", "https://www.example.org"),
        ("example.org:8080/a", "https://example.org:8080/a"),
        ("https://example.org; https://example.com", "https://example.org"),
        ("javascript:alert(1)", None),
        ("ftp://example.org", None),
        ("info@example.org", None),
        ("ask at the counter", None),
        ("https://[example.org", None),
        ("no", None),
    ],
)
def test_parse_website_keeps_only_web_addresses(value, expected_url):
    assert tags.parse_website({"website": value}) == expected_url


@pytest.mark.parametrize(
    ("osm_tags", "is_public_toilet", "expected_access"),
    [
        ({}, True, "public"),
        ({"access": "customers"}, True, "customers"),
        ({"access": "key"}, True, None),
        ({"toilets:access": "customers"}, False, "customers"),
        ({"access": "yes"}, False, None),
    ],
)
def test_parse_toilet_access(osm_tags, is_public_toilet, expected_access):
    assert tags.parse_toilet_access(osm_tags, is_public_toilet) == expected_access


@pytest.mark.parametrize(
    ("osm_tags", "is_public_toilet", "expected_fee"),
    [
        ({"fee": "yes"}, True, True),
        ({"fee": "0,50 €"}, True, True),
        ({"fee": "no"}, True, False),
        ({}, True, None),
        ({"fee": "yes"}, False, None),
        ({"toilets:fee": "yes"}, False, True),
    ],
)
def test_parse_toilet_fee(osm_tags, is_public_toilet, expected_fee):
    assert tags.parse_toilet_fee(osm_tags, is_public_toilet) is expected_fee


@pytest.mark.parametrize(
    ("value", "expected_population"),
    [("1200", 1200), ("1.371.498", 1_371_498), ("about 50", None), ("9" * 12, None)],
)
def test_parse_population(value, expected_population):
    assert tags.parse_population({"population": value}) == expected_population


@pytest.mark.parametrize(
    ("first_name", "second_name"),
    [
        ("Via Roma", "via roma"),
        ("Via Roma - Romstraße", "Romstraße - Via Roma"),
        ("Via Sant'Anna", "Via Sant’Anna"),
    ],
)
def test_build_name_key_matches_spellings_of_one_name(first_name, second_name):
    assert tags.build_name_key(first_name) == tags.build_name_key(second_name)


def test_clean_text_collapses_whitespace_and_control_characters():
    assert tags.clean_text(" Bar\n\tdel\x1b  Sole ") == "Bar del Sole"


def test_clean_text_composes_accents():
    assert tags.clean_text("Caffe\u0300") == "Caffè"
