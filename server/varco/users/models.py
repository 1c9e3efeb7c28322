from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from varco.clock import get_current_time
from varco.extensions import Base


class Role(StrEnum):
    MEMBER = auto()
    MODERATOR = auto()


class Locale(StrEnum):
    EN = auto()
    IT = auto()


class User(Base):
    __tablename__ = "user_profile"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # The token's subject. Unlike `id`, it appears in no public response.
    auth_id: Mapped[str] = mapped_column(unique=True, default=lambda: str(uuid4()))
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    role: Mapped[Role] = mapped_column(default=Role.MEMBER)
    locale: Mapped[Locale] = mapped_column(default=Locale.EN)
    preferred_nav_app: Mapped[str | None]
    terms_accepted_at: Mapped[datetime | None]
    suspended_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
