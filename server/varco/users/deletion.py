from sqlalchemy import delete

from varco.auth.models import SignInCode
from varco.extensions import db
from varco.notifications.models import Notification
from varco.reviews.service import delete_all_reviews
from varco.transactions import commit_transaction
from varco.users.models import User
from varco.users.service import lock_user


def delete_account(user: User) -> None:
    """Delete the member and recompute the places they reviewed, in one transaction.

    Foreign keys delete the sessions, device tokens and preferences, and leave the member's reports
    without a reporter.
    """
    # Sign-in locks the code before the member, so this does too.
    db.session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    lock_user(user)
    delete_all_reviews(user)
    db.session.execute(delete(User).where(User.id == user.id))
    # Last, since the steps above wait for every transaction that is notifying the member.
    db.session.execute(delete(Notification).where(Notification.is_addressed_to(user.id)))
    commit_transaction()
