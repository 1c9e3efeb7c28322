"""The average score and the badge rule."""

BADGE_MIN_REVIEW_COUNT = 5
BADGE_GAIN_MIN_SCORE = 4.5
BADGE_KEEP_MIN_SCORE = 4.3


def compute_average_score(score_sum: int, review_count: int) -> float:
    """Round half up to one decimal, in integers: `round` would turn 4.25 into 4.2."""
    if review_count == 0:
        return 0.0
    return (20 * score_sum + review_count) // (2 * review_count) / 10


def is_badge_earned(review_count: int, avg_score: float, *, has_badge: bool) -> bool:
    if has_badge:
        return avg_score >= BADGE_KEEP_MIN_SCORE
    return review_count >= BADGE_MIN_REVIEW_COUNT and avg_score >= BADGE_GAIN_MIN_SCORE
