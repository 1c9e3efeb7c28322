import csv

from benchmarks.search_queries import MATCH_RADIUS_M, generate_queries
from varco.catalog.geometry import compute_distance_m
from varco.coordinates import Coordinates
from varco.extensions import db

SEED = 31
QUERY_COUNT = 1000
MIN_RIGHT_COUNT = 950


def fetch_first_result(client, query, proximity):
    """Return the type and coordinates of the first suggestion, or two Nones."""
    response = client.get("/search", query_string={"q": query, "proximity": proximity})
    for suggestion in response.json["suggestions"]:
        return suggestion["type"], Coordinates(suggestion["lat"], suggestion["lng"])
    return None, None


def is_case_right(client, case):
    result_type, location = fetch_first_result(client, case["query"], case["proximity"])
    expected = Coordinates(float(case["expected_lat"]), float(case["expected_lng"]))
    return (
        result_type == case["expected_type"]
        and compute_distance_m(location, expected) <= MATCH_RADIUS_M
    )


def is_query_right(client, query):
    result_type, location = fetch_first_result(client, query.text, "{},{}".format(*query.proximity))
    return result_type == query.target.type and query.is_expected_location(location)


def test_first_suggestion_is_right_for_every_listed_case(extract_client, extract_directory):
    with (extract_directory / "search-cases.tsv").open(encoding="utf-8", newline="") as file:
        cases = list(csv.DictReader(file, delimiter="\t", quoting=csv.QUOTE_NONE))

    failed_queries = [case["query"] for case in cases if not is_case_right(extract_client, case)]

    assert cases
    assert failed_queries == []


def test_first_suggestion_is_right_for_95_percent_of_generated_queries(extract_app, extract_client):
    with extract_app.app_context():
        queries = generate_queries(db.session.connection(), SEED, QUERY_COUNT)

    failed_queries = [query.text for query in queries if not is_query_right(extract_client, query)]

    assert len(queries) - len(failed_queries) >= MIN_RIGHT_COUNT, failed_queries
