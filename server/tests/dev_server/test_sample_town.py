from uuid import uuid4

import pytest
from sqlalchemy import select

from dev.server.sample_town.generator import write_sample_town
from dev.server.sample_town.reviews import REVIEW_DATA, plan_reviews
from varco.catalog.categories import Category
from varco.catalog.models import CatalogPlace
from varco.catalog.service import import_catalog
from varco.extensions import db


@pytest.fixture(scope="module")
def sample_town_path(tmp_path_factory):
    path = tmp_path_factory.mktemp("sample_town") / "valserena.osm.pbf"
    write_sample_town(path)
    return path


def test_generator_writes_the_same_file_each_time(sample_town_path, tmp_path):
    write_sample_town(tmp_path / "again.osm.pbf")

    assert (tmp_path / "again.osm.pbf").read_bytes() == sample_town_path.read_bytes()


def test_sample_town_has_places_in_every_category(app, sample_town_path):
    import_catalog(sample_town_path)

    assert set(db.session.scalars(select(CatalogPlace.category))) == set(Category)


def test_sample_town_has_via_roma_10_in_two_towns(client, sample_town_path):
    import_catalog(sample_town_path)

    suggestions = client.get("/search", query_string={"q": "via roma 10"}).json["suggestions"]

    towns = {item["secondaryText"] for item in suggestions if item["name"] == "Via Roma 10"}
    assert towns == {"Valserena", "Borgo Alto"}


def test_planned_reviews_have_one_review_per_member_and_place():
    landmark_names = [landmark["name"] for landmark in REVIEW_DATA["landmarks"]]
    names = landmark_names + [f"Place {index}" for index in range(200)]

    reviews = plan_reviews({name: uuid4() for name in names})

    assert len({(review.author, review.body["placeId"]) for review in reviews}) == len(reviews)
