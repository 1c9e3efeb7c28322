import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from flask_migrate import downgrade, upgrade
from sqlalchemy import func, inspect, select

from tests.catalog_factories import create_catalog_place
from tests.factories import create_reviews
from varco.extensions import Base, db
from varco.notifications.models import Notification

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


def test_upgrade_does_not_repeat_the_place_updates_of_the_day():
    place = create_catalog_place()
    first_review, _ = create_reviews(place, [4, 4])
    db.session.commit()
    downgrade(revision="0006")
    upgrade()
    db.session.expire_all()

    create_reviews(place, [4])

    is_first_reviewer = Notification.user_id == first_review.user_id
    assert db.session.scalar(select(func.count()).where(is_first_reviewer)) == 1
