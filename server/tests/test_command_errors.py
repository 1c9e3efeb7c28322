import pytest

from dev.server.settings import get_database_url
from tests.apps import open_app
from tests.database import create_test_database

# The import checks the database before it parses its file, so any file serves.
COMMANDS = [
    ("catalog", "import", __file__),
    ("search", "reindex"),
    ("users", "suspend", "giulia@example.org"),
]


@pytest.fixture(scope="module")
def unmigrated_database_url():
    with create_test_database("unmigrated") as database_url:
        yield database_url


@pytest.fixture
def run_command(tmp_path):
    def invoke(database_url, arguments):
        with open_app(database_url, tmp_path) as app, app.app_context():
            return app.test_cli_runner().invoke(args=arguments)

    return invoke


@pytest.mark.parametrize("arguments", COMMANDS, ids=lambda arguments: arguments[0])
def test_unmigrated_database_is_one_line(run_command, unmigrated_database_url, arguments):
    [line] = run_command(unmigrated_database_url, arguments).output.splitlines()

    assert "flask db upgrade" in line


@pytest.mark.parametrize(
    "arguments", [*COMMANDS, ("db", "upgrade")], ids=lambda arguments: arguments[0]
)
def test_missing_database_is_one_line(run_command, arguments):
    [line] = run_command(get_database_url("_missing"), arguments).output.splitlines()

    assert "DATABASE_URL" in line
