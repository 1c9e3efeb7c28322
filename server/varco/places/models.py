from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, attribute_keyed_dict, mapped_column, relationship

from varco.catalog.models import CatalogPlace
from varco.extensions import Base
from varco.places.features import (
    Answer,
    AnswerSource,
    ChipStatus,
    DoorWidthRange,
    EntranceSteps,
    Feature,
    RampType,
)
from varco.places.resolution import derive_chip_status


class DetailColumns:
    """The optional details, as a review gives them and as a place resolves them."""

    entrance_steps: Mapped[EntranceSteps | None]
    has_handrail: Mapped[bool | None]
    ramp_type: Mapped[RampType | None]
    door_width_range: Mapped[DoorWidthRange | None]


class FeatureSummary(Base):
    __tablename__ = "feature_summary"

    place_id: Mapped[UUID] = mapped_column(
        ForeignKey("place.id", ondelete="CASCADE"), primary_key=True
    )
    feature: Mapped[Feature] = mapped_column(primary_key=True)
    yes_count: Mapped[int]
    no_count: Mapped[int]
    # The "no" answers of reported reviews count toward `resolved_answer`, but not toward the chip.
    reported_no_count: Mapped[int]
    resolved_answer: Mapped[Answer]
    answer_source: Mapped[AnswerSource | None]
    answer_date: Mapped[date | None]
    last_visit_date: Mapped[date | None]

    @property
    def chip_status(self) -> ChipStatus:
        return derive_chip_status(self.yes_count, self.no_count)


class Place(DetailColumns, Base):
    """The review aggregates of a catalog place. The row is created with the first review."""

    __tablename__ = "place"

    id: Mapped[UUID] = mapped_column(ForeignKey(CatalogPlace.id), primary_key=True)
    review_count: Mapped[int]
    score_sum: Mapped[int]
    avg_score: Mapped[float]
    has_badge: Mapped[bool]
    badge_since: Mapped[datetime | None]
    updated_at: Mapped[datetime | None]
    # The last UTC day on which a post notified the reviewers from earlier days.
    last_notified_date: Mapped[date | None]

    catalog_place: Mapped[CatalogPlace] = relationship()
    feature_summaries: Mapped[dict[Feature, FeatureSummary]] = relationship(
        collection_class=attribute_keyed_dict("feature"), cascade="all, delete-orphan"
    )

    @property
    def name(self) -> str | None:
        return self.catalog_place.name
