"""Random sequences of writes, after each of which the stored aggregates equal a recount."""

from contextlib import suppress
from datetime import date
from decimal import ROUND_HALF_UP, Decimal

from hypothesis import HealthCheck, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import select
from sqlalchemy.orm import lazyload

from tests.catalog_factories import create_catalog_place
from tests.database import delete_all_rows
from tests.factories import create_member, create_moderator
from varco.errors import ConflictError
from varco.extensions import db
from varco.moderation import service as moderation_service
from varco.moderation.models import Report
from varco.places.evidence import resolve_place
from varco.places.features import DETAILS, Answer, Feature
from varco.places.map_index import build_index_values
from varco.places.service import find_place, get_place_card
from varco.reviews import service as review_service
from varco.reviews.content import ReviewContent
from varco.reviews.models import Review
from varco.users.deletion import delete_account


@st.composite
def draw_content(draw):
    answers = {feature.column_name: draw(st.sampled_from(Answer)) for feature in Feature}
    details = {}
    for detail in DETAILS:
        answer = answers[detail.feature.column_name]
        values = [value for value, implied in detail.answers_by_value.items() if implied is answer]
        details[detail.column_name] = draw(st.sampled_from([*values, None]))
    return ReviewContent(
        # Mostly high scores, so that runs cross the badge thresholds in both directions.
        score=draw(st.sampled_from([5, 5, 5, 4, 4, 3, 2, 1])),
        visit_date=draw(st.dates(date(2025, 1, 1), date(2025, 1, 4))),
        **answers,
        **details,
    )


def compute_expected_average(scores):
    average = Decimal(sum(scores)) / max(len(scores), 1)
    return float(average.quantize(Decimal("0.1"), ROUND_HALF_UP))


class ReviewMachine(RuleBasedStateMachine):
    def __init__(self):
        super().__init__()
        delete_all_rows()
        self.catalog_place = create_catalog_place(osm_wheelchair="limited")
        self.moderator = create_moderator()
        self.is_badge_expected = False

    def fetch_reviews(self, status=None):
        statement = select(Review).options(lazyload("*")).order_by(Review.created_at)
        reviews = db.session.scalars(statement)
        return [review for review in reviews if status in (None, review.status)]

    def fetch_open_reports(self):
        statement = select(Report).where(~Report.resolved).order_by(Report.created_at)
        return db.session.scalars(statement).all()

    def draw_review(self, data):
        reviews = self.fetch_reviews()
        return reviews[data.draw(st.integers(0, len(reviews) - 1))]

    def update_expected_badge(self):
        scores = [review.score for review in self.fetch_reviews("visible")]
        average = compute_expected_average(scores)
        if len(scores) >= 5 and average >= 4.5:
            self.is_badge_expected = True
        elif average < 4.3:
            self.is_badge_expected = False

    @initialize(contents=st.lists(draw_content(), min_size=4, max_size=4))
    def create_initial_reviews(self, contents):
        for content in contents:
            self.create_review(content)

    @rule(content=draw_content())
    def create_review(self, content):
        review_service.create_review(create_member(), self.catalog_place.id, content)
        self.update_expected_badge()

    @precondition(fetch_reviews)
    @rule(data=st.data(), content=draw_content())
    def edit_review(self, data, content):
        review = self.draw_review(data)
        with suppress(ConflictError):
            review_service.update_review(review.author, review.id, content)
            self.update_expected_badge()

    @precondition(fetch_reviews)
    @rule(data=st.data())
    def delete_review(self, data):
        review = self.draw_review(data)
        with suppress(ConflictError):
            review_service.delete_review(review.author, review.id)
            self.update_expected_badge()

    @precondition(fetch_reviews)
    @rule(data=st.data())
    def delete_author(self, data):
        delete_account(self.draw_review(data).author)
        self.update_expected_badge()

    @precondition(fetch_reviews)
    @rule(data=st.data())
    def report_review(self, data):
        with suppress(ConflictError):
            moderation_service.report_review(create_member(), self.draw_review(data).id)

    @precondition(fetch_open_reports)
    @rule(is_removal=st.booleans())
    def apply_ruling(self, is_removal):
        ruling = (
            moderation_service.remove_review if is_removal else moderation_service.restore_review
        )
        ruling(self.moderator, self.fetch_open_reports()[0].id)
        self.update_expected_badge()

    @invariant()
    def check_counts_equal_a_recount(self):
        db.session.rollback()
        place = find_place(self.catalog_place.id)
        visible_reviews = self.fetch_reviews("visible")
        reported_reviews = self.fetch_reviews("reported")
        scores = [review.score for review in visible_reviews]
        assert place.review_count == len(scores)
        assert place.avg_score == compute_expected_average(scores)
        assert place.has_badge == self.is_badge_expected
        for feature, summary in place.feature_summaries.items():
            answers = [review.get_answer(feature) for review in visible_reviews]
            reported_answers = [review.get_answer(feature) for review in reported_reviews]
            assert summary.yes_count == answers.count("yes")
            assert summary.no_count == answers.count("no")
            assert summary.reported_no_count == reported_answers.count("no")

    @invariant()
    def check_answers_equal_those_resolved_from_all_reviews(self):
        place = find_place(self.catalog_place.id)
        resolve_place(place, self.fetch_reviews())
        assert not any(map(db.session.is_modified, [place, *place.feature_summaries.values()]))

    @invariant()
    def check_map_index_equals_the_card(self):
        expected_values = build_index_values(get_place_card(self.catalog_place.id))._asdict()
        db.session.expire(self.catalog_place)
        values = {name: getattr(self.catalog_place, name) for name in expected_values}
        assert values == expected_values


def test_stored_aggregates_always_equal_a_recount(app):
    run_state_machine_as_test(
        seed(1)(ReviewMachine),
        settings=settings(
            max_examples=6,
            stateful_step_count=25,
            deadline=None,
            database=None,
            suppress_health_check=list(HealthCheck),
        ),
    )
