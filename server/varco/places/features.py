"""The accessibility features that a review answers, and their optional details."""

from dataclasses import dataclass
from enum import StrEnum


class Feature(StrEnum):
    STEP_FREE = "stepFree"
    RAMP = "ramp"
    TOILET = "toilet"
    LIFT = "lift"
    PARKING = "parking"
    WIDE_DOORS = "wideDoors"

    @property
    def column_name(self) -> str:
        return self.name.lower()


class Answer(StrEnum):
    YES = "yes"
    NO = "no"
    UNKNOWN = "unknown"


class ChipStatus(StrEnum):
    YES = "yes"
    NO = "no"
    UNVERIFIED = "unverified"


class AnswerSource(StrEnum):
    RECENT_REVIEWS = "recentReviews"
    REVIEWS = "reviews"
    SINGLE_REVIEW = "singleReview"
    OPEN_STREET_MAP = "openStreetMap"


class EntranceSteps(StrEnum):
    SINGLE_LOW_STEP = "singleLowStep"
    SINGLE_HIGH_STEP = "singleHighStep"
    MULTIPLE_STEPS = "multipleSteps"


class RampType(StrEnum):
    FIXED = "fixed"
    PORTABLE = "portable"


class DoorWidthRange(StrEnum):
    CM_BELOW_70 = "cmBelow70"
    CM_70_TO_79 = "cm70To79"
    CM_80_TO_89 = "cm80To89"
    CM_90_PLUS = "cm90Plus"


DetailValue = EntranceSteps | RampType | DoorWidthRange | bool


@dataclass(frozen=True)
class Detail:
    column_name: str
    feature: Feature
    # Each value, most restrictive first, with the answer to `feature` that it implies.
    answers_by_value: dict[DetailValue, Answer]


DETAILS = (
    Detail(
        "entrance_steps",
        Feature.STEP_FREE,
        {
            EntranceSteps.MULTIPLE_STEPS: Answer.NO,
            EntranceSteps.SINGLE_HIGH_STEP: Answer.NO,
            EntranceSteps.SINGLE_LOW_STEP: Answer.NO,
        },
    ),
    Detail("has_handrail", Feature.STEP_FREE, {False: Answer.NO, True: Answer.NO}),
    Detail("ramp_type", Feature.RAMP, {RampType.PORTABLE: Answer.YES, RampType.FIXED: Answer.YES}),
    Detail(
        "door_width_range",
        Feature.WIDE_DOORS,
        {
            DoorWidthRange.CM_BELOW_70: Answer.NO,
            DoorWidthRange.CM_70_TO_79: Answer.NO,
            DoorWidthRange.CM_80_TO_89: Answer.YES,
            DoorWidthRange.CM_90_PLUS: Answer.YES,
        },
    ),
)
