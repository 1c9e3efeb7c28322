import bz2
import gzip
import time

import osmium
import pytest

from tests.catalog.extract_builder import CAFE, list_values
from varco.catalog.models import CatalogPlace, CatalogRegion

FILE_SUFFIXES = (".osm", ".osm.gz", ".osm.bz2", ".osm.pbf")
OVERPASS_TIMEOUT = b"""<osm version="0.6">
<node id="2" lat="45" lon="11"><tag k="amenity" v="toilets"/></node>
<remark> runtime error: Query timed out </remark>
</osm>"""


@pytest.fixture
def run_import(app):
    def invoke(*arguments):
        return app.test_cli_runner().invoke(args=["catalog", "import", *map(str, arguments)])

    return invoke


@pytest.fixture
def imported_cafe(extract):
    extract.add_node(CAFE)
    extract.run_import()


def write_in_format(extract, suffix):
    source_path = extract.write("source.osm")
    path = source_path.with_name(f"town{suffix}")
    with osmium.SimpleWriter(path, overwrite=True) as writer:
        osmium.apply(source_path, writer)
    return path


def assert_refused(result, expected_text):
    assert result.exit_code == 1
    [line] = result.output.splitlines()
    assert expected_text in line
    assert list_values(CatalogPlace.name) == ["Caffè Aurora"]


def test_prints_counts(extract, run_import):
    extract.add_town("Borgoalto")
    extract.add_node(CAFE)
    extract.add_address("1;2")

    result = run_import(extract.write())

    assert result.stdout.splitlines() == [
        "Imported region town",
        "Places: 1 (1 added, 0 updated, 0 deleted, 0 unlisted and kept for their reviews)",
        "Towns: 1, streets: 1, house numbers: 2, other named objects: 0",
    ]


def test_connection_lost_during_a_copy_is_one_line(extract, run_import, monkeypatch):
    extract.add_node(CAFE)
    monkeypatch.setattr(
        "varco.catalog.place_staging.CREATE_PARSED_PLACES_SQL",
        "SET idle_in_transaction_session_timeout = 1",
    )
    monkeypatch.setattr("varco.catalog.place_staging.derive_place_id", lambda _: time.sleep(0.5))

    result = run_import(extract.write())

    assert "The database at DATABASE_URL failed" in result.stderr.splitlines()[-1]


def test_prints_progress_to_standard_error(extract, run_import):
    extract.add_node(CAFE)

    assert "Preparing places" in run_import(extract.write()).stderr


@pytest.mark.parametrize("suffix", FILE_SUFFIXES)
def test_imports_each_format_as_region_of_its_base_name(extract, run_import, suffix):
    extract.add_square(CAFE)

    run_import(write_in_format(extract, suffix))

    assert list_values(CatalogRegion.name) == ["town"]
    assert list_values(CatalogPlace.name) == ["Caffè Aurora"]


@pytest.mark.parametrize("file_name", ["città, 2024 (1).osm", "TOWN.OSM", "http:town.osm"])
def test_imports_file_with_unusual_name(extract, run_import, monkeypatch, file_name):
    extract.add_node(CAFE)
    monkeypatch.chdir(extract.write(file_name).parent)

    assert run_import(file_name).exit_code == 0


def test_region_option_names_the_region(extract, run_import):
    extract.add_node(CAFE)

    run_import(extract.write(), "--region", " Valle d'Aosta ")

    assert list_values(CatalogRegion.name) == ["Valle d'Aosta"]


def test_prints_count_of_ways_without_nodes(extract, run_import):
    extract.add_node(CAFE)
    extract.add_way(CAFE, ["n998", "n999"])

    assert "lacks their nodes: 1" in run_import(extract.write()).stderr


@pytest.mark.usefixtures("imported_cafe")
class TestRefusal:
    def test_blank_region(self, extract, run_import):
        assert_refused(run_import(extract.write(), "--region", " "), "must not be blank")

    def test_missing_file(self, run_import, tmp_path):
        assert_refused(run_import(tmp_path / "missing.osm"), "missing.osm does not exist")

    def test_directory(self, run_import, tmp_path):
        assert_refused(run_import(tmp_path), "is not a regular file")

    @pytest.mark.parametrize(
        ("file_name", "content", "expected_text"),
        [
            ("town.osm.pbf", b"", "is empty"),
            ("town.osm.pbf", b"<html>404 Not Found</html>", "not a complete OpenStreetMap"),
            ("town.osm", b"<html>404 Not Found</html>", "not a complete OpenStreetMap"),
            ("town.osm", b"\x89PNG\r\n\x1a\n", "not a complete OpenStreetMap"),
            ("town.osm.gz", gzip.compress(b"name,lat", mtime=0), "not a complete OpenStreetMap"),
            ("town.osm.bz2", bz2.compress(b"name,lat"), "not a complete OpenStreetMap"),
            ("town.csv", b"name,lat,lng", "not a complete OpenStreetMap"),
            ("town.osm", b'<osm version="0.6"><node id="x"/></osm>', "not a complete"),
            ("town.osm", b'<osm version="0.6"><node id="1" lat="x"/></osm>', "not a complete"),
            ("town.osm", b'<osm version="0.6"/>', "contains no places"),
            ("town.osm", b'<osmChange version="0.6"/>', "change or history file"),
            ("town.osm", OVERPASS_TIMEOUT, "Overpass result: runtime error: Query timed out"),
        ],
    )
    def test_bad_content(self, run_import, tmp_path, file_name, content, expected_text):
        path = tmp_path / file_name
        path.write_bytes(content)

        assert_refused(run_import(path), expected_text)

    @pytest.mark.parametrize("suffix", FILE_SUFFIXES)
    @pytest.mark.parametrize("fraction", [0.1, 0.5, 0.97])
    def test_truncated_file(self, extract, run_import, suffix, fraction):
        extract.add_square(CAFE | {"name": "Caffè Luna"})
        path = write_in_format(extract, suffix)
        content = path.read_bytes()
        path.write_bytes(content[: int(len(content) * fraction)])

        assert_refused(run_import(path), "not a complete OpenStreetMap extract")

    def test_way_with_negative_node_ids(self, run_import, tmp_path):
        path = tmp_path / "town.osm"
        path.write_text(
            '<osm version="0.6"><node id="-1" lat="45" lon="11"/><way id="-2"><nd ref="-1"/>'
            '<tag k="name" v="Via Roma"/><tag k="highway" v="residential"/></way></osm>'
        )

        assert_refused(run_import(path), "osmium renumber")
