import pytest

from varco.places.scores import compute_average_score, is_badge_earned


@pytest.mark.parametrize(
    ("score_sum", "review_count", "expected_average"),
    [(0, 0, 0), (4, 1, 4.0), (17, 4, 4.3), (89, 20, 4.5), (13, 3, 4.3), (14, 3, 4.7)],
)
def test_average_is_rounded_half_up(score_sum, review_count, expected_average):
    assert compute_average_score(score_sum, review_count) == expected_average


@pytest.mark.parametrize(
    ("review_count", "avg_score", "is_expected"), [(5, 4.5, True), (4, 5.0, False), (5, 4.4, False)]
)
def test_gaining_the_badge_needs_5_reviews_and_4_5(review_count, avg_score, is_expected):
    assert is_badge_earned(review_count, avg_score, has_badge=False) is is_expected


@pytest.mark.parametrize(
    ("review_count", "avg_score", "is_expected"), [(1, 4.3, True), (9, 4.2, False), (0, 0, False)]
)
def test_keeping_the_badge_needs_4_3(review_count, avg_score, is_expected):
    assert is_badge_earned(review_count, avg_score, has_badge=True) is is_expected
