from dataclasses import dataclass
from datetime import date

from varco.places.features import Answer, DoorWidthRange, EntranceSteps, RampType


@dataclass(frozen=True, kw_only=True)
class ReviewContent:
    """The fields of a review that its author writes."""

    score: int
    visit_date: date
    step_free: Answer = Answer.UNKNOWN
    ramp: Answer = Answer.UNKNOWN
    toilet: Answer = Answer.UNKNOWN
    lift: Answer = Answer.UNKNOWN
    parking: Answer = Answer.UNKNOWN
    wide_doors: Answer = Answer.UNKNOWN
    entrance_steps: EntranceSteps | None = None
    has_handrail: bool | None = None
    ramp_type: RampType | None = None
    door_width_range: DoorWidthRange | None = None
    text: str = ""
