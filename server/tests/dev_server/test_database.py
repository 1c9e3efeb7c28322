import pytest

from dev.server.database import prepare_database
from varco.settings import parse_database_url


@pytest.fixture
def unreachable_message(tmp_path):
    url = parse_database_url(f"postgresql://varco:hunter2@/varco?host={tmp_path}")
    with pytest.raises(SystemExit) as exit_info:
        prepare_database(url, should_recreate=False)
    return str(exit_info.value)


def test_unreachable_database_exits_with_one_line_that_names_the_setting(unreachable_message):
    [line] = unreachable_message.splitlines()

    assert "DATABASE_URL" in line


def test_unreachable_database_message_hides_the_password(unreachable_message):
    assert "hunter2" not in unreachable_message
