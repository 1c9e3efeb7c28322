from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from varco.clock import get_current_time
from varco.extensions import Base
from varco.photos.models import Photo
from varco.places.features import DETAILS, Answer, Feature
from varco.places.models import DetailColumns, Place
from varco.users.models import User


class ReviewStatus(StrEnum):
    VISIBLE = auto()
    REPORTED = auto()
    REMOVED = auto()


class Review(DetailColumns, Base):
    __tablename__ = "review"
    __table_args__ = (
        UniqueConstraint("user_id", "place_id"),
        Index(None, "place_id", "created_at", "id"),
        # These find a place's latest answers and details without reading its other reviews.
        *(
            Index(
                f"ix_review_latest_{feature.column_name}",
                *("place_id", "visit_date", "created_at"),
                postgresql_where=text(f"{feature.column_name} <> 'unknown'"),
            )
            for feature in Feature
        ),
        *(
            Index(
                f"ix_review_latest_{detail.column_name}",
                *("place_id", detail.feature.column_name, "visit_date", "created_at"),
                postgresql_where=text(f"{detail.column_name} IS NOT NULL"),
            )
            for detail in DETAILS
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    place_id: Mapped[UUID] = mapped_column(ForeignKey(Place.id))
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    score: Mapped[int]
    step_free: Mapped[Answer]
    ramp: Mapped[Answer]
    toilet: Mapped[Answer]
    lift: Mapped[Answer]
    parking: Mapped[Answer]
    wide_doors: Mapped[Answer]
    text: Mapped[str]
    visit_date: Mapped[date]
    status: Mapped[ReviewStatus] = mapped_column(default=ReviewStatus.VISIBLE)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)

    place: Mapped[Place] = relationship()
    author: Mapped[User] = relationship(lazy="selectin")
    photos: Mapped[list[Photo]] = relationship(
        primaryjoin="and_(Review.id == Photo.review_id, Photo.is_stored)",
        order_by=Photo.created_at,
        lazy="selectin",
        viewonly=True,
    )

    def get_answer(self, feature: Feature) -> Answer:
        answer: Answer = getattr(self, feature.column_name)
        return answer
