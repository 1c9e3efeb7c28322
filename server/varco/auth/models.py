from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from varco.extensions import Base
from varco.users.models import Locale, User


class SignInCode(Base):
    """The one pending code of an e-mail address."""

    __tablename__ = "sign_in_code"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_digest: Mapped[str]
    locale: Mapped[Locale]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class AuthSession(Base):
    """A signed-in device. Its token names this row, so deleting the row revokes the token."""

    __tablename__ = "auth_session"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
