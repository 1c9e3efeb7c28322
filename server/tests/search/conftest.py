import pytest

from tests.database import delete_all_rows
from tests.search.regions import ALTAVILLA, NODES, import_nodes


@pytest.fixture(scope="module")
def search(session_app, tmp_path_factory):
    """A function that returns the suggestions for a query on the catalog of `NODES`."""

    def fetch_suggestions(query, proximity=ALTAVILLA):
        parameters = {"q": query, "proximity": proximity and ",".join(map(str, proximity))}
        response = session_app.test_client().get("/search", query_string=parameters)
        assert response.status_code == 200
        return response.json["suggestions"]

    with session_app.app_context():
        import_nodes(tmp_path_factory.mktemp("search"), NODES)
    yield fetch_suggestions
    with session_app.app_context():
        delete_all_rows()
