from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from varco.clock import get_current_time
from varco.extensions import Base
from varco.reviews.models import Review
from varco.users.models import User


class Report(Base):
    __tablename__ = "report"
    __table_args__ = (
        UniqueConstraint("review_id", "reporter_id"),
        Index("ix_report_open", "created_at", "id", postgresql_where=text("NOT resolved")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    review_id: Mapped[UUID] = mapped_column(ForeignKey(Review.id, ondelete="CASCADE"))
    # NULL once the reporter has deleted their account; the report stays open.
    reporter_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    reason: Mapped[str]
    resolved: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    review: Mapped[Review] = relationship()
