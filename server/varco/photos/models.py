from datetime import datetime
from enum import StrEnum, auto
from typing import TYPE_CHECKING
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from varco.clock import get_current_time
from varco.extensions import Base

if TYPE_CHECKING:
    from varco.reviews.models import Review


class PhotoLabel(StrEnum):
    ENTRANCE = auto()
    TOILET = auto()
    INSIDE = auto()


class Photo(Base):
    """The row exists from before its objects are stored until after they are deleted.

    No failure can therefore leave an object in the store that the clean-up task cannot find.
    """

    __tablename__ = "photo"
    __table_args__ = (
        Index("ix_photo_unfinished", "created_at", postgresql_where=text("NOT is_stored")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # NULL once the photo or its review is deleted.
    review_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("review.id", ondelete="SET NULL"), index=True
    )
    label: Mapped[PhotoLabel]
    is_stored: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    review: Mapped["Review | None"] = relationship(viewonly=True)
