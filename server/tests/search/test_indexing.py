from sqlalchemy import delete

from tests.search.regions import ALTAVILLA, build_address, build_node, import_nodes
from varco.extensions import db
from varco.search.models import SearchEntry

TOWN = build_node(ALTAVILLA, 0, place="town", name="Altavilla")
CAFE = build_node(ALTAVILLA, 1, amenity="cafe", name="Caffè Aurora")
ADDRESS = build_address(ALTAVILLA, 2, "Via Aurora", "1")


def list_names(client, query):
    response = client.get("/search", query_string={"q": query, "proximity": "46,11"})
    return [suggestion["name"] for suggestion in response.json["suggestions"]]


def test_import_removes_what_left_the_region(client, tmp_path):
    import_nodes(tmp_path, [TOWN, CAFE, ADDRESS])

    import_nodes(tmp_path, [TOWN])

    assert list_names(client, "aurora") == []


def test_renamed_place_is_listed_under_its_new_name_only(client, tmp_path):
    import_nodes(tmp_path, [TOWN, CAFE])

    import_nodes(tmp_path, [TOWN, build_node(ALTAVILLA, 1, amenity="cafe", name="Caffè Nuovo")])

    assert list_names(client, "caffe") == ["Caffè Nuovo"]


def test_import_keeps_the_entries_of_other_regions(client, tmp_path):
    import_nodes(tmp_path, [TOWN, CAFE, ADDRESS], "north")

    import_nodes(tmp_path, [TOWN], "south")

    assert sorted(list_names(client, "aurora")) == ["Caffè Aurora", "Via Aurora"]


def test_overlapping_regions_give_no_duplicates(client, tmp_path):
    import_nodes(tmp_path, [TOWN, CAFE, ADDRESS], "north")

    import_nodes(tmp_path, [TOWN, CAFE, ADDRESS], "south")

    assert sorted(list_names(client, "aurora")) == ["Caffè Aurora", "Via Aurora"]


def test_reindex_command_rebuilds_the_index_from_the_catalog(app, client, tmp_path):
    import_nodes(tmp_path, [TOWN, CAFE, ADDRESS])
    db.session.execute(delete(SearchEntry))
    db.session.commit()

    app.test_cli_runner().invoke(args=["search", "reindex"], catch_exceptions=False)

    assert sorted(list_names(client, "aurora")) == ["Caffè Aurora", "Via Aurora"]


def test_exact_name_is_not_crowded_out_by_nearer_longer_names(client, tmp_path):
    nearer = [
        build_node(ALTAVILLA, index, shop="gift", name=f"Luna Piena {index}")
        for index in range(1, 31)
    ]
    exact = build_node(ALTAVILLA, 32, shop="gift", name="Luna")

    import_nodes(tmp_path, [TOWN, *nearer, exact])

    assert "Luna" in list_names(client, "luna")


def test_name_without_its_town_is_not_crowded_out(client, tmp_path):
    nearer = [
        build_node(ALTAVILLA, 1, shop="gift", name=f"Ricordi Duomo {index}") for index in range(30)
    ]
    cathedral = build_node(ALTAVILLA, 3, amenity="place_of_worship", name="Duomo di Altavilla")

    import_nodes(tmp_path, [TOWN, *nearer, cathedral])

    assert list_names(client, "duomo")[0] == "Duomo di Altavilla"


def test_nearest_of_many_matches_come_first(client, tmp_path):
    offsets = [3**exponent for exponent in range(9)] + list(range(7000, 7030))
    pharmacies = [
        build_node(ALTAVILLA, offset, amenity="pharmacy", name=f"F{offset}")
        for offset in reversed(offsets)
    ]

    import_nodes(tmp_path, pharmacies)

    assert list_names(client, "farmacia") == [f"F{offset}" for offset in offsets[:8]]
