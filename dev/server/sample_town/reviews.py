"""Plans the sample reviews: who says what about which place, and when."""

from dataclasses import dataclass
from itertools import chain, repeat
from random import Random
from typing import Any
from uuid import UUID

from dev.server.members import TEST_MEMBER, MemberProfile

from .vocabulary import load_toml

REVIEW_DATA = load_toml("reviews.toml")
PREMISES = REVIEW_DATA["premises"]
SEED = 11
RANDOM_PLACE_COUNT = 70
RANDOM_REVIEW_COUNTS = [1, 1, 1, 2, 2, 2, 3, 5]
SKIPPED_ANSWER_PROBABILITY = 0.25
# Answers that no detail depends on, so that a reviewer may leave them out.
OPTIONAL_ANSWERS = ("toilet", "parking")


@dataclass(frozen=True)
class PlannedReview:
    author: MemberProfile
    age_days: int
    body: dict[str, Any]
    """The body of POST /reviews, without `visitDate`."""


def build_profile(display_name: str) -> MemberProfile:
    return MemberProfile(f"{display_name.split()[0].lower()}@example.com", display_name)


SAMPLE_MEMBERS = [build_profile(name) for name in REVIEW_DATA["members"]]


def build_bodies(premises_name: str, scores: list[int], random: Random) -> list[dict[str, Any]]:
    """Return one body per score. The texts are used once each; later reviews have none."""
    premises = PREMISES[premises_name]
    texts = premises["texts"]
    if premises["weight"]:
        texts = random.sample(texts, len(texts))
    bodies = []
    for score, text in zip(scores, chain(texts, repeat("")), strict=False):
        answers = {
            key: value
            for key, value in premises["answers"].items()
            if key not in OPTIONAL_ANSWERS or random.random() > SKIPPED_ANSWER_PROBABILITY
        }
        bodies.append({"score": score, "text": text, **answers})
    return bodies


def assign_authors(
    place_id: UUID, bodies: list[dict[str, Any]], first_authors: list[MemberProfile], random: Random
) -> list[PlannedReview]:
    """Give each of `bodies`, which are newest first, a different author and an earlier date."""
    authors = first_authors + random.sample(SAMPLE_MEMBERS, len(bodies))
    reviews = []
    age_days = random.randint(2, 12)
    for author, body in zip(authors, bodies, strict=False):
        reviews.append(PlannedReview(author, age_days, {"placeId": str(place_id), **body}))
        age_days += random.randint(4, 30)
    return reviews


def plan_reviews(place_id_by_name: dict[str, UUID]) -> list[PlannedReview]:
    """Return the reviews of the landmarks and of some other places, oldest first."""
    random = Random(SEED)
    reviews: list[PlannedReview] = []
    for landmark in REVIEW_DATA["landmarks"]:
        bodies = [
            body
            for run in landmark["runs"]
            for body in build_bodies(run["premises"], run["scores"], random)
        ]
        first_authors = [] if landmark.get("is_new_to_test_member") else [TEST_MEMBER]
        reviews += assign_authors(place_id_by_name[landmark["name"]], bodies, first_authors, random)

    landmark_names = {landmark["name"] for landmark in REVIEW_DATA["landmarks"]}
    other_names = [name for name in place_id_by_name if name not in landmark_names]
    weights = [premises["weight"] for premises in PREMISES.values()]
    # `place_id_by_name` is nearest first, so the outskirts stay unreviewed.
    candidates = other_names[: RANDOM_PLACE_COUNT * 2]
    for name in random.sample(candidates, RANDOM_PLACE_COUNT):
        premises_name = random.choices(list(PREMISES), weights)[0]
        review_count = random.choice(RANDOM_REVIEW_COUNTS)
        scores = random.choices(PREMISES[premises_name]["scores"], k=review_count)
        bodies = build_bodies(premises_name, scores, random)
        reviews += assign_authors(place_id_by_name[name], bodies, [], random)
    return sorted(reviews, key=lambda review: -review.age_days)
