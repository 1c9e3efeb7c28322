import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from flask_migrate import downgrade, upgrade
from sqlalchemy import inspect

from varco.extensions import Base, db

pytestmark = pytest.mark.usefixtures("app")


@pytest.mark.filterwarnings("ignore:Did not recognize type .point.")
def test_migrations_match_the_models():
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, Base.metadata) == []


def test_downgrade_drops_every_table_and_can_be_upgraded_again():
    downgrade(revision="base")
    table_names = inspect(db.engine).get_table_names()
    upgrade()

    assert table_names == ["alembic_version"]
