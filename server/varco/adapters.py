"""The external services that an entry point passes to `create_app`."""

from dataclasses import dataclass

from flask import current_app

from varco.mail import Mailer, SmtpMailer
from varco.notifications.gateway import PushGateway, SocketIoPushGateway
from varco.photos.storage import PhotoStorage, S3PhotoStorage
from varco.settings import Settings


@dataclass(frozen=True)
class Adapters:
    mailer: Mailer
    photo_storage: PhotoStorage
    push_gateway: PushGateway


def create_production_adapters(settings: Settings) -> Adapters:
    return Adapters(
        mailer=SmtpMailer(settings),
        photo_storage=S3PhotoStorage(settings),
        push_gateway=SocketIoPushGateway(settings),
    )


def get_adapters() -> Adapters:
    adapters: Adapters = current_app.extensions["adapters"]
    return adapters
