from datetime import timedelta

from celery import shared_task
from sqlalchemy import and_, delete, or_, select

from varco.adapters import get_adapters
from varco.clock import get_current_time
from varco.extensions import db
from varco.jobs import enqueue_task
from varco.photos.images import PhotoVariant
from varco.photos.models import Photo
from varco.photos.storage import format_object_key

UNFINISHED_UPLOAD_LIFETIME = timedelta(hours=1)


def enqueue_photo_cleanup() -> None:
    """Call after a commit that deleted photos or reviews."""
    enqueue_task(delete_orphaned_photos)


@shared_task
def delete_orphaned_photos() -> None:
    """Delete the objects, then the row, of each deleted photo and abandoned upload."""
    is_deleted = and_(Photo.is_stored, Photo.review_id.is_(None))
    is_abandoned = and_(
        ~Photo.is_stored, Photo.created_at < get_current_time() - UNFINISHED_UPLOAD_LIFETIME
    )
    statement = (
        select(Photo.id)
        .where(or_(is_deleted, is_abandoned))
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while photo_id := db.session.scalar(statement):
        for variant in PhotoVariant:
            get_adapters().photo_storage.delete_object(format_object_key(photo_id, variant))
        db.session.execute(delete(Photo).where(Photo.id == photo_id))
        db.session.commit()
